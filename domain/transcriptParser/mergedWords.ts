import { hasTokenType, joinLetters, tokenizeTranscript } from './tokenizer';
import type { TranscriptSegment } from './types';
import { getTranscriptKey, splitWords } from './words';

/** One letter in a partial result may be the first sound of a whole word. */
const MIN_MERGED_LETTERS = 2;

/**
 * Returns `segment.transcript` with a merged word replaced by the letters of the latest partial
 * result that spelled all of it: "k a t" followed by "cat" gives "k a t".
 */
export function restoreMergedLetters(segment: TranscriptSegment, expectedWord: string): string {
  let spelledText = '';
  let restoredText = '';
  for (const text of [...segment.partialTranscripts, segment.transcript]) {
    restoredText = spelledText ? replaceMergedWords(text, spelledText, expectedWord) : text;
    if (countSpelledLetters(restoredText, expectedWord) >= MIN_MERGED_LETTERS) {
      spelledText = restoredText;
    }
  }
  return restoredText;
}

/** Substitutes `spelledText`, an earlier result, for the words of `text` that it became. */
function replaceMergedWords(text: string, spelledText: string, expectedWord: string): string {
  const tokens = tokenizeTranscript(text, expectedWord);
  if (hasTokenType(tokens, 'repeat')) return text;

  // Merged unchanged, possibly with more speech after it: "b e c" became "bec a u s e".
  const words = splitWords(text);
  const spelledKey = getTranscriptKey(spelledText);
  const mergedCount = countMergedWords(words, spelledKey);
  if (mergedCount > 0 && mergedCount < splitWords(spelledText).length) {
    return [spelledText, ...words.slice(mergedCount)].join(' ');
  }

  // Merged and corrected by the recogniser: "k a t" became "cat".
  const letterCount = countSpelledLetters(spelledText, expectedWord);
  const isFullySpelled =
    spelledKey.length >= getTranscriptKey(text).length &&
    words.every((word) => getTranscriptKey(word).length <= letterCount);
  return isFullySpelled && countSpelledLetters(text, expectedWord) === 0 ? spelledText : text;
}

/** Returns how many of the leading `words` make up `spelledKey`, or 0 if none do. */
function countMergedWords(words: string[], spelledKey: string): number {
  for (let count = 1; count <= words.length; count += 1) {
    const leadingWords = words.slice(0, count);
    // The literal comparison detects letters that merged into a letter name: "b e" into "be".
    const keys = [leadingWords.join(''), getTranscriptKey(leadingWords.join(' '))];
    if (keys.includes(spelledKey)) return count;
  }
  return 0;
}

/**
 * Returns the highest-ranked alternative that is made of letters and is long enough to account for
 * `segment.transcript`, so that "empty" is never read as "m t".
 *
 * `hasLetterContext` states that the answer contains other letters. An unknown word may then be
 * one misheard letter.
 */
export function findSpelledAlternative(
  segment: TranscriptSegment,
  expectedWord: string,
  hasLetterContext: boolean,
): string | undefined {
  const tokens = tokenizeTranscript(segment.transcript, expectedWord);
  const unknownWords = tokens
    .filter(({ type }) => type === 'unknown')
    .flatMap(({ words }) => words);
  const unknownLetterCount = hasLetterContext ? unknownWords.length : unknownWords.join('').length;
  const heardLetterCount = countLetters(joinLetters(tokens)) + unknownLetterCount;
  const wholeWord = tokens.find(({ type }) => type === 'word')?.words.join('') ?? '';
  const minLetterCount =
    heardLetterCount > 0 ? heardLetterCount : Math.max(countLetters(wholeWord), MIN_MERGED_LETTERS);

  return segment.alternatives.find(
    (text) => countSpelledLetters(text, expectedWord) >= minLetterCount,
  );
}

/** Returns 0 if `text` contains an unknown token or a command. */
function countSpelledLetters(text: string, expectedWord: string): number {
  const tokens = tokenizeTranscript(text, expectedWord);
  const isSpelling = !hasTokenType(tokens, 'unknown') && !hasTokenType(tokens, 'repeat');
  return isSpelling ? countLetters(joinLetters(tokens)) : 0;
}

/** Apostrophes and hyphens are not counted, because saying them is optional. */
function countLetters(text: string): number {
  return text.replace(/[^a-z]/g, '').length;
}
