import { createFakeServices } from '@/dev/fakes/fakeServices';
import { getActiveRound, submitInput } from '@/dev/scenarios/simulation';
import backupFile from '@/test/fixtures/storage/v1/backup.json';
import chunkedRows from '@/test/fixtures/storage/v1/chunkedRows.json';
import device from '@/test/fixtures/storage/v1/device.json';
import lists from '@/test/fixtures/storage/v1/lists.json';
import profile from '@/test/fixtures/storage/v1/profile.json';
import { getDocuments, readValidBackup } from '@/test/helpers/persistence';

import { openStore } from './openStore';

// The fixtures stand for data on users' devices. A format change adds a migration and new fixtures.

const WITHOUT_VERSION = { _persist: undefined };

jest.useFakeTimers();

async function openFixtures(rowOverrides = {}) {
  const services = createFakeServices();
  const rows = {
    device: JSON.stringify(device),
    lists: JSON.stringify(lists),
    'profile:1': JSON.stringify(profile),
    ...rowOverrides,
  };
  await services.storage.multiSet(Object.entries(rows));
  return (await openStore(services)).store;
}

describe('version 1', () => {
  it.each([
    ['device', device],
    ['lists', lists],
    ['child', profile],
  ] as const)('opens the whole %s document', async (name, fixture) => {
    const store = await openFixtures();

    expect(getDocuments(store)[name]).toEqual({ ...fixture, ...WITHOUT_VERSION });
  });

  it('opens a whole document from chunked rows', async () => {
    const store = await openFixtures(chunkedRows);

    expect(getDocuments(store).lists).toEqual({ ...lists, ...WITHOUT_VERSION });
  });

  it('continues the stored round at its retry', async () => {
    const store = await openFixtures();

    submitInput(store, 'cafe');

    expect(getActiveRound(store).outcomes.at(-1)).toEqual({
      result: 'retry',
      answerText: 'caffay',
    });
  });

  it('opens the whole backup file', async () => {
    expect(await readValidBackup(JSON.stringify(backupFile))).toEqual({
      date: backupFile.date,
      device: expect.objectContaining({
        settings: device.settings,
        profileIndex: device.profileIndex,
      }),
      lists: { ...lists, ...WITHOUT_VERSION },
      children: [{ id: '1', child: { ...profile, ...WITHOUT_VERSION } }],
      recordings: backupFile.recordings,
    });
  });
});
