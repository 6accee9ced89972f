import {
  buildList,
  buildSpellingRecord,
  FRIDAY,
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '@/test/helpers/builders';

import { chooseNextStep, INITIAL_READINESS, listUpcomingTests, updateReadiness } from './testWeek';

const CORRECT_ON_MONDAY = updateReadiness(INITIAL_READINESS, 'first', 'tiles', MONDAY);
const READY = { firstTryDate: MONDAY, isReady: true };

describe('updateReadiness', () => {
  it.each(['type', 'speak'] as const)('makes a word ready on a second date in %s mode', (mode) => {
    expect(updateReadiness(CORRECT_ON_MONDAY, 'first', mode, TUESDAY).isReady).toBe(true);
  });

  it.each([
    ['on the same date', 'first', 'type', MONDAY],
    ['with tiles', 'first', 'tiles', TUESDAY],
    ['after a retry', 'retry', 'type', TUESDAY],
  ] as const)('does not make a word ready %s', (_situation, result, mode, date) => {
    expect(updateReadiness(CORRECT_ON_MONDAY, result, mode, date).isReady).toBe(false);
  });

  it.each(['retry', 'miss'] as const)('ends readiness after a %s', (result) => {
    expect(updateReadiness(READY, result, 'type', WEDNESDAY).isReady).toBe(false);
  });

  it('keeps a word ready after a correct answer with tiles', () => {
    expect(updateReadiness(READY, 'first', 'tiles', WEDNESDAY).isReady).toBe(true);
  });
});

describe('chooseNextStep', () => {
  const list = buildList(['cat', 'dog'], { testDate: FRIDAY });
  const partlyReady = buildSpellingRecord({ cat: READY, dog: INITIAL_READINESS });

  it('suggests learning while a word is new', () => {
    expect(chooseNextStep(list, buildSpellingRecord({ cat: READY }), {}, THURSDAY)).toBe('learn');
  });

  it.each([
    [WEDNESDAY, 'list'],
    [THURSDAY, 'test'],
    [FRIDAY, 'test'],
  ])('on %s suggests a %s round for a test on Friday the 15th', (today, expectedStep) => {
    expect(chooseNextStep(list, partlyReady, {}, today)).toBe(expectedStep);
  });

  it('suggests the practice test once every word is ready', () => {
    expect(chooseNextStep(list, buildSpellingRecord({ cat: READY, dog: READY }), {}, TUESDAY)).toBe(
      'test',
    );
  });

  it("suggests practice after the day's practice test", () => {
    const listActivity = { [list.id]: { practiceDate: THURSDAY, practiceTestDate: THURSDAY } };

    expect(chooseNextStep(list, partlyReady, listActivity, THURSDAY)).toBe('list');
  });
});

it('lists the tests from today on, nearest first', () => {
  const lists = [FRIDAY, undefined, MONDAY, TUESDAY].map((testDate) =>
    buildList(['cat'], { testDate }),
  );

  expect(listUpcomingTests(lists, TUESDAY).map(({ testDate }) => testDate)).toEqual([
    TUESDAY,
    FRIDAY,
  ]);
});
