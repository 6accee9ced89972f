import { screen } from 'expo-router/testing-library';

import { addList } from '@/dev/scenarios/simulation';
import { enterText, passParentalGate, renderApp, tapControls } from '@/test/helpers/renderApp';

it('check 1: cleans a pasted list, flags the invalid row and saves two words', async () => {
  await renderApp();
  await tapControls('Lists', 'Add a list');

  await enterText('Or type the words', 'cat, dog\nCat\nbird!');

  expect(screen.getAllByLabelText(/^Word \d/).map((field) => field.props.value)).toEqual([
    'cat',
    'dog',
    'bird!',
  ]);
  expect(screen.getByText('Use only letters, apostrophes and hyphens.')).toBeVisible();

  await tapControls('Save');

  expect(screen.getByText('2 words · 0%')).toBeVisible();
});

it('check 2: shows the premium prompt for a fourth list only after the grown-up check', async () => {
  await renderApp({
    path: '/lists',
    prepare: (store) => ['cat', 'dog', 'pig'].forEach((text) => addList(store, [text])),
  });

  await tapControls('Add a list');

  expect(screen.getByText('Grown-up check')).toBeVisible();
  expect(screen.queryByText(/Premium has no limit/)).toBeNull();

  await passParentalGate();

  expect(screen.getByText(/Premium has no limit/)).toBeVisible();
});
