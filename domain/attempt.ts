import * as z from 'zod';

import { answerModeSchema, resultSchema } from './answer';
import { timestampSchema } from './calendar';
import type { ScoredAnswer } from './checkedAnswer';
import { analyzeMisspelling } from './misspellingAnalysis';
import type { RoundKind } from './round';
import { getSpellingKey } from './word';

export const MAX_ATTEMPT_COUNT = 1000;

export const attemptSchema = z.object({
  id: z.string(),
  wordId: z.string(),
  mode: answerModeSchema,
  result: resultSchema,
  at: timestampSchema,
  context: z.enum(['daily', 'list', 'level', 'focus', 'adventure', 'number', 'math']),
  /** The first answer given. */
  answerText: z.string(),
  /** The spelling pattern that best explains a wrong `answerText`. */
  patternId: z.string().optional(),
});

export type Attempt = z.infer<typeof attemptSchema>;

const CONTEXT_BY_ROUND_KIND: Record<RoundKind, Attempt['context']> = {
  daily: 'daily',
  dailyWord: 'daily',
  list: 'list',
  learn: 'list',
  test: 'list',
  level: 'level',
  pack: 'level',
  focus: 'focus',
  adventure: 'adventure',
  number: 'number',
  math: 'math',
};

export function createAttempt({ round, prompt, mode, time, outcome }: ScoredAnswer): Attempt {
  const isMisspelledWord = prompt.kind === 'word' && outcome.result !== 'first';
  return {
    ...outcome,
    id: `${round.id}:${round.outcomes.length}`,
    wordId: getSpellingKey(prompt),
    mode,
    at: time.timestamp,
    context: CONTEXT_BY_ROUND_KIND[round.source.kind],
    patternId: isMisspelledWord
      ? analyzeMisspelling(outcome.answerText, prompt.text).patternIds[0]
      : undefined,
  };
}
