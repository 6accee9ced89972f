import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { addList } from '@/dev/scenarios/simulation';
import {
  passParentalGate,
  renderApp,
  renderGatedRoute,
  runAndSettle,
  suspendApp,
  tapControls,
} from '@/test/helpers/renderApp';

import { SYSTEM_DIALOG_TIMEOUT_MS } from './useGateLock';

function listHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

async function renderSettingsAboveParentView() {
  const services = await renderApp();
  await tapControls('Parent view and settings');
  await passParentalGate();
  await tapControls('Settings');
  return services;
}

async function renderOpenFilePicker() {
  const services = await renderGatedRoute('/settings');
  services.sharing.pickFile = () => new Promise(() => {});
  await tapControls('Restore a backup');
  return services;
}

it.each(['/parent', '/settings', '/premium', '/children', '/about/privacy'])(
  'guards a deep link to %s',
  async (path) => {
    await renderApp({ path });

    expect(listHeadings()).toEqual(['Grown-up check']);
  },
);

it('guards a deep link to a fourth list', async () => {
  await renderApp({
    path: '/list/new',
    prepare: (store) => ['cat', 'dog', 'pig'].forEach((text) => addList(store, [text])),
  });

  expect(listHeadings()).toEqual(['Grown-up check']);
});

it('asks a new question after a wrong answer', async () => {
  await renderApp({ path: '/parent' });
  const firstQuestion = screen.getByText(/×/).props.children;

  await tapControls('1', 'Unlock');

  expect(screen.getByText(/×/)).not.toHaveTextContent(firstQuestion);
});

it('locks after leaving the grown-up screens', async () => {
  await renderSettingsAboveParentView();

  await tapControls('Back', 'Back', 'Parent view and settings');

  expect(listHeadings()).toEqual(['Grown-up check']);
});

it('locks while a linked screen covers the grown-up screens', async () => {
  await renderGatedRoute('/parent');
  await runAndSettle(() => router.navigate('/number-bee'));

  await tapControls('Back');

  expect(listHeadings()).toEqual(['Grown-up check']);
});

it('locks with a single question after backgrounding', async () => {
  const services = await renderSettingsAboveParentView();

  await suspendApp(services);

  expect(screen.getAllByText(/×/, { includeHiddenElements: true })).toHaveLength(1);
});

it('leaves every locked screen with one tap on Back', async () => {
  await suspendApp(await renderSettingsAboveParentView());

  await tapControls('Back');

  expect(screen).toHavePathname('/');
});

it('stays unlocked under its own system dialog', async () => {
  const services = await renderOpenFilePicker();

  await suspendApp(services, SYSTEM_DIALOG_TIMEOUT_MS);

  expect(listHeadings()).toContain('Settings');
});

it('locks when its system dialog outlasts the timeout', async () => {
  const services = await renderOpenFilePicker();

  await suspendApp(services, SYSTEM_DIALOG_TIMEOUT_MS + 1);

  expect(listHeadings()).toEqual(['Grown-up check']);
});
