import { createFakeServices, type FakeServices } from '@/dev/fakes/fakeServices';
import type { ProfileId } from '@/domain/profileIndex';
import type { PickedFile } from '@/services/sharing/types';
import type { KeyValueStorage } from '@/services/storage/types';
import type { Services } from '@/services/types';
import type { AppStore, Documents } from '@/store/createStore';
import { profileCreated } from '@/store/events';
import { createBackupText, readBackup, type Backup } from '@/store/persistence/backup';
import { openStore, type PersistedStore } from '@/store/persistence/openStore';
import { createProfileSwitchEntries } from '@/store/persistence/profileChanges';
import { reopenWithEntries, type OpenResult } from '@/store/persistence/reopenStore';
import { selectActiveIdentity, selectProfileId } from '@/store/selectors/base';

/** Creates the active profile unless it exists. */
export function finishFirstRun(store: AppStore): void {
  if (selectActiveIdentity(store.getState())) return;
  const identity = { id: selectProfileId(store.getState()), avatar: 'Fox', nickname: '' } as const;
  store.dispatch(profileCreated({ identity, level: 1, answerMode: 'type' }));
}

/** Opens a new installation and saves its first child. */
export async function setUpPersistedStore(): Promise<PersistedStore & { services: FakeServices }> {
  const services = createFakeServices();
  const persistedStore = await openStore(services);
  finishFirstRun(persistedStore.store);
  await persistedStore.flush();
  return { ...persistedStore, services };
}

export function requireOpenStore(result: OpenResult | undefined): PersistedStore {
  if (!result) throw new Error('The store was not reopened, because a write failed');
  if (result instanceof Error) throw result;
  return result;
}

/** Opens the profile `profileId`, and creates it if it is unused. */
export async function switchProfile(
  services: Services,
  persistedStore: PersistedStore,
  profileId: ProfileId,
): Promise<PersistedStore> {
  const reopenedStore = requireOpenStore(
    await reopenWithEntries(services, persistedStore, (documents) =>
      createProfileSwitchEntries(documents, profileId),
    ),
  );
  finishFirstRun(reopenedStore.store);
  return reopenedStore;
}

/** Returns the stored part of the state, without redux-persist's `_persist` fields. */
export function getDocuments(store: AppStore): Documents {
  const { device, lists, child } = store.getState();
  const overrides = { _persist: undefined };
  return {
    device: { ...device, ...overrides },
    lists: { ...lists, ...overrides },
    child: { ...child, ...overrides },
  };
}

export async function readRows(storage: KeyValueStorage): Promise<Record<string, string | null>> {
  const keys = await storage.getAllKeys();
  return Object.fromEntries(
    await Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
  );
}

export function buildFile(text: string): PickedFile {
  return { sizeBytes: text.length, readText: async () => text };
}

export async function exportBackup(store: AppStore, services: Services): Promise<string> {
  const text = await createBackupText(store.getState(), services);
  if (text === undefined) throw new Error('The backup exceeds MAX_BACKUP_MEGABYTES');
  return text;
}

export async function readValidBackup(text: string): Promise<Backup> {
  const result = await readBackup(buildFile(text));
  if ('error' in result) throw new Error(`readBackup returned the error "${result.error}"`);
  return result.backup;
}
