import { screen } from 'expo-router/testing-library';

import { playRound } from '@/dev/scenarios/simulation';
import { getControl, renderApp, tapControls } from '@/test/helpers/renderApp';

it('offers the current stop in place of a later one', async () => {
  await renderApp({ path: '/adventures' });

  await tapControls('Duck Pond, 8 words, locked');

  expect(getControl('Play Clover Farm')).toBeVisible();
});

it('unlocks the next stop whatever the score', async () => {
  await renderApp({
    path: '/adventures',
    prepare: (store) =>
      playRound(store, { kind: 'adventure', worldId: 'meadow', stopIndex: 0 }, () => 'miss'),
  });

  await tapControls('Duck Pond, 8 words, current');

  expect(screen).toHavePathname('/round');
});

it('shows the child no price for a premium world', async () => {
  await renderApp({ path: '/adventures' });

  await tapControls('Moonlight, Premium', /^Whispering Woods/);

  expect(screen.getByText('A Premium world')).toBeVisible();
  expect(screen.queryByText(/\$/)).toBeNull();
});

it('keeps a deep-linked premium world locked', async () => {
  await renderApp({ path: '/adventures?world=rainbow' });

  await tapControls(/^Stormy Steps/, 'For grown-ups');

  expect(screen.getByText('Grown-up check')).toBeVisible();
});
