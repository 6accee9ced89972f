import { cleanLine } from './cleanLine';
import { parseCell } from './parseCell';
import { hasListMarker, splitCells } from './splitCells';
import { hasLetter } from './tokens';
import type { ParsedLine, Segment } from './types';

const MARKDOWN_HEADING = /^#{1,6} /;
const FOOTNOTE = /^[*†‡][^\s*,]+ [^\s*]+ [^*]+$/;

export function parseLine(source: string): ParsedLine {
  const text = cleanLine(source).trim();
  if (!hasLetter(text) || MARKDOWN_HEADING.test(text) || FOOTNOTE.test(text)) {
    return { source, segments: [{ type: 'label', text }], hasMarker: false };
  }
  const hasMarker = hasListMarker(text);
  const cells = splitCells(text);
  const segments =
    parseDefinitionCells(cells) ?? cells.flatMap((cell) => parseCell(cell, hasMarker));
  return { source, segments, hasMarker };
}

/** Reads a flashcard row: a word in one cell and its definition in the next. */
function parseDefinitionCells(cells: string[]): Segment[] | undefined {
  const [wordCell, definition] = cells;
  if (cells.length !== 2 || !wordCell || !definition) return undefined;
  const [headword, ...annotations] = parseCell(wordCell, false);
  const isDefinition = parseCell(definition, false).some(
    ({ type, text }) => type !== 'label' && text.includes(' '),
  );
  if (headword?.type !== 'word' || !isDefinition) return undefined;
  return [{ ...headword, definition }, ...annotations];
}
