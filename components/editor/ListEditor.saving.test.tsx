import { screen } from 'expo-router/testing-library';

import { addList, playRound } from '@/dev/scenarios/simulation';
import {
  enterText,
  getControl,
  passParentalGate,
  renderApp,
  renderProfiles,
  restartApp,
  tapControls,
} from '@/test/helpers/renderApp';

async function renderPracticedList() {
  const services = await renderApp({
    path: '/lists',
    prepare: (store) => playRound(store, { kind: 'list', listId: addList(store, ['cat', 'dog']) }),
  });
  await tapControls(/^Week 14,/);
  return services;
}

it('keeps a renamed list and its progress after a restart', async () => {
  const services = await renderPracticedList();
  await enterText('List name', 'Animals');
  await enterText('Definition 1', 'a pet that purrs');
  await tapControls('Save');

  await restartApp(services, '/lists');

  expect(getControl('Animals, 2 words · 100%')).toBeVisible();
});

it('cannot save a name of 41 characters', async () => {
  await renderPracticedList();

  await enterText('List name', 'n'.repeat(41));

  expect(getControl('Save')).toBeDisabled();
});

it('deletes a list after confirmation', async () => {
  await renderPracticedList();

  await tapControls('Delete list', 'Delete');

  expect(screen.getByText('No lists yet')).toBeVisible();
});

it('keeps unsaved edits when leaving is cancelled', async () => {
  await renderPracticedList();
  await enterText('Word 1', 'cart');

  await tapControls('Back', 'Keep editing');

  expect(screen.getByLabelText('Word 1')).toHaveDisplayValue('cart');
});

it('leaves the saved list unchanged when edits are discarded', async () => {
  await renderPracticedList();
  await tapControls('Delete dog');

  await tapControls('Back', 'Discard changes');

  expect(getControl('Week 14, 2 words · 100%')).toBeVisible();
});

it('shares the list only after the grown-up check', async () => {
  const { sharing } = await renderPracticedList();
  await tapControls('Share list');
  expect(screen.queryByText('Share as text')).toBeNull();

  await passParentalGate();
  await tapControls('Share as text');

  expect(sharing.sharedText).toMatch(/cat[^]*dog/);
});

it('assigns a list to some of the children', async () => {
  await renderProfiles(['Mia', 'Leo'], '/lists');
  await tapControls('Add a list');
  await enterText('Or type the words', 'cat, dog');

  await tapControls('Leo', 'Save');

  expect(screen.getByText('2 words · for Mia')).toBeVisible();
});
