import max from 'lodash/max';
import * as z from 'zod';

import { calendarDateSchema, countDaysBetween, type LocalTime } from './calendar';

const RETAINED_DATE_COUNT = 14;
const DAYLIGHT_SAVING_MINUTES = 60;

export const dailyWordSchema = z.object({
  /** Stored, so that a level change does not replace the word during its day. */
  current: z.object({ date: calendarDateSchema, text: z.string() }).optional(),
  streak: z.int(),
  finishedDates: z.array(calendarDateSchema),
  /** The time zone in which the latest daily word was played. */
  utcOffsetMinutes: z.number(),
});

export type DailyWord = z.infer<typeof dailyWordSchema>;

export const INITIAL_DAILY_WORD: DailyWord = { streak: 0, finishedDates: [], utcOffsetMinutes: 0 };

/** Returns the streak at `time`. Travelling east can skip a calendar date, so it excuses one. */
export function getDailyWordStreak(dailyWord: DailyWord, time: LocalTime): number {
  const latestDate = max(dailyWord.finishedDates);
  if (latestDate === undefined) return 0;
  const hasMovedEast = time.utcOffsetMinutes - dailyWord.utcOffsetMinutes > DAYLIGHT_SAVING_MINUTES;
  const maxElapsedDays = hasMovedEast ? 2 : 1;
  return countDaysBetween(latestDate, time.date) > maxElapsedDays ? 0 : dailyWord.streak;
}

/** Extends the streak, once per date. */
export function finishDailyWord(dailyWord: DailyWord, time: LocalTime): DailyWord {
  if (dailyWord.finishedDates.includes(time.date)) return dailyWord;
  return {
    ...dailyWord,
    streak: getDailyWordStreak(dailyWord, time) + 1,
    finishedDates: [...dailyWord.finishedDates, time.date].slice(-RETAINED_DATE_COUNT),
    utcOffsetMinutes: time.utcOffsetMinutes,
  };
}
