import max from 'lodash/max';
import * as z from 'zod';

import { calendarDateSchema, countDaysBetween, createLocalTime, type LocalTime } from './calendar';

const RETAINED_DATE_COUNT = 14;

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

/**
 * Returns the streak at `time`. Travelling east can skip a calendar date, so a day counts as
 * skipped only if it also passed in the time zone of the latest daily word.
 */
export function getDailyWordStreak(dailyWord: DailyWord, time: LocalTime): number {
  const latestDate = max(dailyWord.finishedDates);
  if (latestDate === undefined) return 0;
  const dateInPreviousZone = createLocalTime(time.timestamp, dailyWord.utcOffsetMinutes).date;
  const isDaySkipped = [time.date, dateInPreviousZone].every(
    (date) => countDaysBetween(latestDate, date) > 1,
  );
  return isDaySkipped ? 0 : dailyWord.streak;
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
