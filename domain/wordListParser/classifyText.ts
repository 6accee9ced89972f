import {
  countTerms,
  extractTerms,
  isCapitalized,
  isValidWord,
  removeBracketedText,
  removeDecoration,
  splitTokens,
} from './tokens';
import type { SegmentType } from './types';
import { FUNCTION_WORDS, HEADING_WORDS, INSTRUCTION_WORDS } from './vocabulary';

const SENTENCE_END = /[.!?]["”')]?$/;
const SENTENCE_PUNCTUATION = /[.!?]["”')]?(?: |$)/;
const LOWERCASE_HEADING =
  /^(?:(?:long|short|silent|soft|hard|magic) [a-z]{1,2}$|words (?:with|ending|that|to|for)\b|spelling (?:list|test)|(?:\S+ ){1,2}(?:words|spellings)$)/;
/** A row of sight words has function words too, but no word longer than this. */
const MAX_SIGHT_WORD_LENGTH = 6;

export function hasSentenceEnd(text: string): boolean {
  return SENTENCE_END.test(text);
}

/** Classifies `text` of several tokens by its punctuation, capitals and vocabulary. */
export function classifyText(text: string): Exclude<SegmentType, 'word'> {
  const plainText = removeBracketedText(text);
  if (isProse(plainText)) return 'prose';
  return isHeading(plainText) ? 'label' : 'phrase';
}

function isProse(text: string): boolean {
  const terms = extractTerms(text);
  const functionWordRatio = countTerms(text, FUNCTION_WORDS) / terms.length;
  const startsSentence = isCapitalized(text) && !/^(?:I|Mrs?)\b/.test(text);

  if (SENTENCE_PUNCTUATION.test(text)) return isCapitalized(text) || functionWordRatio > 0;
  if (startsSentence) return functionWordRatio >= 0.15 || INSTRUCTION_WORDS.has(terms[0] ?? '');
  return functionWordRatio >= 0.25 && terms.some((term) => term.length > MAX_SIGHT_WORD_LENGTH);
}

function isHeading(text: string): boolean {
  const tokens = splitTokens(text.replace(/(\w) ?\/ ?(\w\w)/g, '$1 $2')).map(removeDecoration);
  const invalidTokenCount = tokens.filter((token) => !isValidWord(token)).length;
  const headingTokenCount = tokens.filter((token) => countTerms(token, HEADING_WORDS) > 0).length;

  if (invalidTokenCount * 3 >= tokens.length) return true;
  if (LOWERCASE_HEADING.test(text.toLowerCase())) return true;
  return (
    (isCapitalized(text) || invalidTokenCount > 0) &&
    (headingTokenCount + invalidTokenCount) * 6 >= tokens.length
  );
}
