import { screen } from 'expo-router/testing-library';

import { playRound } from '@/dev/scenarios/simulation';
import { renderApp, tapControls } from '@/test/helpers/renderApp';

function renderAfterPerfectRound() {
  return renderApp({ path: '/badges', prepare: (store) => playRound(store, { kind: 'daily' }) });
}

it('shows the progress toward a locked badge', async () => {
  await renderAfterPerfectRound();

  await tapControls('Word collector, locked');

  expect(screen.getByLabelText('So far, 10 / 50')).toBeVisible();
});

it('tells the screen reader the state of each rank', async () => {
  await renderAfterPerfectRound();

  await tapControls('Ranks');

  expect(screen.getByLabelText('Egg, 0 honey, reached')).toBeVisible();
  expect(screen.getByLabelText('Larva, 100 honey, you are here')).toBeVisible();
  expect(screen.getByLabelText('Pupa, 300 honey, locked')).toBeVisible();
});
