import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceReminder } from '@/services/reminder/deviceReminder';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  cancelScheduledNotificationAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const triggersById = new Map<string, Notifications.NotificationTriggerInput>();

function listScheduledTriggers() {
  return [...triggersById.values()];
}

function buildPermission(status: string) {
  return { status } as Notifications.NotificationPermissionsStatus;
}

beforeEach(() => {
  jest.resetAllMocks();
  triggersById.clear();
  Platform.OS = 'android';

  notifications.requestPermissionsAsync.mockResolvedValue(buildPermission('granted'));
  // Scheduling is slower than cancelling here, so unordered calls would leave a notification.
  notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    await new Promise((resolve) => setTimeout(resolve, 1));
    const identifier = request.identifier ?? `generated-${triggersById.size}`;
    triggersById.set(identifier, request.trigger);
    return identifier;
  });
  notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    triggersById.delete(identifier);
  });
});

describe('schedule and cancel', () => {
  it('schedules one daily notification at the given time', async () => {
    await createDeviceReminder().schedule('17:05');

    expect(listScheduledTriggers()).toMatchObject([{ type: 'daily', hour: 17, minute: 5 }]);
  });

  it('replaces the notification of an earlier launch', async () => {
    await createDeviceReminder().schedule('17:00');

    await createDeviceReminder().schedule('08:30');

    expect(listScheduledTriggers()).toMatchObject([{ hour: 8, minute: 30 }]);
  });

  it('leaves one notification after five overlapping toggles that end with schedule', async () => {
    const { schedule, cancel } = createDeviceReminder();

    await Promise.all([
      schedule('15:00'),
      cancel(),
      schedule('16:00'),
      cancel(),
      schedule('17:00'),
    ]);

    expect(listScheduledTriggers()).toMatchObject([{ hour: 17 }]);
  });

  it('leaves no notification after five overlapping toggles that end with cancel', async () => {
    const { schedule, cancel } = createDeviceReminder();

    await Promise.all([cancel(), schedule('17:00'), cancel(), schedule('17:00'), cancel()]);

    expect(listScheduledTriggers()).toEqual([]);
  });

  it('schedules after an earlier call has failed', async () => {
    const reminder = createDeviceReminder();
    notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('system error'));
    await expect(reminder.schedule('16:00')).rejects.toThrow('system error');

    await reminder.schedule('17:00');

    expect(listScheduledTriggers()).toMatchObject([{ hour: 17 }]);
  });

  it.each(['', '7:00', '24:00', '17:60', '5 pm'])('rejects the time "%s"', async (time) => {
    await expect(createDeviceReminder().schedule(time)).rejects.toThrow(RangeError);
  });
});

describe('permission', () => {
  it.each(['granted', 'denied', 'undetermined'])('reports the status %s', async (status) => {
    notifications.getPermissionsAsync.mockResolvedValue(buildPermission(status));

    expect(await createDeviceReminder().getPermissionStatus()).toBe(status);
  });

  it('is denied when the Android channel is blocked', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(buildPermission('granted'));
    notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    } as Notifications.NotificationChannel);

    expect(await createDeviceReminder().getPermissionStatus()).toBe('denied');
  });

  it('reports the response to the permission dialog', async () => {
    notifications.requestPermissionsAsync.mockResolvedValue(buildPermission('denied'));

    expect(await createDeviceReminder().requestPermission()).toBe('denied');
  });

  it('creates the Android channel before the request', async () => {
    await createDeviceReminder().requestPermission();

    const [channelOrder] = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [requestOrder = 0] = notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(requestOrder);
  });

  it('creates no channel on iOS', async () => {
    Platform.OS = 'ios';

    await createDeviceReminder().requestPermission();

    expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});
