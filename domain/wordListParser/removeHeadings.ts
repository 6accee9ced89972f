import takeWhile from 'lodash/takeWhile';

import { getWords } from './segments';
import { countTerms, hasTerm, isCapitalized, isGrapheme } from './tokens';
import type { ParsedLine, Segment } from './types';
import {
  CALENDAR_WORDS,
  HEADING_WORDS,
  INSTRUCTION_WORDS,
  SECTION_TITLE_WORDS,
} from './vocabulary';

const MIN_LOWERCASE_RATIO = 0.5;
const MIN_MARKER_RATIO = 0.7;
const COLUMN_TITLE_WORDS = new Set([...HEADING_WORDS, ...CALENDAR_WORDS, ...INSTRUCTION_WORDS]);
const SIGN_OFF = /^(?:(?:many )?thanks|thank you|sincerely|(?:\w+ )?regards|best wishes),$/i;
/** Matches the rule below a Markdown table header or an underlined title. */
const UNDERLINE = /^[\s|:=-]+$/;

/** Turns the words that are titles, column headers or spelling patterns into labels. */
export function removeHeadings(lines: ParsedLine[]): ParsedLine[] {
  const wordLines = lines.filter((line) => getWords(line).length > 0);
  const isLowercaseList =
    wordLines.filter(hasLowercaseWord).length >= wordLines.length * MIN_LOWERCASE_RATIO;
  const isMarkedList =
    wordLines.filter(({ hasMarker }) => hasMarker).length >= wordLines.length * MIN_MARKER_RATIO;

  return lines.map((line, index) => {
    const words = getWords(line);
    const previousLine = lines[index - 1];
    const nextLine = lines[index + 1];
    // A flattened PDF can put each item number on a line of its own.
    const hasMarker =
      line.hasMarker || (previousLine?.hasMarker && previousLine.segments.length === 0);
    if (hasMarker) return line;

    if (isPatternHeading(line, previousLine)) return convertToLabels(line, words);
    if (isRowPattern(words)) return convertToLabels(line, words.slice(0, 1));
    const isCapitalizedLine = words.every((word) => isCapitalized(word.text) && !word.definition);
    if (isCapitalizedLine && isUnderline(nextLine) && getWords(previousLine).length === 0) {
      return convertToLabels(line, words);
    }
    if (!isLowercaseList && !isMarkedList) return line;
    if (isCapitalizedLine && [line, previousLine].some(isSignOff))
      return convertToLabels(line, words);
    if (isCapitalizedLine && isTitlePosition(line, previousLine, nextLine)) {
      return convertToLabels(line, words);
    }
    const isSeries = /[,;]/.test(line.source) && words.length > 1;
    return isSeries ? line : convertToLabels(line, takeWhile(words, isSectionTitle));
  });
}

/** Matches `ou, oi` or `sh, ch` on or below a heading. */
function isPatternHeading(line: ParsedLine, previousLine: ParsedLine | undefined): boolean {
  const words = getWords(line);
  const hasLabel = words.length < line.segments.length;
  const followsHeading = previousLine !== undefined && getWords(previousLine).length === 0;
  const graphemeCount = words.filter(({ text }) => isGrapheme(text)).length;
  return (hasLabel || followsHeading) && graphemeCount * 2 >= words.length;
}

/** Tests whether the first of `words` is the pattern of the others, as in `ai | rain | tail`. */
function isRowPattern([pattern, word]: Segment[]): boolean {
  return (
    !!pattern &&
    !!word &&
    isGrapheme(pattern.text) &&
    word.text.length > pattern.text.length + 1 &&
    word.text.includes(pattern.text)
  );
}

function isSignOff(line: ParsedLine | undefined): boolean {
  return line !== undefined && SIGN_OFF.test(line.source.trim());
}

/** A title is apart from the words, or above a line whose layout differs from its own. */
function isTitlePosition(
  line: ParsedLine,
  previousLine: ParsedLine | undefined,
  nextLine: ParsedLine | undefined,
): boolean {
  if (getWords(line).length !== line.cells.length || line.segments[0]?.type !== 'word')
    return false;
  const followsWords = getWords(previousLine).length > 0;
  if (line.cells.length > 1) {
    return !followsWords && countTerms(line.source, COLUMN_TITLE_WORDS) * 2 >= line.cells.length;
  }

  const nextWordCount = getWords(nextLine).length;
  if (nextWordCount === 0) return !followsWords && !hasTerm(line.source, CALENDAR_WORDS);
  return nextLine?.hasMarker === true || nextWordCount > 2;
}

function isSectionTitle({ text, definition }: Segment): boolean {
  return !definition && isCapitalized(text) && hasTerm(text, SECTION_TITLE_WORDS);
}

function isUnderline(line: ParsedLine | undefined): boolean {
  return line !== undefined && UNDERLINE.test(line.source) && /--|==/.test(line.source);
}

function hasLowercaseWord(line: ParsedLine): boolean {
  return getWords(line).some(({ text }) => !isCapitalized(text));
}

function convertToLabels(line: ParsedLine, words: Segment[]): ParsedLine {
  const headings = new Set(words);
  return {
    ...line,
    segments: line.segments.map((segment) =>
      headings.has(segment) ? { type: 'label', text: segment.text } : segment,
    ),
  };
}
