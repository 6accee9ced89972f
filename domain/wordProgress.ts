import * as z from 'zod';

import { answerModeSchema, resultSchema, type AnswerMode, type Result } from './answer';
import { addDays, type LocalTime } from './calendar';
import type { SpellingRecord } from './spellingRecord';

const REVIEW_INTERVAL_DAYS = [0, 1, 2, 4, 7, 14];
const MAX_BOX = REVIEW_INTERVAL_DAYS.length - 1;
const RECENT_RESULT_COUNT = 2;

// The dates are only ever compared as strings, so launch does not spend time on their format.
export const wordProgressSchema = z.object({
  wordId: z.string(),
  attempts: z.number(),
  firstTryCorrect: z.number(),
  retryCorrect: z.number(),
  misses: z.number(),
  box: z.number(),
  dueDate: z.string(),
  lastSeen: z.string(),
  lastMissed: z.string().optional(),
  recentResults: z.array(
    z.object({ date: z.string(), mode: answerModeSchema, result: resultSchema }),
  ),
});

export type WordProgress = z.infer<typeof wordProgressSchema>;
export type ProgressRecord = SpellingRecord<WordProgress>;

export function createWordProgress(wordId: string, time: LocalTime): WordProgress {
  return {
    wordId,
    attempts: 0,
    firstTryCorrect: 0,
    retryCorrect: 0,
    misses: 0,
    box: 0,
    dueDate: time.date,
    lastSeen: time.timestamp,
    recentResults: [],
  };
}

/** Counts `result` and reschedules the word with the Leitner system. */
export function applyResult(
  progress: WordProgress,
  result: Result,
  mode: AnswerMode,
  time: LocalTime,
): WordProgress {
  const boxByResult = { first: Math.min(progress.box + 1, MAX_BOX), retry: progress.box, miss: 0 };
  const box = boxByResult[result];
  return {
    wordId: progress.wordId,
    attempts: progress.attempts + 1,
    firstTryCorrect: progress.firstTryCorrect + (result === 'first' ? 1 : 0),
    retryCorrect: progress.retryCorrect + (result === 'retry' ? 1 : 0),
    misses: progress.misses + (result === 'miss' ? 1 : 0),
    box,
    dueDate: addDays(time.date, REVIEW_INTERVAL_DAYS[box] ?? 0),
    lastSeen: time.timestamp,
    lastMissed: result === 'miss' ? time.timestamp : progress.lastMissed,
    recentResults: [...progress.recentResults, { date: time.date, mode, result }].slice(
      -RECENT_RESULT_COUNT,
    ),
  };
}

export function getLatestResult(progress: WordProgress | undefined): Result | undefined {
  return progress?.recentResults.at(-1)?.result;
}
