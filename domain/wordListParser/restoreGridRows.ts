import { isCapitalized, isValidWord, splitTokensOutsideBrackets } from './tokens';
import type { ParsedLine } from './types';

/**
 * A grid row such as `children of on or` resembles a sentence or a heading. It is a row again if it
 * has as many columns as the row beside it.
 */
export function restoreGridRows(lines: ParsedLine[]): ParsedLine[] {
  return lines.map((line, index) => {
    const [segment] = line.segments;
    if (!segment || segment.type === 'word' || line.segments.length > 1) return line;
    const tokens = splitTokensOutsideBrackets(segment.text);
    if (!tokens.flatMap((token) => token.split('/')).every(isValidWord)) return line;

    const matchesPreviousRow = countColumns(lines[index - 1]) === tokens.length;
    const matchesNextRow = countColumns(lines[index + 1]) === tokens.length;
    const isRow = isCapitalized(segment.text)
      ? matchesPreviousRow && matchesNextRow && !/ (?:words|list)$/i.test(segment.text)
      : matchesPreviousRow || matchesNextRow;
    return isRow ? { ...line, segments: [{ type: 'phrase', text: segment.text }] } : line;
  });
}

function countColumns(line: ParsedLine | undefined): number | undefined {
  const segment = line?.segments[0];
  if (segment?.type !== 'phrase') return undefined;
  return splitTokensOutsideBrackets(segment.text).length;
}
