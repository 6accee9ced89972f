import { pickInteger } from '@/domain/random';
import { refreshDate } from '@/store/thunks/refreshDate';
import { getDocuments } from '@/test/helpers/persistence';

import { killApp, launchApp, waitForStorage, type Installation } from './installation';
import { expectNoSavedDataLost } from './invariants';
import { pickItem } from './pickItem';

/** Flushes, as the app does when it leaves the foreground. */
export async function backgroundApp(installation: Installation): Promise<void> {
  const { store, services, flush } = installation;
  const isStorageWorking =
    services.storage.remainingWriteCount === Infinity && !services.storage.shouldFailReads;
  const flushedStateIndex = installation.recoverableStates.length;
  installation.recoverableStates.push(getDocuments(store));

  const isSaved = await waitForStorage(flush());

  if (isStorageWorking) expect(isSaved).toBe(true);
  if (isSaved) installation.recoverableStates.splice(0, flushedStateIndex);
  else expect(store.getState().session.hasSaveFailed).toBe(true);
}

export async function restartApp(installation: Installation): Promise<void> {
  killApp(installation);
  await expectNoSavedDataLost(installation);
  await launchApp(installation);
}

export function changeStorageState({ services: { storage, random } }: Installation): void {
  storage.remainingWriteCount = pickItem([Infinity, pickInteger(0, 3, random)], random);
  storage.shouldFailReads = random() < 0.1;
  storage.readDelayMs = pickItem([0, 50], random);
}

export function changeServiceState({
  services: { api, billing, reminder, random },
}: Installation): void {
  api.state = pickItem(['available', 'hanging', 'failing'], random);
  billing.setStoreState(pickItem(['available', 'available', 'hanging', 'unavailable'], random));
  billing.setOwnedPlan(pickItem(['none', 'monthly'], random));
  billing.setPurchaseOutcome(pickItem(['purchased', 'pending', 'cancelled', 'failed'], random));
  reminder.setPermissionStatus(pickItem(['granted', 'denied', 'undetermined'], random));
}

export function changeClock({ store, services: { clock, random } }: Installation): void {
  clock.advanceDays(pickItem([0.25, 0.5, 1, 1, 1, 9, -1, -40], random));
  clock.setTime(clock.getLocalTime().timestamp, pickItem([0, 0, 0, 60, -600, 780], random));
  // The app polls the date, so an action may come before it notices the change.
  if (random() < 0.5) store.dispatch(refreshDate());
}
