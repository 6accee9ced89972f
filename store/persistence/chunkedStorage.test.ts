import { createFakeStorage } from '@/dev/fakes/fakeStorage';
import { readRows } from '@/test/helpers/persistence';

import { MAX_ROW_LENGTH, moveValue, readValue, writeValues } from './chunkedStorage';

const VALUES = {
  short: 'short',
  long: 'a'.repeat(MAX_ROW_LENGTH + 1),
  longer: 'b'.repeat(MAX_ROW_LENGTH * 2 + 1),
};

async function createStorageWith(value = VALUES.long) {
  const storage = createFakeStorage();
  await writeValues(storage, [['key', value]]);
  return storage;
}

it('stores a value at the limit in one row', async () => {
  const storage = await createStorageWith('a'.repeat(MAX_ROW_LENGTH));

  expect(await storage.getAllKeys()).toEqual(['key']);
});

it('keeps every row of a long value within the limit', async () => {
  const rows = Object.values(await readRows(await createStorageWith(VALUES.longer)));

  expect(Math.max(...rows.map((row) => String(row).length))).toBe(MAX_ROW_LENGTH);
});

it('keeps a surrogate pair at the chunk boundary through UTF-8 storage', async () => {
  const storage = await createStorageWith(`${'a'.repeat(MAX_ROW_LENGTH - 1)}🐝`);
  const rows = Object.entries(await readRows(storage));

  await storage.multiSet(rows.map(([key, row]) => [key, Buffer.from(String(row)).toString()]));

  expect((await readValue(storage, 'key'))?.slice(MAX_ROW_LENGTH - 2)).toBe('a🐝');
});

it('removes the chunks of the previous value', async () => {
  const storage = await createStorageWith(VALUES.longer);

  await writeValues(storage, [['key', VALUES.long]]);

  expect(await storage.getAllKeys()).toEqual(['key', 'key#b0', 'key#b1']);
});

it('rejects a value with a missing chunk', async () => {
  const storage = await createStorageWith(VALUES.long);
  await storage.multiRemove(['key#a1']);

  await expect(readValue(storage, 'key')).rejects.toThrow('A chunk of key "key" is missing');
});

describe.each([
  ['short', 'long'],
  ['long', 'longer'],
  ['longer', 'long'],
  ['long', 'short'],
] as const)('replacing two %s values with %s ones', (previousSize, nextSize) => {
  it.each([0, 1, 2, 3, 4])('is atomic when interrupted after %i writes', async (writeCount) => {
    const keys = ['first', 'second'];
    const storage = createFakeStorage();
    await writeValues(
      storage,
      keys.map((key) => [key, VALUES[previousSize]]),
    );
    storage.remainingWriteCount = writeCount;

    const expectedSize = await writeValues(
      storage,
      keys.map((key) => [key, VALUES[nextSize]]),
    ).then(
      () => nextSize,
      () => previousSize,
    );

    const values = await Promise.all(keys.map((key) => readValue(storage, key)));
    expect(values.map((value) => value === VALUES[expectedSize])).toEqual([true, true]);
  });
});

it('moves a value with its chunks and leaves a key with the same prefix', async () => {
  const storage = await createStorageWith(VALUES.long);
  await writeValues(storage, [['keyboard', VALUES.short]]);

  await moveValue(storage, 'key', 'moved');

  expect([...(await storage.getAllKeys())].sort()).toEqual([
    'keyboard',
    'moved',
    'moved#a0',
    'moved#a1',
  ]);
});
