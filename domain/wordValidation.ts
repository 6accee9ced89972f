import { MAX_WORD_LENGTH, normalizeText } from './spelling';

export const MAX_LIST_WORD_COUNT = 200;
export const MAX_LIST_NAME_LENGTH = 40;
/** Maximum length of a definition or a sentence. */
export const MAX_NOTE_LENGTH = 200;
export const MAX_PASTE_LENGTH = 100_000;

export type WordError =
  | 'empty'
  | 'containsSpace'
  | 'invalidCharacter'
  | 'tooLong'
  | 'incompleteSuffix'
  | 'overListLimit'
  | 'definitionTooLong';

const LATIN_LETTERS = 'A-Za-zÀ-ÖØ-öø-ɏḀ-ỿ';
const LETTER = new RegExp(`[${LATIN_LETTERS}]`);
const INVALID_CHARACTER = new RegExp(`[^${LATIN_LETTERS}'-]`);
/** Matches `hope(ing)` and `hope + ing`. */
const UNJOINED_SUFFIX = /^[^\s()+]+ ?(?:\([a-z ,/–-]+\)|\+ ?-?[a-z]+)$/i;

/** Returns the reason why `text` cannot be saved as a word, or `undefined` if it can. */
export function validateWord(text: string): WordError | undefined {
  const word = normalizeText(text).trim();
  if (word === '') return 'empty';
  if (UNJOINED_SUFFIX.test(word)) return 'incompleteSuffix';
  if (/\s/.test(word)) return 'containsSpace';
  if (INVALID_CHARACTER.test(word) || !LETTER.test(word)) return 'invalidCharacter';
  if (word.startsWith('-') || word.endsWith('-')) return 'incompleteSuffix';
  if (word.length > MAX_WORD_LENGTH) return 'tooLong';
  return undefined;
}
