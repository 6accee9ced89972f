import type { RandomSource } from '@/domain/random';

import { createFakeApi, type FakeApi } from './fakeApi';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import { createFakePlayback, type FakePlayback } from './fakePlayback';
import { createFakeRecorder, type FakeRecorder } from './fakeRecorder';
import { createFakeReminder, type FakeReminder } from './fakeReminder';
import { createFakeSharing, type FakeSharing } from './fakeSharing';
import { createFakeSpeechRecognition, type FakeSpeechRecognition } from './fakeSpeechRecognition';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeSystem, type FakeSystem } from './fakeSystem';
import { createSeededRandom } from './seededRandom';

export type FakeServices = {
  api: FakeApi;
  billing: FakeBilling;
  clock: FakeClock;
  playback: FakePlayback;
  random: RandomSource;
  recorder: FakeRecorder;
  recordingFiles: FakeFileStore;
  reminder: FakeReminder;
  sharing: FakeSharing;
  speechRecognition: FakeSpeechRecognition;
  storage: FakeStorage;
  system: FakeSystem;
  voiceCacheFiles: FakeFileStore;
};

export function createFakeServices(clock = createFakeClock()): FakeServices {
  return {
    api: createFakeApi(),
    billing: createFakeBilling(() => new Date(clock.getLocalTime().timestamp)),
    clock,
    playback: createFakePlayback(),
    random: createSeededRandom(1),
    recorder: createFakeRecorder(),
    recordingFiles: createFakeFileStore(),
    reminder: createFakeReminder(),
    sharing: createFakeSharing(),
    speechRecognition: createFakeSpeechRecognition(),
    storage: createFakeStorage(),
    system: createFakeSystem(),
    voiceCacheFiles: createFakeFileStore(),
  };
}
