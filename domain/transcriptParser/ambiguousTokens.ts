import { joinLetters, type Token } from './tokenizer';
import { LETTERS_BY_NAME } from './vocabulary';

/**
 * Drops fillers. While letters are missing, a filler may be how the recogniser wrote them: "okay"
 * for "o, k", "er" for "e, r", "and" for "n". Dropping it would make a correct spelling wrong.
 */
export function removeFillers(tokens: Token[], spelling: string): Token[] {
  const expectedLetters = spelling.replace(/[^a-z]/g, '');
  const hasMissingLetters = joinLetters(tokens).length < expectedLetters.length;

  return tokens.flatMap((token, index): Token[] => {
    if (token.type !== 'filler') return [token];
    if (!hasMissingLetters) return [];

    const text = token.words.join('');
    const nextLetters = expectedLetters.slice(joinLetters(tokens.slice(0, index)).length);
    if ((text === 'ok' || text === 'okay') && nextLetters.startsWith('ok')) {
      return [{ ...token, type: 'letters', letters: 'ok' }];
    }
    const mayBeLetters = nextLetters.startsWith(text) || (text === 'and' && nextLetters[0] === 'n');
    return mayBeLetters ? [{ ...token, type: 'unknown' }] : [];
  });
}

/**
 * A word such as "bee" or "you" sounds the same as a letter, so only its position shows which was
 * meant. Converts the tokens that stand for the word from `letters` to `word`.
 */
export function markLetterNameWords(tokens: Token[], spelling: string): Token[] {
  const letter = LETTERS_BY_NAME.get(spelling);
  if (!letter) return tokens;

  // A token without words holds letters that the child has already confirmed.
  const isHomophone = (token?: Token) => token?.letters === letter && token.words.length > 0;
  if (spelling.length > 1 && tokens.every(isHomophone)) return tokens.map(convertToWord);

  const [firstToken, secondToken] = tokens;
  const hasOpeningWord =
    isHomophone(firstToken) && (isHomophone(secondToken) || secondToken?.letters === spelling[0]);

  const lastIndex = tokens.length - 1;
  const lastToken = tokens[lastIndex];
  const letterCount = joinLetters(tokens.slice(hasOpeningWord ? 1 : 0, lastIndex)).length;
  const isWrittenAsWord = lastToken?.words[0] === spelling && spelling[letterCount] !== letter;
  const hasClosingWord =
    isHomophone(lastToken) && (letterCount >= spelling.length || isWrittenAsWord);

  return tokens.map((token, index) => {
    const isWord = (index === 0 && hasOpeningWord) || (index === lastIndex && hasClosingWord);
    return isWord ? convertToWord(token) : token;
  });
}

function convertToWord(token: Token): Token {
  return { ...token, type: 'word', letters: '' };
}
