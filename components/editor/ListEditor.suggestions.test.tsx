import { screen } from 'expo-router/testing-library';

import { waitForTimeout } from '@/dev/fakes/waitForTimeout';
import { API_TIMEOUT_MS } from '@/services/api/types';
import {
  advanceTime,
  enterText,
  getControl,
  renderApp,
  tapControls,
} from '@/test/helpers/renderApp';

async function renderDraft(text, apiState = 'available') {
  const services = await renderApp({ path: '/list/new' });
  services.api.state = apiState;
  await enterText('Or type the words', text);
  return services;
}

it('fills only the empty definitions', async () => {
  await renderDraft('harbor, timid');
  await enterText('Definition 1', 'where boats stay');

  await tapControls('Suggest all definitions');

  expect(screen.getByLabelText('Definition 1')).toHaveDisplayValue('where boats stay');
  expect(screen.getByLabelText('Definition 2')).toHaveDisplayValue('shy and easily scared');
});

it('says when the dictionary lacks the word', async () => {
  await renderDraft('harbor, zorble');

  await tapControls('Suggest definition for zorble');

  expect(screen.getByText('No definition found')).toBeVisible();
});

it('shows loading until a slow request times out as "Needs internet"', async () => {
  await renderDraft('harbor, timid', 'hanging');
  await tapControls('Suggest definition for harbor');
  expect(getControl('Suggest definition for harbor')).toBeBusy();

  await advanceTime(API_TIMEOUT_MS);

  expect(screen.getByText('Needs internet')).toBeVisible();
  expect(screen.getByLabelText('Definition 1')).toHaveDisplayValue('');
});

it('sends no further words once the editor is closed', async () => {
  const { api } = await renderDraft('harbor, timid, zorble, wombat, gadget, plinth');
  api.fetchDefinition = jest.fn(() => waitForTimeout(5000).then(() => ({ status: 'notFound' })));

  await tapControls('Suggest all definitions', 'Back', 'Discard changes');
  api.fetchDefinition.mockClear();
  await advanceTime(5000);

  expect(api.fetchDefinition).not.toHaveBeenCalled();
});
