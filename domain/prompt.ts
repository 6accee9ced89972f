import { diffChars } from 'diff';
import * as z from 'zod';

import type { AnswerMode } from './answer';
import { isCorrectAnswer, normalizeAnswer } from './answerCheck';
import { isCorrectNumberAnswer, normalizeNumberAnswer } from './numberWords';
import { wordContentSchema, type WordContent } from './word';

/** One question of a round. `text` is always the expected answer. */
export const promptSchema = z.discriminatedUnion('kind', [
  wordContentSchema.extend({ kind: z.literal('word') }),
  z.object({ kind: z.literal('number'), text: z.string(), value: z.int() }),
  z.object({
    kind: z.literal('sum'),
    text: z.string(),
    value: z.int(),
    left: z.int(),
    operator: z.enum(['plus', 'minus']),
    right: z.int(),
  }),
]);

export type Prompt = z.infer<typeof promptSchema>;
export type SumPrompt = Extract<Prompt, { kind: 'sum' }>;

export function createWordPrompt({
  text,
  definition,
  sentence,
  recordingFile,
}: WordContent): Prompt {
  return { kind: 'word', text, definition, sentence, recordingFile };
}

function insertSeparators(letters: string, expected: string): string {
  return diffChars(letters, normalizeAnswer(expected))
    .map((change) => (change.added ? change.value.replace(/[^' -]/g, '') : change.value))
    .join('')
    .trim();
}

/**
 * Returns the answer to check for `input`. Speech may omit apostrophes, hyphens and spaces, and
 * the tiles of a number have none, so those are filled in from the expected text.
 */
export function completeAnswer(input: string, prompt: Prompt, mode: AnswerMode): string {
  if (prompt.kind === 'word')
    return mode === 'speak' ? insertSeparators(input, prompt.text) : input.trim();
  if (mode === 'type') return normalizeNumberAnswer(input, prompt.value);
  const letters = input.replace(/[ -]/g, '').replace(/hundredand(?=.)/, 'hundred');
  return insertSeparators(letters, prompt.text);
}

export function isCorrectForPrompt(answer: string, prompt: Prompt): boolean {
  return prompt.kind === 'word'
    ? isCorrectAnswer(answer, prompt.text)
    : isCorrectNumberAnswer(answer, prompt.value);
}

/** Formats the numeral or sum that the child is shown. */
export function formatQuestion(prompt: Exclude<Prompt, { kind: 'word' }>): string {
  if (prompt.kind === 'number') return String(prompt.value);
  return `${prompt.left} ${prompt.operator === 'plus' ? '+' : '−'} ${prompt.right}`;
}
