import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '@/components/shell/AppProviders';
import { iconFontAssets } from '@/components/ui/Icon';
import { fontAssets } from '@/constants/fonts';
import type { Services } from '@/services/types';

// `StoreProvider` hides the splash screen once the saved data has been read.
void preventAutoHideAsync();

const routes = require.context('./app');

export function AppRoot({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
