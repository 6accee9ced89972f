import { createDeviceSpeechRecognition } from '@/services/speechRecognition/deviceSpeechRecognition';
import { CLOSE_TIMEOUT_MS, RESTART_DELAY_MS } from '@/services/speechRecognition/recognizer';
import * as native from '@/test/helpers/mockSpeechRecognitionModule';
import { startSpeechRecognition } from '@/test/helpers/startSpeechRecognition';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: jest.requireActual('@/test/helpers/mockSpeechRecognitionModule')
    .mockModule,
}));
jest.mock(
  'react-native',
  () => jest.requireActual('@/test/helpers/mockSpeechRecognitionModule').mockReactNative,
);

beforeEach(() => {
  jest.useFakeTimers();
  native.resetNativeMocks();
});
afterEach(() => jest.useRealTimers());

describe('start', () => {
  it.each([
    ['ios', 18, true],
    ['android', 33, true],
    ['android', 32, false],
  ])('recognises en-US on %s %d with continuous mode %s', async (OS, Version, continuous) => {
    Object.assign(native.mockReactNative.Platform, { OS, Version });

    await startSpeechRecognition();

    expect(native.mockModule.start.mock.calls).toMatchObject([[{ lang: 'en-US', continuous }]]);
  });

  it('discards the session in progress', async () => {
    const { service, events } = await startSpeechRecognition();
    native.emitFinal('c a k');

    service.start();
    await jest.advanceTimersByTimeAsync(100);
    native.emitPartial('t');

    expect(events.at(-1)).toMatchObject({ transcript: 't' });
  });

  it('restarts once after a duplicate end event', async () => {
    await startSpeechRecognition();

    native.emitEnd();
    native.emitEnd();
    await jest.advanceTimersByTimeAsync(1000);

    expect(native.mockModule.start).toHaveBeenCalledTimes(2);
  });
});

describe('stop', () => {
  it('resolves after the microphone has closed', async () => {
    const { service } = await startSpeechRecognition();

    const isOpenOnResolve = service.stop().then(native.isMicrophoneOpen);
    await jest.advanceTimersByTimeAsync(native.NATIVE_LATENCY_MS);

    expect(await isOpenOnResolve).toBe(false);
  });

  it('restores the audio session and resolves when the end event is lost', async () => {
    const { service } = await startSpeechRecognition();
    native.mockModule.abort.mockReset();

    await Promise.all([service.stop(), jest.advanceTimersByTimeAsync(CLOSE_TIMEOUT_MS)]);

    expect(native.mockModule.setCategoryIOS).toHaveBeenCalledWith(native.PLAYBACK_CATEGORY);
  });

  it('closes a microphone that is still opening', async () => {
    const service = createDeviceSpeechRecognition();
    service.start();
    await jest.advanceTimersByTimeAsync(1);

    await Promise.all([service.stop(), jest.advanceTimersByTimeAsync(100)]);

    expect(native.isMicrophoneOpen()).toBe(false);
  });

  it('cancels a pending restart', async () => {
    const { service } = await startSpeechRecognition();
    native.emitEnd();

    await Promise.all([service.stop(), jest.runAllTimersAsync()]);

    expect(native.mockModule.start).toHaveBeenCalledTimes(1);
  });

  it('suppresses later events', async () => {
    const { service, events } = await startSpeechRecognition();

    void service.stop();
    native.emitFinal('c a t');
    await jest.runAllTimersAsync();

    expect(events).toEqual([]);
  });
});

describe('errors', () => {
  it.each([
    ['not-allowed', 'denied'],
    ['network', 'offline'],
    ['interrupted', 'interrupted'],
    ['service-not-allowed', 'unavailable'],
  ] as const)('reports %s mid-word as %s, without a final event', async (error, code) => {
    const { events } = await startSpeechRecognition();

    native.emitPartial('b e c');
    native.emitError(error);
    await jest.runAllTimersAsync();

    expect(events.slice(1)).toEqual([{ type: 'error', code }]);
  });

  it.each([
    [3, []],
    [4, [{ type: 'error', code: 'unavailable' }]],
  ])('after %d busy errors emits %j', async (errorCount, expectedEvents) => {
    const { events } = await startSpeechRecognition();

    for (let index = 0; index < errorCount; index += 1) {
      native.emitError('busy');
      await jest.advanceTimersByTimeAsync(RESTART_DELAY_MS);
    }

    expect(events).toEqual(expectedEvents);
  });

  it.each(['background', 'inactive'])('closes before reporting the %s state', async (appState) => {
    const { service } = await startSpeechRecognition();
    const listener = jest.fn(native.isMicrophoneOpen);
    service.subscribe(listener);

    native.setAppState(appState);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[{ type: 'error', code: 'interrupted' }]]);
    expect(listener).toHaveReturnedWith(false);
  });

  it('does not open the microphone in the background', async () => {
    native.setAppState('background');

    await startSpeechRecognition();

    expect(native.mockModule.start).not.toHaveBeenCalled();
  });
});

describe('availability and permission', () => {
  it.each([
    ['android', false],
    ['ios', true],
  ])('on %s, availability is %s without a default recogniser', (OS, expected) => {
    native.mockReactNative.Platform.OS = OS;
    native.mockModule.isRecognitionAvailable.mockReturnValue(false);

    expect(createDeviceSpeechRecognition().isAvailable()).toBe(expected);
  });

  it.each([
    ['getPermissionStatus', 'getPermissionsAsync'],
    ['requestPermission', 'requestPermissionsAsync'],
  ] as const)('%s returns the status from %s', async (method, nativeMethod) => {
    native.mockModule[nativeMethod].mockResolvedValue({ status: 'denied' });

    expect(await createDeviceSpeechRecognition()[method]()).toBe('denied');
  });

  it('reports an expired one-time grant as undetermined', async () => {
    native.mockModule.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      canAskAgain: true,
    });

    expect(await createDeviceSpeechRecognition().getPermissionStatus()).toBe('undetermined');
  });

  it('stays denied after a refused request that Android would allow again', async () => {
    const response = { status: 'denied', canAskAgain: true };
    native.mockModule.requestPermissionsAsync.mockResolvedValue(response);
    native.mockModule.getPermissionsAsync.mockResolvedValue(response);
    const service = createDeviceSpeechRecognition();

    await service.requestPermission();

    expect(await service.getPermissionStatus()).toBe('denied');
  });
});
