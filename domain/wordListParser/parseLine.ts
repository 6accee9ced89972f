import { parseCell } from './parseCell';
import { isPartOfSpeech } from './parseItem';
import { createDefinedWord } from './segments';
import { hasListMarker, splitCells } from './splitCells';
import { hasTerm, isCapitalized, removeDecoration, splitTokens } from './tokens';
import type { ParsedLine, Segment } from './types';
import { CALENDAR_WORDS, FUNCTION_WORDS, SECTION_TITLE_WORDS } from './vocabulary';

const MARKDOWN_HEADING = /^#{1,6} /;
/** Matches the `#` signs of a heading that is a list entry, as in `### 1. Rhythm`. */
const ENTRY_HEADING_PREFIX = /^#{2,6} (?=\d+\. \S+$|[a-z]+$)/;
const STUDY_ROUTINE = /^look\W+(?:say\W+)?cover\W+write\W+check/i;
/** Matches `*chiefly British`, but not a starred word with its variant or its definition. */
const FOOTNOTE = /^[*†‡]{1,2}[^\s*,:]+ (?!OR |[-–] )[^*:]+$/;

/** `cleanLine` turns the backticks of a code fence into apostrophes. */
const CODE_FENCE = /^'''\w*$/;
const NON_ENTRY_PATTERNS = [MARKDOWN_HEADING, STUDY_ROUTINE, FOOTNOTE, CODE_FENCE];

/** Parses the cleaned `line` without reference to any other line. */
export function parseLine(line: string): Omit<ParsedLine, 'source'> {
  const text = line.trim().replace(ENTRY_HEADING_PREFIX, '');
  const hasMarker = hasListMarker(text);
  const cells = splitCells(text);
  if (NON_ENTRY_PATTERNS.some((pattern) => pattern.test(text))) {
    return { cells, segments: [{ type: 'label', text }], hasMarker };
  }
  return { cells, segments: parseCells(cells, hasMarker), hasMarker };
}

function parseCells(cells: string[], hasMarker: boolean): Segment[] {
  const [firstCell = '', secondCell = ''] = cells;
  const isGapAfterSeparator =
    /[:–-]$/.test(firstCell) && (cells.length === 2 || secondCell.includes(' '));
  if (isGapAfterSeparator) return parseCell(cells.join(' '), hasMarker);
  return parseFlashcardRow(cells) ?? cells.flatMap((cell) => parseCell(cell, hasMarker));
}

/** Reads a word in the first cell with its definition or sentence in a later one. */
function parseFlashcardRow([item = '', ...otherCells]: string[]): Segment[] | undefined {
  const isRowLabel = hasTerm(item, SECTION_TITLE_WORDS) || hasTerm(item, CALENDAR_WORDS);
  const [definition, ...notes] = otherCells.filter((cell) => !isAnnotation(cell, item));
  if (!definition || !isDefinition(definition)) return undefined;
  if (isRowLabel && isCapitalized(item) && !definition.includes(item)) return undefined;
  if (notes.some((note) => splitTokens(note).length === 1)) return undefined;

  const segments = createDefinedWord(item.replace(/:$/, ''), definition);
  return segments && [...segments, ...notes.map((text): Segment => ({ type: 'prose', text }))];
}

/** Tests whether `cell` is a part of speech, a pronunciation or a repetition of `item`. */
function isAnnotation(cell: string, item: string): boolean {
  return isPartOfSpeech(cell) || /^\/.*\/$/.test(cell) || removeDecoration(cell) === item;
}

function isDefinition(cell: string): boolean {
  return parseCell(cell, false).some(
    ({ type, text }) =>
      type === 'prose' ||
      (text.includes(' ') && !text.startsWith('(') && hasTerm(text, FUNCTION_WORDS)),
  );
}
