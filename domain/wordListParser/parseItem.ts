import {
  BRACKETED_TEXT,
  extractTerms,
  hasLetter,
  isValidWord,
  removeBracketedText,
  removeDecoration,
  splitTokens,
} from './tokens';
import type { Segment } from './types';
import { PARTS_OF_SPEECH, SUFFIXES } from './vocabulary';

const WORD_WITH_BRACKETS = /^([^\s()]+)( ?)\(([^()]+)\)$/;
const BRACKETS_INSIDE_WORD = /^[^\s)]*\)\p{L}+$/u;
const BRACKETED_PREFIX = /^\((?:un|re|dis|mis|pre|i[lmnr])\)(\p{L}+)$/u;
const WORD_SUM = /^[a-z]+ \+ -?[a-z]+$/;
/** Matches the phonics notations `-tion`, `un-`, `/sh/` and `a_e`. */
const PHONICS_NOTATION = /^(?:[-–][a-z]{1,5}|[a-z]{1,5}[-–]|\/[^/]+\/.*|[aeiou][_-]e)$/i;
const NOT_APPLICABLE = /^n\/a$/i;
const WEB_ADDRESS = /:\/\/|^www\.|\w@\w+\.|\.(?:com|org|net|edu|uk|pdf)\b/i;

/** Reads one list item with its annotations. Returns `undefined` if `item` is several words. */
export function parseItem(item: string): Segment[] | undefined {
  const text = removeDecoration(item);
  const stem = BRACKETED_PREFIX.exec(text)?.[1];
  if (stem) return createStemRows(stem, text);
  if (BRACKETS_INSIDE_WORD.test(text) || WORD_SUM.test(text)) return [{ type: 'word', text }];
  const suffixSegments = parseBracketedSuffix(text);
  if (suffixSegments) return suffixSegments;

  const word = removeDecoration(removeBracketedText(text));
  if (!hasLetter(word) || NOT_APPLICABLE.test(word)) return [{ type: 'label', text: item }];
  const segments = parseVariantSpellings(word) ?? parseSlashedWords(word) ?? parseToken(word);
  return segments && [...segments, ...extractHints(text)];
}

function parseBracketedSuffix(text: string): Segment[] | undefined {
  const [, stem = '', gap, suffixText = ''] = WORD_WITH_BRACKETS.exec(text) ?? [];
  const terms = extractTerms(suffixText);
  if (!isValidWord(stem) || isPartOfSpeech(suffixText) || terms.length === 0) return undefined;
  const isSuffix =
    suffixText.startsWith('-') ||
    (gap === '' && terms.length === 1) ||
    terms.every((term) => SUFFIXES.has(term));
  return isSuffix ? createStemRows(stem, text) : undefined;
}

/** `hope(ing)` gives `hope` and a row to complete, because joining may change the spelling. */
function createStemRows(stem: string, text: string): Segment[] {
  return [
    { type: 'word', text: stem },
    { type: 'word', text },
  ];
}

/** `gray or grey` gives its first spelling, and `pear or lime` gives both words. */
function parseVariantSpellings(text: string): Segment[] | undefined {
  const [word = '', ...alternatives] = text.split(/ or /i).map(removeDecoration);
  if (alternatives.length === 0 || !isValidWord(word)) return undefined;
  // Study lists reserve the uppercase `OR` for variants.
  const hasVariantMark = text.includes(' OR ') && word !== word.toUpperCase();
  if (!alternatives.every((alternative) => splitTokens(alternative).length === 1)) return undefined;
  return [
    { type: 'word', text: word },
    ...alternatives.map((alternative): Segment => ({
      type: hasVariantMark || isSimilarSpelling(word, alternative) ? 'label' : 'word',
      text: alternative,
    })),
  ];
}

function isSimilarSpelling(word: string, otherWord: string): boolean {
  return word[0] === otherWord[0] || word.slice(-4) === otherWord.slice(-4);
}

function parseSlashedWords(text: string): Segment[] | undefined {
  const words = text.split(/[/→]|-?>| & /).map(removeDecoration);
  if (words.length < 2 || !words.every(isValidWord)) return undefined;
  return words.map((word, index) => ({
    type: 'word',
    text: index > 0 && SUFFIXES.has(word) ? `${words[0]}(${word})` : word,
  }));
}

function parseToken(text: string): Segment[] | undefined {
  if (text.includes(' ')) return undefined;
  const isLabel = PHONICS_NOTATION.test(text) || WEB_ADDRESS.test(text);
  return [{ type: isLabel ? 'label' : 'word', text }];
}

function extractHints(text: string): Segment[] {
  return (text.match(BRACKETED_TEXT) ?? [])
    .filter((hint) => hasLetter(hint) && !isPartOfSpeech(hint))
    .map((hint) => ({ type: 'label', text: hint }));
}

export function isPartOfSpeech(text: string): boolean {
  const terms = extractTerms(text).filter((term) => term !== 'or');
  return terms.length > 0 && terms.every((term) => PARTS_OF_SPEECH.has(term));
}
