import { STOPS_PER_WORLD, worldIdSchema, type Adventures, type WorldId } from './adventure';
import type { Profile } from './profile';
import { getRank, type Rank } from './ranks';

export type Celebration =
  | { kind: 'world'; worldId: WorldId }
  | { kind: 'rank'; rank: Rank }
  | { kind: 'level'; level: number };

/** Returns the next milestone that the child has reached but not yet been shown. */
export function findPendingCelebration(
  profile: Profile,
  adventures: Adventures,
): Celebration | undefined {
  const worldId = worldIdSchema.options.find(
    (id) => adventures[id].stopsDone === STOPS_PER_WORLD && !adventures[id].isFinaleSeen,
  );
  if (worldId) return { kind: 'world', worldId };

  const rank = getRank(profile.honey);
  if (rank.minHoney > profile.celebratedRankHoney) return { kind: 'rank', rank };

  return profile.level > profile.highestLevel ? { kind: 'level', level: profile.level } : undefined;
}
