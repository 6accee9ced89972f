import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  getControl,
  passParentalGate,
  readSavedState,
  renderProfiles,
  tapControls,
} from '@/test/helpers/renderApp';

async function renderChildrenScreen(nicknames) {
  const services = await renderProfiles(nicknames, '/children');
  await passParentalGate();
  return services;
}

it("switches to another child's own data in two taps from Home", async () => {
  await renderProfiles(['Mia', 'Leo']);
  await tapControls("Let's spell", 'Leave round');

  await tapControls('Leo, switch child', 'Mia');

  expect(screen.getByText('Hi, Mia!')).toBeVisible();
  expect(screen.queryByText('Keep going')).toBeNull();
});

it('switches child inside the parent view without asking the check again', async () => {
  await renderProfiles(['Mia', 'Leo'], '/parent');
  await passParentalGate();

  await tapControls('Switch child', 'Mia');

  expect(screen.getByText('Mia · Level 1')).toBeVisible();
});

it('adds a child with a picture that no sibling has', async () => {
  await renderChildrenScreen(['Mia']);

  await tapControls('Add a child', 'Next', 'Next', 'Start spelling');

  expect(screen.getByText('Hi, Panda!')).toBeVisible();
});

it('returns to the child who was active when adding is cancelled', async () => {
  await renderChildrenScreen(['Mia', 'Leo']);

  await tapControls('Add a child', 'Back');

  expect(screen.getByText('Hi, Leo!')).toBeVisible();
});

it('activates a sibling when the active child is deleted', async () => {
  const services = await renderChildrenScreen(['Mia', 'Leo']);

  await tapControls('Delete Leo', 'Delete');

  expect((await readSavedState(services)).device.profileIndex).toMatchObject({
    activeId: '1',
    identities: [{ nickname: 'Mia' }],
  });
});

it('keeps a child deleted when Add is tapped during the deletion', async () => {
  const services = await renderChildrenScreen(['Mia', 'Leo']);
  services.storage.readDelayMs = 300;

  await tapControls('Delete Leo', 'Delete');
  // The deletion is now written, and the new store is still being read.
  await advanceTime(700);
  await tapControls('Add a child');
  await advanceTime(5000);

  services.storage.readDelayMs = 0;
  expect((await readSavedState(services)).device.profileIndex.identities).toHaveLength(1);
});

it('does not offer to delete the only child', async () => {
  await renderChildrenScreen(['Mia']);

  expect(getControl('Edit Mia')).toBeVisible();
  expect(screen.queryByLabelText('Delete Mia')).toBeNull();
});

it('does not offer a fifth child', async () => {
  await renderChildrenScreen(['Mia', 'Leo', 'Ava', 'Sam']);

  expect(getControl('Edit Sam')).toBeVisible();
  expect(screen.queryByText('Add a child')).toBeNull();
});
