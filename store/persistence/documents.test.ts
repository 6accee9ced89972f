import * as z from 'zod';

import { createFakeStorage } from '@/dev/fakes/fakeStorage';
import { readRows } from '@/test/helpers/persistence';

import {
  createStorageEntry,
  DocumentReadError,
  NewerVersionError,
  parseDocument,
  readDocument,
} from './documents';

const schema = z.object({ steps: z.array(z.string()) });

function createMigration(step = '') {
  return jest.fn((document) => ({ steps: [...document.steps, step] }));
}

const format = {
  key: 'document',
  schema,
  reducer: () => schema.parse({ steps: [] }),
  migrations: [createMigration('1 to 2'), createMigration('2 to 3')],
};

it.each([
  [1, ['1 to 2', '2 to 3']],
  [2, ['2 to 3']],
  [3, []],
])('migrates version %i with %j', (version, expectedSteps) => {
  expect(parseDocument(format, { steps: [], _persist: { version } })).toEqual({
    steps: expectedSteps,
  });
});

it('rejects a newer version', () => {
  expect(() => parseDocument(format, { steps: [], _persist: { version: 4 } })).toThrow(
    NewerVersionError,
  );
});

it('validates the result of a migration', () => {
  const faultyFormat = { ...format, migrations: [() => ({})] };

  expect(() => parseDocument(faultyFormat, { steps: [], _persist: { version: 1 } })).toThrow(
    'expected array',
  );
});

it('stores the current version, so that no migration runs twice', async () => {
  const storage = createFakeStorage();

  await storage.multiSet([createStorageEntry(format, { steps: ['saved'] })]);

  expect(await readDocument(storage, format)).toEqual({ steps: ['saved'] });
});

it('reports a throwing migration and leaves the document as it was', async () => {
  const storage = createFakeStorage();
  const json = JSON.stringify({ _persist: { version: 1 } });
  await storage.multiSet([[format.key, json]]);
  const throwError = () => {
    throw new Error('The migration failed');
  };

  await expect(readDocument(storage, { ...format, migrations: [throwError] })).rejects.toThrow(
    DocumentReadError,
  );
  expect(await readRows(storage)).toEqual({ [format.key]: json });
});
