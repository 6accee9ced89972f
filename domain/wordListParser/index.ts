import { MAX_PASTE_LENGTH } from '../wordValidation';
import {
  attachColumnDefinitions,
  attachInlineDefinitions,
  attachNextLineDefinitions,
} from './attachDefinitions';
import { joinWrappedEntries, splitLines } from './cleanLine';
import { collectRows } from './collectRows';
import { parseLines } from './parseLines';
import { parsePlainList, parseSharedList } from './parseVerbatimList';
import { removeHeadings } from './removeHeadings';
import { resolvePhrases } from './resolvePhrases';
import { restoreGridRows } from './restoreGridRows';
import { splitTypedRows } from './splitTypedRows';
import type { ParsedWordList } from './types';

export { splitIntoWords } from './splitIntoWords';
export type { ParsedRow, ParsedWordList } from './types';

/** Steps that revise lines by the layout of the whole paste, in the order that they run. */
const LAYOUT_STEPS = [
  attachColumnDefinitions,
  attachNextLineDefinitions,
  attachInlineDefinitions,
  restoreGridRows,
];

/**
 * Extracts the words and definitions of a pasted list, in time linear in `text.length`.
 *
 * @throws RangeError if `text` is longer than `MAX_PASTE_LENGTH`.
 */
export function parseWordList(text: string): ParsedWordList {
  if (text.length > MAX_PASTE_LENGTH) {
    throw new RangeError(
      `text.length is ${text.length}, which exceeds MAX_PASTE_LENGTH (${MAX_PASTE_LENGTH})`,
    );
  }
  const sources = splitLines(text);
  const verbatimLines = parseSharedList(sources) ?? parsePlainList(sources);
  if (verbatimLines) return collectRows(verbatimLines);

  const lines = parseLines(splitLines(joinWrappedEntries(text)));
  const revisedLines = LAYOUT_STEPS.reduce((result, applyStep) => applyStep(result), lines);
  return collectRows(splitTypedRows(revisedLines) ?? removeHeadings(resolvePhrases(revisedLines)));
}
