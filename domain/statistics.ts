import * as z from 'zod';

import {
  answerModeSchema,
  incrementResultCount,
  resultCountsSchema,
  ZERO_RESULT_COUNTS,
  type ResultCounts,
} from './answer';
import { calendarDateSchema, type CalendarDate } from './calendar';
import type { ScoredAnswer } from './checkedAnswer';
import { isRoundFinished } from './round';

const RETAINED_DAY_COUNT = 14;

/** Running totals, which outlast the capped attempt log. */
export const statisticsSchema = z.object({
  totals: resultCountsSchema,
  correctCountByMode: z.record(answerModeSchema, z.int()),
  finishedCountByRoundKind: z.record(z.string(), z.int()),
  days: z.array(z.object({ date: calendarDateSchema, counts: resultCountsSchema })),
});

export type Statistics = z.infer<typeof statisticsSchema>;

export const INITIAL_STATISTICS: Statistics = {
  totals: ZERO_RESULT_COUNTS,
  correctCountByMode: { type: 0, tiles: 0, speak: 0 },
  finishedCountByRoundKind: {},
  days: [],
};

export function getDayCounts(statistics: Statistics, date: CalendarDate): ResultCounts {
  return statistics.days.find((day) => day.date === date)?.counts ?? ZERO_RESULT_COUNTS;
}

export function applyAnswerToStatistics(statistics: Statistics, answer: ScoredAnswer): Statistics {
  const { round, mode, time, outcome } = answer;
  const correctCountByMode = { ...statistics.correctCountByMode };
  if (outcome.result !== 'miss') correctCountByMode[mode] += 1;

  const finishedCounts = { ...statistics.finishedCountByRoundKind };
  if (isRoundFinished(round)) {
    finishedCounts[round.source.kind] = (finishedCounts[round.source.kind] ?? 0) + 1;
  }

  const otherDays = statistics.days.filter((day) => day.date !== time.date);
  const counts = incrementResultCount(getDayCounts(statistics, time.date), outcome.result);
  return {
    totals: incrementResultCount(statistics.totals, outcome.result),
    correctCountByMode,
    finishedCountByRoundKind: finishedCounts,
    days: [...otherDays, { date: time.date, counts }].slice(-RETAINED_DAY_COUNT),
  };
}
