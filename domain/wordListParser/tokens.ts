import trim from 'lodash/trim';

import { validateWord } from '../wordValidation';
import { VOWEL_GRAPHEMES } from './vocabulary';

/** Double quotes, footnote marks and full stops around a word. */
const DECORATION_CHARACTERS = ' "“”„«»*†‡^¹²³⁴⁵⁶⁷⁸⁹⁰.…';

export function isValidWord(text: string): boolean {
  return validateWord(text) === undefined;
}

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

/** Tests the first character of `text` after any quotes or emphasis marks. */
export function isCapitalized(text: string): boolean {
  const initial = /[^\s*~"“'(]/.exec(text)?.[0] ?? '';
  return initial !== initial.toLowerCase();
}

/** Tests whether `text` is a spelling pattern, such as `sh` or `igh`, and not a word. */
export function isGrapheme(text: string): boolean {
  return VOWEL_GRAPHEMES.has(text) || /^[b-df-hj-np-tv-xz]{1,3}$/.test(text);
}

export function splitTokens(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** Returns the words of `text` in lowercase without punctuation, for vocabulary look-ups. */
export function extractTerms(text: string): string[] {
  return text.toLowerCase().match(/\p{L}[\p{L}'-]*/gu) ?? [];
}

export function countTerms(text: string, vocabulary: ReadonlySet<string>): number {
  return extractTerms(text).filter((term) => vocabulary.has(term)).length;
}

export function hasTerm(text: string, vocabulary: ReadonlySet<string>): boolean {
  return countTerms(text, vocabulary) > 0;
}

/** Removes quotes, footnote marks and a full stop. An unpaired apostrophe (`girls'`) is kept. */
export function removeDecoration(text: string): string {
  const word = trim(text, DECORATION_CHARACTERS);
  const isSingleQuoted = word.length > 2 && word.startsWith("'") && word.endsWith("'");
  return isSingleQuoted ? trim(word.slice(1, -1), DECORATION_CHARACTERS) : word;
}

/** Matches ` OR grey` in `gray OR grey`, but not the word `OR` in an uppercase list. */
export const VARIANT_SPELLING = / OR \*?\S[^\sA-Z]+/g;

/** Matches square brackets, and round brackets with up to one nested pair. */
export const BRACKETED_TEXT = /\([^()]*(?:\([^()]*\)[^()]*)?\)|\[[^[\]]*\]/g;

export function splitTokensOutsideBrackets(text: string): string[] {
  return splitTokens(text.replace(BRACKETED_TEXT, ' '));
}

export function removeBracketedText(text: string): string {
  return splitTokensOutsideBrackets(text).join(' ');
}

/** Overwrites bracketed text with filler of equal length, so that a search skips it. */
export function maskBracketedText(text: string): string {
  return text.replace(BRACKETED_TEXT, (match) => '#'.repeat(match.length));
}

/** Splits `text` at the commas and semicolons that are outside brackets. */
export function splitItems(text: string): string[] {
  return Array.from(maskBracketedText(text).matchAll(/[^,;]+/g), (match) =>
    text.slice(match.index, match.index + match[0].length).trim(),
  ).filter((item) => item !== '');
}

/** Removes CSV quoting from `field`. */
export function unquoteField(field: string): string {
  const text = field.trim();
  return /^".*"$/.test(text) ? text.slice(1, -1).replace(/""/g, '"').trim() : text;
}
