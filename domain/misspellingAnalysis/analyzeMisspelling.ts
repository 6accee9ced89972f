import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { alignSpellings, type Edit } from './alignment';
import { findRuleMatches } from './findRuleMatches';
import { findHomophoneTip } from './homophones';
import type { PatternId } from './patterns';
import { listSpans } from './spans';

type MisspellingAnalysis = {
  edits: Edit[];
  /** Best first; empty when no rule applies. */
  patternIds: PatternId[];
  /** Explains the first pattern to the child. */
  tip?: string;
};

/** Below this share of kept letters the alignment is coincidence, and so is any rule match. */
const MIN_KEPT_RATIO = 0.4;

/** Aligns `answer` with `expected` and names the spelling patterns behind the differences. */
export function analyzeMisspelling(answer: string, expected: string): MisspellingAnalysis {
  const edits = alignSpellings(answer, expected);
  const homophoneTip = findHomophoneTip(answer, expected);
  if (homophoneTip) return { edits, patternIds: ['homophone'], tip: homophoneTip };

  const matches = isCloseAttempt(edits) ? findRuleMatches(listSpans(edits)) : [];
  const bestMatch = matches[0];
  if (!bestMatch) return { edits, patternIds: [] };

  return {
    edits,
    patternIds: uniq(matches.map(({ rule }) => rule.patternId)),
    tip: bestMatch.rule.formatTip(bestMatch.span),
  };
}

function isCloseAttempt(edits: Edit[]): boolean {
  const keptLength = sumBy(edits, (edit) => (edit.type === 'keep' ? edit.expectedText.length : 0));
  const answerLength = sumBy(edits, (edit) => edit.answerText.length);
  const expectedLength = sumBy(edits, (edit) => edit.expectedText.length);
  return (
    keptLength > 0 &&
    keptLength >= Math.round(MIN_KEPT_RATIO * Math.max(answerLength, expectedLength))
  );
}
