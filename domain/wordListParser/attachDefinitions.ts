import { countRepeatedFunctionWords } from './classifyText';
import { isPartOfSpeech } from './parseItem';
import { MAX_SYNONYM_COUNT } from './parseSeparatedText';
import { createDefinedWord, getWords, hasDefinition, isLabelLine } from './segments';
import { hasTerm, isCapitalized, isValidWord } from './tokens';
import type { ParsedLine, Segment } from './types';
import { FUNCTION_WORDS, HEADING_WORDS } from './vocabulary';

/** Matches `rapid,very fast` and `"gentle","soft, kind"`. */
const CSV_ENTRY = /^("?[\p{L}'-]+"?)[,;] ?("[^" ]* [^"]*"|[^\s",;]+ [^"]*)$/u;
const CSV_ROW = /^([^,;]+)[,;](.*)$/;
/** Matches `droop to hang down`. */
const SPACED_ENTRY = /^(\p{Ll}[\p{L}'-]*) (.+)$/u;
/** The share of lines that must have a layout for it to apply to the whole paste. */
const MIN_LAYOUT_RATIO = 0.6;
const MIN_GLOSSARY_ENTRY_COUNT = 3;

/** Where most two-column lines are flashcards, `rapid<tab>fast` is one too. */
export function attachColumnDefinitions(lines: ParsedLine[]): ParsedLine[] {
  const pairs = lines.filter((line) => line.cells.length === 2 && getWords(line).length > 0);
  const flashcardCount = pairs.filter(hasDefinition).length;
  if (flashcardCount * 2 < pairs.length) return lines;

  const pairsWithoutDefinition = new Set(
    pairs.filter((line) => !hasDefinition(line) && line.segments[1]?.type !== 'prose'),
  );
  return lines.map((line) =>
    pairsWithoutDefinition.has(line) ? defineLine(line, line.cells[0], line.cells[1]) : line,
  );
}

/** Reads a glossary, in which the lines below each word are its definition or its sentence. */
export function attachNextLineDefinitions(lines: ParsedLine[]): ParsedLine[] {
  const entries = groupGlossaryEntries(lines);
  const bodyCount = entries.filter(({ body }) => body.length > 0).length;
  const describedCount = entries.filter(({ body }) => body.some(isDescription)).length;
  const isGlossary =
    bodyCount >= entries.length * MIN_LAYOUT_RATIO &&
    describedCount >= Math.max(MIN_GLOSSARY_ENTRY_COUNT, bodyCount / 2);
  if (!isGlossary) return lines;

  const revisedLines = new Map<ParsedLine, ParsedLine[]>();
  for (const { headword, body } of entries) {
    for (const line of body) revisedLines.set(line, [{ ...line, segments: [] }]);
    const definitionLine = body.find((line) => !isPartOfSpeech(getText(line)));
    if (!definitionLine) continue;
    const definition = getText(definitionLine);
    const segments = headword.segments.map((segment) => ({ ...segment, definition }));
    revisedLines.set(headword, [{ ...headword, segments }]);
    revisedLines.set(definitionLine, []);
  }
  return lines.flatMap((line) => revisedLines.get(line) ?? [line]);
}

/** Reads lines in which only a comma or a space separates the word from its definition. */
export function attachInlineDefinitions(lines: ParsedLine[]): ParsedLine[] {
  const candidates = lines.filter((line) => !isLabelLine(line) && !hasDefinition(line));
  const csvLines = candidates.filter((line) => CSV_ENTRY.test(getText(line)));
  if (csvLines.length >= Math.max(2, candidates.length * MIN_LAYOUT_RATIO)) {
    return splitEntries(lines, new Set(candidates), CSV_ROW);
  }

  const textLines = candidates.filter((line) => line.segments.some(isRunningText));
  const spacedLines = textLines.filter((line) => SPACED_ENTRY.test(getText(line)));
  const definitions = spacedLines.map(getText).filter(isSpacedDefinition);
  const isGlossary =
    definitions.length >= Math.max(MIN_GLOSSARY_ENTRY_COUNT, textLines.length * MIN_LAYOUT_RATIO) &&
    countRepeatedFunctionWords(definitions.join(' ')) >= definitions.length / 3;
  return isGlossary ? splitEntries(lines, new Set(spacedLines), SPACED_ENTRY) : lines;
}

type GlossaryEntry = { headword: ParsedLine; body: ParsedLine[] };

/** Groups each one-word line with the lines below it, up to the next such line or heading. */
function groupGlossaryEntries(lines: ParsedLine[]): GlossaryEntry[] {
  const entries: GlossaryEntry[] = [];
  let entry: GlossaryEntry | undefined;
  for (const line of lines) {
    if (isHeadword(line)) {
      entry = { headword: line, body: [] };
      entries.push(entry);
    } else if (endsGlossaryEntry(line)) {
      entry = undefined;
    } else {
      entry?.body.push(line);
    }
  }
  return entries;
}

function endsGlossaryEntry(line: ParsedLine): boolean {
  const isHeading = line.cells.length === 0 || line.segments[0]?.type === 'label';
  return isHeading || hasDefinition(line) || getWords(line).length > MAX_SYNONYM_COUNT;
}

function isHeadword(line: ParsedLine): boolean {
  const [word, ...otherSegments] = line.segments;
  const text = getText(line);
  return (
    word?.type === 'word' &&
    !word.definition &&
    isValidWord(word.text) &&
    !isPartOfSpeech(text) &&
    (line.hasMarker || !isCapitalized(text) || !hasTerm(text, HEADING_WORDS)) &&
    otherSegments.every(({ type }) => type === 'label')
  );
}

/** A row of sight words has function words too, so only prose counts as evidence of a glossary. */
function isDescription(line: ParsedLine): boolean {
  return line.segments.some(
    ({ type, text }) => type === 'prose' || /^(?:to|an?|very|not) \w| (?:to|of|or) \w/.test(text),
  );
}

function isRunningText({ type, text }: Segment): boolean {
  return type !== 'label' && text.includes(' ');
}

/** Excludes the lines of a wrapped paragraph, which start anywhere and span sentences. */
function isSpacedDefinition(text: string): boolean {
  const [, word = '', definition = ''] = SPACED_ENTRY.exec(text) ?? [];
  return (
    !FUNCTION_WORDS.has(word) && hasTerm(definition, FUNCTION_WORDS) && !/\. [A-Z]/.test(definition)
  );
}

function splitEntries(
  lines: ParsedLine[],
  entries: Set<ParsedLine>,
  pattern: RegExp,
): ParsedLine[] {
  return lines.map((line) => {
    const match = entries.has(line) ? pattern.exec(getText(line)) : null;
    return match ? defineLine(line, match[1], match[2]) : line;
  });
}

function defineLine(line: ParsedLine, item = '', definition = ''): ParsedLine {
  return { ...line, segments: createDefinedWord(item, definition) ?? line.segments };
}

function getText(line: ParsedLine): string {
  return line.cells.join(' ');
}
