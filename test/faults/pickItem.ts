import { pickInteger, type RandomSource } from '@/domain/random';

export function pickItem<const Item>(items: readonly Item[], random: RandomSource): Item {
  if (items.length === 0) throw new RangeError('items must not be empty');
  return items[pickInteger(0, items.length - 1, random)] as Item;
}
