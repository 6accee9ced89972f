import * as fc from 'fast-check';

import { createSeededRandom } from '@/dev/fakes/seededRandom';

import { createGateQuestion } from './parentalGate';

fc.configureGlobal({ seed: 1 });

it('multiplies two numbers from 12 to 19', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const { left, right, product } = createGateQuestion(createSeededRandom(seed));

      expect(Math.min(left, right)).toBeGreaterThanOrEqual(12);
      expect(Math.max(left, right)).toBeLessThanOrEqual(19);
      expect(product).toBe(left * right);
    }),
  );
});

it('changes the answer even when the random source repeats', () => {
  const question = createGateQuestion(() => 0);

  expect(createGateQuestion(() => 0, question).product).not.toBe(question.product);
});
