import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/dev/fakes/fakeServices';
import {
  doubleTapControl,
  enterText,
  launchApp,
  readSavedState,
  renderApp,
  tapControls,
} from '@/test/helpers/renderApp';

it('greets the child by nickname after the first run', async () => {
  await launchApp(createFakeServices());

  await tapControls('Hi, Otto!', 'Panda');
  await enterText('Nickname (optional)', 'Mia');
  await tapControls('Next', 'Next', 'Start spelling');

  expect(screen.getByText('Hi, Mia!')).toBeVisible();
});

it('takes the starting level and answer mode from the age', async () => {
  const services = await launchApp(createFakeServices());

  await tapControls('Hi, Otto!', 'Next', /^9 or 10/, 'Next');

  expect((await readSavedState(services)).child.profile).toMatchObject({
    level: 4,
    answerMode: 'type',
  });
});

it('puts Home beneath the editor that the last step opens', async () => {
  await launchApp(createFakeServices());
  await tapControls('Hi, Otto!', 'Next', 'Next', "Paste this week's list");

  await tapControls('Back');

  expect(screen.getByText('Hi, Fox!')).toBeVisible();
});

it('does not skip the age question on a double tap', async () => {
  await launchApp(createFakeServices());
  await tapControls('Hi, Otto!');

  await doubleTapControl('Next');

  expect(screen.getByText('How old are you?')).toBeVisible();
});

it('starts with the first run when a deep link opens a new install', async () => {
  await launchApp(createFakeServices(), '/list/new');

  expect(screen.getByText('Welcome to Spellcomb')).toBeVisible();
});

it('redirects a deep link to the first run once a child exists', async () => {
  await renderApp({ path: '/welcome' });

  expect(screen.getByText('Hi, Fox!')).toBeVisible();
});
