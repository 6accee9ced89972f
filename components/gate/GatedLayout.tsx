import { Stack, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Otto } from '@/components/mascot/Otto';
import { navigateBack } from '@/components/shell/navigation';
import { useForegroundListener } from '@/components/shell/useForegroundListener';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';

import { ParentalGate } from './ParentalGate';
import { SystemDialogContext, type RunSystemDialog } from './SystemDialogContext';

/** Shows the parental gate in place of every route of its group, so that no link can skip it. */
export function GatedLayout() {
  const [isUnlocked, setIsUnlocked] = useState(false);
  const openDialogCount = useRef(0);

  useFocusEffect(useCallback(() => () => setIsUnlocked(false), []));
  useForegroundListener((isForeground) => {
    if (!isForeground && openDialogCount.current === 0) setIsUnlocked(false);
  });

  const runSystemDialog = useCallback<RunSystemDialog>((task) => {
    openDialogCount.current += 1;
    return task().finally(() => {
      openDialogCount.current -= 1;
    });
  }, []);

  return (
    <SystemDialogContext value={runSystemDialog}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) =>
          isUnlocked ? children : <GateScreen onPass={() => setIsUnlocked(true)} />
        }
      />
    </SystemDialogContext>
  );
}

function GateScreen({ onPass }: { onPass: () => void }) {
  const { isShort } = useLayoutMetrics();
  return (
    <Screen header={<ScreenHeader title="Grown-up check" onBack={navigateBack} />}>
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
