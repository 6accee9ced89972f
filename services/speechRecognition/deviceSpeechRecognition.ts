import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import {
  createRecognitionSession,
  type RecognitionSession,
} from '@/services/speechRecognition/recognitionSession';
import type {
  SpeechRecognitionEvent,
  SpeechRecognitionListener,
  SpeechRecognitionService,
} from '@/services/speechRecognition/types';

export function createDeviceSpeechRecognition(): SpeechRecognitionService {
  const listeners = new Set<SpeechRecognitionListener>();
  let session: RecognitionSession | undefined;
  let pendingClose = Promise.resolve();
  let wasRequestDenied = false;

  function emitEvent(event: SpeechRecognitionEvent) {
    [...listeners].forEach((listener) => listener(event));
  }

  async function cancelSession() {
    pendingClose = Promise.allSettled([pendingClose, session?.cancel()]).then(() => undefined);
    session = undefined;
    await pendingClose;
  }

  return {
    // On iOS the library checks the device's language instead of en-US, so `start` decides there.
    isAvailable: () =>
      Platform.OS === 'ios' || ExpoSpeechRecognitionModule.isRecognitionAvailable(),
    async getPermissionStatus() {
      const { status, canAskAgain } = await ExpoSpeechRecognitionModule.getPermissionsAsync();
      // Android also reports `denied` for an expired one-time grant, which a new request renews.
      return status === 'denied' && canAskAgain && !wasRequestDenied ? 'undetermined' : status;
    },
    async requestPermission() {
      const { status } = await ExpoSpeechRecognitionModule.requestPermissionsAsync();
      wasRequestDenied = status === 'denied';
      return status;
    },
    start() {
      // The native recogniser is a singleton, so the previous session must close first.
      const cancellation = cancelSession();
      session = createRecognitionSession(emitEvent);
      void cancellation.then(session.start);
    },
    stop: cancelSession,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
