import { isSharedTitleLine, parseSharedWordLine } from '../wordListText';
import { parseLine } from './parseLine';
import { parseTableHeader, parseTableRow, type TableHeader } from './parseTable';
import type { ParsedLine } from './types';

/** Parses each line in the format that the latest table header or shared-list title announces. */
export function parseLines(sources: string[]): ParsedLine[] {
  let tableHeader: TableHeader | undefined;
  let isSharedList = false;

  return sources.map((source): ParsedLine => {
    if (isSharedTitleLine(source.trim())) {
      isSharedList = true;
      return { source, segments: [], hasMarker: false };
    }
    const sharedWord = isSharedList ? parseSharedWordLine(source.trim()) : undefined;
    if (sharedWord) return { source, segments: [{ type: 'word', ...sharedWord }], hasMarker: true };

    const header = parseTableHeader(source);
    if (header) {
      tableHeader = header;
      return { source, segments: [], hasMarker: false };
    }
    const segments = tableHeader && parseTableRow(source, tableHeader);
    if (segments) return { source, segments, hasMarker: true };
    tableHeader = undefined;
    return parseLine(source);
  });
}
