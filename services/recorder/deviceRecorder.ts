import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';
import noop from 'lodash/noop';
import once from 'lodash/once';
import { Platform } from 'react-native';

import type { RecorderService } from './types';
import { configureAudioMode } from '../playback/deviceAudioMode';

/** Stopped sooner, Android's recorder can leave an unplayable file without rejecting. */
const MIN_DURATION_MS = 300;

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  // The native constructor reads its platform's options from the top level.
  ...RecordingPresets.HIGH_QUALITY[Platform.OS === 'ios' ? 'ios' : 'android'],
  numberOfChannels: 1,
  bitRate: 64_000,
};

function closeMicrophone(recorder: AudioRecorder): Promise<void> {
  return recorder.stop().finally(() => configureAudioMode('playback'));
}

export function createDeviceRecorder(): RecorderService {
  const getRecorder = once((): AudioRecorder => new AudioModule.AudioRecorder(RECORDING_OPTIONS));
  return {
    async requestPermission() {
      return (await requestRecordingPermissionsAsync()).granted;
    },

    async start() {
      const recorder = getRecorder();
      try {
        await configureAudioMode('recording');
        // With options, iOS creates a new file instead of reusing the deleted one.
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        recorder.record();
      } catch (error) {
        // Android refuses to prepare a recorder again until it has been stopped.
        await closeMicrophone(recorder).catch(noop);
        throw error;
      }
    },

    async stop() {
      const recorder = getRecorder();
      const { durationMillis } = recorder.getStatus();
      await closeMicrophone(recorder);
      if (!recorder.uri) throw new Error('recorder.uri is empty after stop()');
      const file = new File(recorder.uri);
      try {
        if (durationMillis < MIN_DURATION_MS)
          throw new Error(`durationMillis ${durationMillis} is below ${MIN_DURATION_MS}`);
        return await file.base64();
      } finally {
        if (file.exists) file.delete();
      }
    },
  };
}
