import { normalizeText, removeAccents } from '../spelling';

const CHARACTER_WITH_MARKS = /\P{M}\p{M}*/gu;

/** Splits `text` into characters, keeping each combining mark with its base letter. */
export function splitCharacters(text: string): string[] {
  return normalizeText(text).match(CHARACTER_WITH_MARKS) ?? [];
}

/** Returns `text` in lower case without accents, the form in which letters are compared. */
export function foldText(text: string): string {
  return removeAccents(text.toLowerCase());
}

/** Returns whether `first` and `second` are the same two characters in opposite order. */
export function isTransposition(first: string, second: string): boolean {
  return first.length === 2 && first !== second && second === first.charAt(1) + first.charAt(0);
}
