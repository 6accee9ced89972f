import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/** Saves the iOS audio session category and returns a function that restores it. */
export function saveAudioSession(): () => void {
  if (Platform.OS !== 'ios') return () => {};

  const savedCategory = ExpoSpeechRecognitionModule.getAudioSessionCategoryAndOptionsIOS();
  return () => {
    try {
      ExpoSpeechRecognitionModule.setCategoryIOS(savedCategory);
    } catch {
      // iOS can refuse the change during a call. The recognition category also permits playback.
    }
  };
}
