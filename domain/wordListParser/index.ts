import { MAX_PASTE_LENGTH } from '../wordValidation';
import {
  attachColumnDefinitions,
  attachInlineDefinitions,
  attachNextLineDefinitions,
} from './attachDefinitions';
import { joinMultilineFields, splitLines } from './cleanLine';
import { collectRows } from './collectRows';
import { parseLines, parseSharedList } from './parseLines';
import { removeHeadings } from './removeHeadings';
import { resolvePhrases } from './resolvePhrases';
import { restoreGridRows } from './restoreGridRows';
import type { ParsedWordList } from './types';

export { splitIntoWords } from './splitIntoWords';
export type { ParsedRow, ParsedWordList } from './types';

/** Steps that revise lines by the format of the whole paste, in the order that they run. */
const CONTEXT_STEPS = [
  attachColumnDefinitions,
  attachNextLineDefinitions,
  attachInlineDefinitions,
  restoreGridRows,
  resolvePhrases,

  removeHeadings,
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
  const sharedLines = parseSharedList(splitLines(text));
  if (sharedLines) return collectRows(sharedLines);

  const lines = parseLines(splitLines(joinMultilineFields(text)));
  return collectRows(CONTEXT_STEPS.reduce((result, applyStep) => applyStep(result), lines));
}
