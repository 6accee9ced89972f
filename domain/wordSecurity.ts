import sortBy from 'lodash/sortBy';

import { shuffleItems, type RandomSource } from './random';
import { findBySpelling } from './spellingRecord';
import { type WordContent } from './word';
import { getLatestResult, type ProgressRecord } from './wordProgress';

const SECURITY_BY_LATEST_RESULT = { miss: 0, retry: 1, unseen: 2, first: 3 };

/** Orders `words` by latest result, box and due date. Equally secure words are shuffled. */
export function sortLeastSecureFirst<Word extends WordContent>(
  words: readonly Word[],
  progress: ProgressRecord,
  random: RandomSource,
): Word[] {
  return sortBy(
    shuffleItems(words, random),
    (word) =>
      SECURITY_BY_LATEST_RESULT[getLatestResult(findBySpelling(progress, word)) ?? 'unseen'],
    (word) => findBySpelling(progress, word)?.box,
    (word) => findBySpelling(progress, word)?.dueDate,
  );
}

/** Counts the `words` whose latest result is right on the first try. */
export function countSecureWords(words: readonly WordContent[], progress: ProgressRecord): number {
  return words.filter((word) => getLatestResult(findBySpelling(progress, word)) === 'first').length;
}

export function getSecureShare(words: readonly WordContent[], progress: ProgressRecord): number {
  return countSecureWords(words, progress) / words.length;
}
