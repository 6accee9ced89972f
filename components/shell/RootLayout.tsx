import { Stack } from 'expo-router';

import { colors } from '@/constants/tokens';
import { useAppSelector } from '@/store/hooks';
import { selectActiveIdentity } from '@/store/selectors/base';

import { SaveFailureBanner } from './SaveFailureBanner';
import { useDeviceSync } from './useDeviceSync';

export function RootLayout() {
  const hasProfile = useAppSelector((state) => selectActiveIdentity(state) !== undefined);
  useDeviceSync();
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
