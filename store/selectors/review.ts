import { createSelector } from '@reduxjs/toolkit';

import { BUILT_IN_WORDS } from '@/data/builtInWords';
import { MAX_FOCUS_WORD_COUNT, rankAttentionWords, rankMostMissedWords } from '@/domain/coachFocus';
import type { PracticedWord } from '@/domain/dailySession';
import { listSpellingValues } from '@/domain/spellingRecord';
import { getSpellingKey, type WordContent } from '@/domain/word';

import { selectProgress, selectToday } from './base';
import { selectPopulatedLists } from './lists';

/** A word takes its definition, sentence and recording from the newest list that holds it. */
export const selectWordBySpelling = createSelector([selectPopulatedLists], (lists) => {
  const wordBySpelling = new Map<string, WordContent>();
  for (const words of [BUILT_IN_WORDS, ...lists.map((list) => list.words).reverse()]) {
    for (const word of words) wordBySpelling.set(getSpellingKey(word), word);
  }
  return wordBySpelling;
});

/** Leaves out the custom words that are no longer in any of the profile's lists. */
const selectPracticedWords = createSelector(
  [selectProgress, selectWordBySpelling],
  (progressRecord, wordBySpelling) =>
    listSpellingValues(progressRecord)
      .map((progress) => ({ progress, word: wordBySpelling.get(progress.wordId) }))
      .filter((entry): entry is PracticedWord => entry.word !== undefined),
);

export const selectDueWords = createSelector([selectPracticedWords, selectToday], (words, today) =>
  words.filter(({ progress }) => progress.dueDate <= today),
);

export const selectMostMissedWords = createSelector([selectPracticedWords], (words) =>
  rankMostMissedWords(words).slice(0, MAX_FOCUS_WORD_COUNT),
);

export const selectAttentionWords = createSelector([selectPracticedWords], rankAttentionWords);
