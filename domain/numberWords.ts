import { toWords } from 'number-to-words';

import { normalizeAnswer } from './answerCheck';

export function formatNumberWords(value: number): string {
  return toWords(value);
}

/** Drops an "and" after "hundred", and gives `answer` the spaces and hyphen that `value` has. */
export function normalizeNumberAnswer(answer: string, value: number): string {
  const spacedAnswer = normalizeAnswer(answer)
    .replace(/[\s-]+/g, ' ')
    .trim()
    .replace('hundred and ', 'hundred ');
  const expected = formatNumberWords(value);
  const hasExpectedWordCount = spacedAnswer.split(' ').length === expected.split(/[ -]/).length;
  // Up to 1000, only the last two words of a number are ever hyphenated.
  return hasExpectedWordCount && expected.includes('-')
    ? spacedAnswer.replace(/ (?=\S+$)/, '-')
    : spacedAnswer;
}

export function isCorrectNumberAnswer(answer: string, value: number): boolean {
  return normalizeNumberAnswer(answer, value) === formatNumberWords(value);
}
