import type { AppThunk } from '../createStore';
import { selectSettings } from '../selectors/base';
import { reminderRejected, settingsChanged } from '../slices/device';

/** Makes the system's reminder match the settings, or turns the setting off with the cause. */
export function syncReminder(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { reminder }) => {
    try {
      if (!selectSettings(getState()).reminderOn) return await reminder.cancel();
      const permissionStatus = await reminder.getPermissionStatus();
      // Read after the wait, so that overlapping calls all apply the latest settings.
      const { reminderOn, reminderTime } = selectSettings(getState());
      if (reminderOn && permissionStatus === 'granted')
        return await reminder.schedule(reminderTime);
      if (reminderOn) dispatch(reminderRejected('denied'));
      await reminder.cancel();
    } catch {
      if (!selectSettings(getState()).reminderOn) return;
      dispatch(reminderRejected('failed'));
      // Cancels a reminder that is still scheduled for the previous time.
      await dispatch(syncReminder());
    }
  };
}

export function toggleReminder(reminderOn: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { reminder }) => {
    dispatch(settingsChanged({ reminderOn }));
    if (reminderOn)
      await reminder.requestPermission().catch(() => dispatch(reminderRejected('failed')));
    await dispatch(syncReminder());
  };
}

export function changeReminderTime(reminderTime: string): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(settingsChanged({ reminderTime }));
    return dispatch(syncReminder());
  };
}
