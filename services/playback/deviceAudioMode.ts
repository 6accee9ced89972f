import { setAudioModeAsync } from 'expo-audio';

/** Passes every field, because a platform may reset the omitted ones to its defaults. */
export function configureAudioMode(purpose: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: purpose === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
