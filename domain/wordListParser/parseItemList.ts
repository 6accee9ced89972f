import { classifyText } from './classifyText';
import { parseItem } from './parseItem';
import { splitItems } from './tokens';
import type { Segment } from './types';

const FINAL_CONJUNCTION = /^(?:(\S+) )?(?:and|&) (\S+)$/;
/** Matches `Our words are planet`, the first item of a list that has no colon. */
const INTRODUCTION = /^(.* (?:are|include|will be)) (\S+)$/;

/** Reads `text` as one item, as items between commas or semicolons, or as other text. */
export function parseItemList(text: string): Segment[] {
  const items = splitItems(text);
  if (items.length <= 1) {
    const item = items[0] ?? text;
    return parseItem(item) ?? [{ type: classifyText(item), text: item }];
  }

  const listItems = splitFinalConjunction(splitIntroduction(items));
  const segments = listItems.flatMap((item) => parseItem(item) ?? [parseMultiWordItem(item)]);
  const proseCount = segments.filter(({ type }) => type === 'prose').length;
  const singleWordCount = listItems.filter((item) => parseItem(item)?.[0]?.type === 'word').length;
  if (proseCount > 0 && singleWordCount < proseCount * 3) return [{ type: 'prose', text }];
  return segments;
}

/** Between commas, `ice cream` is one item, so it becomes one flagged row. */
function parseMultiWordItem(text: string): Segment {
  const type = classifyText(text);
  return { type: type === 'phrase' ? 'word' : type, text };
}

function splitIntroduction(items: string[]): string[] {
  const match = INTRODUCTION.exec(items[0] ?? '');
  return match ? [...match.slice(1), ...items.slice(1)] : items;
}

function splitFinalConjunction(items: string[]): string[] {
  const match = FINAL_CONJUNCTION.exec(items.at(-1) ?? '');
  return match ? [...items.slice(0, -1), ...match.slice(1).filter(Boolean)] : items;
}
