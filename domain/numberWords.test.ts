import * as fc from 'fast-check';

import { formatNumberWords, isCorrectNumberAnswer, normalizeNumberAnswer } from './numberWords';

const UNITS = 'one two three four five six seven eight nine'.split(' ');
const TEENS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const valueArbitrary = fc.integer({ min: 0, max: 1000 });

fc.configureGlobal({ seed: 1, numRuns: 1000 });

it('spells every number from 0 to 1000', () => {
  const belowHundred = [
    ...UNITS,
    ...TEENS,
    ...TENS.flatMap((ten) => [ten, ...UNITS.map((unit) => `${ten}-${unit}`)]),
  ];
  const hundreds = UNITS.flatMap((unit) => [
    `${unit} hundred`,
    ...belowHundred.map((remainder) => `${unit} hundred ${remainder}`),
  ]);

  const spellings = Array.from({ length: 1001 }, (_, value) => formatNumberWords(value));

  expect(spellings).toEqual(['zero', ...belowHundred, ...hundreds, 'one thousand']);
});

it('accepts hyphens or spaces, with or without "and"', () => {
  fc.assert(
    fc.property(
      valueArbitrary,
      fc.constantFrom(' ', '-', '  ', ' - '),
      fc.constantFrom('hundred ', 'hundred and '),
      (value, separator, hundred) => {
        const answer = formatNumberWords(value)
          .replace('hundred ', hundred)
          .replace(/[ -]/g, separator);

        expect(isCorrectNumberAnswer(answer, value)).toBe(true);
      },
    ),
  );
});

it('rejects the spelling of another number', () => {
  fc.assert(
    fc.property(valueArbitrary, valueArbitrary, (value, otherValue) => {
      fc.pre(value !== otherValue);

      expect(isCorrectNumberAnswer(formatNumberWords(otherValue), value)).toBe(false);
    }),
  );
});

it.each([
  ['twentyone', 21],
  ['21', 21],
  ['twenty and one', 21],
  ['fourty', 40],
  ['one hundred and', 100],
  ['', 0],
])('rejects "%s" for %i', (answer, value) => {
  expect(isCorrectNumberAnswer(answer, value)).toBe(false);
});

it('ignores a trailing hyphen as it does a trailing space', () => {
  expect(isCorrectNumberAnswer('Twenty-one-', 21)).toBe(true);
});

it('hyphenates a misspelled answer where the number has its hyphen', () => {
  expect(normalizeNumberAnswer('fourty two', 42)).toBe('fourty-two');
});

it('adds no hyphen to an answer that lacks a word', () => {
  expect(normalizeNumberAnswer('one hundred twenty', 121)).toBe('one hundred twenty');
});
