import { screen } from 'expo-router/testing-library';

import { addList, playRound } from '@/dev/scenarios/simulation';
import {
  listPlayedSounds,
  readExpectedAnswer,
  renderApp,
  renderRound,
  restartApp,
  tapControls,
  typeAnswer,
} from '@/test/helpers/renderApp';

it('check 3: plays the word, definition and sentence of a level 1 word offline', async () => {
  const services = await renderApp({ path: '/practice' });
  services.api.state = 'failing';

  await tapControls(/^Level 1,/, 'Hear it again', 'Meaning', 'Sentence');

  const word = await readExpectedAnswer(services);
  expect(listPlayedSounds(services).slice(-3)).toEqual([
    `word/${word}`,
    `definition/${word}`,
    `sentence/${word}`,
  ]);
  expect(services.api.requestedWords).toEqual([]);
});

it('check 4: scores a wrong then right answer as a retry worth 5 honey', async () => {
  await renderRound(['friend']);

  await typeAnswer('frend');
  await tapControls('Hide it and try again');
  await typeAnswer('friend');
  await tapControls('Finish');

  expect(screen.getByLabelText('After retry: 1')).toBeVisible();

  await tapControls('Done');

  expect(screen.getByLabelText('5 honey')).toBeVisible();
});

it('check 8: puts a word missed twice first in Coach focus', async () => {
  const services = await renderApp({
    prepare(store) {
      playRound(store, { kind: 'list', listId: addList(store, ['rhythm']) }, () => 'miss');
      playRound(store, { kind: 'list', listId: addList(store, ['cat', 'rhythm']) }, () => 'miss');
    },
  });

  await tapControls('Coach focus');

  expect(screen.getByLabelText('Tricky word 1: rhythm')).toBeVisible();

  await tapControls('Start');

  expect(await readExpectedAnswer(services)).toBe('rhythm');
});

it('check 9: allows a free user one math round a day', async () => {
  const services = await renderApp({
    prepare: (store) => playRound(store, { kind: 'math', maxValue: 20 }, () => 'retry'),
  });

  await tapControls('Math Bee');

  expect(screen.getByText(/more rounds with Premium/)).toBeVisible();

  services.clock.advanceDays(1);
  await restartApp(services);
  await tapControls('Math Bee', 'Start');

  expect(screen.getByText('Spell the answer')).toBeVisible();
});
