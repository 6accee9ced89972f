import { splitPhrase } from './segments';
import { countTerms, splitTokens } from './tokens';
import type { Segment } from './types';
import { CONNECTIVES, FUNCTION_WORDS } from './vocabulary';

/** A sentence almost never has this many consecutive lowercase words without a connective. */
const MIN_RUN_LENGTH = 8;
const MAX_FUNCTION_WORD_RATIO = 0.09;
const LOWERCASE_WORD = /^[a-z][a-z'-]*$/;

/** Recovers the word rows inside `segment`, where a PDF was flattened to a single paragraph. */
export function extractWordRuns(segment: Segment): Segment[] {
  if (segment.type === 'word' || segment.type === 'phrase') return [segment];
  const runs = groupTokens(splitTokens(segment.text));
  if (!runs.some(isWordRun)) return [segment];
  return runs.flatMap((tokens) =>
    splitPhrase({ type: isWordRun(tokens) ? 'phrase' : segment.type, text: tokens.join(' ') }),
  );
}

/** Groups consecutive tokens for which `isCandidate` has the same value. */
function groupTokens(tokens: string[]): string[][] {
  const runs: string[][] = [];
  for (const token of tokens) {
    const run = runs.at(-1);
    if (run?.[0] && isCandidate(run[0]) === isCandidate(token)) run.push(token);
    else runs.push([token]);
  }
  return runs;
}

function isCandidate(token: string): boolean {
  return LOWERCASE_WORD.test(token) && !CONNECTIVES.has(token) && token !== 'words';
}

function isWordRun(tokens: string[]): boolean {
  return (
    tokens.length >= MIN_RUN_LENGTH &&
    tokens.every(isCandidate) &&
    countTerms(tokens.join(' '), FUNCTION_WORDS) <= tokens.length * MAX_FUNCTION_WORD_RATIO
  );
}
