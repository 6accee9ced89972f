import orderBy from 'lodash/orderBy';

import type { PracticedWord } from './dailySession';

export const MAX_FOCUS_WORD_COUNT = 10;

function getMissScore({ progress }: PracticedWord): number {
  return progress.misses - progress.firstTryCorrect;
}

export function rankMostMissedWords(words: PracticedWord[]): PracticedWord[] {
  return orderBy(
    words.filter((word) => getMissScore(word) > 0),
    [getMissScore, ({ progress }) => progress.lastMissed],
    ['desc', 'desc'],
  );
}

/** Returns the most-missed words, then the words whose last two results were retries. */
export function rankAttentionWords(words: PracticedWord[]): PracticedWord[] {
  const retriedWords = words.filter(
    ({ progress: { recentResults } }) =>
      recentResults.at(-1)?.result === 'retry' && recentResults.at(-2)?.result === 'retry',
  );
  return [...new Set([...rankMostMissedWords(words), ...retriedWords])];
}
