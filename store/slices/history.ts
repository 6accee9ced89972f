import { createReducer, current, type Action } from '@reduxjs/toolkit';

import { createAttempt, MAX_ATTEMPT_COUNT, type Attempt } from '@/domain/attempt';
import { isScoredAnswer } from '@/domain/checkedAnswer';
import { findBySpelling, setBySpelling } from '@/domain/spellingRecord';
import { applyAnswerToStatistics, INITIAL_STATISTICS } from '@/domain/statistics';
import { getSpellingKey } from '@/domain/word';
import { applyResult, createWordProgress, type ProgressRecord } from '@/domain/wordProgress';

import { answerChecked } from '../events';

// These two reducers skip Immer, which would freeze their thousands of entries on the first answer.

export function progressReducer(progress: ProgressRecord = {}, action: Action): ProgressRecord {
  if (!answerChecked.match(action) || !isScoredAnswer(action.payload)) return progress;
  const { prompt, outcome, mode, time } = action.payload;
  if (prompt.kind !== 'word') return progress;
  const wordId = getSpellingKey(prompt);
  const previous = findBySpelling(progress, prompt) ?? createWordProgress(wordId, time);
  return setBySpelling(progress, prompt, applyResult(previous, outcome.result, mode, time));
}

export function attemptsReducer(attempts: Attempt[] = [], action: Action): Attempt[] {
  if (!answerChecked.match(action) || !isScoredAnswer(action.payload)) return attempts;
  return [...attempts, createAttempt(action.payload)].slice(-MAX_ATTEMPT_COUNT);
}

export const statisticsReducer = createReducer(INITIAL_STATISTICS, (builder) =>
  builder.addCase(answerChecked, (statistics, { payload: answer }) =>
    isScoredAnswer(answer) ? applyAnswerToStatistics(current(statistics), answer) : statistics,
  ),
);
