import * as fc from 'fast-check';

import { analyzeMisspelling, type Edit } from '.';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 1000 };

const spellingArbitrary = fc
  .string({ unit: fc.constantFrom(..."abdeEéghilnsty'- "), maxLength: 14 })
  .map((text) => text.trim());

function applyEdits(answer: string, edits: Edit[]): string {
  let result = '';
  let offset = 0;
  for (const { type, answerText, expectedText } of edits) {
    if (type === 'keep') result += answer.slice(offset, offset + answerText.length);
    if (type === 'insert' || type === 'replace') result += expectedText;
    if (type !== 'insert') offset += answerText.length;
  }
  return result + answer.slice(offset);
}

function foldSpelling(text: string): string {
  return text.toLowerCase().replaceAll('é', 'e');
}

describe('analyzeMisspelling', () => {
  it('returns edits that turn the answer into the word', () => {
    fc.assert(
      fc.property(spellingArbitrary, spellingArbitrary, (answer, expected) => {
        const { edits } = analyzeMisspelling(answer, expected);

        expect(foldSpelling(applyEdits(answer, edits))).toBe(foldSpelling(expected));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('preserves the text of both inputs in the edits', () => {
    fc.assert(
      fc.property(spellingArbitrary, spellingArbitrary, (answer, expected) => {
        const { edits } = analyzeMisspelling(answer, expected);

        expect(edits.map((edit) => edit.answerText).join('')).toBe(answer);
        expect(edits.map((edit) => edit.expectedText).join('')).toBe(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns a tip exactly when it names a pattern', () => {
    fc.assert(
      fc.property(spellingArbitrary, spellingArbitrary, (answer, expected) => {
        const { patternIds, tip } = analyzeMisspelling(answer, expected);

        expect(tip !== undefined).toBe(patternIds.length > 0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['case', 'MONDAY', 'Monday'],
    ['surrounding spaces', ' their ', 'their'],
    ['apostrophe style', 'don’t', "don't"],
    ['accents', 'cafe', 'café'],
  ])('ignores %s', (_, answer, expected) => {
    expect(analyzeMisspelling(answer, expected)).toEqual({
      edits: [expect.objectContaining({ type: 'keep' })],
      patternIds: [],
    });
  });

  it('lists the pattern of each mistake, best first', () => {
    expect(analyzeMisspelling('nokt', 'knocked').patternIds).toEqual([
      'edEnding',
      'silentLetter',
      'kSound',
    ]);
  });

  it('explains one mistake with one pattern', () => {
    expect(analyzeMisspelling('freind', 'friend').patternIds).toEqual(['ieEi']);
  });

  it('lists a repeated pattern once', () => {
    expect(analyzeMisspelling('acomodate', 'accommodate').patternIds).toEqual(['doubledConsonant']);
  });

  it('applies the rules to each word of a number phrase', () => {
    expect(analyzeMisspelling('twelv thousand', 'twelve thousand').patternIds).toEqual(['silentE']);
  });

  it.each([
    ['an arbitrary wrong letter', 'cap', 'cat'],
    ['an unrelated answer', 'jog', 'jumped'],
    ['an empty answer', '', 'knee'],
  ])('names no pattern for %s', (_, answer, expected) => {
    expect(analyzeMisspelling(answer, expected).patternIds).toEqual([]);
  });
});
