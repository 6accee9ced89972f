import { screen } from 'expo-router/testing-library';

import { addList } from '@/dev/scenarios/simulation';
import {
  enterText,
  readSavedState,
  renderApp,
  renderProfiles,
  restartApp,
  tapControls,
} from '@/test/helpers/renderApp';

async function renderCorruptDocuments(keys) {
  const services = await renderApp();
  await services.storage.multiSet(keys.map((key) => [key, '{"truncated']));
  await restartApp(services);
}

it('opens the saved data when a failed read succeeds on Retry', async () => {
  const services = await renderApp({ prepare: (store) => addList(store, ['cat']) });
  services.storage.shouldFailReads = true;
  await restartApp(services);
  services.storage.shouldFailReads = false;

  await tapControls('Retry');

  expect(screen.getByText('Week 14')).toBeVisible();
});

it('keeps the child when starting again without unreadable lists', async () => {
  await renderCorruptDocuments(['lists']);

  await tapControls('Start again', 'Yes, start again');

  expect(screen.getByText('Hi, Fox!')).toBeVisible();
});

it('reports a second unreadable document as a new problem', async () => {
  await renderCorruptDocuments(['lists', 'profile:1']);

  await tapControls('Start again', 'Yes, start again');

  expect(screen.getByText("Otto can't open this child's progress")).toBeVisible();
  expect(screen.queryByText(/That didn't work/)).toBeNull();
});

it('shows a banner from a failed write until Retry saves it', async () => {
  const services = await renderApp({ path: '/list/new' });
  services.storage.remainingWriteCount = 0;
  await enterText('Or type the words', 'cat, dog');
  await tapControls('Save');
  services.storage.remainingWriteCount = Infinity;

  await tapControls('Retry saving');

  expect(screen.queryByText(/Changes aren't saved/)).toBeNull();
  expect((await readSavedState(services)).lists.wordLists).toHaveLength(1);
});

it("opens a sibling and leaves the active child's unreadable document as it is", async () => {
  const services = await renderProfiles(['One', 'Two']);
  await services.storage.multiSet([['profile:2', '{"truncated']]);
  await restartApp(services);

  await tapControls('Switch child');

  expect(screen.getByText('Hi, One!')).toBeVisible();
  expect(await services.storage.getItem('profile:2')).toBe('{"truncated');
});
