import { parseItem } from './parseItem';
import { unquoteField } from './tokens';
import type { ParsedLine, Segment } from './types';

/** A token with the bracketed text that follows it, as in `equip (-ped, -ment)`. */
const ANNOTATED_TOKEN = /[^\s(]+(?: ?\([^()]*\)\S*)?|\S+/g;

export function getWords(line: ParsedLine | undefined): Segment[] {
  return line?.segments.filter(({ type }) => type === 'word') ?? [];
}

export function isLabelLine(line: ParsedLine | undefined): boolean {
  return line?.segments.every(({ type }) => type === 'label') ?? false;
}

/** Splits a `phrase` segment into its words. Other segments are returned unchanged. */
export function splitPhrase(segment: Segment): Segment[] {
  if (segment.type !== 'phrase') return [segment];
  return (segment.text.match(ANNOTATED_TOKEN) ?? []).flatMap(
    (token) => parseItem(token) ?? [{ type: 'word', text: token }],
  );
}

/** Gives `definition` to the word in `item`. Returns `undefined` if `item` is not a word. */
export function createDefinedWord(item: string, definition: string): Segment[] | undefined {
  const [headword, ...annotations] = parseItem(item) ?? [];
  if (headword?.type !== 'word') return undefined;
  return [{ ...headword, definition: unquoteField(definition) }, ...annotations];
}
