import { normalizeAnswer } from '../answerCheck';
import { markLetterNameWords, removeFillers } from './ambiguousTokens';
import { hasTokenType, joinLetters, tokenizeTranscript, type Token } from './tokenizer';
import type { ParsedTranscript, SpeechInterpretation } from './types';

/** One letter before the word is an article or a hesitation: "a cat", "oh, cat". */
const MIN_LETTERS_BEFORE_WORD = 2;

/** Converts one transcript to the letters that it spells. The whole word is not a spelling. */
export function parseTranscript(text: string, expectedWord: string): ParsedTranscript {
  const { type, letters } = interpretTranscript(text, expectedWord, '');
  if (type === 'letters') return { type, letters };
  return type === 'repeat' ? { type } : { type: 'unrecognized' };
}

export function interpretTranscript(
  text: string,
  expectedWord: string,
  prefixLetters: string,
): SpeechInterpretation {
  const spelling = normalizeAnswer(expectedWord);
  const tokens = tokenizeTranscript(text, expectedWord);
  if (prefixLetters) tokens.unshift({ type: 'letters', words: [], letters: prefixLetters });

  return interpretTokens(markLetterNameWords(removeFillers(tokens, spelling), spelling), spelling);
}

function interpretTokens(tokens: Token[], spelling: string): SpeechInterpretation {
  if (tokens.length === 0) return { type: 'empty', letters: '', isFinished: false };

  const isOnlyRepeat = tokens.every((token) => token.words[0] === 'repeat');
  if (isOnlyRepeat || hasTokenType(tokens, 'repeat'))
    return { type: 'repeat', letters: '', isFinished: false };

  const types = tokens.map((token) => token.type);
  if (types.includes('unknown')) {
    const letters = joinLetters(tokens.slice(0, types.indexOf('unknown')));
    return { type: 'unknownToken', letters, isFinished: false };
  }

  const letters = joinLetters(tokens);
  if (!/[a-z]/.test(letters)) {
    return { type: types.includes('word') ? 'wholeWord' : 'empty', letters: '', isFinished: false };
  }

  const isFinished = types[types.length - 1] === 'word';
  const hasTooFewLetters = letters.length < Math.min(MIN_LETTERS_BEFORE_WORD, spelling.length);
  const hasWordBetweenLetters = types
    .slice(types.indexOf('letters'), types.lastIndexOf('letters'))
    .includes('word');
  if (hasWordBetweenLetters || (isFinished && hasTooFewLetters)) {
    return { type: 'wholeWord', letters: '', isFinished: false };
  }
  return { type: 'letters', letters, isFinished };
}
