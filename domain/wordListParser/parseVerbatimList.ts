import { normalizeText } from '../spelling';
import { isSharedTitleLine, parseSharedWordLine } from '../wordListText';
import { parseTableHeader } from './parseTable';
import { createLine } from './segments';
import { isValidWord, splitItems } from './tokens';
import type { ParsedLine, Segment } from './types';

/** Reads the text of `formatWordListText`. Returns `undefined` for any other text. */
export function parseSharedList([title = '', ...sources]: string[]): ParsedLine[] | undefined {
  if (!isSharedTitleLine(title.trim())) return undefined;
  const lines = [createLine(title, [])];
  for (const source of sources) {
    const word = parseSharedWordLine(source.trim());
    if (!word) return undefined;
    lines.push(createLine(source, [{ type: 'word', ...word }]));
  }
  return lines;
}

/**
 * Reads valid words between line breaks, commas and semicolons, including words such as `Name` that
 * are headings in a formatted list. Returns `undefined` if `sources` contain anything else.
 */
export function parsePlainList(sources: string[]): ParsedLine[] | undefined {
  if (hasCsvHeader(sources)) return undefined;
  const lines: ParsedLine[] = [];
  for (const source of sources) {
    const items = splitItems(normalizeText(source));
    if (!items.every((item) => isValidWord(item) && !item.startsWith("'"))) return undefined;
    const words = items.map((text): Segment => ({ type: 'word', text }));
    lines.push(createLine(source, words));
  }
  return lines;
}

/** A space after the comma distinguishes the typed words `word, list` from a header. */
function hasCsvHeader([firstLine = '', secondLine = '']: string[]): boolean {
  return !firstLine.includes(', ') && parseTableHeader(firstLine, secondLine) !== undefined;
}
