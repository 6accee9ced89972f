import uniqBy from 'lodash/uniqBy';

import { normalizeSpelling } from '../spelling';
import { MAX_LIST_WORD_COUNT, MAX_NOTE_LENGTH, validateWord } from '../wordValidation';
import { getWords } from './segments';
import type { ParsedLine, ParsedRow, ParsedWordList, Segment } from './types';

/** Removes duplicates, validates the remaining words and lists the text that gave no row. */
export function collectRows(lines: ParsedLine[]): ParsedWordList {
  const words = lines.flatMap(getWords);
  const uniqueWords = uniqBy(words, ({ text }) => normalizeSpelling(text));
  return {
    rows: flagRowsOverLimit(uniqueWords.map(createRow)),
    skippedLines: lines.flatMap(getSkippedText),
    duplicateCount: words.length - uniqueWords.length,
  };
}

function createRow({ text, definition }: Segment): ParsedRow {
  const row: ParsedRow = definition ? { text, definition } : { text };
  const isDefinitionTooLong = (definition ?? '').length > MAX_NOTE_LENGTH;
  const error = validateWord(text) ?? (isDefinitionTooLong ? 'definitionTooLong' : undefined);
  return error ? { ...row, error } : row;
}

/** Flagged rows are not saved, so they do not count toward `MAX_LIST_WORD_COUNT`. */
function flagRowsOverLimit(rows: ParsedRow[]): ParsedRow[] {
  const excessRows = new Set(rows.filter(({ error }) => !error).slice(MAX_LIST_WORD_COUNT));
  return rows.map((row) => (excessRows.has(row) ? { ...row, error: 'overListLimit' } : row));
}

function getSkippedText({ source, segments }: ParsedLine): string[] {
  const skippedSegments = segments.filter(({ type }) => type !== 'word');
  if (skippedSegments.length === segments.length) return [source.trim()];
  const skippedText = skippedSegments
    .map(({ text }) => text)
    .join(' ')
    .trim();
  return /[\p{L}\d]/u.test(skippedText) ? [skippedText] : [];
}
