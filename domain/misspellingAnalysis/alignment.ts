import { normalizeText } from '../spelling';
import { foldText, splitCharacters } from './characters';

/** A run of the alignment. `insert` adds letters to the answer; `delete` removes them from it. */
export type Edit = {
  type: 'keep' | 'insert' | 'delete' | 'replace';
  answerText: string;
  expectedText: string;
};

type Operation = 'keep' | 'transpose' | 'substitute' | 'insert' | 'delete';

const OPERATION_LENGTHS: Record<Operation, { answer: number; expected: number }> = {
  keep: { answer: 1, expected: 1 },
  transpose: { answer: 2, expected: 2 },
  substitute: { answer: 1, expected: 1 },
  insert: { answer: 0, expected: 1 },
  delete: { answer: 1, expected: 0 },
};

const GAP_COST = 10;
const TRANSPOSITION_COST = 11;
const SIMILAR_SUBSTITUTION_COST = 10;
const SUBSTITUTION_COST = 16;

const SIMILAR_LETTER_GROUPS = ['aeiouy', 'ckq', 'csz', 'gj', 'bd', 'dt', 'fv', 'mn', 'uw'];
const SIMILAR_PAIRS = new Set(
  SIMILAR_LETTER_GROUPS.flatMap((group) =>
    [...group].flatMap((first) => [...group].map((second) => first + second)),
  ),
);

/**
 * Aligns `answer` with `expected` by weighted Damerau-Levenshtein distance. A plain diff has no
 * transposition and no preference for pairing a vowel with a vowel, and the rules need both.
 * The edits keep the capitals and accents of both inputs.
 */
export function alignSpellings(answer: string, expected: string): Edit[] {
  const answerCharacters = splitCharacters(normalizeText(answer).trim());
  const expectedCharacters = splitCharacters(normalizeText(expected).trim());
  const table = buildAlignmentTable(
    answerCharacters.map(foldText),
    expectedCharacters.map(foldText),
  );

  const edits: Edit[] = [];
  let row = 0;
  let column = 0;
  let operation = table[row]?.[column]?.operation;
  while (operation) {
    const lengths = OPERATION_LENGTHS[operation];
    appendEdit(edits, {
      type: operation === 'transpose' || operation === 'substitute' ? 'replace' : operation,
      answerText: answerCharacters.slice(row, row + lengths.answer).join(''),
      expectedText: expectedCharacters.slice(column, column + lengths.expected).join(''),
    });
    row += lengths.answer;
    column += lengths.expected;
    operation = table[row]?.[column]?.operation;
  }
  return edits;
}

type Cell = { cost: number; operation?: Operation };

/** Cell `[row][column]` starts the best alignment of `answer[row:]` with `expected[column:]`. */
function buildAlignmentTable(answer: string[], expected: string[]): Cell[][] {
  const table: Cell[][] = Array.from({ length: answer.length + 1 }, () => []);

  for (let row = answer.length; row >= 0; row--) {
    const cells = new Array<Cell>(expected.length + 1);
    table[row] = cells;
    for (let column = expected.length; column >= 0; column--) {
      cells[column] = computeCell(row, column);
    }
  }
  return table;

  function getCost(row: number, column: number): number {
    return table[row]?.[column]?.cost ?? Infinity;
  }

  function computeCell(row: number, column: number): Cell {
    if (row === answer.length && column === expected.length) return { cost: 0 };
    // Keeping the earliest match attributes a missing double letter to its second half.
    if (answer[row] === expected[column]) {
      return { cost: getCost(row + 1, column + 1), operation: 'keep' };
    }

    const isSwap = answer[row] === expected[column + 1] && answer[row + 1] === expected[column];
    const isSimilar = SIMILAR_PAIRS.has(`${answer[row]}${expected[column]}`);
    const transposeCost = isSwap ? TRANSPOSITION_COST + getCost(row + 2, column + 2) : Infinity;
    const substituteCost =
      (isSimilar ? SIMILAR_SUBSTITUTION_COST : SUBSTITUTION_COST) + getCost(row + 1, column + 1);
    const insertCost = GAP_COST + getCost(row, column + 1);
    const deleteCost = GAP_COST + getCost(row + 1, column);

    const cost = Math.min(transposeCost, substituteCost, insertCost, deleteCost);
    if (cost === transposeCost) return { cost, operation: 'transpose' };
    if (cost === substituteCost) return { cost, operation: 'substitute' };
    return { cost, operation: cost === insertCost ? 'insert' : 'delete' };
  }
}

/** Appends `edit` to `edits`, merging it so that kept and changed runs alternate. */
function appendEdit(edits: Edit[], edit: Edit): void {
  const previous = edits[edits.length - 1];
  if (!previous || (previous.type === 'keep') !== (edit.type === 'keep')) {
    edits.push(edit);
    return;
  }
  previous.answerText += edit.answerText;
  previous.expectedText += edit.expectedText;
  if (previous.type !== edit.type) previous.type = 'replace';
}
