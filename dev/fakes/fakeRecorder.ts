import type { RecorderService } from '@/services/recorder/types';

/** Not audio, so playing it falls back to the device voice. */
export const FAKE_RECORDING = btoa('recording');

export type FakeRecorder = RecorderService & { isPermitted: boolean; isRecording: boolean };

export function createFakeRecorder(): FakeRecorder {
  const recorder: FakeRecorder = {
    isPermitted: true,
    isRecording: false,
    requestPermission: async () => recorder.isPermitted,
    async start() {
      recorder.isRecording = true;
    },
    async stop() {
      recorder.isRecording = false;
      return FAKE_RECORDING;
    },
  };
  return recorder;
}
