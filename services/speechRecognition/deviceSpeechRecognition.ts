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
      const { status } = await ExpoSpeechRecognitionModule.getPermissionsAsync();
      return status;
    },
    async requestPermission() {
      const { status } = await ExpoSpeechRecognitionModule.requestPermissionsAsync();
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
