import type { KeyValueStorage } from '@/services/storage/types';

import { waitForTimeout } from './waitForTimeout';

export type FakeStorage = KeyValueStorage & {
  readDelayMs: number;
  shouldFailReads: boolean;
  /** The number of further writes that succeed. */
  remainingWriteCount: number;
};

function createMemoryStorage(): KeyValueStorage {
  const rows = new Map<string, string>();
  return {
    getItem: async (key) => rows.get(key) ?? null,
    getAllKeys: async () => [...rows.keys()],
    multiSet: async (entries) => entries.forEach(([key, value]) => rows.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}

/** Adds delays and failures to `backend`. */
export function createFakeStorage(backend = createMemoryStorage()): FakeStorage {
  function consumeWrite(): void {
    if (storage.remainingWriteCount === 0) throw new Error('remainingWriteCount is 0');
    storage.remainingWriteCount -= 1;
  }

  const storage: FakeStorage = {
    readDelayMs: 0,
    shouldFailReads: false,
    remainingWriteCount: Infinity,
    async getItem(key) {
      if (storage.readDelayMs > 0) await waitForTimeout(storage.readDelayMs);
      if (storage.shouldFailReads) throw new Error('shouldFailReads is true');
      return backend.getItem(key);
    },
    getAllKeys: () => backend.getAllKeys(),
    async multiSet(entries) {
      consumeWrite();
      await backend.multiSet(entries);
    },
    async multiRemove(keys) {
      consumeWrite();
      await backend.multiRemove(keys);
    },
  };
  return storage;
}
