import type { ProfileId } from '@/domain/profileIndex';

import type { Documents } from '../createStore';
import { profileDeleted } from '../events';
import type { StorageEntry } from './chunkedStorage';
import {
  createStorageEntry,
  DEVICE_FORMAT,
  getChildFormat,
  getInitialDocument,
  LISTS_FORMAT,
} from './documents';

// A store holds one profile, so these changes are written to storage and the store is reopened.

export function createProfileSwitchEntries(
  { device }: Documents,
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
