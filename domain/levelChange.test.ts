import { buildSpellings, MONDAY, THURSDAY, TUESDAY, WEDNESDAY } from '@/test/helpers/builders';

import { recordLevelResult, restartAtLevel, reviewLevel } from './levelChange';

function buildDays(dates = [MONDAY], { firstTryCount = 8, wordCount = 10 } = {}) {
  return dates.map((date) => ({ date, wordIds: buildSpellings(wordCount), firstTryCount }));
}

describe('reviewLevel', () => {
  const strongDays = buildDays([MONDAY, TUESDAY, WEDNESDAY]);
  const weakDays = buildDays([MONDAY], { firstTryCount: 3 });

  it('raises the level and restarts the count after three adjacent dates at 80%', () => {
    expect(reviewLevel({ level: 3, levelDays: strongDays }, WEDNESDAY)).toEqual({
      level: 4,
      levelDays: [],
    });
  });

  it('lowers the level and restarts the count after a completed day under 40%', () => {
    expect(reviewLevel({ level: 3, levelDays: weakDays }, TUESDAY)).toEqual({
      level: 2,
      levelDays: [],
    });
  });

  it.each([
    ['two strong dates', buildDays([MONDAY, TUESDAY])],
    ['three strong dates with a gap', buildDays([MONDAY, TUESDAY, THURSDAY])],
    ['three dates at 70%', buildDays([MONDAY, TUESDAY, WEDNESDAY], { firstTryCount: 7 })],
    [
      'three perfect dates of three words',
      buildDays([MONDAY, TUESDAY, WEDNESDAY], { firstTryCount: 3, wordCount: 3 }),
    ],
    ['a day at exactly 40%', buildDays([MONDAY], { firstTryCount: 4 })],
    ['a day of three misses', buildDays([MONDAY], { firstTryCount: 0, wordCount: 3 })],
    ['a weak day that is not over', buildDays([THURSDAY], { firstTryCount: 0 })],
  ])('keeps the level after %s', (_history, levelDays) => {
    expect(reviewLevel({ level: 3, levelDays }, THURSDAY)).toEqual({ level: 3, levelDays });
  });

  it('does not rise above level 8', () => {
    expect(reviewLevel({ level: 8, levelDays: strongDays }, THURSDAY).level).toBe(8);
  });

  it('does not fall below level 1', () => {
    expect(reviewLevel({ level: 1, levelDays: weakDays }, THURSDAY).level).toBe(1);
  });
});

describe('recordLevelResult', () => {
  const levelState = recordLevelResult(restartAtLevel(1), 'cat', false, MONDAY);

  it('ignores a second result for the word on the same date', () => {
    expect(recordLevelResult(levelState, 'cat', true, MONDAY)).toEqual(levelState);
  });

  it('counts the word again on another date', () => {
    expect(recordLevelResult(levelState, 'cat', true, TUESDAY).levelDays).toEqual([
      { date: MONDAY, wordIds: ['cat'], firstTryCount: 0 },
      { date: TUESDAY, wordIds: ['cat'], firstTryCount: 1 },
    ]);
  });
});
