import pick from 'lodash/pick';

import type { AnswerMode } from '@/domain/answer';
import type { CheckedAnswer } from '@/domain/checkedAnswer';
import { completeAnswer } from '@/domain/prompt';
import { getCurrentPrompt, getStepId, isAwaitingAnswer, submitAnswer } from '@/domain/round';

import type { AppThunk, RootState } from '../createStore';
import { answerChecked } from '../events';
import { refreshDate } from './refreshDate';
import { selectBadges } from '../selectors/rewards';
import { selectActiveRound } from '../selectors/rounds';
import { childReducer } from '../slices/child';

const LETTER_OR_DIGIT = /[\p{L}\d]/u;

/** Badges depend on several slices, so they are found by applying `answer` to a copy of those. */
function findNewBadgeIds(state: RootState, answer: CheckedAnswer): string[] {
  const badgeInputs = pick(state.child, [
    'profile',
    'statistics',
    'adventures',
    'dailyWord',
    'quests',
    'badges',
  ]);
  const child = childReducer(badgeInputs, answerChecked({ ...answer, newBadgeIds: [] }));
  return selectBadges({ ...state, child })
    .filter((badge) => !badge.isEarned && badge.progress >= badge.target)
    .map((badge) => badge.id);
}

/** Does nothing if `input` has no letter or digit, or the round has left the step `stepId`. */
export function checkAnswer(stepId: string, input: string, mode: AnswerMode): AppThunk {
  return (dispatch, getState, { clock }) => {
    const round = selectActiveRound(getState());
    if (!round || getStepId(round) !== stepId || !isAwaitingAnswer(round)) return;
    const prompt = getCurrentPrompt(round);
    const answerText = completeAnswer(input, prompt, mode);
    if (!LETTER_OR_DIGIT.test(answerText)) return;
    dispatch(refreshDate());

    const updatedRound = submitAnswer(round, answerText);
    const answer: CheckedAnswer = {
      round: updatedRound,
      prompt,
      mode,
      time: clock.getLocalTime(),
      outcome: updatedRound.outcomes[round.promptIndex],
    };
    dispatch(answerChecked({ ...answer, newBadgeIds: findNewBadgeIds(getState(), answer) }));
  };
}
