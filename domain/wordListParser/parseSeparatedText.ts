import { classifyText } from './classifyText';
import { parseItem } from './parseItem';
import { parseItemList } from './parseItemList';
import { createDefinedWord, splitPhrase } from './segments';
import {
  countTerms,
  extractTerms,
  hasTerm,
  isCapitalized,
  isGrapheme,
  maskBracketedText,
  removeBracketedText,
  splitTokens,
} from './tokens';
import type { Segment } from './types';
import { CALENDAR_WORDS, FUNCTION_WORDS, LIST_LABEL_WORDS, METADATA_WORDS } from './vocabulary';

/** Matches a colon, a dash or `=`, except in a URL, a time or a pattern such as `-ai-`. */
const SEPARATOR =
  /:(?!\/\/|\d)-?|(?<! -[a-z]{1,5})--? |– | –(?![a-z]{1,5}\b)|—|=|[-–](?=(?:to|an?|the) )/;
const DEFINITION_START = /^(?:to|an?|the) \w/;
const ANNOUNCEMENT = /\b(?:we will|we are|this (?:past )?week|your child|students will)\b/i;
/** Unlike `Week 2`, these labels are followed by list words and never by a title. */
const WORD_LABEL = /\b(?:words?|spellings|bonus|challenge)\b(?! (?:list|famil|study))/i;
/** A definition can be a few synonyms; a longer series is a list. */
export const MAX_SYNONYM_COUNT = 4;
const MIN_LABELED_ROW_LENGTH = 3;
const MIN_UNLABELED_ROW_LENGTH = 12;
const MAX_ROW_FUNCTION_WORD_RATIO = 0.2;

/** Reads `label: words` or `word - definition`. Returns `undefined` if `text` has no separator. */
export function parseSeparatedText(text: string, hasMarker: boolean): Segment[] | undefined {
  const match = SEPARATOR.exec(maskBracketedText(text));
  if (!match) return undefined;
  const head = text.slice(0, match.index).trim();
  const tail = text.slice(match.index + match[0].length).trim();
  if (tail === '') return [{ type: 'label', text }];

  const entry = isLabel(head, match[0], tail, hasMarker)
    ? undefined
    : parsePair(head, tail, hasMarker);
  const type = classifyText(head) === 'prose' ? 'prose' : 'label';
  return entry ?? parseLabeledList(head, tail) ?? [{ type, text }];
}

function isLabel(head: string, separator: string, tail: string, hasMarker: boolean): boolean {
  const isUnmarkedTitle = !hasMarker && isCapitalized(head);
  const isKnownLabel = [LIST_LABEL_WORDS, METADATA_WORDS, CALENDAR_WORDS].some((vocabulary) =>
    hasTerm(head, vocabulary),
  );
  if (isGrapheme(removeBracketedText(head)) || isWordRow(tail, MIN_UNLABELED_ROW_LENGTH))
    return true;
  if (isUnmarkedTitle && ANNOUNCEMENT.test(tail)) return true;
  if (isUnmarkedTitle && isKnownLabel && !DEFINITION_START.test(tail)) return true;

  const items = parseItemList(tail);
  if (items.length < 2 || items.some(({ text }) => text.includes(' '))) return false;
  if (isUnmarkedTitle && separator === ':') return true;
  const isSharedPattern = items.every(({ text }) => text.includes(head.toLowerCase()));
  return isKnownLabel || isSharedPattern || items.length > MAX_SYNONYM_COUNT;
}

/** Tests whether `text` is at least `minWordCount` space-separated words with little grammar. */
function isWordRow(text: string, minWordCount: number): boolean {
  const tokenCount = splitTokens(text).length;
  return (
    tokenCount >= minWordCount &&
    !isCapitalized(text) &&
    classifyText(text) === 'phrase' &&
    countTerms(text, FUNCTION_WORDS) <= tokenCount * MAX_ROW_FUNCTION_WORD_RATIO
  );
}

/** Reads `word - definition`, `hop - hopping`, `bake + ing = baking` or `do not - don't`. */
function parsePair(head: string, tail: string, hasMarker: boolean): Segment[] | undefined {
  const headSegments = parseItem(head);
  const tailSegments = parseItem(tail);
  if (headSegments && tailSegments && isDerivedForm(tail, head)) {
    return [...headSegments, ...tailSegments];
  }
  if (headSegments && !head.includes('+')) return createDefinedWord(head, tail);
  if (isCapitalized(head) && !hasMarker) return undefined;

  const isWordFormation = head.includes('+') || tail.includes("'");
  if (tailSegments && isWordFormation) return [{ type: 'label', text: head }, ...tailSegments];
  const isOpenCompound = splitTokens(head).length === 2 && classifyText(head) === 'phrase';
  return isOpenCompound ? [{ type: 'word', text: head, definition: tail }] : undefined;
}

/** The last letter of `baseWord` may change, as in `carry - carried`. */
function isDerivedForm(word: string, baseWord: string): boolean {
  return baseWord.length > 2 && word.startsWith(baseWord.slice(0, -1));
}

function parseLabeledList(head: string, tail: string): Segment[] | undefined {
  // In `Week 2 - long a: rain, day` the label extends to the last colon.
  const listIndex = maskBracketedText(tail).lastIndexOf(':') + 1;
  const label = `${head} ${tail.slice(0, listIndex)}`.trim();
  const listText = tail.slice(listIndex).trim();
  const segments = parseItemList(listText);

  const isMetadata = METADATA_WORDS.has(extractTerms(label).at(-1) ?? '');
  const isSeries = segments.filter(({ type }) => type === 'word').length > (isMetadata ? 3 : 1);
  const isRow = isWordRow(listText, isMetadata ? MIN_UNLABELED_ROW_LENGTH : MIN_LABELED_ROW_LENGTH);
  const isRemark =
    segments[0]?.type === 'phrase' && (isCapitalized(listText) || ANNOUNCEMENT.test(listText));
  const isList = isSeries || isRow || (WORD_LABEL.test(label) && !isRemark);
  return isList ? [{ type: 'label', text: label }, ...segments.flatMap(splitPhrase)] : undefined;
}
