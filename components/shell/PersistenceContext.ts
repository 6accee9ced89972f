import { createContext } from 'react';

import type { ProfileId } from '@/domain/profileIndex';
import type { Documents } from '@/store/createStore';
import type { StorageEntry } from '@/store/persistence/chunkedStorage';

import { useRequiredContext } from './useRequiredContext';

/** Each method resolves with whether the data was saved. */
export type Persistence = {
  /** The profile that was active before the latest `replaceDocuments` call. */
  previousProfileId: ProfileId | undefined;
  flush(): Promise<boolean>;
  /** Writes the entries that `createEntries` derives from the current state, and reopens the store. */
  replaceDocuments(createEntries: (documents: Documents) => StorageEntry[]): Promise<boolean>;
};

export const PersistenceContext = createContext<Persistence | undefined>(undefined);

export function usePersistence(): Persistence {
  return useRequiredContext(PersistenceContext, 'PersistenceContext');
}
