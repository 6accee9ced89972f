import range from 'lodash/range';

import { normalizeAnswer } from './answerCheck';
import type { Prompt } from './prompt';
import { shuffleItems, type RandomSource } from './random';

export const DISTRACTOR_COUNT = 3;

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Returns the answer's characters and three other letters, never in answer order. */
export function dealTiles(prompt: Prompt, random: RandomSource): string[] {
  const answer =
    prompt.kind === 'word' ? prompt.text.toLowerCase() : prompt.text.replace(/[ -]/g, '');
  const answerLetters = normalizeAnswer(answer);
  const unusedLetters = ALPHABET.filter((letter) => !answerLetters.includes(letter));
  const distractors = [...shuffleItems(unusedLetters, random), ...ALPHABET].slice(
    0,
    DISTRACTOR_COUNT,
  );
  const tiles = shuffleItems([...answer, ...distractors], random);

  const rotations = range(tiles.length).map((index) => [
    ...tiles.slice(index),
    ...tiles.slice(0, index),
  ]);
  return rotations.find((rotation) => !isInAnswerOrder(rotation, answer)) ?? tiles;
}

function isInAnswerOrder(tiles: string[], answer: string): boolean {
  // A word of one distinct letter has a single order, so it only must not lead the tiles.
  if (new Set(answer).size === 1) return tiles.join('').startsWith(answer);
  return tiles.filter((tile) => answer.includes(tile)).join('') === answer;
}
