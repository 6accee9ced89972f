import { useCallback, useEffect } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { entitlementVerified } from '@/store/slices/device';
import { verifyEntitlement } from '@/store/thunks/purchases';
import { refreshDate } from '@/store/thunks/refreshDate';
import { syncReminder } from '@/store/thunks/reminder';

import { usePersistence } from './PersistenceContext';
import { useServices } from './ServicesContext';
import { useForegroundListener } from './useForegroundListener';

const DATE_POLL_INTERVAL_MS = 60_000;

/** Keeps the date, the entitlement and the reminder current, without delaying any screen. */
export function useDeviceSync(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const { flush } = usePersistence();

  const syncWithDevice = useCallback(() => {
    dispatch(refreshDate());
    void dispatch(verifyEntitlement());
    void dispatch(syncReminder());
  }, [dispatch]);

  useEffect(syncWithDevice, [syncWithDevice]);

  useForegroundListener((isForeground) => (isForeground ? syncWithDevice() : flush()));

  useEffect(() => {
    const timer = setInterval(() => dispatch(refreshDate()), DATE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  useEffect(
    () =>
      billing.subscribeToEntitlement((entitlement) => dispatch(entitlementVerified(entitlement))),
    [billing, dispatch],
  );
}
