import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useIsSpeaking } from '@/components/audio/IsSpeakingContext';
import { useNarrator } from '@/components/audio/NarratorProvider';
import { createPhraseSound, listPromptSounds } from '@/components/audio/sounds';
import { useForegroundListener } from '@/components/shell/useForegroundListener';
import type { Prompt } from '@/domain/prompt';
import { interpretSpeech, type SpeechResult } from '@/domain/transcriptParser';
import type { SpeechRecognitionEvent } from '@/services/speechRecognition/types';

import type { SpeechError } from './useSpeechAccess';

/** Why the child is asked again. Each value is also the phrase that Otto says. */
export type Reprompt = 'silence' | 'notUnderstood' | 'sayLetters' | 'handsFreePaused';

export type SpokenAnswerOptions = {
  prompt: Prompt;
  isHandsFree: boolean;
  onCheck: (letters: string) => void;
  onError: (error: SpeechError) => void;
};

type SpokenAnswer = {
  letters: string;
  reprompt?: Reprompt;
  /** `waiting` means that the microphone opens once Otto stops speaking. */
  microphoneState: 'closed' | 'waiting' | 'open';
  toggleMicrophone: () => void;
  removeLastLetter: () => void;
};

export function useSpokenAnswer({
  prompt,
  isHandsFree,
  onCheck,
  onError,
}: SpokenAnswerOptions): SpokenAnswer {
  const narrator = useNarrator();
  const isSpeaking = useIsSpeaking();
  const isFocused = useIsFocused();
  const [letters, setLetters] = useState('');
  const [reprompt, setReprompt] = useState<Reprompt>();
  const [isRequested, setIsRequested] = useState(isHandsFree);
  const [sessionCount, setSessionCount] = useState(0);
  const isOpen = isRequested && !isSpeaking && isFocused;

  function restartSession(keptLetters: string): void {
    setLetters(keptLetters);
    setSessionCount((count) => count + 1);
  }

  function askAgain(reason: Reprompt): void {
    restartSession('');
    setReprompt(reason);
    setIsRequested(isHandsFree && reason !== 'handsFreePaused');
    narrator.play([createPhraseSound(reason)]);
  }

  function handleResult(result: SpeechResult, keptLetters: string): void {
    const speech = interpretSpeech(result, prompt.text, keptLetters);
    setReprompt(undefined);
    setLetters(speech.letters);
    if (speech.type === 'repeat') {
      restartSession('');
      narrator.play(listPromptSounds(prompt));
    } else if (speech.type === 'letters' && (speech.isFinished || result.type === 'final')) {
      onCheck(speech.letters);
    } else if (result.type === 'final') {
      askAgain(speech.type === 'wholeWord' ? 'sayLetters' : 'notUnderstood');
    }
  }

  const handleEvent = useEffectEvent((event: SpeechRecognitionEvent, keptLetters: string) => {
    if (event.type === 'error') {
      setIsRequested(false);
      if (event.code !== 'interrupted') onError(event.code);
    } else if (event.type !== 'silence') {
      handleResult(event, keptLetters);
    } else if (keptLetters !== '') {
      setIsRequested(false);
    } else {
      askAgain(isHandsFree && reprompt === 'silence' ? 'handsFreePaused' : 'silence');
    }
  });

  // A session starts with an empty transcript, so the letters heard before it are carried over.
  const openMicrophone = useEffectEvent(() =>
    narrator.listen((event) => handleEvent(event, letters)),
  );
  useEffect(() => (isOpen ? openMicrophone() : undefined), [isOpen, sessionCount]);

  useForegroundListener((isForeground) => {
    if (!isForeground) setIsRequested(false);
  });

  const closedState = isRequested ? 'waiting' : 'closed';
  return {
    letters,
    reprompt,
    microphoneState: isOpen ? 'open' : closedState,
    toggleMicrophone() {
      narrator.stop();
      setReprompt(undefined);
      setIsRequested(!isOpen);
    },
    removeLastLetter: () => restartSession(letters.slice(0, -1)),
  };
}
