import { isSharedTitleLine } from '../wordListText';
import { cleanLine } from './cleanLine';
import { parseLine } from './parseLine';
import { parseTableHeader, parseTableRow, type TableHeader } from './parseTable';
import { createLine } from './segments';
import type { ParsedLine } from './types';

const ATTACHED_DASH = /^\s*[-–](?=\p{L}[^,]*$)/u;
const METADATA_FIELD = /^(?!words:)\w+:/;

/** Parses each line on its own, or by the columns of the table header above it. */
export function parseLines(sources: string[]): ParsedLine[] {
  const texts = separateDashBullets(sources.map(cleanLine));
  const frontMatterLineCount = countFrontMatterLines(sources);
  let tableHeader: TableHeader | undefined;

  return sources.map((source, index) => {
    const text = texts[index] ?? '';
    const isMetadata = index < frontMatterLineCount && METADATA_FIELD.test(source);
    if (isMetadata || isSharedTitleLine(source.trim())) return createLine(source, []);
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

/** Counts the lines of the YAML block that starts a Markdown file, without its closing `---`. */
function countFrontMatterLines(sources: string[]): number {
  const isFence = (source = '') => source.trim() === '---';
  return isFence(sources[0]) ? sources.slice(1).findIndex(isFence) + 1 : 0;
}

/** A dash that touches its word is a bullet on adjacent lines, and a suffix (`-ing`) elsewhere. */
function separateDashBullets(texts: string[]): string[] {
  const hasDash = texts.map((text) => ATTACHED_DASH.test(text));
  return texts.map((text, index) =>
    hasDash[index - 1] || hasDash[index + 1] ? text.replace(ATTACHED_DASH, '- ') : text,
  );
}
