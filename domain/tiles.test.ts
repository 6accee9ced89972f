import * as fc from 'fast-check';

import { createSeededRandom } from '@/dev/fakes/seededRandom';

import { createWordPrompt } from './prompt';
import { dealTiles, DISTRACTOR_COUNT } from './tiles';

const dealArbitrary = fc
  .tuple(fc.stringMatching(/^[a-t][a-té'-]{0,29}$/), fc.nat())
  .map(([text, seed]) => {
    const tiles = dealTiles(createWordPrompt({ text }), createSeededRandom(seed));
    return {
      text,
      answerTiles: tiles.filter((tile) => text.includes(tile)),
      distractors: tiles.filter((tile) => !text.includes(tile)),
    };
  });

fc.configureGlobal({ seed: 1, numRuns: 500 });

it('deals every character of the word', () => {
  fc.assert(
    fc.property(dealArbitrary, ({ text, answerTiles }) => {
      expect([...answerTiles].sort()).toEqual([...text].sort());
    }),
  );
});

it('adds three letters that are not in the word', () => {
  fc.assert(
    fc.property(dealArbitrary, ({ distractors }) => {
      expect(distractors.join('')).toMatch(/^[a-z]{3}$/);
    }),
  );
});

it('never deals the characters in answer order', () => {
  fc.assert(
    fc.property(dealArbitrary, ({ text, answerTiles }) => {
      fc.pre(new Set(text).size > 1);

      expect(answerTiles.join('')).not.toBe(text);
    }),
  );
});

it('never deals a one-letter word first', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const tiles = dealTiles(createWordPrompt({ text: 'I' }), createSeededRandom(seed));

      expect(tiles.indexOf('i')).toBeGreaterThan(0);
    }),
  );
});

it('deals no separators for a number', () => {
  const tiles = dealTiles(
    { kind: 'number', text: 'one hundred forty-two', value: 142 },
    createSeededRandom(1),
  );

  expect(tiles).toHaveLength('onehundredfortytwo'.length + DISTRACTOR_COUNT);
});
