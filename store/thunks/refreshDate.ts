import type { AppThunk } from '../createStore';
import { dayStarted } from '../events';

/** Updates the store's time if the date or the time zone has changed. */
export function refreshDate(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const time = clock.getLocalTime();
    const { date, utcOffsetMinutes } = getState().session.time;
    if (time.date !== date || time.utcOffsetMinutes !== utcOffsetMinutes)
      dispatch(dayStarted(time));
  };
}
