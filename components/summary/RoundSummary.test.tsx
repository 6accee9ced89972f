import { screen } from 'expo-router/testing-library';

import { addList, playRound } from '@/dev/scenarios/simulation';
import { listPlayedSounds, renderApp, tapControls } from '@/test/helpers/renderApp';

/** Plays `rounds`, each a map from word to result, and opens the last one's summary. */
function renderSummary(...rounds) {
  return renderApp({
    path: '/round',
    prepare(store) {
      for (const resultByWord of rounds) {
        const listId = addList(store, Object.keys(resultByWord));
        playRound(store, { kind: 'list', listId }, (text) => resultByWord[text]);
      }
    },
  });
}

it('shows and announces a new badge', async () => {
  const services = await renderSummary({ cat: 'first' });

  expect(screen.getByText('First flight')).toBeVisible();
  expect(listPlayedSounds(services)).toEqual(['effect/reward', 'phrase/newBadge']);
});

it('celebrates a new rank until it is dismissed', async () => {
  await renderApp({
    path: '/round',
    prepare: (store) => playRound(store, { kind: 'level', level: 1 }),
  });
  expect(screen.getByRole('heading', { name: 'Larva' })).toBeVisible();

  await tapControls('Yay!');

  expect(screen.queryByRole('heading', { name: 'Larva' })).toBeNull();
});

describe('the note for grown-ups', () => {
  it('follows a good round and opens the parental gate', async () => {
    await renderSummary({ cat: 'first' });

    await tapControls(/^For grown-ups/);

    expect(screen.getByText('Grown-up check')).toBeVisible();
  });

  it("is absent from the day's second good round", async () => {
    await renderSummary({ cat: 'first' }, { dog: 'first' });

    expect(screen.getByText('Sweet spelling!')).toBeVisible();
    expect(screen.queryByText('For grown-ups')).toBeNull();
  });
});
