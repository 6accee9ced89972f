import { classifyText } from './classifyText';
import { parseItem } from './parseItem';
import { parseItemList } from './parseItemList';
import { splitPhrase } from './resolvePhrases';
import {
  countTerms,
  isCapitalized,
  maskBracketedText,
  removeBracketedText,
  splitItems,
  splitTokens,
} from './tokens';
import type { Segment } from './types';
import { LIST_LABEL_WORDS, METADATA_WORDS } from './vocabulary';

const SEPARATOR = /:(?!\/\/)|[-–] | – ?|—|=/;

/** Reads a cell as `label: words`, as `word - definition`, or as a list of items. */
export function parseCell(cell: string, hasMarker: boolean): Segment[] {
  const match = SEPARATOR.exec(maskBracketedText(cell));
  if (!match) return parseItemList(cell);
  const head = cell.slice(0, match.index).trim();
  const tail = cell.slice(match.index + match[0].length).trim();
  const [headword, ...annotations] = parseItem(head) ?? [];
  const tailSegments = parseItemList(tail);
  const isColon = match[0] === ':';
  const isTailList = splitItems(tail).length > 1 && splitItems(tail).every(parseItem);
  const isListLabel = countTerms(head, LIST_LABEL_WORDS) > 0;
  const isMetadataLabel = !isListLabel && countTerms(head, METADATA_WORDS) > 0;
  const isKnownLabel = !hasMarker && isCapitalized(head) && (isListLabel || isMetadataLabel);

  if (headword?.type === 'word' && tail !== '' && !isKnownLabel && !(isColon && isTailList)) {
    return [{ ...headword, definition: tail }, ...annotations];
  }
  const isShortPhrase =
    splitTokens(removeBracketedText(head)).length === 2 && classifyText(head) === 'phrase';
  if (isShortPhrase && tail !== '' && !isTailList && (hasMarker || !isCapitalized(head))) {
    return [{ type: 'word', text: head, definition: tail }];
  }
  if (isMetadataLabel || (!isColon && !isTailList)) return [{ type: 'label', text: cell }];
  return [{ type: 'label', text: head }, ...tailSegments.flatMap(splitPhrase)];
}
