import type { RandomSource } from '@/domain/random';

import type { ApiClient } from './api/types';
import type { BillingService } from './billing/types';
import type { Clock } from './clock/types';
import type { FileStore } from './files/types';
import type { PlaybackService } from './playback/types';
import type { RecorderService } from './recorder/types';
import type { ReminderService } from './reminder/types';
import type { SharingService } from './sharing/types';
import type { SpeechRecognitionService } from './speechRecognition/types';
import type { KeyValueStorage } from './storage/types';
import type { SystemService } from './system/types';

/** Everything that the app needs from outside. An entry point supplies the implementations. */
export type Services = {
  api: ApiClient;
  billing: BillingService;
  clock: Clock;
  playback: PlaybackService;
  random: RandomSource;
  recorder: RecorderService;
  recordingFiles: FileStore;
  reminder: ReminderService;
  sharing: SharingService;
  speechRecognition: SpeechRecognitionService;
  storage: KeyValueStorage;
  system: SystemService;
  voiceCacheFiles: FileStore;
};
