import { createSelector } from '@reduxjs/toolkit';

import { BADGES, type Achievements } from '@/data/badges';
import type { Adventures } from '@/domain/adventure';
import { findPendingCelebration } from '@/domain/celebration';
import { getDailyWordStreak } from '@/domain/dailyWord';

import type { RootState } from '../createStore';
import { selectProfile, selectStatistics, selectToday } from './base';

export const selectAdventures = (state: RootState): Adventures => state.child.adventures;

export function selectDailyWordStreak(state: RootState): number {
  return getDailyWordStreak(state.child.dailyWord, state.session.time);
}

export const selectTodaysQuests = createSelector(
  [(state: RootState) => state.child.quests, selectToday],
  (quests, today) => quests.filter((quest) => quest.date === today),
);

const selectAchievements = createSelector(
  [selectProfile, selectStatistics, selectAdventures, selectDailyWordStreak, selectTodaysQuests],
  (profile, statistics, adventures, dailyWordStreak, todaysQuests): Achievements => ({
    profile,
    statistics,
    adventures,
    dailyWordStreak,
    todaysQuests,
  }),
);

export const selectBadges = createSelector(
  [selectAchievements, (state: RootState) => state.child.badges],
  (achievements, earnedBadges) =>
    BADGES.map((badge) => ({
      ...badge,
      progress: badge.getProgress(achievements),
      isEarned: earnedBadges.some(({ id }) => id === badge.id),
    })),
);

export type BadgeStatus = ReturnType<typeof selectBadges>[number];

export const selectPendingCelebration = createSelector(
  [selectProfile, selectAdventures],
  findPendingCelebration,
);
