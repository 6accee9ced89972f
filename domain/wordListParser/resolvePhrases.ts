import { parseItem } from './parseItem';
import { splitTokens } from './tokens';
import type { ParsedLine, Segment } from './types';

/** A token with the bracketed text that follows it, as in `equip (-ped, -ment)`. */
const ANNOTATED_TOKEN = /[^\s(]+(?: ?\([^()]*\)\S*)?|\S+/g;

export function splitPhrase(segment: Segment): Segment[] {
  if (segment.type !== 'phrase') return [segment];
  return (segment.text.match(ANNOTATED_TOKEN) ?? []).flatMap(
    (token) => parseItem(token) ?? [{ type: 'word', text: token }],
  );
}

/** Decides whether each phrase is a row of words or one entry with a space, such as `ice cream`. */
export function resolvePhrases(lines: ParsedLine[]): ParsedLine[] {
  return lines.map((line) => ({
    ...line,
    segments: line.segments.flatMap((segment): Segment[] => {
      if (segment.type !== 'phrase') return [segment];
      if (splitTokens(segment.text).length > 2) return splitPhrase(segment);
      return [{ type: 'word', text: segment.text }];
    }),
  }));
}
