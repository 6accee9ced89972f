import noop from 'lodash/noop';

import type { SpeechRecognitionListener } from '@/services/speechRecognition/types';
import type { Services } from '@/services/types';
import type { AppStore } from '@/store/createStore';
import { selectSettings } from '@/store/selectors/base';

import type { CustomWordSound, Sound } from './sounds';
import { createStudioVoice, type StudioVoice } from './studioVoice';

type Cancel = () => void;

/** Owns the speaker and the microphone, so that only one sound or the microphone is active. */
export type Narrator = {
  /** Replaces the current sounds. `onFinished` runs only if `sounds` play to their end. */
  play(sounds: Sound[], onFinished?: () => void): Cancel;
  stop(): void;
  playTapFeedback(): void;
  /** Opens the microphone, unless a sound is playing, speech is off or the app is hidden. */
  listen(listener: SpeechRecognitionListener): Cancel;
  setIsForeground(isForeground: boolean): void;
  prefetchClips: StudioVoice['prefetchClips'];
  getIsSpeaking(): boolean;
  getIsForeground(): boolean;
  /** Calls `onChange` when `getIsSpeaking` or `getIsForeground` may return a new value. */
  subscribe(onChange: () => void): Cancel;
};

export function createNarrator(services: Services, store: AppStore): Narrator {
  const { playback, recordingFiles, speechRecognition, system } = services;
  const studioVoice = createStudioVoice(store);
  const subscribers = new Set<() => void>();
  let activeSequenceId: symbol | undefined;
  let isListening = false;
  let isForeground = true;

  function notifySubscribers(): void {
    subscribers.forEach((notify) => notify());
  }

  function setActiveSequence(sequenceId: symbol | undefined): void {
    activeSequenceId = sequenceId;
    notifySubscribers();
  }

  async function playCustomWord(sound: CustomWordSound, isActive: () => boolean): Promise<void> {
    const { text, isSlow, recordingFile } = sound;
    const recordingUri = recordingFile && recordingFiles.findUri(recordingFile);
    const uri = recordingUri ?? (await studioVoice.loadClipUri(text));
    if (!isActive()) return;
    const result = uri ? await playback.play({ kind: 'file', uri, isSlow }) : 'failed';
    if (result !== 'failed' || !isActive()) return;
    // A device voice spells out a word that is written in capitals.
    await playback.play({ kind: 'deviceVoice', text: text.toLowerCase(), isSlow });
  }

  async function playSound(sound: Sound, isActive: () => boolean): Promise<void> {
    if (sound.kind === 'customWord') {
      await playCustomWord(sound, isActive);
    } else if (sound.kind !== 'effect') {
      await playback.play(sound);
    } else if (selectSettings(store.getState()).soundEffects) {
      system.playHaptic(sound.effect);
      await playback.play({ kind: 'clip', key: `effect/${sound.effect}` });
    }
  }

  function stop(): void {
    playback.stop();
    setActiveSequence(undefined);
  }

  function play(sounds: Sound[], onFinished: () => void = noop): Cancel {
    if (!isForeground) return noop;
    const sequenceId = Symbol('sequence');
    const isActive = (): boolean => activeSequenceId === sequenceId;

    async function playInOrder(): Promise<void> {
      await speechRecognition.stop();
      for (const sound of sounds) {
        if (isActive()) await playSound(sound, isActive);
      }
      if (!isActive()) return;
      setActiveSequence(undefined);
      onFinished();
    }

    playback.stop();
    setActiveSequence(sequenceId);
    void playInOrder();
    return () => {
      if (isActive()) stop();
    };
  }

  return {
    play,
    stop,
    playTapFeedback() {
      if (!selectSettings(store.getState()).soundEffects || isListening) return;
      system.playHaptic('tap');
      if (!activeSequenceId) void playback.play({ kind: 'clip', key: 'effect/tap' });
    },
    listen(listener) {
      if (activeSequenceId || !isForeground || !selectSettings(store.getState()).speechOn)
        return noop;
      playback.stop();
      isListening = true;
      const unsubscribe = speechRecognition.subscribe(listener);
      speechRecognition.start();
      return () => {
        unsubscribe();
        isListening = false;
        void speechRecognition.stop();
      };
    },
    setIsForeground(value) {
      isForeground = value;
      if (isForeground) notifySubscribers();
      else stop();
    },
    prefetchClips: studioVoice.prefetchClips,
    getIsSpeaking: () => activeSequenceId !== undefined,
    getIsForeground: () => isForeground,
    subscribe(onChange) {
      subscribers.add(onChange);
      return () => subscribers.delete(onChange);
    },
  };
}
