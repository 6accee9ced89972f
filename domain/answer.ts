import * as z from 'zod';

export const answerModeSchema = z.enum(['type', 'tiles', 'speak']);
export const resultSchema = z.enum(['first', 'retry', 'miss']);
export const resultCountsSchema = z.record(resultSchema, z.number());

export type AnswerMode = z.infer<typeof answerModeSchema>;
export type Result = z.infer<typeof resultSchema>;
export type ResultCounts = z.infer<typeof resultCountsSchema>;

export const HONEY_BY_RESULT: Record<Result, number> = { first: 10, retry: 5, miss: 0 };
export const ZERO_RESULT_COUNTS: ResultCounts = { first: 0, retry: 0, miss: 0 };

export function incrementResultCount(counts: ResultCounts, result: Result): ResultCounts {
  return { ...counts, [result]: counts[result] + 1 };
}

export function countCorrect(counts: ResultCounts): number {
  return counts.first + counts.retry;
}

export function countAsked(counts: ResultCounts): number {
  return countCorrect(counts) + counts.miss;
}
