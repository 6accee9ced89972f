import type { KeyValueStorage } from '@/services/storage/types';

import { writeValues, type StorageEntry } from './chunkedStorage';

/** Each method resolves with whether its write succeeded. A closed queue writes nothing. */
export type WriteQueue = {
  enqueueValue(key: string, value: string): Promise<boolean>;
  /** Writes everything unsaved, including earlier failures. */
  flush(): Promise<boolean>;
  /** Writes `finalEntries` over the unsaved values in one batch. A failure leaves the queue open. */
  close(finalEntries: StorageEntry[]): Promise<boolean>;
};

/** Writes one batch at a time, and keeps each key's latest value until it is saved. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onWriteFinished: (isSaved: boolean) => void,
): WriteQueue {
  const unsavedValues = new Map<string, string>();
  let latestWrite = Promise.resolve(true);
  let isClosed = false;

  async function writeBatch(finalEntries?: StorageEntry[]): Promise<boolean> {
    if (isClosed) return false;
    const entries = [...new Map([...unsavedValues, ...(finalEntries ?? [])])];
    try {
      if (entries.length > 0) await writeValues(storage, entries);
    } catch {
      onWriteFinished(false);
      return false;
    }
    for (const [key, value] of entries) {
      if (unsavedValues.get(key) === value) unsavedValues.delete(key);
    }
    if (finalEntries) isClosed = true;
    onWriteFinished(true);
    return true;
  }

  function enqueueBatch(finalEntries?: StorageEntry[]): Promise<boolean> {
    latestWrite = latestWrite.then(() => writeBatch(finalEntries));
    return latestWrite;
  }

  return {
    enqueueValue(key, value) {
      unsavedValues.set(key, value);
      return enqueueBatch();
    },
    flush: () => enqueueBatch(),
    close: enqueueBatch,
  };
}
