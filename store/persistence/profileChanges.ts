import { AVATARS, PROFILE_IDS, type ProfileId, type ProfileIdentity } from '@/domain/profileIndex';
import type { KeyValueStorage } from '@/services/storage/types';

import type { Documents } from '../createStore';
import { profileDeleted } from '../events';
import type { StorageEntry } from './chunkedStorage';
import {
  createStorageEntry,
  DEVICE_FORMAT,
  getChildFormat,
  getInitialDocument,
  LISTS_FORMAT,
  readDocument,
} from './documents';

// A store holds one profile, so these changes are written to storage and the store is reopened.

export function createProfileSwitchEntries(
  { device }: Pick<Documents, 'device'>,
  activeId: ProfileId,
): StorageEntry[] {
  return [
    createStorageEntry(DEVICE_FORMAT, {
      ...device,
      profileIndex: { ...device.profileIndex, activeId },
    }),
  ];
}

export function createProfileDeletionEntries(
  { device, lists }: Documents,
  profileId: ProfileId,
): StorageEntry[] {
  const action = profileDeleted(profileId);
  const childFormat = getChildFormat(profileId);
  return [
    createStorageEntry(DEVICE_FORMAT, DEVICE_FORMAT.reducer(device, action)),
    createStorageEntry(LISTS_FORMAT, LISTS_FORMAT.reducer(lists, action)),
    createStorageEntry(childFormat, getInitialDocument(childFormat)),
  ];
}

/**
 * Creates a device document that lists every profile with recorded attempts, so that losing the
 * profile index neither hides a child's progress nor gives it to the next child who is added.
 */
export async function recoverDeviceEntry(storage: KeyValueStorage): Promise<StorageEntry> {
  const identities: ProfileIdentity[] = [];
  for (const [index, id] of PROFILE_IDS.entries()) {
    const child = await readDocument(storage, getChildFormat(id)).catch(() => undefined);
    if (!child?.attempts.length) continue;
    identities.push({ id, avatar: AVATARS[index] ?? AVATARS[0], nickname: '' });
  }
  return createStorageEntry(DEVICE_FORMAT, {
    ...getInitialDocument(DEVICE_FORMAT),
    profileIndex: { activeId: identities[0]?.id ?? PROFILE_IDS[0], identities },
  });
}
