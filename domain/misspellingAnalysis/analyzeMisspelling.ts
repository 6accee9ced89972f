import { alignSpellings, type Edit } from './alignment';
import { foldText, isTransposition } from './characters';
import type { PatternId } from './patterns';

type MisspellingAnalysis = { edits: Edit[]; patternIds: PatternId[]; tip?: string };

/** Aligns `answer` with `expected` and names the spelling patterns behind the differences. */
export function analyzeMisspelling(answer: string, expected: string): MisspellingAnalysis {
  const edits = alignSpellings(answer, expected);
  const swap = edits.find((edit) =>
    isTransposition(foldText(edit.answerText), foldText(edit.expectedText)),
  );
  if (!swap) return { edits, patternIds: [] };

  const [first, second] = foldText(swap.expectedText);
  return { edits, patternIds: ['swappedLetters'], tip: `The ${first} comes before the ${second}.` };
}
