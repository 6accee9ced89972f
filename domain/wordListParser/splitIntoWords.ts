import trim from 'lodash/trim';

import { cleanLine } from './cleanLine';
import { splitCells } from './splitCells';
import { hasLetter, removeDecoration } from './tokens';

const WORD_SEPARATOR = /[\s,;:/–—=+→]+/;
/** Matches `hope(ing)`, whose brackets must stay so that the row is flagged. */
const ATTACHED_BRACKETS = /[^(]\(|\)\p{L}/u;

/** Returns every word of `line` in order, without list markers, numbers or punctuation. */
export function splitIntoWords(line: string): string[] {
  return splitCells(cleanLine(line))
    .flatMap((cell) => cell.split(WORD_SEPARATOR))
    .map(removePunctuation)
    .filter(hasLetter);
}

function removePunctuation(token: string): string {
  const punctuation = ATTACHED_BRACKETS.test(token) ? '!?' : '!?()[]#';
  return removeDecoration(trim(removeDecoration(token), punctuation));
}
