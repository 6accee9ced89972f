import * as fc from 'fast-check';
import times from 'lodash/times';
import upperFirst from 'lodash/upperFirst';

import {
  MAX_LIST_WORD_COUNT,
  MAX_NOTE_LENGTH,
  MAX_PASTE_LENGTH,
  validateWord,
} from '../wordValidation';
import { parseWordList } from './index';
import { CALENDAR_WORDS, FUNCTION_WORDS, HEADING_WORDS, INSTRUCTION_WORDS } from './vocabulary';

function createWords(count: number): string[] {
  return times(count, (index) =>
    `word${index}`.replace(/\d/g, (digit) => 'abcdefghij'.charAt(Number(digit))),
  );
}

describe('duplicates', () => {
  it('keeps the first one with its capitals', () => {
    expect(parseWordList('Paris, paris, PARIS').rows).toEqual([{ text: 'Paris' }]);
  });

  it('counts the removed ones', () => {
    expect(parseWordList('cat, Cat\ndog\ncat').duplicateCount).toBe(2);
  });

  it('accepts the names of object properties', () => {
    expect(parseWordList('constructor, valueOf').rows).toEqual([
      { text: 'constructor' },
      { text: 'valueOf' },
    ]);
  });
});

describe('plain lists', () => {
  const vocabulary = [
    ...new Set([...HEADING_WORDS, ...FUNCTION_WORDS, ...INSTRUCTION_WORDS, ...CALENDAR_WORDS]),
  ];
  const wordList = fc
    .shuffledSubarray(vocabulary, { minLength: 1, maxLength: 12 })
    .map(([firstWord, ...otherWords]) => [upperFirst(firstWord), ...otherWords]);

  it.each(['\n', '\n\n', ', ', ','])('keeps every word separated by %j', (separator) => {
    fc.assert(
      fc.property(wordList, (words) => {
        expect(parseWordList(words.join(separator)).rows).toEqual(words.map((text) => ({ text })));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('skipped text', () => {
  it.each([
    ['a heading', 'Spelling List 12\ncat', 'Spelling List 12'],
    ['an instruction', 'cat\n  Please practice daily.', 'Please practice daily.'],
    ['a label', 'Bonus: cat, dog', 'Bonus'],
    ['a variant spelling', 'color or colour', 'colour'],
    ['a hint', 'careless (care + less)', '(care + less)'],
    ['a number between words', 'cat, 123, dog', '123'],
  ])('reports %s', (_, text, expectedLine) => {
    expect(parseWordList(text).skippedLines).toEqual([expectedLine]);
  });

  it('omits blank lines', () => {
    expect(parseWordList(' \n\t\r\n\u200b')).toEqual({
      rows: [],
      skippedLines: [],
      duplicateCount: 0,
    });
  });
});

describe('limits', () => {
  it('flags the rows past the list limit', () => {
    const words = [...createWords(MAX_LIST_WORD_COUNT), 'extra'];

    const { rows } = parseWordList(words.join('\n'));

    expect(rows.filter(({ error }) => error)).toEqual([{ text: 'extra', error: 'overListLimit' }]);
  });

  it('does not count a flagged row toward the list limit', () => {
    const words = ['bird!', ...createWords(MAX_LIST_WORD_COUNT)];

    const { rows } = parseWordList(words.join('\n'));

    expect(rows.filter(({ error }) => !error)).toHaveLength(MAX_LIST_WORD_COUNT);
  });

  it('flags a long definition without truncating it', () => {
    const definition = 'a'.repeat(MAX_NOTE_LENGTH + 1);

    expect(parseWordList(`cat - ${definition}`).rows).toEqual([
      { text: 'cat', definition, error: 'definitionTooLong' },
    ]);
  });

  it('throws a RangeError that names the paste limit', () => {
    expect(() => parseWordList('a'.repeat(MAX_PASTE_LENGTH + 1))).toThrow(
      expect.objectContaining({ name: 'RangeError', message: expect.stringContaining('100000') }),
    );
  });

  it.each(['a', '(', 'a ', 'a-', '"a', '_a ', 'a: '])(
    'reports a line of %j at the paste limit',
    (unit) => {
      const { rows, skippedLines } = parseWordList(''.padEnd(MAX_PASTE_LENGTH, unit));

      expect(rows.length + skippedLines.length).toBeGreaterThan(0);
    },
  );
});

describe('arbitrary formatting', () => {
  const options = { seed: 1, numRuns: 1000 };
  const words = [
    'plum',
    'Otter',
    'the',
    'Week',
    'review',
    'garden',
    'Please',
    'with',
    'Friday',
    'lamp',
    'hope',
    'Bonus',
  ];
  const separator = fc.constantFrom(
    ' ',
    ' ',
    '\n',
    '\n',
    ', ',
    ',',
    '\t',
    ': ',
    ' - ',
    '. ',
    ' (',
    ') ',
    '\n1. ',
    ' | ',
    '/',
    ' "',
    '\n* ',
  );
  const paste = fc
    .tuple(fc.shuffledSubarray(words), fc.array(separator, { minLength: words.length }))
    .map(([pastedWords, separators]) =>
      pastedWords.map((word, index) => word + separators[index]).join(''),
    );

  it('puts every pasted word in a row or a skipped line', () => {
    fc.assert(
      fc.property(paste, (text) => {
        const output = JSON.stringify(parseWordList(text));

        expect(words.filter((word) => text.includes(word) && !output.includes(word))).toEqual([]);
      }),
      options,
    );
  });

  it('accepts no spelling that was not pasted', () => {
    fc.assert(
      fc.property(paste, (text) => {
        const { rows } = parseWordList(text);

        expect(rows.filter((row) => !row.error && !words.includes(row.text))).toEqual([]);
      }),
      options,
    );
  });

  it('flags every invalid row', () => {
    fc.assert(
      fc.property(fc.string({ size: 'medium' }), (text) => {
        const { rows } = parseWordList(text);

        expect(rows.filter((row) => !row.error && validateWord(row.text))).toEqual([]);
      }),
      options,
    );
  });
});
