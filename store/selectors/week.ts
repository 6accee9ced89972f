import { createSelector } from '@reduxjs/toolkit';
import sumBy from 'lodash/sumBy';

import { countAsked } from '@/domain/answer';
import { listPastWeek } from '@/domain/calendar';
import { getDayCounts } from '@/domain/statistics';

import { selectStatistics, selectToday } from './base';

export const selectPastWeek = createSelector(
  [selectStatistics, selectToday],
  (statistics, today) => {
    const days = listPastWeek(today).map((date) => ({
      date,
      counts: getDayCounts(statistics, date),
    }));
    return {
      days,
      askedCount: sumBy(days, ({ counts }) => countAsked(counts)),
      firstTryCount: sumBy(days, ({ counts }) => counts.first),
    };
  },
);
