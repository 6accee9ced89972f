import { screen } from 'expo-router/testing-library';

import * as questsCard from '@/components/home/QuestsCard';
import {
  doubleTapControl,
  renderApp,
  renderGatedRoute,
  tapControls,
} from '@/test/helpers/renderApp';

it.each(['/unknown', '/list/unknown'])('leads Home from the missing page %s', async (path) => {
  await renderApp({ path });

  await tapControls('Go home');

  expect(screen.getByText('Hi, Fox!')).toBeVisible();
});

it('goes back one screen on a double tap', async () => {
  await renderGatedRoute('/parent');
  await tapControls('Settings');

  await doubleTapControl('Back');

  expect(screen).toHavePathname('/parent');
});

it('recovers from a rendering error with Try again', async () => {
  // React logs each error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const cardSpy = jest.spyOn(questsCard, 'QuestsCard').mockImplementation(() => {
    throw new Error('QuestsCard failed to render');
  });
  await renderApp();
  cardSpy.mockRestore();
  consoleSpy.mockRestore();

  await tapControls('Try again');

  expect(screen.getByText("Today's quests")).toBeVisible();
});
