import { getWords, hasDefinition, splitPhrase } from './segments';
import { hasTerm, isCapitalized, isValidWord, removeDecoration, splitTokens } from './tokens';
import type { ParsedLine, Segment } from './types';
import { FUNCTION_WORDS, INSTRUCTION_WORDS } from './vocabulary';

/** Matches `Spelling words`, `Week 3:` and `This week's words are` before the first word. */
const INTRODUCTION =
  /^(?:[^:]{1,40}:|.{0,40}\b(?:words|spellings)(?: this week)? are|spelling words|week \d+) /i;
const LIST_REFERENCE = /\b(?:words|spellings?|list|test|homework)\b/i;
/** Matches `Challenge Words` or `RED GROUP` before the words of a flattened PDF. */
const INLINE_TITLE = /(?: Words|[A-Z]{2}) [a-z]/;
const MIN_ROW_LENGTH = 3;

type TypedRow = { line: ParsedLine; introduction: string; tokens: string[] };

/**
 * A phone keyboard capitalizes `They said friend because`, so that it resembles a sentence. Such a
 * line is a row of words if the paste contains no other list. Returns `undefined` otherwise.
 */
export function splitTypedRows(lines: ParsedLine[]): ParsedLine[] | undefined {
  const rows = omitRemarks(lines.flatMap((line) => parseTypedRow(line) ?? []));
  const fullRowLines = new Set(
    rows.filter(({ tokens }) => tokens.length >= MIN_ROW_LENGTH).map(({ line }) => line),
  );
  const hasOtherWords = lines.some(
    (line) => hasDefinition(line) || (getWords(line).length > 0 && !fullRowLines.has(line)),
  );
  const hasLowercaseRows = lines.length > 1 && lines.some(hasLowercasePhrase);
  if (fullRowLines.size === 0 || hasOtherWords || hasLowercaseRows) return undefined;

  const segmentsByLine = new Map(rows.map((row) => [row.line, createSegments(row)]));
  return lines.map((line) => ({ ...line, segments: segmentsByLine.get(line) ?? line.segments }));
}

function hasLowercasePhrase({ segments }: ParsedLine): boolean {
  return segments.some(({ type, text }) => type === 'phrase' && !isCapitalized(text));
}

function parseTypedRow(line: ParsedLine): TypedRow | undefined {
  const [text] = line.cells;
  if (!text || line.cells.length > 1 || line.hasMarker) return undefined;
  const introduction = INTRODUCTION.exec(text)?.[0] ?? '';
  const rowText = text.slice(introduction.length);
  const tokens = splitTokens(rowText).map(removeDecoration);
  const isRow = tokens.every(isValidWord) && !isSentence(rowText) && !INLINE_TITLE.test(rowText);
  return isRow ? { line, introduction: introduction.trim(), tokens } : undefined;
}

/** A double space types a full stop, so a full stop alone does not make `text` a sentence. */
function isSentence(text: string): boolean {
  const tokens = splitTokens(text);
  const [firstToken = ''] = tokens;
  if (!text.includes('.') || firstToken.endsWith('.')) return false;
  return hasTerm(firstToken, INSTRUCTION_WORDS) || hasFunctionWordBesidesAnd(tokens);
}

/** Among several rows, `Here are the spellings` and `Good luck` are remarks about the list. */
function omitRemarks(rows: TypedRow[]): TypedRow[] {
  if (rows.length === 1) return rows;
  return rows.filter(
    ({ tokens }) =>
      !LIST_REFERENCE.test(tokens.join(' ')) && !hasTerm(tokens[0] ?? '', INSTRUCTION_WORDS),
  );
}

/** Before the last word, `and` is a conjunction, unless the row has other sight words. */
function createSegments({ introduction, tokens }: TypedRow): Segment[] {
  const hasConjunction = tokens.at(-2) === 'and' && !hasFunctionWordBesidesAnd(tokens);
  const words = hasConjunction ? tokens.filter((token) => token !== 'and') : tokens;
  return [
    { type: 'label', text: hasConjunction ? `${introduction} and` : introduction },
    ...splitPhrase({ type: 'phrase', text: words.join(' ') }),
  ];
}

function hasFunctionWordBesidesAnd(tokens: string[]): boolean {
  return tokens.some((token) => token !== 'and' && hasTerm(token, FUNCTION_WORDS));
}
