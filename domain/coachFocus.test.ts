import {
  buildPracticedWord,
  buildRecentResults,
  buildTime,
  listTexts,
  MONDAY,
  TUESDAY,
} from '@/test/helpers/builders';

import { rankAttentionWords, rankMostMissedWords } from './coachFocus';

describe('rankMostMissedWords', () => {
  it('ranks by misses minus first tries', () => {
    const words = [
      buildPracticedWord('island', { misses: 5, firstTryCorrect: 4 }),
      buildPracticedWord('rhythm', { misses: 2 }),
    ];

    expect(listTexts(rankMostMissedWords(words))).toEqual(['rhythm', 'island']);
  });

  it('omits a word with as many first tries as misses', () => {
    expect(
      rankMostMissedWords([buildPracticedWord('cat', { misses: 2, firstTryCorrect: 2 })]),
    ).toEqual([]);
  });

  it('breaks a tie by the latest miss', () => {
    const words = [
      buildPracticedWord('earlier', { misses: 1, lastMissed: buildTime(MONDAY).timestamp }),
      buildPracticedWord('later', { misses: 1, lastMissed: buildTime(TUESDAY).timestamp }),
    ];

    expect(listTexts(rankMostMissedWords(words))).toEqual(['later', 'earlier']);
  });
});

describe('rankAttentionWords', () => {
  const recentResults = buildRecentResults('retry', 'retry');

  it('lists missed words and then words whose last two results were retries', () => {
    const words = [
      buildPracticedWord('once', { recentResults: buildRecentResults('first', 'retry') }),
      buildPracticedWord('twice', { recentResults }),
      buildPracticedWord('missed', { misses: 1 }),
    ];

    expect(listTexts(rankAttentionWords(words))).toEqual(['missed', 'twice']);
  });

  it('lists a word that is both missed and retried once', () => {
    expect(
      rankAttentionWords([buildPracticedWord('cat', { misses: 1, recentResults })]),
    ).toHaveLength(1);
  });
});
