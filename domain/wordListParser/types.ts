import type { WordError } from '../wordValidation';

export type ParsedRow = { text: string; definition?: string; error?: WordError };

export type ParsedWordList = {
  rows: ParsedRow[];
  /** Lines that gave no row, and text that was left out of lines that did. */
  skippedLines: string[];
  duplicateCount: number;
};

/**
 * - `word`: becomes a row, valid or flagged.
 * - `phrase`: space-separated tokens that the neighboring lines must disambiguate.
 * - `prose`: a sentence or a part of one.
 * - `label`: a heading, a hint or other text around the words.
 */
export type SegmentType = 'word' | 'phrase' | 'prose' | 'label';

export type Segment = { type: SegmentType; text: string; definition?: string };

export type ParsedLine = {
  source: string;
  /** The columns of the line, without markup or list markers. */
  cells: string[];
  segments: Segment[];
  /** Whether an item number, a bullet or a table header marks the line as a list entry. */
  hasMarker: boolean;
};
