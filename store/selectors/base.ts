import type { CalendarDate } from '@/domain/calendar';
import type { Profile } from '@/domain/profile';
import type { ProfileId, ProfileIdentity } from '@/domain/profileIndex';
import type { Settings } from '@/domain/settings';
import type { Statistics } from '@/domain/statistics';
import type { ListActivity, ReadinessRecord } from '@/domain/testWeek';
import type { ProgressRecord } from '@/domain/wordProgress';

import type { RootState } from '../createStore';

export const selectToday = (state: RootState): CalendarDate => state.session.time.date;
export const selectProfileId = (state: RootState): ProfileId => state.session.profileId;
export const selectSettings = (state: RootState): Settings => state.device.settings;
export const selectIdentities = (state: RootState): ProfileIdentity[] =>
  state.device.profileIndex.identities;
export const selectProfile = (state: RootState): Profile => state.child.profile;
export const selectHoney = (state: RootState): number => state.child.profile.honey;
export const selectProgress = (state: RootState): ProgressRecord => state.child.progress;
export const selectStatistics = (state: RootState): Statistics => state.child.statistics;
export const selectReadiness = (state: RootState): ReadinessRecord => state.child.readiness;
export const selectListActivity = (state: RootState): ListActivity => state.child.listActivity;

/** Returns `undefined` until the profile's first run is finished. */
export function selectActiveIdentity(state: RootState): ProfileIdentity | undefined {
  return selectIdentities(state).find(({ id }) => id === selectProfileId(state));
}
