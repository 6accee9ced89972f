import type { Edit } from './alignment';
import { foldText, isTransposition, splitCharacters } from './characters';

const FALLBACK_HEADLINE = 'Look at the marked letters';
const LETTERS_ONLY = /^\p{L}+$/u;

/** Headlines by edit type, for one, two and three letters. */
const LETTER_HEADLINES: Partial<Record<Edit['type'], string[]>> = {
  insert: ['One letter is missing', 'Two letters are missing', 'Three letters are missing'],
  delete: ['One letter too many', 'Two letters too many', 'Three letters too many'],
  replace: ['One letter is different', 'Two letters are different'],
};

const MISSING_SEPARATOR_HEADLINES = new Map([
  ["'", 'An apostrophe is missing'],
  ['-', 'A hyphen is missing'],
  [' ', 'A space is missing'],
]);

/** Returns a headline that accounts for every change in `edits`, or a neutral fallback. */
export function describeEdits(edits: readonly Edit[]): string {
  const changes = edits.filter((edit) => edit.type !== 'keep');
  return describeChanges(changes) ?? FALLBACK_HEADLINE;
}

function describeChanges(changes: Edit[]): string | undefined {
  const type = changes[0]?.type;
  if (!type || changes.some((change) => change.type !== type)) return undefined;

  const answerText = foldText(changes.map((change) => change.answerText).join(''));
  const expectedText = foldText(changes.map((change) => change.expectedText).join(''));
  if (!LETTERS_ONLY.test(answerText + expectedText)) {
    return type === 'insert' ? MISSING_SEPARATOR_HEADLINES.get(expectedText) : undefined;
  }
  if (changes.length === 1 && isTransposition(answerText, expectedText)) {
    return 'Two letters swapped places';
  }
  if (type === 'replace' && !changes.every(hasEqualLengths)) return undefined;

  const letterCount = splitCharacters(type === 'delete' ? answerText : expectedText).length;
  return LETTER_HEADLINES[type]?.[letterCount - 1];
}

function hasEqualLengths({ answerText, expectedText }: Edit): boolean {
  return splitCharacters(answerText).length === splitCharacters(expectedText).length;
}
