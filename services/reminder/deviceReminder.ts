import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { parseReminderTime, REMINDER_CONTENT } from '@/services/reminder/reminderNotification';
import type { ReminderPermissionStatus, ReminderService } from '@/services/reminder/types';

/** Both systems replace a scheduled notification that has the same identifier. */
const NOTIFICATION_ID = 'daily-reminder';
const ANDROID_CHANNEL_ID = 'daily-reminder';

export function createDeviceReminder(): ReminderService {
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Runs `operation` after the earlier ones, so a slow `schedule` cannot undo a later `cancel`. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  // Without a handler, a reminder that is due while the app is open is discarded. It is silent so
  // that it does not play over a dictated word or an open microphone.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    schedule: (time) => enqueueOperation(() => scheduleNotification(time)),
    cancel: () =>
      enqueueOperation(() => Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID)),
    async getPermissionStatus() {
      return convertPermissionStatus(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      // Android 13 and later show the permission dialog only after a channel exists.
      await createAndroidChannel();
      const permission = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return convertPermissionStatus(permission);
    },
  };
}

async function scheduleNotification(time: string): Promise<void> {
  const { hour, minute } = parseReminderTime(time);
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { ...REMINDER_CONTENT, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      channelId: ANDROID_CHANNEL_ID,
      hour,
      minute,
    },
  });
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

/** Android's settings can block the channel while the app's own permission stays granted. */
async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Reads `status`, because on Android `granted` ignores the app's notification switch. */
async function convertPermissionStatus({
  status,
}: Notifications.NotificationPermissionsStatus): Promise<ReminderPermissionStatus> {
  return (await isAndroidChannelBlocked()) ? 'denied' : status;
}
