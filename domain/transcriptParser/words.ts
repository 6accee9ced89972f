import { normalizeAnswer } from '../answerCheck';
import { LETTERS_BY_NAME } from './vocabulary';

// An asterisk is kept so that a word masked by the recogniser is unknown instead of skipped.
const WORD_PATTERN = /[\p{L}\p{N}'*]+/gu;
const QUOTED_TEXT = /(^|\s)'([^'\s][^']*)'(?![a-z])/g;

/** Splits `text` into lowercase words without accents or surrounding quotes. */
export function splitWords(text: string): string[] {
  const plainText = normalizeAnswer(text).replace(QUOTED_TEXT, '$1$2');
  return plainText.match(WORD_PATTERN) ?? [];
}

/** Returns a key shared by transcripts of the same letters: "see a tea", "C-A-T" and "cat". */
export function getTranscriptKey(text: string): string {
  return splitWords(text)
    .map((word) => LETTERS_BY_NAME.get(word) ?? word.replace(/'/g, ''))
    .join('');
}
