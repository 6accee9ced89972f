import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { addDays, type CalendarDate } from './calendar';
import { shuffleItems, type RandomSource } from './random';
import { findBySpelling } from './spellingRecord';
import { listUpcomingTests, type ListActivity } from './testWeek';
import { getSpellingKey, type PopulatedList, type WordContent } from './word';
import { getLatestResult, type ProgressRecord, type WordProgress } from './wordProgress';

export const SESSION_WORD_COUNT = 10;
export const MAX_REVIEW_WORD_COUNT = 6;

const RECENT_PRACTICE_DAYS = 7;

export type PracticedWord = { word: WordContent; progress: WordProgress };

/** Orders `dueWords` so that this week's school words come before any backlog. */
export function sortByReviewPriority(
  dueWords: PracticedWord[],
  lists: PopulatedList[],
  listActivity: ListActivity,
  today: CalendarDate,
): PracticedWord[] {
  // Later map entries replace earlier ones, so the nearest test is listed last.
  const testDateBySpelling = new Map(
    listUpcomingTests(lists, today)
      .reverse()
      .flatMap((list) => list.words.map((word) => [getSpellingKey(word), list.testDate] as const)),
  );
  const earliestRecentDate = addDays(today, -RECENT_PRACTICE_DAYS);
  const recentSpellings = new Set(
    lists
      .filter((list) => (listActivity[list.id]?.practiceDate ?? '') >= earliestRecentDate)
      .flatMap((list) => list.words.map(getSpellingKey)),
  );
  return sortBy(
    dueWords,
    ({ progress }) => testDateBySpelling.get(progress.wordId),
    ({ progress }) => !recentSpellings.has(progress.wordId),
    ({ progress }) => getLatestResult(progress) === 'first',
    ({ progress }) => progress.box,
    ({ progress }) => progress.dueDate,
  );
}

/** Takes the first `reviewWords`, then unseen `levelWords`, then the least recently seen. */
export function composeDailySession(
  reviewWords: WordContent[],
  levelWords: readonly WordContent[],
  progress: ProgressRecord,
  random: RandomSource,
): WordContent[] {
  const fillWords = sortBy(
    shuffleItems(levelWords, random),
    (word) => findBySpelling(progress, word)?.lastSeen ?? '',
  );
  const words = [...reviewWords.slice(0, MAX_REVIEW_WORD_COUNT), ...fillWords];
  return uniqBy(words, getSpellingKey).slice(0, SESSION_WORD_COUNT);
}
