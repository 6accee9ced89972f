import { toWords } from 'number-to-words';

import { LETTERS_BY_NAME } from './vocabulary';
import { splitWords } from './words';

const NUMERAL = /^\d{1,6}$/;

function getWordKey(word: string): string {
  const text = NUMERAL.test(word) ? toWords(Number(word)) : word;
  return text.replace(/\P{L}/gu, '');
}

/**
 * Returns how many of the leading `words` say `expectedWord` as a whole, or 0 if they do not.
 * Recognisers also write it as a numeral ("121"), split ("sun flower") or without its apostrophe.
 */
export function matchExpectedWord(words: string[], expectedWord: string): number {
  const expectedParts = splitWords(expectedWord).filter((part, index) => !isInnerAnd(part, index));
  const expectedKey = expectedParts.map(getWordKey).join('');
  let key = '';

  for (const [index, word] of words.entries()) {
    if (expectedParts.length > 1 && isInnerAnd(word, index)) continue;
    if (LETTERS_BY_NAME.has(word) && !expectedParts.includes(word)) return 0;

    key += getWordKey(word);
    if (key === '' || !expectedKey.startsWith(key)) return 0;
    if (key === expectedKey) return index + 1;
  }
  return 0;
}

/** The "and" of "one hundred and five" is optional. */
function isInnerAnd(word: string, index: number): boolean {
  return word === 'and' && index > 0;
}
