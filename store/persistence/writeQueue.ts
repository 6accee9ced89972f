import type { KeyValueStorage } from '@/services/storage/types';

import { writeValues } from './chunkedStorage';

export type WriteQueue = {
  enqueueValue(key: string, value: string): Promise<boolean>;
  /** Writes everything unsaved, including earlier failures. Resolves with whether that worked. */
  flush(): Promise<boolean>;
};

/** Writes one batch at a time, and keeps each key's latest value until it is saved. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onWriteFinished: (isSaved: boolean) => void,
): WriteQueue {
  const unsavedValues = new Map<string, string>();
  let latestWrite = Promise.resolve(true);

  async function writeUnsavedValues(): Promise<boolean> {
    const entries = [...unsavedValues];
    try {
      if (entries.length > 0) await writeValues(storage, entries);
    } catch {
      onWriteFinished(false);
      return false;
    }
    for (const [key, value] of entries) {
      if (unsavedValues.get(key) === value) unsavedValues.delete(key);
    }
    onWriteFinished(true);
    return true;
  }

  function flush(): Promise<boolean> {
    latestWrite = latestWrite.then(writeUnsavedValues);
    return latestWrite;
  }

  return {
    enqueueValue(key, value) {
      unsavedValues.set(key, value);
      return flush();
    },
    flush,
  };
}
