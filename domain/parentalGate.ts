import range from 'lodash/range';

import { pickInteger, shuffleItems, type RandomSource } from './random';

const MIN_FACTOR = 12;
const MAX_FACTOR = 19;

export type GateQuestion = { left: number; right: number; product: number };

/** Creates a multiplication whose answer differs from that of `previousQuestion`. */
export function createGateQuestion(
  random: RandomSource,
  previousQuestion?: GateQuestion,
): GateQuestion {
  const left = pickInteger(MIN_FACTOR, MAX_FACTOR, random);
  const factors = range(MIN_FACTOR, MAX_FACTOR + 1).filter(
    (factor) => left * factor !== previousQuestion?.product,
  );
  const [right = MIN_FACTOR] = shuffleItems(factors, random);
  return { left, right, product: left * right };
}
