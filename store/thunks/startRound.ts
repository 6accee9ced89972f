import { createRound, type Round } from '@/domain/round';

import { createId } from '../createId';
import type { AppThunk, RootState } from '../createStore';
import { roundStarted } from '../events';
import { planRound, type RoundRequest } from './planRound';
import { refreshDate } from './refreshDate';
import { selectProfile, selectToday } from '../selectors/base';
import { selectUnfinishedMathRound, selectUnfinishedRound } from '../selectors/rounds';

/** Makes the requested round the active one, and returns whether it could. */
export function startRound(request: RoundRequest): AppThunk<boolean> {
  return (dispatch, getState, services) => {
    dispatch(refreshDate());
    const state = getState();

    const resumedRound = findRoundToResume(state, request);
    if (resumedRound) {
      dispatch(roundStarted(resumedRound));
      return true;
    }

    const plan = planRound(state, request, services.random);
    if (!plan) return false;
    const round = createRound({
      ...plan,
      id: createId(services),
      startTime: services.clock.getLocalTime(),
      mode: selectProfile(state).answerMode,
    });
    dispatch(roundStarted(round));
    return true;
  };
}

/** Rounds that are limited to one a day resume, so that restarting gives no second chance. */
function findRoundToResume(state: RootState, { kind }: RoundRequest): Round | undefined {
  if (kind === 'math') return selectUnfinishedMathRound(state);
  const round = selectUnfinishedRound(state);
  const isTodaysWord =
    round?.source.kind === 'dailyWord' && round.startTime.date === selectToday(state);
  return kind === 'dailyWord' && isTodaysWord ? round : undefined;
}
