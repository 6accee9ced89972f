import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { findBuiltInWord } from '@/data/builtInWords';
import type { AnswerMode } from '@/domain/answer';
import { isScoredAnswer } from '@/domain/checkedAnswer';
import { restartAtLevel, reviewLevel } from '@/domain/levelChange';
import { applyAnswerToProfile, INITIAL_PROFILE, type Profile } from '@/domain/profile';
import { isScoredRound } from '@/domain/round';

import { answerChecked, celebrationSeen, dayStarted, profileCreated } from '../events';

/** A level that was chosen rather than earned is not celebrated. */
function assignLevel(profile: Profile, level: number): void {
  Object.assign(profile, restartAtLevel(level));
  profile.highestLevel = Math.max(profile.highestLevel, level);
}

export const profileSlice = createSlice({
  name: 'profile',
  initialState: INITIAL_PROFILE,
  reducers: {
    levelChosen(profile, { payload: level }: PayloadAction<number>) {
      assignLevel(profile, level);
    },
    defaultModeChanged(profile, { payload: mode }: PayloadAction<AnswerMode>) {
      profile.answerMode = mode;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(profileCreated, (profile, { payload }) => {
        assignLevel(profile, payload.level);
        profile.answerMode = payload.answerMode;
      })
      .addCase(dayStarted, (profile, { payload: time }) => {
        Object.assign(profile, reviewLevel(profile, time.date));
      })
      .addCase(celebrationSeen, (profile, { payload: celebration }) => {
        if (celebration.kind === 'rank') profile.celebratedRankHoney = celebration.rank.minHoney;
        if (celebration.kind === 'level') profile.highestLevel = celebration.level;
      })
      .addCase(answerChecked, (draft, { payload: answer }) => {
        const profile = current(draft);
        if (!isScoredRound(answer.round)) return profile;
        // A pending retry ends the run at once, so that abandoning the round cannot preserve it.
        if (!isScoredAnswer(answer)) return { ...profile, currentRun: 0 };
        const word =
          answer.prompt.kind === 'word' ? findBuiltInWord(answer.prompt.text) : undefined;
        return applyAnswerToProfile(profile, answer, word?.level);
      }),
});

export const { levelChosen, defaultModeChanged } = profileSlice.actions;
