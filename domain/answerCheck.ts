import { normalizeSpelling, removeAccents } from './spelling';

/** Removes the differences that checking ignores: case, outer spaces, apostrophe style, accents. */
export function normalizeAnswer(text: string): string {
  return removeAccents(normalizeSpelling(text));
}

export function isCorrectAnswer(answer: string, expected: string): boolean {
  const normalizedAnswer = normalizeAnswer(answer);
  return normalizedAnswer !== '' && normalizedAnswer === normalizeAnswer(expected);
}
