import { WORD_PACKS } from '@/data/wordPacks';
import { dismissCelebrations, getActiveRound, misspellWord } from '@/dev/scenarios/simulation';
import { STOPS_PER_WORLD, worldIdSchema } from '@/domain/adventure';
import { answerModeSchema, countAsked } from '@/domain/answer';
import { NUMBER_RANGE_MAXIMUMS } from '@/domain/numberPrompts';
import { pickInteger } from '@/domain/random';
import {
  getCurrentPrompt,
  getStepId,
  isAwaitingAnswer,
  isScoredRound,
  type Round,
} from '@/domain/round';
import { MAX_LEVEL, MIN_LEVEL } from '@/domain/word';
import { selectStatistics } from '@/store/selectors/base';
import { selectWordLists } from '@/store/selectors/lists';
import { selectActiveRound } from '@/store/selectors/rounds';
import { roundAdvanced, roundModeChanged } from '@/store/slices/rounds';
import { checkAnswer } from '@/store/thunks/checkAnswer';
import { startRound } from '@/store/thunks/startRound';

import type { Installation } from './installation';
import { pickItem } from './pickItem';

export const ROUND_KINDS = [
  'daily',
  'dailyWord',
  'focus',
  'learn',
  'list',
  'test',
  'level',
  'pack',
  'adventure',
  'number',
  'math',
] as const;

const MAX_STEP_COUNT = 30;
const CORRECT_ANSWER_SHARE = 0.75;

/** The request may name a locked stop or a missing list. */
export function requestRound({ store, services: { random } }: Installation): void {
  const listIds = selectWordLists(store.getState()).map(({ id }) => id);
  const request = {
    kind: pickItem([...ROUND_KINDS, 'attention'], random),
    listId: pickItem([...listIds, 'missing'], random),
    level: pickInteger(MIN_LEVEL, MAX_LEVEL, random),
    pack: pickItem(WORD_PACKS, random),
    worldId: pickItem(worldIdSchema.options, random),
    stopIndex: pickItem([0, 0, 0, 1, STOPS_PER_WORLD], random),
    maxValue: pickItem(NUMBER_RANGE_MAXIMUMS, random),
  };
  store.dispatch(startRound(request));
}

/** Taps Check or Continue once or twice, and asserts that `round` advances and is counted once. */
function playStep({ store, services: { random } }: Installation, round: Round): void {
  const getAskedCount = (): number => countAsked(selectStatistics(store.getState()).totals);
  const previousAskedCount = getAskedCount();
  const stepId = getStepId(round);
  const { text } = getCurrentPrompt(round);
  const input = random() < CORRECT_ANSWER_SHARE ? text : misspellWord(text);

  for (let tapCount = pickInteger(1, 2, random); tapCount > 0; tapCount -= 1) {
    if (isAwaitingAnswer(round)) store.dispatch(checkAnswer(stepId, input, round.mode));
    else store.dispatch(roundAdvanced(stepId));
  }

  const updatedRound = getActiveRound(store);
  const isCounted = isScoredRound(round) && updatedRound.outcomes.length > round.outcomes.length;
  expect(getStepId(updatedRound)).not.toBe(stepId);
  expect(getAskedCount()).toBe(previousAskedCount + (isCounted ? 1 : 0));
}

export function playSteps(installation: Installation): void {
  const { store, services } = installation;
  for (
    let stepCount = pickInteger(1, MAX_STEP_COUNT, services.random);
    stepCount > 0;
    stepCount -= 1
  ) {
    const round = selectActiveRound(store.getState());
    if (!round || round.phase === 'summary') return dismissCelebrations(store);
    playStep(installation, round);
  }
}

export function changeAnswerMode({ store, services }: Installation): void {
  store.dispatch(roundModeChanged(pickItem(answerModeSchema.options, services.random)));
}
