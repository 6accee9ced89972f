import { Paths } from 'expo-file-system';

import { createDeviceApiClient } from './api/deviceApiClient';
import { createDeviceBilling } from './billing/deviceBilling';
import { deviceClock } from './clock/deviceClock';
import { createDeviceFileStore } from './files/deviceFileStore';
import { createDevicePlayback } from './playback/devicePlayback';
import { createDeviceRecorder } from './recorder/deviceRecorder';
import { createDeviceReminder } from './reminder/deviceReminder';
import { deviceSharing } from './sharing/deviceSharing';
import { createDeviceSpeechRecognition } from './speechRecognition/deviceSpeechRecognition';
import { deviceStorage } from './storage/deviceStorage';
import { deviceSystem } from './system/deviceSystem';
import type { Services } from './types';

export function createDeviceServices(): Services {
  return {
    api: createDeviceApiClient(process.env.EXPO_PUBLIC_API_URL),
    billing: createDeviceBilling(),
    clock: deviceClock,
    playback: createDevicePlayback(),
    random: Math.random,
    recorder: createDeviceRecorder(),
    recordingFiles: createDeviceFileStore(Paths.document, 'recordings'),
    reminder: createDeviceReminder(),
    sharing: deviceSharing,
    speechRecognition: createDeviceSpeechRecognition(),
    storage: deviceStorage,
    system: deviceSystem,
    voiceCacheFiles: createDeviceFileStore(Paths.cache, 'studio-voice'),
  };
}
