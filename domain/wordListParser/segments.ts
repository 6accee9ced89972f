import { parseItem } from './parseItem';
import { unquoteField, VARIANT_SPELLING } from './tokens';
import type { ParsedLine, Segment } from './types';

/** Matches `color or colour`, whose first three letters agree. */
const SIMILAR_VARIANTS = /([a-z]{3})\S{1,29} or \*?\1\S+/;
/** A token with the bracketed text that follows it, as in `equip (-ped, -ment)`. */
const ANNOTATED_TOKEN = /[^\s(]+(?: ?\([^()]*\)\S*)?/;
const ROW_ITEM = new RegExp(
  `${SIMILAR_VARIANTS.source}|${ANNOTATED_TOKEN.source}(?:${VARIANT_SPELLING.source})*|\\S+`,
  'g',
);

export function createLine(source: string, segments: Segment[]): ParsedLine {
  return { source, cells: [], segments, hasMarker: false };
}

export function getWords(line: ParsedLine | undefined): Segment[] {
  return line?.segments.filter(({ type }) => type === 'word') ?? [];
}

export function hasDefinition(line: ParsedLine | undefined): boolean {
  return getWords(line).some(({ definition }) => definition);
}

export function isLabelLine(line: ParsedLine): boolean {
  return line.segments.every(({ type }) => type === 'label');
}

/** Splits a `phrase` segment into its words. Other segments are returned unchanged. */
export function splitPhrase(segment: Segment): Segment[] {
  if (segment.type !== 'phrase') return [segment];
  return (segment.text.match(ROW_ITEM) ?? []).flatMap(
    (token) => parseItem(token) ?? [{ type: 'word', text: token }],
  );
}

/** Gives `definition` to the word in `item`. Returns `undefined` if `item` is not a word. */
export function createDefinedWord(item: string, definition: string): Segment[] | undefined {
  const [headword, ...annotations] = parseItem(item) ?? [];
  if (headword?.type !== 'word') return undefined;
  return [{ ...headword, definition: unquoteField(definition) }, ...annotations];
}
