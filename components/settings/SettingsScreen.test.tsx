import { screen } from 'expo-router/testing-library';

import {
  getControl,
  passParentalGate,
  readSavedState,
  renderGatedRoute,
  suspendApp,
  tapControls,
} from '@/test/helpers/renderApp';

it('saves the level that a parent picks', async () => {
  const services = await renderGatedRoute('/settings');

  await tapControls('Level, 1', /^Level 6/);

  expect((await readSavedState(services)).child.profile.level).toBe(6);
});

it('opens Premium when a free user turns on the studio voice', async () => {
  const services = await renderGatedRoute('/settings');

  await tapControls('Studio voice');

  expect(screen).toHavePathname('/premium');
  expect((await readSavedState(services)).device.settings.studioVoice).toBe(false);
});

it('says when the privacy notice cannot open in the browser', async () => {
  const { system } = await renderGatedRoute('/settings');
  system.openUrl = () => Promise.reject(new Error('No browser is installed'));

  await tapControls('Privacy', 'Read online');

  expect(screen.getByText("This device couldn't open the browser.")).toBeVisible();
});

describe('the daily reminder', () => {
  it('moves to the chosen time', async () => {
    const { reminder } = await renderGatedRoute('/settings');
    await tapControls('Daily reminder');

    await tapControls('Time, 5:00 PM', "7 o'clock", '30 minutes', 'AM', 'Set to 7:30 AM');

    expect(reminder.getScheduledTime()).toBe('07:30');
  });

  it('turns off and offers the device settings when permission is denied', async () => {
    const { reminder, system } = await renderGatedRoute('/settings');
    reminder.setPermissionResponse('denied');

    await tapControls('Daily reminder', 'Open device settings');

    expect(getControl('Daily reminder')).not.toBeChecked();
    expect(system.openedUrls).toEqual(['app-settings:']);
  });

  it('turns off and explains why when permission is revoked later', async () => {
    const services = await renderGatedRoute('/settings');
    await tapControls('Daily reminder');

    services.reminder.setPermissionStatus('denied');
    await suspendApp(services);
    await passParentalGate();

    expect(getControl('Daily reminder')).not.toBeChecked();
    expect(screen.getByText(/notifications are blocked/)).toBeVisible();
  });
});
