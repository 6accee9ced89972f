import { classifyText } from './classifyText';
import { parseItem } from './parseItem';
import { hasLetter, hasTerm, isCapitalized, splitItems, splitTokens } from './tokens';
import type { Segment } from './types';
import { FUNCTION_WORDS } from './vocabulary';

const FINAL_CONJUNCTION = /^(?:(\S+) )?(?:and|&) (\S+)$/;
/** Matches `Our words are planet`, the first item of a list that has no colon. */
const INTRODUCTION =
  /^(.*\b(?:are|include|will be|such as|e\.g\.|[Ww]ords|(?:Week|Unit|List) \d+)) (\S+)$/;
/** Matches `page. jam`, where a full stop was typed for a comma. */
const MISTYPED_COMMA = /^([a-z]+)\. ([a-z]+)$/;
/** With fewer single words for each clause, the text is a sentence that has commas. */
const MIN_WORDS_PER_CLAUSE = 4;

/** Reads `text` as one item, as items between commas or semicolons, or as other text. */
export function parseItemList(text: string): Segment[] {
  const [firstItem = text, ...otherItems] = splitItems(text);
  if (otherItems.length === 0) {
    return parseItem(firstItem) ?? [{ type: classifyText(firstItem), text: firstItem }];
  }

  const [, introduction, firstWord = firstItem] = INTRODUCTION.exec(firstItem) ?? [];
  const segments = splitFinalConjunction([firstWord, ...otherItems])
    .flatMap((item) => MISTYPED_COMMA.exec(item)?.slice(1) ?? [item])
    .flatMap((item) => parseItem(item) ?? [parseMultiWordItem(item)]);
  if (!isList(segments)) return [{ type: 'prose', text }];
  return introduction ? [{ type: 'label', text: introduction }, ...segments] : segments;
}

/** Rejects sentences, and dates and titles such as `Friday, March 3`. */
function isList(segments: Segment[]): boolean {
  const words = segments.filter(({ type, text }) => type === 'word' && !text.includes(' '));
  const clauseCount = segments.filter(({ type }) => type === 'prose').length;
  const labels = segments.filter(({ type, text }) => type === 'label' && hasLetter(text.charAt(0)));
  const isTitle =
    labels.length > 0 &&
    labels.length >= words.length &&
    words.every(({ text }) => isCapitalized(text));
  return !isTitle && words.length >= clauseCount * MIN_WORDS_PER_CLAUSE;
}

/** Between commas, `ice cream` is one item, so it becomes one flagged row. */
function parseMultiWordItem(text: string): Segment {
  const type = classifyText(text);
  if (type !== 'phrase') return { type, text };
  const isClause = splitTokens(text).length > 3 && hasTerm(text, FUNCTION_WORDS);
  return { type: isClause ? 'prose' : 'word', text };
}

function splitFinalConjunction(items: string[]): string[] {
  const match = FINAL_CONJUNCTION.exec(items.at(-1) ?? '');
  return match ? [...items.slice(0, -1), ...match.slice(1).filter(Boolean)] : items;
}
