import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { PATTERN_DESCRIPTIONS } from '@/domain/misspellingAnalysis';

import type { RootState } from '../createStore';

const PATTERN_COUNT = 3;
const MISSPELLING_COUNT = 3;

/** Newest first. */
const selectWrongAttempts = createSelector(
  [(state: RootState) => state.child.attempts],
  (attempts) => attempts.filter((attempt) => attempt.result !== 'first').reverse(),
);

export const selectRecentMisspellings = createSelector(
  [selectWrongAttempts, (_: RootState, wordId: string) => wordId],
  (attempts, wordId) => {
    const answers = attempts
      .filter((attempt) => attempt.wordId === wordId)
      .map((attempt) => attempt.answerText);
    return uniq(answers).slice(0, MISSPELLING_COUNT);
  },
);

export const selectFrequentPatterns = createSelector([selectWrongAttempts], (wrongAttempts) => {
  const attemptsByPatternId = groupBy(wrongAttempts, (attempt) => attempt.patternId);
  const patterns = Object.entries(PATTERN_DESCRIPTIONS).flatMap(([patternId, description]) => {
    const attempts = attemptsByPatternId[patternId] ?? [];
    const [latestAttempt] = attempts;
    return latestAttempt ? [{ ...description, count: attempts.length, latestAttempt }] : [];
  });
  return sortBy(patterns, (pattern) => -pattern.count).slice(0, PATTERN_COUNT);
});
