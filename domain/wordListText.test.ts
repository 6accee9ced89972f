import * as fc from 'fast-check';

import { normalizeSpelling } from './spelling';
import { parseWordList } from './wordListParser';
import { formatWordListText } from './wordListText';
import { validateWord } from './wordValidation';

const wordText = fc
  .oneof(
    fc.stringMatching(/^[a-zA-Zéñ'-]{1,30}$/),
    fc.constantFrom('Bonus', 'Name', 'word', 'sh', 'or'),
  )
  .filter((text) => !validateWord(text));

const freeText = fc.oneof(
  fc.string({ minLength: 1, unit: 'binary' }),
  fc.string({
    minLength: 1,
    unit: fc.constantFrom('cat', ' ', ', ', ' - ', '"', '’', '\\', '\n', '\t', '\u2028', '1. '),
  }),
);

const words = fc.uniqueArray(
  fc.record({ text: wordText, definition: freeText }, { requiredKeys: ['text'] }),
  {
    selector: ({ text }) => normalizeSpelling(text),
  },
);

describe('formatWordListText', () => {
  it('writes a title and one word on each line', () => {
    const text = formatWordListText('Week 3', [
      { text: 'rapid', definition: 'fast' },
      { text: 'cat' },
    ]);

    expect(text).toBe('Spelling list "Week 3"\n\nrapid - "fast"\ncat');
  });

  it('pastes back to the same words and definitions', () => {
    fc.assert(
      fc.property(freeText, words, (name, expectedWords) => {
        expect(parseWordList(formatWordListText(name, expectedWords)).rows).toEqual(expectedWords);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('pastes back from within a longer message', () => {
    const expectedWords = [{ text: 'rapid', definition: 'fast' }, { text: 'cat' }];
    const message = `Here is the list!\n${formatWordListText('Week 3', expectedWords)}\nSee you soon.`;

    expect(parseWordList(message).rows).toEqual(expectedWords);
  });
});
