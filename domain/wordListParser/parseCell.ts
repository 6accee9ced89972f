import { isPartOfSpeech } from './parseItem';
import { parseItemList } from './parseItemList';
import { parseSeparatedText } from './parseSeparatedText';
import { createDefinedWord } from './segments';
import { extractTerms, isCapitalized } from './tokens';
import type { Segment } from './types';

const SENTENCE_BOUNDARY = /([a-z)][.!?]) (?=[A-Z])/g;
/** Matches `words this week are: rain,` in a paragraph. */
const LIST_INTRODUCTION =
  /\b(?:words|spellings|list|bonus|challenge)\b[^.:]{0,40}(?::| are| include) [\w'-]+,/i;
/** Matches a section title in the middle of a flattened list, unless a sentence continues it. */
const INLINE_LABEL =
  /(^|\b[a-z]{1,30}[.,]? )((?:Spelling|Basic|Review|Challenge|Bonus|Sight|Tricky|Vocabulary)(?: Words:?| words:|:)) (?!(?:for|with|are|will|to|in|of|from|this|and) )(?=[a-z])/g;
/** These two match `cat - a pet; hen - a bird`, a glossary flattened to one line. */
const GLOSSARY_START = /^[a-z]{1,30} [-–] /;
const NEXT_GLOSSARY_ENTRY = /[,;.] (?=[a-z]{1,30} [-–] )/g;
/** Matches `meadow (n.) a field` and `meadow n. a field`. */
const DICTIONARY_ENTRY =
  /^(\S+(?: [/[(][^ ]+[/\])])?) (\([^()]+\)|[a-z]+\.|noun|verb|adjective|adverb) (\w.*)$/;
/** Matches `rain The rain fell.` and `rain. The rain fell.` */
const DICTATION_ENTRY = /^([^\s:,;]+) (["“]?[A-Z].* .*)$/;

/** Reads one column of a line, which may hold several labeled lists within a paragraph. */
export function parseCell(cell: string, hasMarker: boolean): Segment[] {
  const entry = parseDictionaryEntry(cell) ?? parseDictationEntry(cell, hasMarker);
  if (entry) return entry;
  return splitSections(cell).flatMap(
    (section) => parseSeparatedText(section, hasMarker) ?? parseItemList(section),
  );
}

function splitSections(cell: string): string[] {
  const text = LIST_INTRODUCTION.test(cell) ? cell.replace(SENTENCE_BOUNDARY, '$1\n') : cell;
  return text
    .replace(
      INLINE_LABEL,
      (_, prefix: string, label: string) => `${prefix}\n${label.replace(':', '')}: `,
    )
    .replace(NEXT_GLOSSARY_ENTRY, (match) => (GLOSSARY_START.test(cell) ? '\n' : match))
    .split('\n')
    .map((section) => section.trim())
    .filter((section) => section !== '');
}

function parseDictionaryEntry(cell: string): Segment[] | undefined {
  const [, item = '', partOfSpeech = '', definition = ''] = DICTIONARY_ENTRY.exec(cell) ?? [];
  return isPartOfSpeech(partOfSpeech)
    ? createDefinedWord(item.replace(/[:,]$/, ''), definition)
    : undefined;
}

function parseDictationEntry(cell: string, hasMarker: boolean): Segment[] | undefined {
  const [, item = '', sentence = ''] = DICTATION_ENTRY.exec(cell) ?? [];
  const [word = ''] = extractTerms(item);
  const isEntry = (hasMarker || !isCapitalized(item)) && extractTerms(sentence).includes(word);
  return isEntry && /[.!?]/.test(sentence) ? createDefinedWord(item, sentence) : undefined;
}
