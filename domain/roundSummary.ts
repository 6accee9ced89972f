import sumBy from 'lodash/sumBy';

import {
  HONEY_BY_RESULT,
  incrementResultCount,
  ZERO_RESULT_COUNTS,
  type ResultCounts,
} from './answer';
import type { Prompt } from './prompt';
import type { Outcome, Round } from './round';

const GOOD_ROUND_FIRST_TRY_SHARE = 0.8;

export type AnsweredPrompt = Outcome & { prompt: Prompt };

export function countResults(round: Round): ResultCounts {
  return round.outcomes
    .map(({ result }) => result)
    .reduce(incrementResultCount, ZERO_RESULT_COUNTS);
}

export function sumHoney(round: Round): number {
  return sumBy(round.outcomes, ({ result }) => HONEY_BY_RESULT[result]);
}

export function isGoodRound(round: Round): boolean {
  return countResults(round).first / round.prompts.length >= GOOD_ROUND_FIRST_TRY_SHARE;
}

export function listAnsweredPrompts(round: Round): AnsweredPrompt[] {
  return round.prompts.flatMap((prompt, index) => {
    const outcome = round.outcomes[index];
    return outcome ? [{ ...outcome, prompt }] : [];
  });
}
