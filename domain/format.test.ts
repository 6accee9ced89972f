import { formatCount, formatPercent } from './format';

it.each([
  [0, '0 words'],
  [1, '1 word'],
  [1200, '1,200 words'],
])('formats the count %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'word')).toBe(expectedText);
});

it.each([
  [0, '0%'],
  [0.666, '67%'],
  [0.995, '99%'],
  [1, '100%'],
])('formats the fraction %d as %s', (fraction, expectedText) => {
  expect(formatPercent(fraction)).toBe(expectedText);
});
