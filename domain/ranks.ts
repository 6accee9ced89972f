export const RANKS = [
  { name: 'Egg', minHoney: 0 },
  { name: 'Larva', minHoney: 100 },
  { name: 'Pupa', minHoney: 300 },
  { name: 'Worker', minHoney: 700 },
  { name: 'Forager', minHoney: 1500 },
  { name: 'Guard', minHoney: 3000 },
  { name: 'Queen Bee', minHoney: 6000 },
] as const;

export type Rank = (typeof RANKS)[number];

type RankProgress = { fraction: number; description: string };

export function getRank(honey: number): Rank {
  return RANKS.findLast((rank) => honey >= rank.minHoney) ?? RANKS[0];
}

export function getRankProgress(honey: number): RankProgress {
  const nextRank = RANKS.find((rank) => honey < rank.minHoney);
  if (!nextRank) return { fraction: 1, description: 'Top rank' };
  const { minHoney } = getRank(honey);
  return {
    fraction: (honey - minHoney) / (nextRank.minHoney - minHoney),
    description: `${(nextRank.minHoney - honey).toLocaleString('en-US')} to ${nextRank.name}`,
  };
}
