import { alignSpellings, type Edit } from './alignment';
import { foldText, splitCharacters } from './characters';

export type MarkedSegment = { text: string; isMarked: boolean };

/** Splits `expected` into segments, marking the letters that `answer` omits or gets wrong. */
export function markDifferences(answer: string, expected: string): MarkedSegment[] {
  const edits = alignSpellings(answer, expected);
  const characters = edits.flatMap((edit) => splitCharacters(edit.expectedText));
  const markedIndexes = findMarkedIndexes(edits, characters);

  const segments: MarkedSegment[] = [];
  characters.forEach((text, index) => {
    const isMarked = markedIndexes.includes(index);
    const previous = segments[segments.length - 1];
    if (previous?.isMarked === isMarked) previous.text += text;
    else segments.push({ text, isMarked });
  });
  return segments;
}

function findMarkedIndexes(edits: Edit[], characters: string[]): number[] {
  const changedIndexes: number[] = [];
  const neighborIndexes: number[] = [];
  let offset = 0;
  for (const edit of edits) {
    const indexes = splitCharacters(edit.expectedText).map((_, index) => offset + index);
    if (edit.type === 'delete') {
      neighborIndexes.push(...findNeighborIndexes(edit.answerText, characters, offset));
    } else if (edit.type !== 'keep') {
      changedIndexes.push(...indexes);
    }
    offset += indexes.length;
  }
  return changedIndexes.length > 0 ? changedIndexes : neighborIndexes;
}

/** Returns the index of the letter that `extraText` repeats, or else both sides of `offset`. */
function findNeighborIndexes(extraText: string, characters: string[], offset: number): number[] {
  const isRepeat = foldText(extraText) === foldText(characters[offset - 1] ?? '');
  return isRepeat ? [offset - 1] : [offset - 1, offset];
}
