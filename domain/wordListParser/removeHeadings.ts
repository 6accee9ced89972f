import takeWhile from 'lodash/takeWhile';

import { getWords, hasDefinition } from './segments';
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

type LineContext = { line: ParsedLine; previousLine?: ParsedLine; nextLine?: ParsedLine };

/** Turns the words that are titles, column headers or spelling patterns into labels. */
export function removeHeadings(lines: ParsedLine[]): ParsedLine[] {
  const wordLines = lines.filter((line) => getWords(line).length > 0);
  const isLowercaseList =
    wordLines.filter(hasLowercaseWord).length >= wordLines.length * MIN_LOWERCASE_RATIO;
  const isMarkedList =
    wordLines.filter(({ hasMarker }) => hasMarker).length >= wordLines.length * MIN_MARKER_RATIO;

  const areCapitalsDistinctive = isLowercaseList || isMarkedList;

  return lines.map((line, index) => {
    const context = { line, previousLine: lines[index - 1], nextLine: lines[index + 1] };
    return convertToLabels(line, findHeadingWords(context, areCapitalsDistinctive));
  });
}

function findHeadingWords(context: LineContext, areCapitalsDistinctive: boolean): Segment[] {
  const words = getWords(context.line);
  if (isMarkedEntry(context)) return [];
  if (isPatternHeading(context) || isUnderlinedTitle(context)) return words;
  if (isRowPattern(words)) return words.slice(0, 1);
  if (!areCapitalsDistinctive) return [];
  if (isSignOff(context) || isSeparateTitle(context) || isIsolatedField(context)) return words;
  const isSeries = /[,;]/.test(context.line.source) && words.length > 1;
  return isSeries ? [] : takeWhile(words, isSectionTitle);
}

/** A flattened PDF can put each item number on a line of its own. */
function isMarkedEntry({ line, previousLine }: LineContext): boolean {
  return line.hasMarker || (previousLine?.hasMarker === true && previousLine.segments.length === 0);
}

/** Matches `ou, oi` or `sh, ch` on or below a heading. */
function isPatternHeading({ line, previousLine }: LineContext): boolean {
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

function isSignOff({ line, previousLine }: LineContext): boolean {
  const sources = [line.source, previousLine?.source ?? ''];
  return isCapitalizedLine(line) && sources.some((source) => SIGN_OFF.test(source.trim()));
}

/** Matches `Genre: Fiction`, which would be a glossary entry beside another definition. */
function isIsolatedField({ line, previousLine, nextLine }: LineContext): boolean {
  const isField = getWords(line).every(
    ({ text, definition }) => definition && isCapitalized(text) && line.source.includes(`${text}:`),
  );
  return isField && !hasDefinition(previousLine) && !hasDefinition(nextLine);
}

/** A title is apart from the words, or above a line whose layout differs from its own. */
function isSeparateTitle({ line, previousLine, nextLine }: LineContext): boolean {
  const hasWordPerCell =
    getWords(line).length === line.cells.length && line.segments[0]?.type === 'word';
  if (!hasWordPerCell || !isCapitalizedLine(line)) return false;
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

function isUnderlinedTitle({ line, previousLine, nextLine }: LineContext): boolean {
  const nextSource = nextLine?.source ?? '';
  const isUnderlined = UNDERLINE.test(nextSource) && /--|==/.test(nextSource);
  return isUnderlined && isCapitalizedLine(line) && getWords(previousLine).length === 0;
}

function isCapitalizedLine(line: ParsedLine): boolean {
  return getWords(line).every(({ text, definition }) => isCapitalized(text) && !definition);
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
