import { screen } from 'expo-router/testing-library';

import { playRound } from '@/dev/scenarios/simulation';
import {
  getControl,
  listPlayedSounds,
  readExpectedAnswer,
  renderApp,
  renderRound,
  restartApp,
  suspendApp,
  tapControls,
  typeAnswer,
} from '@/test/helpers/renderApp';

const DAY_MS = 86_400_000;

it('speaks the first word of a copied list within four taps', async () => {
  const services = await renderApp();
  services.system.clipboardText = '1. harbor\n2. timid';

  await tapControls(/^Paste this week's list/, 'Paste', 'Practice this list');

  expect(listPlayedSounds(services).at(-1)).toMatch(/^(harbor|timid)$/);
});

it('resumes an interrupted round at the same word after a restart', async () => {
  const services = await renderRound(['harbor', 'timid']);
  await typeAnswer(await readExpectedAnswer(services));
  await tapControls('Next');
  await restartApp(services);

  await tapControls('Keep going, Week 14 · 1 of 2 done');

  expect(screen.getByLabelText('2 of 2')).toBeVisible();
});

it('shows a due count over 20 as "20+"', async () => {
  await renderApp({
    prepare: (store) =>
      [1, 2, 3].forEach((level) => playRound(store, { kind: 'level', level }, () => 'miss')),
  });

  expect(screen.getByText('20+ due for review')).toBeVisible();
});

it('starts a streak with the daily word', async () => {
  const services = await renderApp();

  await tapControls('Play the daily word');
  await typeAnswer(await readExpectedAnswer(services));
  await tapControls('Finish', 'Done');

  expect(screen.getByText('1-day streak')).toBeVisible();
});

it('offers the daily word again on returning to the foreground on a new day', async () => {
  const services = await renderApp({ prepare: (store) => playRound(store, { kind: 'dailyWord' }) });
  expect(screen.queryByLabelText('Play the daily word')).toBeNull();

  await suspendApp(services, DAY_MS);

  expect(getControl('Play the daily word')).toBeVisible();
});

it('celebrates a new rank once', async () => {
  const services = await renderApp({ prepare: (store) => playRound(store, { kind: 'daily' }) });
  expect(screen.getByText('New rank')).toBeVisible();

  await tapControls('Yay!');
  await restartApp(services);

  expect(screen.queryByText('New rank')).toBeNull();
});
