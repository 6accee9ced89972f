import { matchExpectedWord } from './expectedWord';
import { FILLER_PHRASES, LETTERS_BY_NAME, PUNCTUATION_BY_NAME } from './vocabulary';
import { splitWords } from './words';

export type Token = {
  /** `word` is the expected word, said as a whole. */
  type: 'letters' | 'word' | 'repeat' | 'filler' | 'unknown';
  /** The transcript's words that this token consumed. */
  words: string[];
  /** Empty unless `type` is `letters`. */
  letters: string;
};

// Recognisers attach a spoken apostrophe to adjacent letters ("t's"). "I'm" and "I'd" are words.
const LETTERS_WITH_APOSTROPHE = /^(?!i'[md]$)[a-z]?'[a-z]?$/;

export function tokenizeTranscript(text: string, expectedWord: string): Token[] {
  const tokens: Token[] = [];
  let words = splitWords(text);
  while (words.length > 0) {
    const token = readToken(words, expectedWord);
    tokens.push(token);
    words = words.slice(token.words.length);
  }
  return tokens;
}

export function joinLetters(tokens: Token[]): string {
  return tokens.map((token) => token.letters).join('');
}

export function hasTokenType(tokens: Token[], type: Token['type']): boolean {
  return tokens.some((token) => token.type === type);
}

function readToken(words: string[], expectedWord: string): Token {
  const [word = ''] = words;
  const wordCount = matchExpectedWord(words, expectedWord);
  const isLetterName = wordCount === 1 && LETTERS_BY_NAME.has(word);
  if (wordCount > 0 && !isLetterName) {
    return { type: 'word', words: words.slice(0, wordCount), letters: '' };
  }

  const filler = FILLER_PHRASES.find((phrase) =>
    phrase.every((part, index) => part === words[index]),
  );
  if (filler) return { type: 'filler', words: filler, letters: '' };
  // Skips the example word in "b as in boy".
  if (word === 'as' && words[1] === 'in') {
    return { type: 'filler', words: words.slice(0, 3), letters: '' };
  }
  if (word === 'repeat') return { type: 'repeat', words: [word], letters: '' };

  return readLetters(words) ?? { type: 'unknown', words: [word], letters: '' };
}

function readLetters([word = '', ...nextWords]: string[]): Token | undefined {
  if (word === 'double') {
    const token = readLetters(nextWords);
    if (token?.letters.length !== 1) return undefined;
    const letters = token.letters === 'u' ? 'w' : token.letters.repeat(2);
    return { type: 'letters', words: [word, ...token.words], letters };
  }

  const letters = LETTERS_WITH_APOSTROPHE.test(word)
    ? word
    : (LETTERS_BY_NAME.get(word) ?? PUNCTUATION_BY_NAME.get(word));
  return letters ? { type: 'letters', words: [word], letters } : undefined;
}
