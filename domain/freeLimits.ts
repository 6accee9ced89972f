import type { WorldId } from './adventure';

export const FREE_LIST_COUNT = 3;
export const FREE_MATH_ROUNDS_PER_DAY = 1;
export const FREE_WORLD_ID: WorldId = 'meadow';

export function isWorldLocked(worldId: WorldId, isPremium: boolean): boolean {
  return worldId !== FREE_WORLD_ID && !isPremium;
}
