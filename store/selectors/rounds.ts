import { isRoundFinished, type Round } from '@/domain/round';

import type { RootState } from '../createStore';

export const selectActiveRound = (state: RootState): Round | undefined => state.child.rounds.active;

export function selectUnfinishedRound(state: RootState): Round | undefined {
  const round = selectActiveRound(state);
  return round && !isRoundFinished(round) ? round : undefined;
}

export function selectUnfinishedMathRound(state: RootState): Round | undefined {
  const round = selectUnfinishedRound(state);
  return round?.source.kind === 'math' ? round : state.child.rounds.suspendedMath;
}
