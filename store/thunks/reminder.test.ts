import { waitForTimeout } from '@/dev/fakes/waitForTimeout';
import { setUpStore } from '@/test/helpers/store';

import { changeReminderTime, syncReminder, toggleReminder } from './reminder';

jest.useFakeTimers();

it.each([
  [[true, false, true, false, true], '17:00'],
  [[true, false, true, false], null],
])('after the quick toggles %j has the scheduled time %s', async (toggles, expectedTime) => {
  const { store, reminder } = setUpStore();

  await Promise.all(toggles.map((isOn) => store.dispatch(toggleReminder(isOn))));

  expect(reminder.getScheduledTime()).toBe(expectedTime);
});

it('schedules the reminder when five quick toggles precede the permission response', async () => {
  const { store, reminder } = setUpStore();
  const { requestPermission } = reminder;
  reminder.requestPermission = () => waitForTimeout(3000).then(requestPermission);

  for (const isOn of [true, false, true, false, true]) void store.dispatch(toggleReminder(isOn));
  await jest.runAllTimersAsync();

  expect(reminder.getScheduledTime()).toBe('17:00');
});

it.each([
  [true, '07:30'],
  [false, null],
])('with reminderOn %s, a time change schedules %s', async (reminderOn, expectedTime) => {
  const { store, reminder } = setUpStore();
  await store.dispatch(toggleReminder(reminderOn));

  await store.dispatch(changeReminderTime('07:30'));

  expect(reminder.getScheduledTime()).toBe(expectedTime);
});

it('turns off when permission is denied', async () => {
  const { store, reminder } = setUpStore();
  reminder.setPermissionResponse('denied');

  await store.dispatch(toggleReminder(true));

  expect(store.getState().device).toMatchObject({
    settings: { reminderOn: false },
    reminderError: 'denied',
  });
});

it('turns off when permission is later revoked', async () => {
  const { store, reminder } = setUpStore();
  await store.dispatch(toggleReminder(true));
  reminder.setPermissionStatus('denied');

  await store.dispatch(syncReminder());

  expect(store.getState().device).toMatchObject({
    settings: { reminderOn: false },
    reminderError: 'denied',
  });
});

it('clears the error once it turns on', async () => {
  const { store, reminder } = setUpStore();
  reminder.setPermissionStatus('denied');
  await store.dispatch(toggleReminder(true));
  reminder.setPermissionStatus('granted');

  await store.dispatch(toggleReminder(true));

  expect(store.getState().device.reminderError).toBeUndefined();
});

it('turns off and cancels the previous reminder when scheduling fails', async () => {
  const { store, reminder } = setUpStore();
  await store.dispatch(toggleReminder(true));
  jest.spyOn(reminder, 'schedule').mockRejectedValue(new Error('schedule failed'));

  await store.dispatch(changeReminderTime('07:30'));

  expect(store.getState().device.reminderError).toBe('failed');
  expect(reminder.getScheduledTime()).toBeNull();
});
