import range from 'lodash/range';

import type { KeyValueStorage } from '@/services/storage/types';

/** 1 MB of UTF-16, and at most 1.5 MB of UTF-8. Android cannot read a row over 2 MB. */
export const MAX_ROW_LENGTH = 500_000;

const POINTER_PATTERN = /^chunks:([ab]):(\d+)$/;
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

export type StorageEntry = [key: string, value: string];

function getChunkKey(key: string, generation: string, index: number): string {
  return `${key}#${generation}${index}`;
}

/** Returns the keys of the chunks that `row` points to; none if the row holds the value itself. */
function listChunkKeys(key: string, row: string | null): string[] {
  const [, generation = '', chunkCount = '0'] = row?.match(POINTER_PATTERN) ?? [];
  return range(Number(chunkCount)).map((index) => getChunkKey(key, generation, index));
}

function splitIntoChunks(value: string): string[] {
  if (value.length <= MAX_ROW_LENGTH) return [value];
  // Half of a surrogate pair does not survive the conversion to UTF-8.
  const splitsPair = HIGH_SURROGATE_PATTERN.test(value.charAt(MAX_ROW_LENGTH - 1));
  const chunkLength = splitsPair ? MAX_ROW_LENGTH - 1 : MAX_ROW_LENGTH;
  return [value.slice(0, chunkLength), ...splitIntoChunks(value.slice(chunkLength))];
}

export async function readValue(storage: KeyValueStorage, key: string): Promise<string | null> {
  const row = await storage.getItem(key);
  const chunkKeys = listChunkKeys(key, row);
  if (chunkKeys.length === 0) return row;
  const chunks = await Promise.all(chunkKeys.map((chunkKey) => storage.getItem(chunkKey)));
  if (chunks.includes(null)) throw new Error(`A chunk of key "${key}" is missing`);
  return chunks.join('');
}

/**
 * Writes a long value as chunks beside the previous ones, and then switches all the rows at once,
 * so that an interrupted write leaves the previous values readable. Calls must not overlap.
 */
export async function writeValues(
  storage: KeyValueStorage,
  entries: StorageEntry[],
): Promise<void> {
  const rows: StorageEntry[] = [];
  const obsoleteKeys: string[] = [];
  for (const [key, value] of entries) {
    const previousChunkKeys = listChunkKeys(key, await storage.getItem(key));
    obsoleteKeys.push(...previousChunkKeys);
    if (value.length <= MAX_ROW_LENGTH) {
      rows.push([key, value]);
      continue;
    }
    const generation = previousChunkKeys.includes(getChunkKey(key, 'a', 0)) ? 'b' : 'a';
    const chunks = splitIntoChunks(value);
    await storage.multiSet(
      chunks.map((chunk, index) => [getChunkKey(key, generation, index), chunk]),
    );
    rows.push([key, `chunks:${generation}:${chunks.length}`]);
  }
  await storage.multiSet(rows);
  // The new values are already saved. A leftover chunk is never read, and its key is reused.
  if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys).catch(() => undefined);
}

/** Moves the row and chunks of `key` to `newKey` without interpreting them. */
export async function moveValue(
  storage: KeyValueStorage,
  key: string,
  newKey: string,
): Promise<void> {
  const rowKeys = (await storage.getAllKeys()).filter((rowKey) => rowKey.split('#')[0] === key);
  for (const rowKey of rowKeys) {
    const row = await storage.getItem(rowKey);
    await storage.multiSet([[rowKey.replace(key, newKey), row ?? '']]);
  }
  if (rowKeys.length > 0) await storage.multiRemove(rowKeys);
}
