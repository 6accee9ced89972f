import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createLocalTime, type LocalTime } from '@/domain/calendar';
import { PROFILE_IDS, type ProfileId } from '@/domain/profileIndex';

import { dayStarted } from '../events';

type SessionState = {
  /** The profile that this store was created for. */
  profileId: ProfileId;
  /** Updated when the date or time zone changes, so that selectors never read the clock. */
  time: LocalTime;
  hasSaveFailed: boolean;
};

const initialState: SessionState = {
  profileId: PROFILE_IDS[0],
  time: createLocalTime(new Date(0), 0),
  hasSaveFailed: false,
};

/** The only state that is not stored. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    saveFinished(session, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      session.hasSaveFailed = payload.hasFailed;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dayStarted, (session, { payload: time }) => {
      session.time = time;
    }),
});

export const { saveFinished } = sessionSlice.actions;
