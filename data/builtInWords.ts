import { getSpellingKey, type BuiltInWord } from '@/domain/word';

import level1 from './words/level-1.json';
import level2 from './words/level-2.json';
import level3 from './words/level-3.json';
import level4 from './words/level-4.json';
import level5 from './words/level-5.json';
import level6 from './words/level-6.json';
import level7 from './words/level-7.json';
import level8 from './words/level-8.json';

const WORDS_BY_LEVEL: BuiltInWord[][] = [
  level1,
  level2,
  level3,
  level4,
  level5,
  level6,
  level7,
  level8,
];

export const BUILT_IN_WORDS = WORDS_BY_LEVEL.flat();

const WORD_BY_SPELLING = new Map(BUILT_IN_WORDS.map((word) => [getSpellingKey(word), word]));

export function findBuiltInWord(text: string): BuiltInWord | undefined {
  return WORD_BY_SPELLING.get(getSpellingKey({ text }));
}

export function getLevelWords(level: number): BuiltInWord[] {
  return WORDS_BY_LEVEL[level - 1] ?? [];
}
