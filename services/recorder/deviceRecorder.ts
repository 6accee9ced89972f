import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';
import once from 'lodash/once';
import { Platform } from 'react-native';

import type { RecorderService } from './types';
import { configureAudioMode } from '../playback/deviceAudioMode';

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  // The native constructor reads its platform's options from the top level.
  ...RecordingPresets.HIGH_QUALITY[Platform.OS === 'ios' ? 'ios' : 'android'],
  numberOfChannels: 1,
  bitRate: 64_000,
};

export function createDeviceRecorder(): RecorderService {
  const getRecorder = once((): AudioRecorder => new AudioModule.AudioRecorder(RECORDING_OPTIONS));
  return {
    async requestPermission() {
      return (await requestRecordingPermissionsAsync()).granted;
    },

    async start() {
      try {
        await configureAudioMode('recording');
        await getRecorder().prepareToRecordAsync(RECORDING_OPTIONS);
        getRecorder().record();
      } catch (error) {
        await configureAudioMode('playback');
        throw error;
      }
    },

    async stop() {
      const recorder = getRecorder();
      await recorder.stop().finally(() => configureAudioMode('playback'));
      if (!recorder.uri) throw new Error('recorder.uri is empty after stop()');
      const file = new File(recorder.uri);
      const content = await file.base64();
      file.delete();
      return content;
    },
  };
}
