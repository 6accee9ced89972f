import type { ProfileId } from '@/domain/profileIndex';
import type { Services } from '@/services/types';

import type { Documents } from '../createStore';
import { moveValue, writeValues, type StorageEntry } from './chunkedStorage';
import { DEVICE_FORMAT, DocumentReadError, getChildFormat, readDocument } from './documents';
import { openStore, type PersistedStore } from './openStore';
import { createProfileSwitchEntries, recoverDeviceEntry } from './profileChanges';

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
  return (await persistedStore.close(createEntries)) ? tryOpenStore(services) : undefined;
}

/** Keeps the unreadable document under another key, and opens the store without it. */
export async function reopenWithoutDocument(services: Services, key: string): Promise<OpenResult> {
  const { storage, clock } = services;
  try {
    await moveValue(storage, key, `unreadable:${clock.getLocalTime().timestamp}:${key}`);
    if (key === DEVICE_FORMAT.key) await writeValues(storage, [await recoverDeviceEntry(storage)]);
  } catch (error) {
    return new DocumentReadError(key, error);
  }
  return tryOpenStore(services);
}

/** Returns another child to switch to, if the unreadable document `key` is the active child's. */
export async function findSiblingId(
  { storage }: Services,
  key: string,
): Promise<ProfileId | undefined> {
  const device = await readDocument(storage, DEVICE_FORMAT).catch(() => undefined);
  if (!device || key !== getChildFormat(device.profileIndex.activeId).key) return undefined;
  return device.profileIndex.identities.find(({ id }) => id !== device.profileIndex.activeId)?.id;
}

/** Opens the store of `profileId`, and leaves the unreadable document `key` as it is. */
export async function reopenWithProfile(
  services: Services,
  key: string,
  profileId: ProfileId,
): Promise<OpenResult> {
  try {
    const device = await readDocument(services.storage, DEVICE_FORMAT);
    await writeValues(services.storage, createProfileSwitchEntries({ device }, profileId));
  } catch (error) {
    return new DocumentReadError(key, error);
  }
  return tryOpenStore(services);
}
