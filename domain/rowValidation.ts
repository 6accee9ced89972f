import { normalizeSpelling, normalizeText } from './spelling';
import type { WordContent } from './word';
import {
  MAX_LIST_WORD_COUNT,
  MAX_NOTE_LENGTH,
  validateWord,
  type WordError,
} from './wordValidation';

export type RowError = WordError | 'sentenceTooLong' | 'duplicate';

function validateRow({ text, definition = '', sentence = '' }: WordContent): RowError | undefined {
  const wordError = validateWord(text);
  if (wordError) return wordError;
  if (definition.length > MAX_NOTE_LENGTH) return 'definitionTooLong';
  return sentence.length > MAX_NOTE_LENGTH ? 'sentenceTooLong' : undefined;
}

/** Returns each row's error. Flagged rows are not saved, so they do not count toward the limit. */
export function validateRows(rows: readonly WordContent[]): (RowError | undefined)[] {
  const validSpellings = new Set<string>();
  return rows.map((row) => {
    const error = validateRow(row);
    if (error) return error;
    const spelling = normalizeSpelling(row.text);
    if (validSpellings.has(spelling)) return 'duplicate';
    if (validSpellings.size === MAX_LIST_WORD_COUNT) return 'overListLimit';
    validSpellings.add(spelling);
    return undefined;
  });
}

/** Returns a valid row in the form in which it is stored. */
export function normalizeRow({
  text,
  definition,
  sentence,
  recordingFile,
}: WordContent): WordContent {
  return {
    text: normalizeText(text).trim(),
    definition: definition?.trim() || undefined,
    sentence: sentence?.trim() || undefined,
    recordingFile,
  };
}
