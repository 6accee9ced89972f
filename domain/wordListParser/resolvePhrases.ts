import sumBy from 'lodash/sumBy';

import { getWords, splitPhrase } from './segments';
import {
  countTerms,
  hasTerm,
  isCapitalized,
  splitTokens,
  splitTokensOutsideBrackets,
} from './tokens';
import type { ParsedLine, Segment } from './types';
import { CALENDAR_WORDS, CONNECTIVES, FUNCTION_WORDS } from './vocabulary';

/** A phrase of up to this many tokens can be one entry, such as `ice cream cone`. */
const MAX_COMPOUND_TOKEN_COUNT = 3;
/** A capitalized phrase of up to this many tokens can be the title of a story. */
const MAX_TITLE_TOKEN_COUNT = 5;
/** Fewer two-word lines are open compounds; this many are two flattened columns. */
const MIN_TWO_COLUMN_ROW_COUNT = 4;
const MIN_WRAPPED_LINE_LENGTH = 60;
/** Matches `Red Group make take come`. */
const TITLED_ROW = /^((?:[^a-z ]\S* ){2,6})([a-z].*)$/;

type PhraseContext = {
  /** Whether spaces separate most words of the paste. */
  isSpaceSeparated: boolean;
  /** Whether any word or phrase of the paste starts in lowercase. */
  hasLowercaseEntry: boolean;
  /** Whether a list marker or a column gap already delimits the phrase. */
  isDelimited: boolean;
  isBesideRow: boolean;
  isInParagraph: boolean;
  followsRow: boolean;
  followsWords: boolean;
};

/** Decides whether each phrase is a row of words, other text, or one entry such as `ice cream`. */
export function resolvePhrases(lines: ParsedLine[]): ParsedLine[] {
  const phrases = lines.flatMap(getPhrases);
  const words = lines.flatMap(getWords);
  const isSpaceSeparated =
    sumBy(phrases, countTokens) > words.length * 2 &&
    (phrases.length >= MIN_TWO_COLUMN_ROW_COUNT || phrases.some(isRowLength));
  const hasLowercaseEntry = [...phrases, ...words].some(isLowercase);

  return lines.map((line, index) => {
    const previousLine = lines[index - 1];
    const nextLine = lines[index + 1];
    const adjacentPhrases = [...getPhrases(previousLine), ...getPhrases(nextLine)];
    const context: PhraseContext = {
      isSpaceSeparated,
      hasLowercaseEntry,
      isDelimited: line.hasMarker || line.cells.length > 1,
      isBesideRow: adjacentPhrases.some((phrase) => isRowLength(phrase) && isLowercase(phrase)),
      isInParagraph: isUnfinishedProse(previousLine) || isContinuedProse(nextLine),
      followsRow: getPhrases(previousLine).some(isLowercase),
      followsWords: getWords(previousLine).length + getWords(line).length > 0,
    };
    return {
      ...line,
      segments: line.segments.flatMap((segment) => resolveSegment(segment, context)),
    };
  });
}

function resolveSegment(segment: Segment, context: PhraseContext): Segment[] {
  if (segment.type !== 'phrase') return [segment];
  if (countTerms(segment.text, CALENDAR_WORDS) === countTokens(segment))
    return splitPhrase(segment);
  const isTitleCase =
    (isCapitalized(segment.text) && context.hasLowercaseEntry) || TITLED_ROW.test(segment.text);
  return isTitleCase ? resolveTitle(segment, context) : resolvePlainPhrase(segment, context);
}

/** In a lowercase list, a capitalized phrase is a title unless it is a row with a proper noun. */
function resolveTitle(phrase: Segment, context: PhraseContext): Segment[] {
  const tokenCount = countTokens(phrase);
  const hasLowercaseToken = !splitTokens(phrase.text).every(isCapitalized);
  const isInGrid = context.isSpaceSeparated && (context.followsRow || phrase.text.startsWith('I '));
  const isLongRow = tokenCount > MAX_TITLE_TOKEN_COUNT && !hasTerm(phrase.text, CONNECTIVES);
  const [, title, row] = TITLED_ROW.exec(phrase.text) ?? [];
  if (isLongRow && title && row)
    return [{ type: 'label', text: title.trim() }, ...splitPhrase({ ...phrase, text: row })];
  if ((isInGrid && hasLowercaseToken) || isLongRow) return splitPhrase(phrase);
  const isEntry = context.followsWords && tokenCount <= MAX_COMPOUND_TOKEN_COUNT;
  return [{ ...phrase, type: isEntry ? 'word' : 'label' }];
}

function resolvePlainPhrase(phrase: Segment, context: PhraseContext): Segment[] {
  if (context.isInParagraph && phrase.text.endsWith('.')) return [{ ...phrase, type: 'prose' }];
  const isGridRow = context.isSpaceSeparated || context.isBesideRow;
  if (!isRowLength(phrase)) {
    return isGridRow && !context.isDelimited ? splitPhrase(phrase) : [{ ...phrase, type: 'word' }];
  }
  if (context.isInParagraph && countTerms(phrase.text, FUNCTION_WORDS) * 4 >= countTokens(phrase)) {
    return [{ ...phrase, type: 'prose' }];
  }
  if (isGridRow) return splitPhrase(phrase);
  const isAmbiguous =
    countTokens(phrase) <= MAX_COMPOUND_TOKEN_COUNT ||
    (context.followsWords && hasTerm(phrase.text, CONNECTIVES));
  return isAmbiguous ? [{ ...phrase, type: 'word' }] : splitPhrase(phrase);
}

function isUnfinishedProse(line: ParsedLine | undefined): boolean {
  if (line?.segments.at(-1)?.type !== 'prose') return false;
  const text = line.source.trim();
  return text.endsWith(',') || (text.length >= MIN_WRAPPED_LINE_LENGTH && /[a-z]$/.test(text));
}

function isContinuedProse(line: ParsedLine | undefined): boolean {
  return line?.segments[0]?.type === 'prose' && /^\s*[a-z]/.test(line.source);
}

function getPhrases(line: ParsedLine | undefined): Segment[] {
  return line?.segments.filter(({ type }) => type === 'phrase') ?? [];
}

function isRowLength(phrase: Segment): boolean {
  return countTokens(phrase) > 2;
}

function countTokens({ text }: Segment): number {
  return splitTokensOutsideBrackets(text).length;
}

function isLowercase({ text }: Segment): boolean {
  return !isCapitalized(text);
}
