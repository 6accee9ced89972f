import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { NarratorProvider } from '@/components/audio/NarratorProvider';
import { OverlayQueueProvider } from '@/components/ui/OverlayQueueProvider';
import type { Services } from '@/services/types';

import { ServicesContext } from './ServicesContext';
import { StoreProvider } from './StoreProvider';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <OverlayQueueProvider>
          <StoreProvider>
            <NarratorProvider>{children}</NarratorProvider>
          </StoreProvider>
        </OverlayQueueProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
