import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import type { AnswerMode } from '@/domain/answer';
import {
  advanceRound,
  getStepId,
  isModeAllowed,
  isRoundFinished,
  roundSchema,
} from '@/domain/round';

import { answerChecked, listDeleted, roundStarted } from '../events';

export const roundsSchema = z.object({
  active: roundSchema.optional(),
  /** An unfinished math round that another round displaced. Math Bee resumes it. */
  suspendedMath: roundSchema.optional(),
});

const initialState: z.infer<typeof roundsSchema> = {};

export const roundsSlice = createSlice({
  name: 'rounds',
  initialState,
  reducers: {
    roundAdvanced(rounds, { payload: stepId }: PayloadAction<string>) {
      if (rounds.active && getStepId(rounds.active) === stepId)
        rounds.active = advanceRound(rounds.active);
    },
    roundModeChanged(rounds, { payload: mode }: PayloadAction<AnswerMode>) {
      if (rounds.active && isModeAllowed(rounds.active.source, mode)) rounds.active.mode = mode;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(roundStarted, (rounds, { payload: round }) => {
        if (round.source.kind === 'math') {
          delete rounds.suspendedMath;
        } else if (rounds.active?.source.kind === 'math' && !isRoundFinished(rounds.active)) {
          rounds.suspendedMath = rounds.active;
        }
        rounds.active = round;
      })
      .addCase(answerChecked, (rounds, { payload: { round, newBadgeIds } }) => {
        rounds.active = { ...round, badgeIds: [...round.badgeIds, ...newBadgeIds] };
      })
      .addCase(listDeleted, (rounds, { payload: listId }) => {
        const source = rounds.active?.source;
        if (source && 'listId' in source && source.listId === listId) delete rounds.active;
      }),
});

export const { roundAdvanced, roundModeChanged } = roundsSlice.actions;
