import {
  buildRecentResults,
  buildTime,
  buildWordProgress,
  MONDAY,
  TUESDAY,
} from '@/test/helpers/builders';

import { applyResult } from './wordProgress';

it.each([
  ['first', 0, 1, '2027-01-12'],
  ['first', 1, 2, '2027-01-13'],
  ['first', 2, 3, '2027-01-15'],
  ['first', 3, 4, '2027-01-18'],
  ['first', 4, 5, '2027-01-25'],
  ['first', 5, 5, '2027-01-25'],
  ['retry', 3, 3, '2027-01-15'],
  ['retry', 0, 0, '2027-01-11'],
  ['miss', 5, 0, '2027-01-11'],
] as const)('%s moves box %i to box %i, due on %s', (result, previousBox, box, dueDate) => {
  const progress = buildWordProgress({ box: previousBox });

  expect(applyResult(progress, result, 'type', buildTime('2027-01-11'))).toMatchObject({
    box,
    dueDate,
  });
});

it.each([
  ['first', { firstTryCorrect: 1, retryCorrect: 0, misses: 0 }],
  ['retry', { firstTryCorrect: 0, retryCorrect: 1, misses: 0 }],
  ['miss', { firstTryCorrect: 0, retryCorrect: 0, misses: 1 }],
] as const)('counts one %s', (result, counts) => {
  expect(applyResult(buildWordProgress(), result, 'type', buildTime())).toMatchObject({
    attempts: 1,
    ...counts,
  });
});

it('keeps the latest two results', () => {
  const progress = buildWordProgress({ recentResults: buildRecentResults('miss', 'retry') });

  const { recentResults } = applyResult(progress, 'first', 'type', buildTime());

  expect(recentResults).toEqual(buildRecentResults('retry', 'first'));
});

it('keeps the time of the latest miss after a correct answer', () => {
  const progress = applyResult(buildWordProgress(), 'miss', 'type', buildTime(MONDAY));

  const { lastMissed } = applyResult(progress, 'first', 'type', buildTime(TUESDAY));

  expect(lastMissed).toBe(buildTime(MONDAY).timestamp);
});
