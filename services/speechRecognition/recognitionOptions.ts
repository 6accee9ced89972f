import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import { Platform } from 'react-native';

const ANDROID_13_API_LEVEL = 33;

// The expected word is omitted: biasing towards it would turn misspellings into the word.
const CONTEXTUAL_STRINGS = [
  ...'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  'double',
  'capital',
  'apostrophe',
  'hyphen',
  'repeat',
];

export function getRecognitionOptions(): ExpoSpeechRecognitionOptions {
  return {
    lang: 'en-US',
    interimResults: true,
    maxAlternatives: 5,
    continuous: Platform.OS !== 'android' || Platform.Version >= ANDROID_13_API_LEVEL,
    contextualStrings: CONTEXTUAL_STRINGS,
    iosTaskHint: 'confirmation',
    // The library's default mode, `measurement`, lowers the volume of later playback.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
      mode: 'default',
    },
    androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
  };
}
