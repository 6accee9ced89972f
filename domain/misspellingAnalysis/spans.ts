import type { Edit } from './alignment';
import { foldText, splitCharacters } from './characters';

/** A substring of the expected text that the answer spells differently. All text is folded. */
export type Span = {
  letters: string;
  /** The part of the answer that is aligned with `letters`. */
  written: string;
  /** The rest of the word on each side of `letters`, up to a space or hyphen. */
  before: string;
  after: string;
  /** Identifies the differences in the span; overlapping spans share indexes. */
  differenceIndexes: number[];
};

type AlignedPair = { letters: string; written: string; hasAccent: boolean };

const MAX_SPAN_PAIRS = 5;
const LETTER_CLUSTERS = /[aeiouy]+|[^aeiouy]+/g;
const STARTS_WITH_VOWEL = /^[aeiouy]/;
const WORD_SEPARATOR = /[ -]/;

/**
 * Lists every short span of `edits` that contains a difference. Spans with an accented letter are
 * omitted, because English spelling rules do not hold for them: the e of "café" is not silent.
 */
export function listSpans(edits: Edit[]): Span[] {
  const pairs = edits.flatMap(splitEdit);
  const expected = pairs.map((pair) => pair.letters).join('');
  const spans: Span[] = [];

  let offset = 0;
  pairs.forEach((firstPair, startIndex) => {
    const before = expected.slice(0, offset).split(WORD_SEPARATOR).pop() ?? '';
    let letters = '';
    let written = '';
    let differenceIndexes: number[] = [];
    for (let index = startIndex; index < startIndex + MAX_SPAN_PAIRS; index++) {
      const pair = pairs[index];
      if (!pair || pair.hasAccent) break;
      letters += pair.letters;
      written += pair.written;
      if (pair.letters !== pair.written) differenceIndexes = [...differenceIndexes, index];
      if (differenceIndexes.length === 0) continue;

      const after = expected.slice(offset + letters.length).split(WORD_SEPARATOR)[0] ?? '';
      spans.push({ letters, written, before, after, differenceIndexes });
    }
    offset += firstPair.letters.length;
  });
  return spans;
}

/**
 * Splits a kept run into characters. A changed run is split only where both sides alternate
 * vowels and consonants alike, so "is" for "ec" becomes two differences.
 */
function splitEdit(edit: Edit): AlignedPair[] {
  if (edit.type === 'keep') {
    return splitCharacters(edit.expectedText).map((character) => createPair(character, character));
  }

  const pair = createPair(edit.expectedText, edit.answerText);
  const letterClusters: string[] = pair.letters.match(LETTER_CLUSTERS) ?? [];
  const writtenClusters: string[] = pair.written.match(LETTER_CLUSTERS) ?? [];
  const hasSameShape =
    letterClusters.length === writtenClusters.length &&
    STARTS_WITH_VOWEL.test(pair.letters) === STARTS_WITH_VOWEL.test(pair.written);
  if (!hasSameShape) return [pair];

  return letterClusters.map((letters, index) => ({
    ...pair,
    letters,
    written: writtenClusters[index] ?? '',
  }));
}

function createPair(expectedText: string, answerText: string): AlignedPair {
  const letters = foldText(expectedText);
  return {
    letters,
    written: foldText(answerText),
    hasAccent: letters !== expectedText.toLowerCase(),
  };
}
