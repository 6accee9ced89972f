import {
  countTerms,
  extractTerms,
  hasTerm,
  isCapitalized,
  isValidWord,
  removeBracketedText,
  removeDecoration,
  splitTokens,
  VARIANT_SPELLING,
} from './tokens';
import type { SegmentType } from './types';
import { CONNECTIVES, FUNCTION_WORDS, HEADING_WORDS, INSTRUCTION_WORDS } from './vocabulary';

const SENTENCE_PUNCTUATION = /[.!?]["”')]?(?: |$)/;
const ABBREVIATED_TITLE = /\b(Mrs?|Ms|Dr)\./g;
/** List words whose capital does not start a sentence. */
const PROPER_WORD_START = /^(?:I|Mrs?|Christmas|February) [a-zM]/;
const PHONICS_HEADING = /^(?:long|short|silent|soft|hard|magic) (?:[a-z]|oo|vowels?)\b.{0,30}$/i;
const WORDS_HEADING =
  /^(?:words (?:with|ending|that|to|for)\b|spelling (?:list|test)|(?:\S+ ){1,3}(?:words|spellings)$)/i;
/** A row of sight words has connectives too, but no word longer than this. */
const MAX_SIGHT_WORD_LENGTH = 7;
const MAX_SENTENCE_WORD_COUNT = 20;
const MIN_PROSE_FUNCTION_WORD_RATIO = 0.15;
const MIN_HEADING_TOKEN_RATIO = 0.25;

/** Classifies `text` of several tokens by its punctuation, capitals and vocabulary. */
export function classifyText(text: string): Exclude<SegmentType, 'word'> {
  const plainText = removeBracketedText(text)
    .replace(ABBREVIATED_TITLE, '$1')
    .replace(VARIANT_SPELLING, '');
  if (isProse(plainText)) return 'prose';
  return isHeading(plainText) ? 'label' : 'phrase';
}

/** Counts the function words that occur again in `text`. A list does not repeat its words. */
export function countRepeatedFunctionWords(text: string): number {
  const functionWords = extractTerms(text).filter((term) => FUNCTION_WORDS.has(term));
  return functionWords.length - new Set(functionWords).size;
}

function isProse(text: string): boolean {
  const terms = extractTerms(text);
  const minCount = terms.length * MIN_PROSE_FUNCTION_WORD_RATIO;

  if (SENTENCE_PUNCTUATION.test(text)) {
    return isCapitalized(text) || countTerms(text, FUNCTION_WORDS) >= minCount;
  }
  if (splitTokens(text).every(isCapitalized)) return false;
  if (isCapitalized(text) && !PROPER_WORD_START.test(text)) {
    return countTerms(text, FUNCTION_WORDS) >= minCount || INSTRUCTION_WORDS.has(terms[0] ?? '');
  }
  const hasLongWord = terms.some((term) => term.length > MAX_SIGHT_WORD_LENGTH);
  const isSentenceLength = terms.length <= MAX_SENTENCE_WORD_COUNT;
  return (
    countTerms(text, CONNECTIVES) >= minCount &&
    ((hasLongWord && isSentenceLength) || countRepeatedFunctionWords(text) >= minCount / 2)
  );
}

function isHeading(text: string): boolean {
  if (PHONICS_HEADING.test(text) || WORDS_HEADING.test(text)) return true;
  const tokens = splitTokens(text.replace(/\b(?:\/| \/ )\b/g, ' ')).map(removeDecoration);
  const isPlainRow = !isCapitalized(text) && tokens.every(isValidWord);
  const headingTokens = tokens.filter(
    (token) => !isValidWord(token) || hasTerm(token, HEADING_WORDS),
  );
  return !isPlainRow && headingTokens.length >= tokens.length * MIN_HEADING_TOKEN_RATIO;
}
