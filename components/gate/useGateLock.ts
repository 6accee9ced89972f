import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/components/shell/ServicesContext';
import { useForegroundListener } from '@/components/shell/useForegroundListener';

import type { RunSystemDialog } from './SystemDialogContext';

/** After this long in the background, the adult who opened a system dialog may have left. */
export const SYSTEM_DIALOG_TIMEOUT_MS = 5 * 60_000;

type GateLock = { isUnlocked: boolean; unlockGate: () => void; runSystemDialog: RunSystemDialog };

/** Locks when the route loses focus, and on backgrounding unless `runSystemDialog` caused it. */
export function useGateLock(): GateLock {
  const { clock } = useServices();
  const [isUnlocked, setIsUnlocked] = useState(false);
  const openDialogCount = useRef(0);
  const lockDeadlineMs = useRef(Infinity);

  useFocusEffect(useCallback(() => () => setIsUnlocked(false), []));

  useForegroundListener((isForeground) => {
    const nowMs = Date.parse(clock.getLocalTime().timestamp);
    if (isForeground) {
      if (nowMs > lockDeadlineMs.current) setIsUnlocked(false);
      lockDeadlineMs.current = Infinity;
    } else {
      if (openDialogCount.current === 0) setIsUnlocked(false);
      lockDeadlineMs.current = nowMs + SYSTEM_DIALOG_TIMEOUT_MS;
    }
  });

  const runSystemDialog = useCallback<RunSystemDialog>((task) => {
    openDialogCount.current += 1;
    return task().finally(() => {
      openDialogCount.current -= 1;
    });
  }, []);

  return { isUnlocked, unlockGate: () => setIsUnlocked(true), runSystemDialog };
}
