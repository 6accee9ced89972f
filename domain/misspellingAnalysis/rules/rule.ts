import type { PatternId } from '../patterns';
import type { Span } from '../spans';

/** Describes one kind of mistake. A rule applies to a span that meets all of its conditions. */
export type Rule = {
  patternId: PatternId;
  /** The correct spellings that the rule covers. */
  letters: string[];
  /** What the answer has instead; the empty string is an omission. */
  written?: string[] | RegExp;
  before?: RegExp;
  after?: RegExp;
  /** Matches the words that fit the other conditions although the rule is false of them. */
  exceptions?: RegExp;
  isApplicable?: (span: Span) => boolean;
  formatTip: (span: Span) => string;
};

/** The conditions on the expected word, for rules that differ in nothing else. */
export type RuleContext = Omit<Rule, 'patternId' | 'written' | 'formatTip'>;

export const VOWELS = [...'aeiou'];
export const OMITTED = [''];

/** Matches text that holds a syllable and ends in a consonant, so that an ending can follow. */
export const STEM = /[aeiouy].*[^aeiou']$/;

export function matchesRule(rule: Rule, span: Span): boolean {
  return (
    rule.letters.includes(span.letters) &&
    matchesText(rule.written, span.written) &&
    matchesText(rule.before, span.before) &&
    matchesText(rule.after, span.after) &&
    !rule.exceptions?.test(getWord(span)) &&
    (rule.isApplicable?.(span) ?? true)
  );
}

function matchesText(condition: string[] | RegExp | undefined, text: string): boolean {
  if (condition === undefined) return true;
  return Array.isArray(condition) ? condition.includes(text) : condition.test(text);
}

export function getWord({ before, letters, after }: Span): string {
  return before + letters + after;
}

/** Returns the phrase that locates `span` in a tip, such as "after the r". */
export function describePosition({ before, after }: Span): string {
  if (before === '') return 'at the start';
  if (after === '') return 'at the end';
  return before.endsWith("'") ? 'after the apostrophe' : `after the ${before.slice(-1)}`;
}

export function formatSpellingTip(span: Span): string {
  return `Write ${span.letters} ${describePosition(span)}, not ${span.written}.`;
}

export function formatEndingTip({ letters, written }: Span): string {
  return `This ending is spelled -${letters}, not -${written}.`;
}
