import { createReducer, type Action } from '@reduxjs/toolkit';

import { isRoundFinished } from '@/domain/round';
import { findBySpelling, setBySpelling } from '@/domain/spellingRecord';
import {
  INITIAL_READINESS,
  updateReadiness,
  type ListActivity,
  type ReadinessRecord,
} from '@/domain/testWeek';

import { answerChecked, listDeleted } from '../events';

export function readinessReducer(readiness: ReadinessRecord = {}, action: Action): ReadinessRecord {
  if (!answerChecked.match(action)) return readiness;
  const { round, prompt, outcome, mode, time } = action.payload;
  if (!outcome || prompt.kind !== 'word') return readiness;
  const previous = findBySpelling(readiness, prompt) ?? INITIAL_READINESS;
  const updated =
    round.source.kind === 'learn'
      ? previous
      : updateReadiness(previous, outcome.result, mode, time.date);
  return setBySpelling(readiness, prompt, updated);
}

export const listActivityReducer = createReducer<ListActivity>({}, (builder) =>
  builder
    .addCase(answerChecked, (activity, { payload: { round, time } }) => {
      if (!('listId' in round.source)) return;
      const { kind, listId } = round.source;
      const isFinishedTest = kind === 'test' && isRoundFinished(round);
      activity[listId] = {
        practiceDate: time.date,
        practiceTestDate: isFinishedTest ? time.date : activity[listId]?.practiceTestDate,
      };
    })
    .addCase(listDeleted, (activity, { payload: listId }) => {
      delete activity[listId];
    }),
);
