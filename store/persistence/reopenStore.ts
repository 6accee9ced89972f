import type { Services } from '@/services/types';

import type { Documents } from '../createStore';
import { moveValue, writeValues, type StorageEntry } from './chunkedStorage';
import { DocumentReadError } from './documents';
import { openStore, type PersistedStore } from './openStore';
import { saveFinished } from '../slices/session';

export type OpenResult = PersistedStore | DocumentReadError;

export async function tryOpenStore(services: Services): Promise<OpenResult> {
  try {
    return await openStore(services);
  } catch (error) {
    if (error instanceof DocumentReadError) return error;
    throw error;
  }
}

/**
 * Closes `persistedStore`, writes the entries and opens a new store. If a write fails, it returns
 * `undefined` and `persistedStore` stays open.
 */
export async function reopenWithEntries(
  services: Services,
  persistedStore: PersistedStore,
  createEntries: (documents: Documents) => StorageEntry[],
): Promise<OpenResult | undefined> {
  const { store, flush, pauseSaving, resumeSaving } = persistedStore;
  pauseSaving();
  try {
    if (!(await flush())) throw new Error('The open store has unsaved changes');
    await writeValues(services.storage, createEntries(store.getState()));
  } catch {
    resumeSaving();
    store.dispatch(saveFinished({ hasFailed: true }));
    return undefined;
  }
  return tryOpenStore(services);
}

/** Keeps the unreadable document under another key, and opens the store without it. */
export async function reopenWithoutDocument(services: Services, key: string): Promise<OpenResult> {
  try {
    await moveValue(
      services.storage,
      key,
      `unreadable:${services.clock.getLocalTime().timestamp}:${key}`,
    );
  } catch (error) {
    return new DocumentReadError(key, error);
  }
  return tryOpenStore(services);
}
