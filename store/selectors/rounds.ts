import { isRoundFinished, type Round } from '@/domain/round';
import { getSpellingKey } from '@/domain/word';

import type { RootState } from '../createStore';
import { selectListById } from './lists';
import { selectWordBySpelling } from './review';

export const selectActiveRound = (state: RootState): Round | undefined => state.child.rounds.active;

/** Tests whether `round` still has to ask a word that a parent has since corrected or deleted. */
function hasRemovedWord(state: RootState, { source, prompts, outcomes }: Round): boolean {
  const currentSpellings =
    'listId' in source
      ? new Set(selectListById(state, source.listId)?.words.map(getSpellingKey))
      : selectWordBySpelling(state);
  return prompts
    .slice(outcomes.length)
    .some((prompt) => prompt.kind === 'word' && !currentSpellings.has(getSpellingKey(prompt)));
}

/** The active round, if it can be resumed. */
export function selectUnfinishedRound(state: RootState): Round | undefined {
  const round = selectActiveRound(state);
  return round && !isRoundFinished(round) && !hasRemovedWord(state, round) ? round : undefined;
}

export function selectUnfinishedMathRound(state: RootState): Round | undefined {
  const round = selectUnfinishedRound(state);
  return round?.source.kind === 'math' ? round : state.child.rounds.suspendedMath;
}
