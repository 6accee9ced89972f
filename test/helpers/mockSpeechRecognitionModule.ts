import { EventEmitter } from 'node:events';

import type { ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';

export const NATIVE_LATENCY_MS = 10;
export const PLAYBACK_CATEGORY = { category: 'playback', categoryOptions: [], mode: 'default' };

const emitter = new EventEmitter();
let isTaskRunning = false;

function addListener(eventName: string, listener: (event: unknown) => void) {
  emitter.on(eventName, listener);
  return { remove: () => emitter.off(eventName, listener) };
}

/** Replaces `ExpoSpeechRecognitionModule`. Call `resetNativeMocks` before each test. */
export const mockModule = {
  addListener,
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  isRecognitionAvailable: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getAudioSessionCategoryAndOptionsIOS: () => PLAYBACK_CATEGORY,
  setCategoryIOS: jest.fn(),
};

export const mockReactNative = {
  Platform: { OS: 'ios', Version: 18 },
  AppState: { currentState: 'active', addEventListener: addListener },
};

export function resetNativeMocks() {
  jest.resetAllMocks();
  emitter.removeAllListeners();
  // `EventEmitter` throws when an `error` event has no listener.
  emitter.on('error', () => {});
  isTaskRunning = false;
  Object.assign(mockReactNative.Platform, { OS: 'ios', Version: 18 });
  mockReactNative.AppState.currentState = 'active';

  mockModule.start.mockImplementation(() => setTimeout(emitAudioStart, NATIVE_LATENCY_MS));
  mockModule.stop.mockImplementation(() => setTimeout(emitEnd, NATIVE_LATENCY_MS));
  // An abort is faster than a start, so it can overtake one, as on iOS.
  mockModule.abort.mockImplementation(() => {
    emitter.emit('error', { error: 'aborted' });
    setTimeout(emitEnd, NATIVE_LATENCY_MS / 2);
  });
}

function emitAudioStart() {
  isTaskRunning = true;
  emitter.emit('audiostart');
}

export function emitEnd() {
  isTaskRunning = false;
  emitter.emit('end');
}

export function emitPartial(transcript: string) {
  emitter.emit('result', { isFinal: false, results: [{ transcript }] });
}

export function emitFinal(...transcripts: string[]) {
  emitter.emit('result', {
    isFinal: true,
    results: transcripts.map((transcript) => ({ transcript })),
  });
}

export function emitError(error: ExpoSpeechRecognitionErrorCode) {
  emitter.emit('error', { error });
  emitEnd();
}

export function setAppState(appState: string) {
  mockReactNative.AppState.currentState = appState;
  emitter.emit('change', appState);
}

export function isMicrophoneOpen(): boolean {
  return isTaskRunning;
}
