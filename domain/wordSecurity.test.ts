import { createSeededRandom } from '@/dev/fakes/seededRandom';
import {
  buildList,
  buildSpellingRecord,
  buildRecentResults,
  buildWordProgress,
  listTexts,
} from '@/test/helpers/builders';

import { getSecureShare, sortLeastSecureFirst } from './wordSecurity';

const { words } = buildList(['mastered', 'correct', 'unseen', 'retried', 'missed']);
const progress = buildSpellingRecord({
  mastered: buildWordProgress({ box: 5, recentResults: buildRecentResults('first') }),
  correct: buildWordProgress({ box: 1, recentResults: buildRecentResults('miss', 'first') }),
  retried: buildWordProgress({ box: 4, recentResults: buildRecentResults('first', 'retry') }),
  missed: buildWordProgress({ recentResults: buildRecentResults('miss') }),
});

it('orders words by their latest result and then by box', () => {
  const sortedWords = sortLeastSecureFirst(words, progress, createSeededRandom(1));

  expect(listTexts(sortedWords)).toEqual(['missed', 'retried', 'unseen', 'correct', 'mastered']);
});

it('counts only the words whose latest result is first as secure', () => {
  expect(getSecureShare(words, progress)).toBe(2 / 5);
});
