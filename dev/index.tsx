import { AppRoot } from '@/AppRoot';
import { registerRootComponent } from 'expo';
import { useState } from 'react';
import { Platform } from 'react-native';

import { createDevServices, type DevServices } from './devServices';
import { ignoreMediaRejections } from './ignoreMediaRejections';
import { DevPanel } from './panel/DevPanel';

declare global {
  // The browser tests drive the fakes through these.
  var devServices: DevServices;
  var configureDevServices: ((services: DevServices) => void) | undefined;
}

if (Platform.OS === 'web') ignoreMediaRejections();

const services = createDevServices();
globalThis.devServices = services;
globalThis.configureDevServices?.(services);

function DevRoot() {
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <>
      <AppRoot key={launchCount} services={services} />
      <DevPanel services={services} onRestart={() => setLaunchCount(launchCount + 1)} />
    </>
  );
}

registerRootComponent(DevRoot);
