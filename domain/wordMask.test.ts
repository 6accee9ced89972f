import { BUILT_IN_WORDS } from '@/data/builtInWords';

import { maskWord, WORD_MASK } from './wordMask';

it('masks every occurrence and keeps the other words', () => {
  expect(maskWord('Cat naps suit a cat.', 'cat')).toBe(`${WORD_MASK} naps suit a ${WORD_MASK}.`);
});

it.each([
  ['cat', 'cats'],
  ['cat', 'cat’s'],
  ['run', 'running'],
  ['hope', 'hoping'],
  ['carry', 'carried'],
  ['knife', 'knives'],
  ['go', 'goes'],
  ['jumped', 'jump'],
  ['sun', 'sunflower'],
  ['up', 'grown-up'],
  ['I', "I'm"],
  ["don't", 'don’t'],
  ['café', 'cafe'],
  ['naïve', 'nai\u0308ve'],
  ['because', 'be\u00ADcause'],
])('masks "%s" in the form "%s"', (word, form) => {
  expect(maskWord(form, word)).toBe(WORD_MASK);
});

it('masks a hyphenated word that is written with a space', () => {
  expect(maskWord('It is well known.', 'well-known')).toBe(`It is ${WORD_MASK} ${WORD_MASK}.`);
});

it('keeps words that only contain a short word', () => {
  expect(maskWord('That cat is at home.', 'at')).toBe(`That cat is ${WORD_MASK} home.`);
});

it('leaves no built-in spelling in its own definition or sentence', () => {
  const revealedWords = BUILT_IN_WORDS.filter(({ text, definition, sentence }) =>
    new RegExp(`\\b${text}\\b`, 'i').test(maskWord(`${definition} ${sentence}`, text)),
  );

  expect(revealedWords).toEqual([]);
});
