import { router, Stack, useIsFocused, useNavigation } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Otto } from '@/components/mascot/Otto';
import { useHardwareBack } from '@/components/shell/useHardwareBack';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';

import { ParentalGate } from './ParentalGate';
import { SystemDialogContext } from './SystemDialogContext';
import { useGateLock } from './useGateLock';

/** Shows the parental gate in place of every route of its group, so that no link can skip it. */
export function GatedLayout() {
  const navigation = useNavigation();
  const { isUnlocked, unlockGate, runSystemDialog } = useGateLock();

  /** Closes the whole group, because each screen beneath would show the gate again. */
  function leaveGroup(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }

  return (
    <SystemDialogContext value={runSystemDialog}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) =>
          isUnlocked ? children : <GateScreen onPass={unlockGate} onBack={leaveGroup} />
        }
      />
    </SystemDialogContext>
  );
}

function GateScreen({ onPass, onBack }: { onPass: () => void; onBack: () => void }) {
  const { isShort } = useLayoutMetrics();
  const isFocused = useIsFocused();

  useHardwareBack(() => {
    if (isFocused) onBack();
    return isFocused;
  });

  // A covered screen would announce a different question to the screen reader.
  if (!isFocused) return null;
  return (
    <Screen header={<ScreenHeader title="Grown-up check" onBack={onBack} />}>
      <View style={styles.mascot}>
        <Otto pose="thinking" size={isShort ? 76 : 190} />
      </View>
      <Card>
        <ParentalGate onPass={onPass} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mascot: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
