import trim from 'lodash/trim';

import { hasLetter, splitTokens } from './tokens';

const COLUMN_GAP = /[\t|│]| {2,}/;
/**
 * Matches shapes, check boxes, emoji and the private-use bullets of word processors. A dot between
 * letters divides syllables, so it is not a bullet.
 */
const BULLET =
  /\B[•·∙]|[•·∙]\B|\u20e3|[‣⁃\u2300-\u23ff\u25a0-\u27bf\u2b00-\u2bff\ue000-\uf8ff\u{1f000}-\u{1faff}]/gu;
/** Matches `- `, `[x] `, `a) ` and `iv. ` at the start of a cell. */
const LEADING_MARKER = /^(?:[-–—*+o]\s|\[[ xX]?\]\s?|\(?(?:[a-zA-Z]|[ivx]{2,5})[.)](?:\s|$)){1,3}/;
/** Matches `1.`, `2)`, `(3)`, `#4`, `5 -` and `6 ` at the start of a cell. */
const LEADING_NUMBER = /^[#([]?\d{1,4}(?:\.?[.,):\]](?!\d)| ?[-–—](?! ?\d)| |$)/;
const INLINE_NUMBER = /(?:^|[ ,;])(?:\/ )?\(?\d{1,3}\.?[.)](?=\D)/;
const INLINE_BARE_NUMBER = /(?:^| )\d{1,3} /;

export function hasListMarker(line: string): boolean {
  const text = trim(line, ' \t|').replace(/\t/g, ' ');
  return LEADING_NUMBER.test(text) || LEADING_MARKER.test(text) || text.search(BULLET) === 0;
}

/** Splits `line` at column gaps, bullets and item numbers, and removes those markers. */
export function splitCells(line: string): string[] {
  const hasMarker = hasListMarker(line);
  return line
    .trim()
    .replace(LEADING_MARKER, '')
    .replace(BULLET, '\t')
    .split(COLUMN_GAP)
    .flatMap((cell) => splitAtItemNumbers(cell.trim(), hasMarker))
    .map((cell) => cell.trim().replace(LEADING_MARKER, '').replace(LEADING_NUMBER, '').trim())
    .filter(hasLetter);
}

/** A single number in an unnumbered line is content, as in `Turn to page 12. Read it.` */
function splitAtItemNumbers(cell: string, hasMarker: boolean): string[] {
  const items = cell.split(INLINE_NUMBER);
  if (items.length > (hasMarker ? 1 : 2)) return items;
  const bareItems = cell.split(INLINE_BARE_NUMBER);
  return hasMarker && bareItems.every((item) => splitTokens(item).length <= 1) ? bareItems : [cell];
}
