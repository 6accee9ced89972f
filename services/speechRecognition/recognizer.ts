import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionErrorEvent,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';

import { saveAudioSession } from '@/services/speechRecognition/audioSession';
import { getRecognitionOptions } from '@/services/speechRecognition/recognitionOptions';
import type { SpeechRecognitionErrorCode } from '@/services/speechRecognition/types';

export const CLOSE_TIMEOUT_MS = 1500;
export const RESTART_DELAY_MS = 100;
const MAX_RETRY_COUNT = 3;

const NO_SPEECH_ERRORS: ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout'];
const RETRYABLE_ERRORS: ExpoSpeechRecognitionErrorCode[] = ['busy', 'client'];
const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechRecognitionErrorCode>> = {
  'not-allowed': 'denied',
  network: 'offline',
  interrupted: 'interrupted',
};

type RecognizerHandlers = {
  /** Called before each native task. A task's results never include an earlier task's speech. */
  onTaskStart(): void;
  onResult(event: ExpoSpeechRecognitionResultEvent): void;
  onError(code: SpeechRecognitionErrorCode): void;
};

export type Recognizer = {
  open(): void;
  /** `stop` requests the pending final result before closing; `abort` discards it. */
  close(method: 'stop' | 'abort'): Promise<void>;
};

/** Creates a single-use recogniser that restarts the native task until `close` is called. */
export function createRecognizer(handlers: RecognizerHandlers): Recognizer {
  let taskState: 'idle' | 'starting' | 'running' = 'idle';
  let retryCount = 0;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let closeTimer: ReturnType<typeof setTimeout> | undefined;
  let closePromise: Promise<void> | undefined;
  let resolveClose: (() => void) | undefined;

  const restoreAudioSession = saveAudioSession();
  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('audiostart', handleAudioStart),
    ExpoSpeechRecognitionModule.addListener('result', handleResult),
    ExpoSpeechRecognitionModule.addListener('error', handleError),
    ExpoSpeechRecognitionModule.addListener('end', handleEnd),
  ];

  function startTask() {
    handlers.onTaskStart();
    taskState = 'starting';
    try {
      ExpoSpeechRecognitionModule.start(getRecognitionOptions());
    } catch {
      taskState = 'idle';
      handlers.onError('unavailable');
    }
  }

  function handleAudioStart() {
    taskState = 'running';
    if (closePromise) ExpoSpeechRecognitionModule.abort();
  }

  function handleResult(event: ExpoSpeechRecognitionResultEvent) {
    retryCount = 0;
    handlers.onResult(event);
  }

  function handleError({ error }: ExpoSpeechRecognitionErrorEvent) {
    if (error === 'aborted') return;
    // A task that fails to start emits `error` and `end` without `audiostart`.
    if (taskState === 'starting') taskState = 'running';
    if (NO_SPEECH_ERRORS.includes(error)) return;

    if (RETRYABLE_ERRORS.includes(error) && retryCount < MAX_RETRY_COUNT) retryCount += 1;
    else handlers.onError(ERROR_CODES[error] ?? 'unavailable');
  }

  function handleEnd() {
    // The library can emit `end` twice for one task; the duplicate must not affect the next task.
    if (taskState !== 'running') return;
    taskState = 'idle';
    if (closePromise) releaseResources();
    else restartTimer = setTimeout(startTask, RESTART_DELAY_MS);
  }

  function handleCloseTimeout() {
    taskState = 'idle';
    ExpoSpeechRecognitionModule.abort();
    releaseResources();
  }

  function releaseResources() {
    clearTimeout(restartTimer);
    clearTimeout(closeTimer);
    subscriptions.forEach((subscription) => subscription.remove());
    restoreAudioSession();
    resolveClose?.();
  }

  return {
    open: startTask,
    close(method) {
      if (!closePromise) {
        closePromise = new Promise((resolve) => {
          resolveClose = resolve;
        });
        if (taskState === 'idle') releaseResources();
        else closeTimer = setTimeout(handleCloseTimeout, CLOSE_TIMEOUT_MS);
      }
      // On iOS an abort can overtake a pending start and leave the microphone open, so a task
      // that is still starting is aborted by `handleAudioStart` instead.
      if (taskState === 'running') ExpoSpeechRecognitionModule[method]();
      return closePromise;
    },
  };
}
