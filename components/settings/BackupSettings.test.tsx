import { screen } from 'expo-router/testing-library';

import { FAKE_RECORDING } from '@/dev/fakes/fakeRecorder';
import { addList } from '@/dev/scenarios/simulation';
import {
  doubleTapControl,
  passParentalGate,
  readSavedState,
  renderGatedRoute,
  renderProfiles,
  tapControls,
} from '@/test/helpers/renderApp';

/** Exports a list with a recording, then opens Settings on a second device that has the file. */
async function renderSecondDevice() {
  const { sharing } = await renderGatedRoute('/settings', {
    prepare(store, { recordingFiles }) {
      recordingFiles.writeBase64('harbor.m4a', FAKE_RECORDING);
      addList(store, [], { words: [{ text: 'harbor', recordingFile: 'harbor.m4a' }] });
    },
  });
  await tapControls('Save a backup');
  screen.unmount();

  const services = await renderGatedRoute('/settings');
  services.sharing.fileContent = sharing.fileContent;
  return services;
}

it('moves lists and recordings to another device', async () => {
  const { recordingFiles } = await renderSecondDevice();

  await tapControls('Restore a backup', 'Replace and restore', 'Back', 'Lists');

  expect(screen.getByText('Week 14')).toBeVisible();
  expect(recordingFiles.files.get('harbor.m4a')).toBe(FAKE_RECORDING);
});

it('says what a restore replaces before changing anything', async () => {
  const services = await renderSecondDevice();

  await tapControls('Restore a backup');

  expect(screen.getByText(/^Restores 1 list, 1 recording/)).toBeVisible();
  expect(screen.getByText(/^Replaces your settings, 0 lists/)).toBeVisible();
  expect((await readSavedState(services)).lists.wordLists).toEqual([]);
});

it('leaves no recording behind when the restore cannot be saved', async () => {
  const { recordingFiles, storage } = await renderSecondDevice();
  storage.remainingWriteCount = 0;

  await tapControls('Restore a backup', 'Replace and restore');

  expect(screen.getByText(/couldn't be restored/)).toBeVisible();
  expect(recordingFiles.files.size).toBe(0);
});

it.each([
  ['foreign', '{"name":"recipes"}', 100, /isn't a Spellcomb backup/],
  ['truncated', '{"format":"spellcomb-backup","version":1,"da', 100, /cut short or damaged/],
  ['newer', '{"format":"spellcomb-backup","version":99}', 100, /from a newer Spellcomb/],
  ['51 MB', '', 51_000_000, /over 50 MB/],
])('refuses a %s file and names the cause', async (_name, text, sizeBytes, expectedMessage) => {
  const { sharing } = await renderGatedRoute('/settings');
  sharing.pickFile = async () => ({ sizeBytes, readText: async () => text });

  await tapControls('Restore a backup');

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.queryByText('Replace and restore')).toBeNull();
});

it('opens one file picker on a double tap', async () => {
  const { sharing } = await renderGatedRoute('/settings');
  sharing.pickFile = jest.fn(() => new Promise(() => {}));

  await doubleTapControl('Restore a backup');

  expect(sharing.pickFile).toHaveBeenCalledTimes(1);
});

it("names the cause when a sibling's unreadable document prevents a backup", async () => {
  const { storage } = await renderProfiles(['One', 'Two'], '/settings');
  await storage.multiSet([['profile:1', '{"truncated']]);
  await passParentalGate();

  await tapControls('Save a backup');

  expect(screen.getByText(/One child's progress can't be read/)).toBeVisible();
});
