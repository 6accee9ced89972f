import * as Speech from 'expo-speech';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

import type { PlaybackEndListener } from './types';

const RATES = { normal: 0.9, slow: 0.5 };
const START_TIMEOUT_MS = 5000;
const TIMEOUT_MS_PER_CHARACTER = 200;

type DeviceVoice = {
  /** Returns the cleanup function, which stops an unfinished utterance. */
  start(text: string, isSlow: boolean, onEnd: PlaybackEndListener): () => void;
};

export function createDeviceVoice(): DeviceVoice {
  // Android initializes its engine on the first call, and cannot stop an utterance queued meanwhile.
  Speech.isSpeakingAsync().catch(noop);

  return {
    start(text, isSlow, onEnd) {
      let isDone = false;
      Speech.speak(text, {
        // Android takes a bare language code, and uses the device locale for anything else.
        language: Platform.OS === 'android' ? 'en' : 'en-US',
        rate: isSlow ? RATES.slow : RATES.normal,
        onDone() {
          isDone = true;
          onEnd('finished');
        },
        onStopped: () => onEnd('stopped'),
        onError: () => onEnd('failed'),
      });
      const timeoutMs = START_TIMEOUT_MS + text.length * TIMEOUT_MS_PER_CHARACTER;
      const timer = setTimeout(() => onEnd('failed'), timeoutMs);
      return () => {
        clearTimeout(timer);
        if (!isDone) Speech.stop().catch(noop);
      };
    },
  };
}
