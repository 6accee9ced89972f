import { extractWordRuns } from './extractWordRuns';
import { parseDictationEntry, parseDictionaryEntries } from './parseEntry';
import { parseItemList } from './parseItemList';
import { parseSeparatedText } from './parseSeparatedText';
import type { Segment } from './types';

const SENTENCE_BOUNDARY = /([a-z)][.!?]) (?=[A-Z])/g;
/** Matches `words this week are: rain,` in a paragraph. */
const LIST_INTRODUCTION =
  /\b(?:words|spellings|list|bonus|challenge)\b[^.:]{0,40}(?::| are| include) [\w'-]+,/i;
/** Matches a label with a colon in the middle of a flattened list. */
const INLINE_LABEL =
  /(\b[a-z]{1,30}[.,)]? )(?=[A-Z])((?:[A-Z][a-z-]{1,15} |\d{1,2} ){0,3}(?:[Ww]ords?|Examples|Bonus|Challenge|Review|Vocabulary):)/g;
/** Matches a title without a colon before its words, unless a sentence continues it. */
const INLINE_TITLE =
  /(^|\b[a-z]{1,30} )((?:Spelling|Basic|Review|Challenge|Bonus|Sight|Tricky|Vocabulary) Words) (?!(?:for|with|are|will|to|in|of|from|this|and) )(?=[a-z])/g;
/** Matches a labeled run of lowercase words, up to the capital that starts the next heading. */
const LABELED_RUN =
  /\b(?:[Ww]ords|Examples): (?:[a-z'*-]{1,30},? ){2,40}[a-z'*-]{1,30} (?=[A-Z][a-z]+ )/g;
/** These two match `cat - a pet; hen - a bird`, a glossary flattened to one line. */
const GLOSSARY_START = /^[a-z]{1,30} [-–] /;
const NEXT_GLOSSARY_ENTRY = /[,;.] (?=[a-z]{1,30} [-–] )/g;

/** Reads one column of a line, which may hold several labeled lists within a paragraph. */
export function parseCell(cell: string, hasMarker: boolean): Segment[] {
  const entry = parseDictionaryEntries(cell) ?? parseDictationEntry(cell, hasMarker);
  if (entry) return entry;
  return splitSections(cell)
    .flatMap((section) => parseSeparatedText(section, hasMarker) ?? parseItemList(section))
    .flatMap(extractWordRuns);
}

function splitSections(cell: string): string[] {
  const text = LIST_INTRODUCTION.test(cell) ? cell.replace(SENTENCE_BOUNDARY, '$1\n') : cell;
  const isFlattenedPage = cell.indexOf(':') !== cell.lastIndexOf(':');
  return text
    .replace(INLINE_LABEL, '$1\n$2')
    .replace(INLINE_TITLE, '$1\n$2: ')
    .replace(LABELED_RUN, (match) => (isFlattenedPage ? `${match}\n` : match))
    .replace(NEXT_GLOSSARY_ENTRY, (match) => (GLOSSARY_START.test(cell) ? '\n' : match))
    .split('\n')
    .map((section) => section.trim())
    .filter((section) => section !== '');
}
