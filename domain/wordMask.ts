import { isCorrectAnswer, normalizeAnswer } from './answerCheck';
import { normalizeText } from './spelling';

/** The same for every word, so that it does not reveal the length. */
export const WORD_MASK = '_____';

const TOKEN_PATTERN = /\p{L}+(?:['’-]\p{L}+)*/gu;
const INFLECTION_ENDING = /^(?:.?(?:s|es|d|ed|n|en|ne|ing|er|est|ly|ful|ness)|n?'.*)$/;
const MIN_SUBSTRING_LENGTH = 3;

function isInflectionOf(token: string, base: string): boolean {
  const changedStem = base.length > 2 ? base.replace(/(?:ie|fe|[efy])$/, '') : base;
  return [base, changedStem].some(
    (stem) => token.startsWith(stem) && INFLECTION_ENDING.test(token.slice(stem.length)),
  );
}

function revealsWord(token: string, word: string): boolean {
  if (token === word || token.split(/['-]/).includes(word)) return true;
  if (word.length >= MIN_SUBSTRING_LENGTH && token.includes(word)) return true;
  if (token.length >= MIN_SUBSTRING_LENGTH && word.split('-').includes(token)) return true;
  if (token.length > MIN_SUBSTRING_LENGTH && isInflectionOf(word, token)) return true;
  return word.length > 1 && isInflectionOf(token, word);
}

/** Replaces `word`, its inflections, its hyphenated parts and the words that contain it. */
export function maskWord(text: string, word: string): string {
  const normalizedWord = normalizeAnswer(word).replace(/^['-]+|['-]+$/g, '');
  return normalizeText(text).replace(TOKEN_PATTERN, (token) =>
    revealsWord(normalizeAnswer(token), normalizedWord) ? WORD_MASK : token,
  );
}

/** Returns `alternative` if `label` shows `word`, as "Hear it again" shows "again". */
export function chooseLabel(label: string, alternative: string, word: string): string {
  return label.split(' ').some((token) => isCorrectAnswer(token, word)) ? alternative : label;
}
