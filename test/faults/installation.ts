import { createFakeServices, type FakeServices } from '@/dev/fakes/fakeServices';
import { createFakeStorage } from '@/dev/fakes/fakeStorage';
import { createSeededRandom } from '@/dev/fakes/seededRandom';
import type { ProfileId } from '@/domain/profileIndex';
import type { KeyValueStorage } from '@/services/storage/types';
import type { Documents } from '@/store/createStore';
import type { StorageEntry } from '@/store/persistence/chunkedStorage';
import { readActiveDocuments } from '@/store/persistence/documents';
import { openStore, type PersistedStore } from '@/store/persistence/openStore';
import { reopenWithEntries } from '@/store/persistence/reopenStore';
import type { ChildState } from '@/store/slices/child';
import { finishFirstRun, getDocuments, requireOpenStore } from '@/test/helpers/persistence';

/** Longer than any slow storage operation, and shorter than the timeout of a hanging service. */
const STORAGE_WAIT_MS = 2000;

export type Children = Map<ProfileId, ChildState>;

/** The running app, and a record of what its storage is expected to hold. */
export type Installation = PersistedStore & {
  services: FakeServices;
  /** The rows behind `services.storage`. It never fails, and it outlasts a restart. */
  storageBackend: KeyValueStorage;
  /** The latest state that was reported as saved, and every state since. */
  recoverableStates: Documents[];
  /** The state in which each inactive profile was closed. */
  inactiveChildren: Children;
  latestBackup?: { text: string; documents: Documents; inactiveChildren: Children };
};

export async function runStorageTimers(): Promise<void> {
  await jest.advanceTimersByTimeAsync(STORAGE_WAIT_MS);
}

export async function waitForStorage<Value>(operation: Promise<Value>): Promise<Value> {
  const [value] = await Promise.all([operation, runStorageTimers()]);
  return value;
}

async function attachStore(
  installation: Installation,
  persistedStore: PersistedStore,
): Promise<void> {
  const { store } = persistedStore;
  Object.assign(installation, persistedStore);
  installation.recoverableStates = [
    await readActiveDocuments(installation.storageBackend),
    getDocuments(store),
  ];
  installation.inactiveChildren.delete(store.getState().session.profileId);
  store.subscribe(() => {
    if (installation.store === store) installation.recoverableStates.push(getDocuments(store));
  });
  finishFirstRun(store);
}

export async function createInstallation(seed: number): Promise<Installation> {
  const storageBackend = createFakeStorage();
  const services = {
    ...createFakeServices(),
    random: createSeededRandom(seed),
    storage: createFakeStorage(storageBackend),
  };
  const persistedStore = await openStore(services);
  const installation = {
    ...persistedStore,
    services,
    storageBackend,
    recoverableStates: [],
    inactiveChildren: new Map(),
  };
  await attachStore(installation, persistedStore);
  return installation;
}

/** Stops the running app's timers and writes without a flush. */
export function killApp({ services }: Installation): void {
  jest.clearAllTimers();
  services.storage.remainingWriteCount = 0;
}

export async function launchApp(installation: Installation): Promise<void> {
  const storage = createFakeStorage(installation.storageBackend);
  installation.services = { ...installation.services, storage };
  await attachStore(installation, await openStore(installation.services));
}

/** Writes the entries and reopens the store. Resolves with whether they were written. */
export async function replaceDocuments(
  installation: Installation,
  createEntries: (documents: Documents) => StorageEntry[],
): Promise<boolean> {
  const result = await waitForStorage(
    reopenWithEntries(installation.services, installation, createEntries),
  );
  if (result) await attachStore(installation, requireOpenStore(result));
  return result !== undefined;
}
