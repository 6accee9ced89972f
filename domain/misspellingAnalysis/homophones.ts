import homophoneGroups from '../../data/homophones.json';
import { normalizeAnswer } from '../answerCheck';

const GROUP_INDEX_BY_SPELLING = new Map(
  homophoneGroups.flatMap((group, index) => group.map(({ text }) => [text, index] as const)),
);

/** Returns a tip when `answer` is another word that sounds like `expected`. */
export function findHomophoneTip(answer: string, expected: string): string | undefined {
  const answerSpelling = normalizeAnswer(answer);
  const expectedSpelling = normalizeAnswer(expected);
  const groupIndex = GROUP_INDEX_BY_SPELLING.get(expectedSpelling);
  const isHomophone =
    groupIndex !== undefined &&
    answerSpelling !== expectedSpelling &&
    GROUP_INDEX_BY_SPELLING.get(answerSpelling) === groupIndex;

  return isHomophone ? `Same sound, but "${answerSpelling}" is a different word.` : undefined;
}
