import { parseReminderTime, REMINDER_CONTENT } from '@/services/reminder/reminderNotification';
import type { ReminderPermissionStatus, ReminderService } from '@/services/reminder/types';
import dayjs from 'dayjs';

export type FakeNotification = { deliveredAt: Date; title: string; body: string };
export type FakeReminderCall =
  { method: 'schedule'; time: string } | { method: 'cancel' | 'requestPermission' };

export type FakeReminder = ReminderService & {
  /** Sets the answer to the permission dialog, which appears while the status is undetermined. */
  setPermissionResponse(response: 'granted' | 'denied'): void;
  /** Sets the permission as the system settings do; `denied` revokes it. */
  setPermissionStatus(status: ReminderPermissionStatus): void;
  /** Returns the scheduled "HH:mm", or `null` when no reminder is scheduled. */
  getScheduledTime(): string | null;
  /** Lists what the current schedule and permission deliver from `start` to `end`, inclusive. */
  listNotifications(start: Date, end: Date): FakeNotification[];
  readonly calls: FakeReminderCall[];
};

export function createFakeReminder(): FakeReminder {
  const calls: FakeReminderCall[] = [];
  let scheduledTime: string | null = null;
  let permissionStatus: ReminderPermissionStatus = 'undetermined';
  let permissionResponse: 'granted' | 'denied' = 'granted';

  return {
    async schedule(time) {
      calls.push({ method: 'schedule', time });
      parseReminderTime(time); // Rejects an invalid time, as the device does.
      scheduledTime = time;
    },
    async cancel() {
      calls.push({ method: 'cancel' });
      scheduledTime = null;
    },
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      calls.push({ method: 'requestPermission' });
      if (permissionStatus === 'undetermined') permissionStatus = permissionResponse;
      return permissionStatus;
    },

    calls,
    setPermissionResponse(response) {
      permissionResponse = response;
    },
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    getScheduledTime: () => scheduledTime,
    listNotifications(start, end) {
      if (scheduledTime === null || permissionStatus !== 'granted') return [];

      const { hour, minute } = parseReminderTime(scheduledTime);
      const notifications: FakeNotification[] = [];
      for (let day = dayjs(start).startOf('day'); !day.isAfter(end); day = day.add(1, 'day')) {
        const deliveredAt = day.hour(hour).minute(minute).toDate();
        if (deliveredAt >= start && deliveredAt <= end) {
          notifications.push({ deliveredAt, ...REMINDER_CONTENT });
        }
      }
      return notifications;
    },
  };
}
