import { MAX_PASTE_LENGTH } from '../wordValidation';
import { splitLines } from './cleanLine';
import { collectRows } from './collectRows';
import { parseLines } from './parseLines';
import { resolvePhrases } from './resolvePhrases';
import type { ParsedWordList } from './types';

export { splitIntoWords } from './splitIntoWords';
export type { ParsedRow, ParsedWordList } from './types';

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
  const lines = parseLines(splitLines(text));
  return collectRows(resolvePhrases(lines));
}
