import { createDeviceApiClient } from '@/services/api/deviceApiClient';
import { createDevicePlayback } from '@/services/playback/devicePlayback';
import { deviceStorage } from '@/services/storage/deviceStorage';
import { deviceSystem } from '@/services/system/deviceSystem';
import type { Services } from '@/services/types';
import Constants from 'expo-constants';

import { createFakeApi } from './fakes/fakeApi';
import { createFakeClock } from './fakes/fakeClock';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';
import { createFakeStorage } from './fakes/fakeStorage';

const DEV_SERVER_PORT = 5050;

export type DevServices = Omit<FakeServices, 'playback' | 'system'> & Services;

/** The server runs on the machine that serves the bundle, so a phone on its network finds it. */
function getApiUrl(): string {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}

/** Real storage, playback and API, and fakes for what Expo Go and the browser lack. */
export function createDevServices(): DevServices {
  return {
    ...createFakeServices(createFakeClock(() => new Date(), -new Date().getTimezoneOffset())),
    api: createFakeApi(createDeviceApiClient(getApiUrl())),
    playback: createDevicePlayback(),
    random: Math.random,
    storage: createFakeStorage(deviceStorage),
    system: deviceSystem,
  };
}
