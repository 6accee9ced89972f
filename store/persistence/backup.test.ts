import * as fc from 'fast-check';
import set from 'lodash/set';

import { addList, grantPremium, playRound } from '@/dev/scenarios/simulation';
import backupFile from '@/test/fixtures/storage/v1/backup.json';
import { historyArbitrary, playHistory } from '@/test/helpers/history';
import {
  buildFile,
  exportBackup,
  getDocuments,
  readRows,
  readValidBackup,
  requireOpenStore,
  setUpPersistedStore,
  switchProfile,
} from '@/test/helpers/persistence';
import { MATH_ROUND } from '@/test/helpers/store';

import { createBackupText, createRestoreEntries, MAX_BACKUP_MEGABYTES, readBackup } from './backup';
import { reopenWithEntries } from './reopenStore';
import { selectHoney } from '../selectors/base';
import { settingsChanged } from '../slices/device';
import { saveRecording } from '../thunks/lists';

const BACKUP_TEXT = JSON.stringify(backupFile);
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

jest.useFakeTimers();

describe('an export', () => {
  it('omits the entitlement', async () => {
    const { store, services } = await setUpPersistedStore();
    grantPremium(store, services);

    expect(await exportBackup(store, services)).not.toMatch(/entitlement|yearly/);
  });

  it('holds the recordings whose files exist', async () => {
    const { store, services } = await setUpPersistedStore();
    const recordingFile = store.dispatch(saveRecording('AAAA'));
    const words = [
      { text: 'harbor', recordingFile },
      { text: 'timid', recordingFile: 'missing.m4a' },
    ];
    addList(store, [], { words });

    const backup = await readValidBackup(await exportBackup(store, services));

    expect(backup.recordings).toEqual({ [recordingFile]: 'AAAA' });
  });

  it('is refused when it would be too large to restore', async () => {
    const { store, services } = await setUpPersistedStore();
    const recordingFile = store.dispatch(saveRecording('A'.repeat(MAX_BACKUP_BYTES)));
    addList(store, [], { words: [{ text: 'harbor', recordingFile }] });

    expect(await createBackupText(store.getState(), services)).toBeUndefined();
  });
});

describe('a restore', () => {
  it('gives every child equal state on another device', async () => {
    const noteArbitrary = fc.string({ unit: 'binary' });
    await fc.assert(
      fc.asyncProperty(
        historyArbitrary,
        historyArbitrary,
        noteArbitrary,
        async (history, siblingHistory, definition) => {
          const { services, ...firstChild } = await setUpPersistedStore();
          const words = [{ text: 'constructor', definition }, { text: 'café' }];
          const listId = addList(firstChild.store, [], { words });
          playHistory(firstChild.store, listId, history);
          const sibling = await switchProfile(services, firstChild, '2');
          playHistory(sibling.store, listId, siblingHistory);
          sibling.store.dispatch(settingsChanged({ handsFree: true }));
          const backup = await readValidBackup(await exportBackup(sibling.store, services));
          const target = await setUpPersistedStore();

          const restored = requireOpenStore(
            await reopenWithEntries(target.services, target, (documents) =>
              createRestoreEntries(documents, backup),
            ),
          );

          const { device, lists, child } = getDocuments(sibling.store);
          const expectedDevice = { ...device, mathUsage: undefined, premiumNote: undefined };
          expect(getDocuments(restored.store)).toEqual({ device: expectedDevice, lists, child });
          const { store } = await switchProfile(target.services, restored, '1');
          expect(getDocuments(store).child).toEqual(getDocuments(firstChild.store).child);
        },
      ),
      { seed: 1, numRuns: 25 },
    );
  });

  it("keeps the device's entitlement and math usage, whatever the file holds", async () => {
    const target = await setUpPersistedStore();
    playRound(target.store, MATH_ROUND);
    const { entitlement, mathUsage } = target.store.getState().device;
    const device = {
      ...backupFile.device,
      entitlement: { ...entitlement, premium: true, plan: 'lifetime' },
    };
    const backup = await readValidBackup(JSON.stringify({ ...backupFile, device }));

    const result = await reopenWithEntries(target.services, target, (documents) =>
      createRestoreEntries(documents, backup),
    );

    expect(requireOpenStore(result).store.getState().device).toMatchObject({
      entitlement,
      mathUsage,
    });
  });

  it('erases a child who is not in the backup', async () => {
    const { services, ...firstChild } = await setUpPersistedStore();
    const sibling = await switchProfile(services, firstChild, '4');
    playRound(sibling.store, { kind: 'daily' });
    const backup = await readValidBackup(BACKUP_TEXT);

    const result = await reopenWithEntries(services, sibling, (documents) =>
      createRestoreEntries(documents, backup),
    );

    const { store } = await switchProfile(services, requireOpenStore(result), '4');
    expect(selectHoney(store.getState())).toBe(0);
  });

  it('changes nothing when its write fails', async () => {
    const { services, ...target } = await setUpPersistedStore();
    const backup = await readValidBackup(BACKUP_TEXT);
    const expectedRows = await readRows(services.storage);
    jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('multiSet failed'));

    await reopenWithEntries(services, target, (documents) =>
      createRestoreEntries(documents, backup),
    );
    await target.flush();

    expect(await readRows(services.storage)).toEqual(expectedRows);
  });
});

describe('readBackup', () => {
  it.each([
    ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
    ['indentation', JSON.stringify(backupFile, null, '\t')],
    ['CRLF line endings', `${JSON.stringify(backupFile, null, 2)}\n`.replaceAll('\n', '\r\n')],
  ])('reads a backup re-saved with %s', async (_change, text) => {
    expect(await readValidBackup(text)).toEqual(await readValidBackup(BACKUP_TEXT));
  });

  it.each([
    ['half of a backup', 'damaged', BACKUP_TEXT.slice(0, BACKUP_TEXT.length / 2)],
    ['a backup without its last character', 'damaged', BACKUP_TEXT.slice(0, -1)],
    ['an empty file', 'foreign', ''],
    ['a word list', 'foreign', 'cat, dog'],
    ["another app's JSON", 'foreign', '{"format":"flashcards","version":1}'],
    ['JSON that only mentions the format', 'foreign', '{"files":["spellcomb-backup"]}'],
    ['a newer backup', 'newerVersion', '{"format":"spellcomb-backup","version":2}'],
    [
      'a newer document',
      'newerVersion',
      JSON.stringify({ ...backupFile, lists: { _persist: { version: 99 } } }),
    ],
  ])('refuses %s as %s', async (_description, error, text) => {
    expect(await readBackup(buildFile(text))).toEqual({ error });
  });

  it('refuses a file that is not text as foreign', async () => {
    const file = { sizeBytes: 1, readText: () => Promise.reject(new Error('Invalid UTF-8')) };

    expect(await readBackup(file)).toEqual({ error: 'foreign' });
  });

  it('refuses an oversized file without reading it', async () => {
    const file = { sizeBytes: MAX_BACKUP_BYTES + 1, readText: jest.fn() };

    expect(await readBackup(file)).toEqual({ error: 'tooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  it.each([
    ['no child', 'device.profileIndex.identities', []],
    ['a missing active profile', 'device.profileIndex.activeId', '4'],
    [
      'a duplicate profile',
      'device.profileIndex.identities[1]',
      backupFile.device.profileIndex.identities[0],
    ],
    ['a child without a document', 'children', {}],
    ['a list that names a missing word', 'lists.wordLists[0].wordIds[0]', 'missing'],
    ['a list that names an inherited property', 'lists.wordLists[0].wordIds[0]', 'constructor'],
    ['a list assigned to a missing child', 'lists.wordLists[0].profileIds', ['4']],
    ['a duplicate list', 'lists.wordLists[1]', backupFile.lists.wordLists[0]],
    ['a round past its last prompt', 'children.1.rounds.active.promptIndex', 99],
    ['a recording in another directory', 'recordings', { '../harbor.m4a': 'AAAA' }],
    ['a recording that is not Base64', 'recordings', { 'harbor.m4a': '?' }],
  ])('refuses valid JSON with %s as damaged', async (_defect, path, value) => {
    const text = JSON.stringify(set(JSON.parse(BACKUP_TEXT), path, value));

    expect(await readBackup(buildFile(text))).toEqual({ error: 'damaged' });
  });

  it('drops a recording that no word uses', async () => {
    const recordings = { ...backupFile.recordings, 'unused.m4a': 'AAAA' };

    const backup = await readValidBackup(JSON.stringify({ ...backupFile, recordings }));

    expect(backup.recordings).toEqual(backupFile.recordings);
  });
});
