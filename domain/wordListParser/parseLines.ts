import { isSharedTitleLine, parseSharedWordLine } from '../wordListText';
import { cleanLine } from './cleanLine';
import { parseLine } from './parseLine';
import { parseTableHeader, parseTableRow, type TableHeader } from './parseTable';
import type { ParsedLine, Segment } from './types';

const ATTACHED_DASH = /^\s*[-–](?=\p{L}[^,]*$)/u;

/** Reads the text of `formatWordListText` verbatim. Returns `undefined` for any other text. */
export function parseSharedList([title = '', ...sources]: string[]): ParsedLine[] | undefined {
  if (!isSharedTitleLine(title.trim())) return undefined;
  const lines = [createLine(title, [])];
  for (const source of sources) {
    const word = parseSharedWordLine(source.trim());
    if (!word) return undefined;
    lines.push(createLine(source, [{ type: 'word', ...word }]));
  }
  return lines;
}

/** Parses each line on its own, or by the columns of the table header above it. */
export function parseLines(sources: string[]): ParsedLine[] {
  const texts = separateDashBullets(sources.map(cleanLine));
  let tableHeader: TableHeader | undefined;

  return sources.map((source, index) => {
    const text = texts[index] ?? '';
    if (isSharedTitleLine(source.trim())) return createLine(source, []);
    const header = parseTableHeader(text, texts[index + 1] ?? '');
    if (header) {
      tableHeader = header;
      return createLine(source, []);
    }
    const segments = tableHeader && parseTableRow(text, tableHeader);
    if (segments) return { ...createLine(source, segments), hasMarker: true };
    tableHeader = undefined;
    return { source, ...parseLine(text) };
  });
}

function createLine(source: string, segments: Segment[]): ParsedLine {
  return { source, cells: [], segments, hasMarker: false };
}

/** A dash that touches its word is a bullet on adjacent lines, and a suffix (`-ing`) elsewhere. */
function separateDashBullets(texts: string[]): string[] {
  const hasDash = texts.map((text) => ATTACHED_DASH.test(text));
  return texts.map((text, index) =>
    hasDash[index - 1] || hasDash[index + 1] ? text.replace(ATTACHED_DASH, '- ') : text,
  );
}
