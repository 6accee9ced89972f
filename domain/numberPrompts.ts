import range from 'lodash/range';

import { formatNumberWords } from './numberWords';
import type { Prompt, SumPrompt } from './prompt';
import { pickInteger, shuffleItems, type RandomSource } from './random';

export const NUMBER_RANGE_MAXIMUMS = [20, 100, 1000] as const;

export type NumberRangeMaximum = (typeof NUMBER_RANGE_MAXIMUMS)[number];

const QUESTION_COUNT = 10;

function pickDistinctValues(maxValue: number, random: RandomSource): number[] {
  return shuffleItems(range(maxValue + 1), random).slice(0, QUESTION_COUNT);
}

export function createNumberPrompts(maxValue: number, random: RandomSource): Prompt[] {
  return pickDistinctValues(maxValue, random).map((value) => ({
    kind: 'number',
    text: formatNumberWords(value),
    value,
  }));
}

/** Picks each answer first, so that the answer and both operands lie in 0 to `maxValue`. */
export function createSumPrompts(maxValue: number, random: RandomSource): SumPrompt[] {
  return pickDistinctValues(maxValue, random).map((value) => {
    const sum = { kind: 'sum', text: formatNumberWords(value), value } as const;
    const isAddition = value === maxValue || (value >= 2 && random() < 0.5);
    if (isAddition) {
      const left = pickInteger(1, value - 1, random);
      return { ...sum, left, operator: 'plus', right: value - left };
    }
    const left = pickInteger(value + 1, maxValue, random);
    return { ...sum, left, operator: 'minus', right: left - value };
  });
}
