import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { RULES } from './rules';
import { matchesRule, type Rule } from './rules/rule';
import type { Span } from './spans';

type RuleMatch = { rule: Rule; span: Span };

const RULE_ENTRIES = RULES.flatMap((rule, priority) =>
  rule.letters.map((letters) => ({ letters, rule, priority })),
);
const RULE_ENTRIES_BY_LETTERS = new Map(Object.entries(groupBy(RULE_ENTRIES, 'letters')));

/** Returns the matches in priority order. Each difference is explained by at most one rule. */
export function findRuleMatches(spans: Span[]): RuleMatch[] {
  const candidates = spans.flatMap((span) =>
    (RULE_ENTRIES_BY_LETTERS.get(span.letters) ?? [])
      .filter(({ rule }) => matchesRule(rule, span))
      .map(({ rule, priority }) => ({ rule, priority, span })),
  );

  const matches: RuleMatch[] = [];
  const explainedIndexes: number[] = [];
  for (const { rule, span } of sortBy(candidates, 'priority')) {
    if (span.differenceIndexes.some((index) => explainedIndexes.includes(index))) continue;
    explainedIndexes.push(...span.differenceIndexes);
    matches.push({ rule, span });
  }
  return matches;
}
