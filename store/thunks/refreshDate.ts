import type { AppThunk } from '../createStore';
import { dayStarted } from '../events';
import { selectToday } from '../selectors/base';

export function refreshDate(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const time = clock.getLocalTime();
    if (time.date !== selectToday(getState())) dispatch(dayStarted(time));
  };
}
