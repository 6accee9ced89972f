import sortBy from 'lodash/sortBy';
import * as z from 'zod';

import type { AnswerMode, Result } from './answer';
import { countDaysBetween, type CalendarDate } from './calendar';
import { findBySpelling, type SpellingRecord } from './spellingRecord';
import { type CustomWord, type PopulatedList, type WordList } from './word';

/** A word without a readiness entry is new: it has not been answered in any kind of round. */
export const readinessSchema = z.object({
  /** The first date on which the word was right on the first try. */
  firstTryDate: z.string().optional(),
  isReady: z.boolean(),
});

/** The latest dates on which each list was practised and had a practice test, by list ID. */
export const listActivitySchema = z.record(
  z.string(),
  z.object({ practiceDate: z.string(), practiceTestDate: z.string().optional() }),
);

export type Readiness = z.infer<typeof readinessSchema>;
export type ReadinessRecord = SpellingRecord<Readiness>;
export type ListActivity = z.infer<typeof listActivitySchema>;
export type ListRoundKind = 'learn' | 'list' | 'test';

export const INITIAL_READINESS: Readiness = { isReady: false };

/**
 * A word becomes ready with a first-try answer by keyboard or voice on a second date. It stays
 * ready until it is answered wrongly.
 */
export function updateReadiness(
  readiness: Readiness,
  result: Result,
  mode: AnswerMode,
  date: CalendarDate,
): Readiness {
  if (result !== 'first') return { ...readiness, isReady: false };
  const firstTryDate = readiness.firstTryDate ?? date;
  return {
    firstTryDate,
    isReady: readiness.isReady || (firstTryDate !== date && mode !== 'tiles'),
  };
}

export function countReadyWords(list: PopulatedList, readiness: ReadinessRecord): number {
  return list.words.filter((word) => findBySpelling(readiness, word)?.isReady).length;
}

export function listNewWords(list: PopulatedList, readiness: ReadinessRecord): CustomWord[] {
  return list.words.filter((word) => !findBySpelling(readiness, word));
}

export function getUpcomingTestDate(
  { testDate }: WordList,
  today: CalendarDate,
): CalendarDate | undefined {
  return testDate !== undefined && testDate >= today ? testDate : undefined;
}

/** Returns the lists whose test is `today` or later, nearest first. */
export function listUpcomingTests<List extends WordList>(
  lists: List[],
  today: CalendarDate,
): List[] {
  const upcomingLists = lists.filter((list) => getUpcomingTestDate(list, today));
  return sortBy(upcomingLists, (list) => list.testDate);
}

export function chooseNextStep(
  list: PopulatedList,
  readiness: ReadinessRecord,
  listActivity: ListActivity,
  today: CalendarDate,
): ListRoundKind {
  if (listNewWords(list, readiness).length > 0) return 'learn';
  if (listActivity[list.id]?.practiceTestDate === today) return 'list';
  const daysLeft = list.testDate && countDaysBetween(today, list.testDate);
  const isEveryWordReady = countReadyWords(list, readiness) === list.words.length;
  return daysLeft === 0 || daysLeft === 1 || isEveryWordReady ? 'test' : 'list';
}
