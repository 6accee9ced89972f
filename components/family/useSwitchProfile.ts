import { usePersistence } from '@/components/shell/PersistenceContext';
import type { ProfileId } from '@/domain/profileIndex';
import { createProfileSwitchEntries } from '@/store/persistence/profileChanges';

/** Switching to an unused ID opens the first run for a new child. */
export function useSwitchProfile(): (profileId: ProfileId) => Promise<boolean> {
  const { replaceDocuments } = usePersistence();
  return (profileId) =>
    replaceDocuments((documents) => createProfileSwitchEntries(documents, profileId));
}
