import { AudioModule, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';

import { createDeviceRecorder } from './deviceRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', android: { audioEncoder: 'aac' } } },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

let nativeRecorder;
let file;
let recorder;

/** As on Android, the recorder cannot be prepared twice without a `stop` in between. */
function createNativeRecorder() {
  let isPrepared = false;
  return {
    uri: 'file:///cache/recording.m4a',
    record: jest.fn(),
    getStatus: jest.fn(() => ({ durationMillis: 1200 })),
    async prepareToRecordAsync() {
      if (isPrepared) throw new Error('AudioRecorder has already been prepared');
      isPrepared = true;
    },
    stop: jest.fn(async () => {
      isPrepared = false;
    }),
  };
}

async function startWithBusyMicrophone() {
  nativeRecorder.record.mockImplementationOnce(() => {
    throw new Error('start failed');
  });
  await expect(recorder.start()).rejects.toThrow('start failed');
}

function getAudioMode() {
  return setAudioModeAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeRecorder = createNativeRecorder();
  file = { exists: true, base64: async () => 'bTRh', delete: jest.fn() };
  AudioModule.AudioRecorder.mockReturnValue(nativeRecorder);
  File.mockReturnValue(file);
  setAudioModeAsync.mockResolvedValue();
  recorder = createDeviceRecorder();
});

it.each([true, false])('resolves the permission request with %s', async (granted) => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted });

  expect(await recorder.requestPermission()).toBe(granted);
});

describe('start', () => {
  it("passes the platform's options at the top level", async () => {
    await recorder.start();

    expect(AudioModule.AudioRecorder.mock.calls).toMatchObject([
      [{ extension: '.m4a', audioEncoder: 'aac', numberOfChannels: 1 }],
    ]);
  });

  it('allows recording before it records', async () => {
    nativeRecorder.record.mockImplementation(() => getAudioMode().allowsRecording);

    await recorder.start();

    expect(nativeRecorder.record).toHaveReturnedWith(true);
  });

  it('reuses one native recorder', async () => {
    await recorder.start();
    await recorder.stop();
    await recorder.start();

    expect(AudioModule.AudioRecorder).toHaveBeenCalledTimes(1);
  });

  it('restores the playback mode after a failure', async () => {
    await startWithBusyMicrophone();

    expect(getAudioMode().allowsRecording).toBe(false);
  });

  it('records again after a failure', async () => {
    await startWithBusyMicrophone();

    await recorder.start();

    expect(nativeRecorder.record).toHaveReturnedTimes(1);
  });
});

describe('stop', () => {
  beforeEach(() => recorder.start());

  it('resolves with the Base64 content', async () => {
    expect(await recorder.stop()).toBe('bTRh');
  });

  it('deletes the temporary file', async () => {
    await recorder.stop();

    expect(file.delete).toHaveBeenCalled();
  });

  it('restores the playback mode even if the native recorder rejects', async () => {
    nativeRecorder.stop.mockRejectedValue(new Error('Permission revoked'));

    await expect(recorder.stop()).rejects.toThrow('Permission revoked');

    expect(getAudioMode().allowsRecording).toBe(false);
  });

  it('discards a recording that is too short to hold a word', async () => {
    nativeRecorder.getStatus.mockReturnValue({ durationMillis: 80 });

    await expect(recorder.stop()).rejects.toThrow('durationMillis 80');

    expect(file.delete).toHaveBeenCalled();
  });
});
