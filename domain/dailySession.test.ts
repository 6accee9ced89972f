import * as fc from 'fast-check';

import { getLevelWords } from '@/data/builtInWords';
import { createSeededRandom } from '@/dev/fakes/seededRandom';
import {
  buildList,
  buildSpellingRecord,
  buildPracticedWord,
  buildRecentResults,
  buildTime,
  buildWordProgress,
  FRIDAY,
  listTexts,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from '@/test/helpers/builders';

import { addDays } from './calendar';
import { composeDailySession, sortByReviewPriority } from './dailySession';

fc.configureGlobal({ seed: 1 });

describe('sortByReviewPriority', () => {
  const secure = { box: 5, recentResults: buildRecentResults('first') };

  it('orders by test date, recent list, wrong result, box and due date', () => {
    const lists = [
      buildList(['friday', 'tuesday'], { id: 'a', testDate: FRIDAY }),
      buildList(['Tuesday'], { id: 'b', testDate: TUESDAY }),
      buildList(['recent'], { id: 'c' }),
    ];
    const expectedWords = [
      buildPracticedWord('tuesday', secure),
      buildPracticedWord('friday', secure),
      buildPracticedWord('recent', secure),
      buildPracticedWord('wrong', { box: 5, recentResults: buildRecentResults('retry') }),
      buildPracticedWord('low', { ...secure, box: 1 }),
      buildPracticedWord('overdue', { ...secure, dueDate: '2026-12-01' }),
      buildPracticedWord('due', secure),
    ];

    const words = sortByReviewPriority(
      [...expectedWords].reverse(),
      lists,
      { c: { practiceDate: MONDAY } },
      MONDAY,
    );

    expect(listTexts(words)).toEqual(listTexts(expectedWords));
  });

  it.each([
    ['a past test', { testDate: addDays(MONDAY, -1) }, {}],
    ['practice eight days ago', {}, { list: { practiceDate: addDays(MONDAY, -8) } }],
  ])('gives no priority for %s', (_cause, details, listActivity) => {
    const dueWords = [buildPracticedWord('listed', secure), buildPracticedWord('other')];

    const words = sortByReviewPriority(
      dueWords,
      [buildList(['listed'], details)],
      listActivity,
      MONDAY,
    );

    expect(listTexts(words)).toEqual(['other', 'listed']);
  });
});

describe('composeDailySession', () => {
  const levelWords = getLevelWords(1);
  const sessionArbitrary = fc
    .tuple(
      fc.shuffledSubarray([...levelWords, ...getLevelWords(2)], { maxLength: 12 }),
      fc.subarray(listTexts(levelWords)),
      fc.nat(),
    )
    .map(([dueWords, seenTexts, seed]) => {
      const progress = Object.fromEntries(
        [...seenTexts, ...listTexts(dueWords)].map((text) => [text, buildWordProgress()]),
      );
      return {
        texts: listTexts(
          composeDailySession(
            dueWords,
            levelWords,
            buildSpellingRecord(progress),
            createSeededRandom(seed),
          ),
        ),
        reviewTexts: listTexts(dueWords).slice(0, 6),
        unseenTexts: listTexts(levelWords).filter((text) => !progress[text]),
      };
    });

  it('has ten distinct words', () => {
    fc.assert(
      fc.property(sessionArbitrary, ({ texts }) => {
        expect(texts).toHaveLength(10);
        expect(new Set(texts).size).toBe(10);
      }),
    );
  });

  it('starts with up to six due words in their order', () => {
    fc.assert(
      fc.property(sessionArbitrary, ({ texts, reviewTexts }) => {
        expect(texts.slice(0, reviewTexts.length)).toEqual(reviewTexts);
      }),
    );
  });

  it('takes the other words from the level', () => {
    fc.assert(
      fc.property(sessionArbitrary, ({ texts, reviewTexts }) => {
        expect(listTexts(levelWords)).toEqual(
          expect.arrayContaining(texts.slice(reviewTexts.length)),
        );
      }),
    );
  });

  it('takes as many unseen words as fit', () => {
    fc.assert(
      fc.property(sessionArbitrary, ({ texts, reviewTexts, unseenTexts }) => {
        const expectedCount = Math.min(unseenTexts.length, 10 - reviewTexts.length);

        expect(texts.filter((text) => unseenTexts.includes(text))).toHaveLength(expectedCount);
      }),
    );
  });

  it('follows unseen words with the least recently seen', () => {
    const { words } = buildList(['recent', 'old', 'unseen']);
    const progress = buildSpellingRecord({
      recent: buildWordProgress({ lastSeen: buildTime(WEDNESDAY).timestamp }),
      old: buildWordProgress({ lastSeen: buildTime(MONDAY).timestamp }),
    });

    const session = composeDailySession([], words, progress, createSeededRandom(1));

    expect(listTexts(session)).toEqual(['unseen', 'old', 'recent']);
  });
});
