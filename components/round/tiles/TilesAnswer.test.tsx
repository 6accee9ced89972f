import { screen } from 'expo-router/testing-library';

import { getControl, renderRound, tapControls } from '@/test/helpers/renderApp';
import { tapTiles } from '@/test/helpers/round';

const TILES_MODE = { mode: 'tiles' };

it('deals every character of the word and three distractors', async () => {
  await renderRound(["we'll"], TILES_MODE);

  await tapTiles("we'll");

  expect(screen.getAllByLabelText(/^Tile /)).toHaveLength(3);
});

it('returns a placed tile when it is tapped', async () => {
  await renderRound(['cat'], TILES_MODE);
  await tapTiles('ct');

  await tapControls('Put back c');

  expect(getControl('Tile c')).toBeVisible();
  expect(screen.getByLabelText(/^Put back/)).toHaveTextContent('t');
});

it('shows a long answer as text with a backspace key', async () => {
  await renderRound(['kaleidoscope-kaleidoscope'], TILES_MODE);
  await tapTiles('kal');

  await tapControls('Remove last letter');

  expect(screen.getByText('ka')).toBeVisible();
});
