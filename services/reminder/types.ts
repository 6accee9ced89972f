/**
 * Before the first request iOS reports `undetermined` and Android reports `denied`, so call
 * `requestPermission` for any status but `granted`.
 */
export type ReminderPermissionStatus = 'granted' | 'denied' | 'undetermined';

/** Overlapping `schedule` and `cancel` calls take effect in call order, so the last call wins. */
export type ReminderService = {
  /**
   * Replaces the reminder with one that repeats daily at the local `time` ("HH:mm"). Does not
   * request permission. Rejects when `time` is invalid or the system refuses.
   */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  /** Never shows a dialog. */
  getPermissionStatus(): Promise<ReminderPermissionStatus>;
  /** Shows the system dialog if the system still allows it, and resolves with the new status. */
  requestPermission(): Promise<ReminderPermissionStatus>;
};
