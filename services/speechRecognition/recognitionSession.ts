import type { ExpoSpeechRecognitionResultEvent } from 'expo-speech-recognition';
import { AppState, type NativeEventSubscription } from 'react-native';

import { getTranscriptKey } from '@/domain/transcriptParser';
import { createRecognizer, type Recognizer } from '@/services/speechRecognition/recognizer';
import { createSegmentBuffer, joinSegments } from '@/services/speechRecognition/segmentBuffer';
import type {
  SpeechRecognitionErrorCode,
  SpeechRecognitionEvent,
  SpeechRecognitionListener,
} from '@/services/speechRecognition/types';

const SILENCE_TIMEOUT_MS = 6000;

export type RecognitionSession = {
  /** Has no effect after `cancel`. */
  start(): void;
  /** Suppresses further events and resolves once the microphone is closed. */
  cancel(): Promise<void>;
};

/** Creates the session for one answer: any number of `partial` events, then one terminal event. */
export function createRecognitionSession(emitEvent: SpeechRecognitionListener): RecognitionSession {
  const buffer = createSegmentBuffer();
  let state: 'active' | 'ended' | 'cancelled' = 'active';
  let recognizer: Recognizer | undefined;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  let appStateSubscription: NativeEventSubscription | undefined;

  function openRecognizer() {
    recognizer = createRecognizer({
      onTaskStart: buffer.startTask,
      onResult: handleResult,
      onError: endWithError,
    });
    recognizer.open();
  }

  function resetSilenceTimer() {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(handleSilenceTimeout, SILENCE_TIMEOUT_MS);
  }

  function buildResultEvent(type: 'partial' | 'final'): SpeechRecognitionEvent {
    const segments = buffer.getSegments();
    return { type, transcript: joinSegments(segments), segments };
  }

  function getBufferKey(): string {
    return getTranscriptKey(joinSegments(buffer.getSegments()));
  }

  function handleResult({ results, isFinal }: ExpoSpeechRecognitionResultEvent) {
    const [transcript, ...alternatives] = results.map((result) => result.transcript.trim());
    if (state !== 'active' || !transcript) return;

    const previousKey = getBufferKey();
    buffer.addResult({ transcript, alternatives, isFinal, timestamp: Date.now() });
    const key = getBufferKey();
    // A final result arrives seconds after the speech, so a mere revision does not reset the timer.
    const hasNewSpeech = isFinal ? key.length > previousKey.length : key !== previousKey;
    if (hasNewSpeech) resetSilenceTimer();
    emitEvent(buildResultEvent('partial'));
  }

  async function handleSilenceTimeout() {
    silenceTimer = undefined;
    await recognizer?.close('stop');
    if (state !== 'active') return;

    // Stopping can deliver speech that began just before the timeout, which resets the timer.
    const hasNewSpeech = silenceTimer !== undefined;
    if (hasNewSpeech) openRecognizer();
    else if (buffer.getSegments().length > 0) await endSession(buildResultEvent('final'));
    else await endSession({ type: 'silence' });
  }

  function endWithError(code: SpeechRecognitionErrorCode) {
    if (state === 'active') void endSession({ type: 'error', code });
  }

  async function endSession(event: SpeechRecognitionEvent) {
    await closeSession('ended');
    if (state !== 'cancelled') emitEvent(event);
  }

  async function closeSession(nextState: 'ended' | 'cancelled') {
    state = nextState;
    clearTimeout(silenceTimer);
    appStateSubscription?.remove();
    appStateSubscription = undefined;
    await recognizer?.close('abort');
  }

  return {
    start() {
      if (AppState.currentState === 'background') endWithError('interrupted');
      if (state !== 'active') return;

      appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') endWithError('interrupted');
      });
      resetSilenceTimer();
      openRecognizer();
    },
    cancel: () => closeSession('cancelled'),
  };
}
