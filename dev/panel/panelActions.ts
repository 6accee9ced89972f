import type { StorageEntry } from '@/store/persistence/chunkedStorage';

import type { DevServices } from '../devServices';
import { createFakeServices } from '../fakes/fakeServices';
import { simulateSchoolWeek } from '../scenarios/schoolWeek';
import { exportStorageEntries } from '../scenarios/simulation';

/** Button handlers by label. */
type Actions = Record<string, () => unknown>;

function createChoices<Value extends string>(
  values: Value[],
  applyValue: (value: Value) => unknown,
): Actions {
  return Object.fromEntries(values.map((value) => [value, () => applyValue(value)]));
}

/** Returns the panel's buttons, grouped by heading. */
export function createPanelActions(
  services: DevServices,
  restartApp: () => void,
): Record<string, Actions> {
  const { api, billing, clock, reminder, speechRecognition, storage } = services;

  async function replaceStorage(entries: StorageEntry[]): Promise<void> {
    const keys = await storage.getAllKeys();
    if (keys.length > 0) await storage.multiRemove([...keys]);
    if (entries.length > 0) await storage.multiSet(entries);
    restartApp();
  }

  return {
    App: {
      restart: restartApp,
      'next day': () => {
        clock.advanceDays(1);
        restartApp();
      },
      'erase data': () => replaceStorage([]),
      'replace data with a school week': () =>
        replaceStorage(exportStorageEntries(simulateSchoolWeek(createFakeServices(clock)))),
    },
    'Speech event': {
      silence: speechRecognition.emitSilence,
      ...createChoices(['offline', 'unavailable', 'interrupted'], speechRecognition.emitError),
    },
    'Microphone permission': createChoices(
      ['granted', 'undetermined', 'denied'],
      speechRecognition.setPermissionStatus,
    ),
    'Notification permission': createChoices(
      ['granted', 'undetermined', 'denied'],
      reminder.setPermissionStatus,
    ),
    Server: createChoices(['available', 'hanging', 'failing'], (state) =>
      Object.assign(api, { state }),
    ),
    Store: createChoices(['available', 'hanging', 'unavailable'], billing.setStoreState),
    'Owned plan': createChoices(['none', 'monthly', 'yearly', 'lifetime'], billing.setOwnedPlan),
    'Next purchase': {
      ...createChoices(['purchased', 'pending', 'cancelled', 'failed'], billing.setPurchaseOutcome),
      'approve pending': billing.approvePendingPurchase,
    },
    Storage: {
      working: () =>
        Object.assign(storage, { shouldFailReads: false, remainingWriteCount: Infinity }),
      'fail reads': () => Object.assign(storage, { shouldFailReads: true }),
      'fail writes': () => Object.assign(storage, { remainingWriteCount: 0 }),
    },
  };
}
