import * as fc from 'fast-check';

import { createSeededRandom } from '@/dev/fakes/seededRandom';

import { createNumberPrompts, createSumPrompts, NUMBER_RANGE_MAXIMUMS } from './numberPrompts';
import { formatNumberWords } from './numberWords';

fc.configureGlobal({ seed: 1 });

describe.each(NUMBER_RANGE_MAXIMUMS)('the range 0 to %i', (maxValue) => {
  const sumsArbitrary = fc
    .nat()
    .map((seed) => createSumPrompts(maxValue, createSeededRandom(seed)));
  const spellings = Array.from({ length: maxValue + 1 }, (_, value) => formatNumberWords(value));

  it.each([
    ['numerals', createNumberPrompts],
    ['sums', createSumPrompts],
  ])('gives ten %s with distinct answers in the range', (_kind, createPrompts) => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const answers = createPrompts(maxValue, createSeededRandom(seed)).map(({ text }) => text);

        expect(new Set(answers).size).toBe(10);
        expect(answers.filter((answer) => !spellings.includes(answer))).toEqual([]);
      }),
    );
  });

  it('expects the result of each sum', () => {
    fc.assert(
      fc.property(sumsArbitrary, (sums) => {
        for (const { left, operator, right, text } of sums) {
          expect(text).toBe(formatNumberWords(operator === 'plus' ? left + right : left - right));
        }
      }),
    );
  });

  it('keeps the operands positive and in the range', () => {
    fc.assert(
      fc.property(sumsArbitrary, (sums) => {
        const operands = sums.flatMap(({ left, right }) => [left, right]);

        expect(Math.min(...operands)).toBeGreaterThan(0);
        expect(Math.max(...operands)).toBeLessThanOrEqual(maxValue);
      }),
    );
  });
});
