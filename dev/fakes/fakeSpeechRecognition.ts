import type {
  SpeechPermissionStatus,
  SpeechRecognitionErrorCode,
  SpeechRecognitionEvent,
  SpeechRecognitionListener,
  SpeechRecognitionService,
} from '@/services/speechRecognition/types';

/** As on a phone, the `emit` controls have no effect while the microphone is closed. */
export type FakeSpeechRecognition = SpeechRecognitionService & {
  /** `transcript` is cumulative: everything said since `start`. */
  emitPartial(transcript: string, alternatives?: string[]): void;
  emitFinal(transcript: string, alternatives?: string[]): void;
  emitSilence(): void;
  emitError(code: SpeechRecognitionErrorCode): void;
  setAvailable(isAvailable: boolean): void;
  setPermissionStatus(status: SpeechPermissionStatus): void;
  /** Sets the answer to `requestPermission` while the status is `undetermined`. */
  setPermissionResponse(status: SpeechPermissionStatus): void;
  isMicrophoneOpen(): boolean;
  /** Counts calls to `start`, including those that failed. */
  getStartCount(): number;
};

/** Creates a scripted recogniser that is available and has permission. It runs no timers. */
export function createFakeSpeechRecognition(): FakeSpeechRecognition {
  const listeners = new Set<SpeechRecognitionListener>();
  let isAvailable = true;
  let permissionStatus: SpeechPermissionStatus = 'granted';
  let permissionResponse: SpeechPermissionStatus = 'granted';
  let isMicrophoneOpen = false;
  let startCount = 0;
  let partialTranscripts: string[] = [];

  function notifyListeners(event: SpeechRecognitionEvent) {
    [...listeners].forEach((listener) => listener(event));
  }

  function emitEvent(event: SpeechRecognitionEvent) {
    if (!isMicrophoneOpen) return;
    isMicrophoneOpen = event.type === 'partial';
    notifyListeners(event);
  }

  function emitResult(type: 'partial' | 'final', transcript: string, alternatives: string[] = []) {
    const segments = [{ transcript, alternatives, partialTranscripts }];
    partialTranscripts = [...partialTranscripts, transcript];
    emitEvent({ type, transcript, segments });
  }

  return {
    isAvailable: () => isAvailable,
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      if (permissionStatus === 'undetermined') permissionStatus = permissionResponse;
      return permissionStatus;
    },
    start() {
      startCount += 1;
      partialTranscripts = [];
      isMicrophoneOpen = isAvailable && permissionStatus === 'granted';
      if (!isMicrophoneOpen) {
        notifyListeners({ type: 'error', code: isAvailable ? 'denied' : 'unavailable' });
      }
    },
    async stop() {
      isMicrophoneOpen = false;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitPartial: (transcript, alternatives) => emitResult('partial', transcript, alternatives),
    emitFinal: (transcript, alternatives) => emitResult('final', transcript, alternatives),
    emitSilence: () => emitEvent({ type: 'silence' }),
    emitError: (code) => emitEvent({ type: 'error', code }),
    setAvailable(value) {
      isAvailable = value;
    },
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    setPermissionResponse(status) {
      permissionResponse = status;
    },
    isMicrophoneOpen: () => isMicrophoneOpen,
    getStartCount: () => startCount,
  };
}
