import { router, Stack, usePathname } from 'expo-router';

import { colors } from '@/constants/tokens';
import { useAppSelector } from '@/store/hooks';
import { selectActiveIdentity } from '@/store/selectors/base';

import { SaveFailureBanner } from './SaveFailureBanner';
import { useDeviceSync } from './useDeviceSync';
import { useHardwareBack } from './useHardwareBack';

export function RootLayout() {
  const hasProfile = useAppSelector((state) => selectActiveIdentity(state) !== undefined);
  const isHome = usePathname() === '/';
  useDeviceSync();

  // A deep link leaves no screen beneath its own, so the default action would close the app.
  useHardwareBack(() => {
    if (!hasProfile || isHome || router.canGoBack()) return false;
    router.replace('/');
    return true;
  });

  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
        <Stack.Protected guard={hasProfile}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="(parent)" />
          <Stack.Screen name="round" options={{ gestureEnabled: false }} />
          <Stack.Screen name="list/new" />
          <Stack.Screen name="list/[listId]" />
          <Stack.Screen name="coach-focus" />
          <Stack.Screen name="number-bee" />
          <Stack.Screen name="math-bee" />
        </Stack.Protected>
        <Stack.Screen name="welcome" />
      </Stack>
      <SaveFailureBanner />
    </>
  );
}
