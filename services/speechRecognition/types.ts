import type { SpeechResult } from '@/domain/transcriptParser';

export type SpeechPermissionStatus = 'granted' | 'denied' | 'undetermined';

export type SpeechRecognitionErrorCode = 'denied' | 'unavailable' | 'offline' | 'interrupted';

/**
 * `final`, `silence` and `error` end the session. They are emitted after the microphone has
 * closed, so a listener may start playback immediately.
 */
export type SpeechRecognitionEvent =
  | (SpeechResult & { transcript: string })
  | { type: 'silence' }
  | { type: 'error'; code: SpeechRecognitionErrorCode };

export type SpeechRecognitionListener = (event: SpeechRecognitionEvent) => void;

export type SpeechRecognitionService = {
  isAvailable(): boolean;
  getPermissionStatus(): Promise<SpeechPermissionStatus>;
  requestPermission(): Promise<SpeechPermissionStatus>;
  /**
   * Starts an en-US session with an empty transcript, discarding any session in progress.
   * Failures are reported as `error` events.
   */
  start(): void;
  /**
   * Discards the session without a further event. Resolves once the microphone is closed and the
   * audio session is restored for playback, or after a timeout. Never rejects; safe when idle.
   */
  stop(): Promise<void>;
  /** Returns a function that removes `listener`. */
  subscribe(listener: SpeechRecognitionListener): () => void;
};
