import { createFakeReminder } from '@/dev/fakes/fakeReminder';

const START = new Date('2027-01-11T18:00');
const END = new Date('2027-01-14T09:00');

async function createScheduledReminder(time: string) {
  const reminder = createFakeReminder();
  await reminder.requestPermission();
  await reminder.schedule(time);
  return reminder;
}

it('delivers one notification a day between the two dates', async () => {
  const reminder = await createScheduledReminder('17:00');

  expect(reminder.listNotifications(START, END).map(({ deliveredAt }) => deliveredAt)).toEqual([
    new Date('2027-01-12T17:00'),
    new Date('2027-01-13T17:00'),
  ]);
});

it('delivers nothing after cancel', async () => {
  const reminder = await createScheduledReminder('17:00');

  await reminder.cancel();

  expect(reminder.listNotifications(START, END)).toEqual([]);
});

it('delivers nothing after the permission is revoked', async () => {
  const reminder = await createScheduledReminder('17:00');

  reminder.setPermissionStatus('denied');

  expect(reminder.listNotifications(START, END)).toEqual([]);
});

it('answers the permission request with the configured response', async () => {
  const reminder = createFakeReminder();
  reminder.setPermissionResponse('denied');

  expect(await reminder.requestPermission()).toBe('denied');
});
