import sortBy from 'lodash/sortBy';

/** Returns a number in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

/** Returns an integer from `min` to `max`, both inclusive. */
export function pickInteger(min: number, max: number, random: RandomSource): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return sortBy(items, () => random());
}
