import { countTerms } from './tokens';
import { HEADING_WORDS } from './vocabulary';

const COLUMN_GAP = /[\t|│]| {2,}/;
/** Bullets, shapes, check boxes, emoji, and the private-use bullets of word processors. */
const BULLET = /[•·‣⁃∙\u25a0-\u27bf\u2b00-\u2bff\ue000-\uf8ff\u{1f300}-\u{1faff}]/gu;
/** Matches `- `, `[x] `, `a) ` and `iv. ` at the start of a cell. */
const LEADING_MARKER = /^(?:[-–—*+>] |\[[ x]?\] ?|\(?(?:[a-z]|[ivx]{2,5})[.)] ){1,3}/i;
/** Matches `1.`, `2)`, `(3)`, `#4`, `5 -` and `6 ` at the start of a cell. */
const LEADING_NUMBER = /^[#([]?\d{1,4}(?:\.?[.):\]](?!\d)| ?[-–—] | |$)/;
const INLINE_NUMBER = /(?:^|[ ,;])\(?\d{1,3}\.?[.)](?!\d)/g;
const INLINE_BARE_NUMBER = / \d{1,3} /g;

export function hasListMarker(line: string): boolean {
  const text = line.replace(/[\s|]+/g, ' ').trim();
  return LEADING_NUMBER.test(text) || LEADING_MARKER.test(text) || text.search(BULLET) === 0;
}

/** Splits `line` at column gaps, bullets and item numbers, and removes those markers. */
export function splitCells(line: string): string[] {
  return line
    .trim()
    .replace(/^(\S{1,5})\t/, '$1 \t')
    .replace(LEADING_MARKER, '')
    .replace(BULLET, '\t')
    .split(COLUMN_GAP)
    .flatMap((cell) => splitAtItemNumbers(cell.trim(), hasListMarker(line.slice(0, 80))))
    .map((cell) => cell.trim().replace(LEADING_MARKER, '').replace(LEADING_NUMBER, '').trim())
    .filter((cell) => cell !== '');
}

/** A single number in an unnumbered line is content, as in `Turn to page 12. Read it.` */
function splitAtItemNumbers(cell: string, hasMarker: boolean): string[] {
  const parts = cell.split(INLINE_NUMBER);
  if (parts.length > (hasMarker ? 1 : 2)) return parts;
  const isNumberedRow = LEADING_NUMBER.test(cell) && countTerms(cell, HEADING_WORDS) < 2;
  return isNumberedRow ? cell.split(INLINE_BARE_NUMBER) : [cell];
}
