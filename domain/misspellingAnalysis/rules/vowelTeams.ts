import type { Span } from '../spans';
import { describePosition, type Rule, type RuleContext } from './rule';
import { WORDS_WITH_FALSE_VOWEL_TEAM } from './wordLists';

/** Contexts in which the letters spell one vowel. Teams before r are r-controlled vowels. */
const TEAM_CONTEXTS: RuleContext[] = [
  { letters: ['ee', 'oo', 'ou'], after: /^(?!r)/ },
  { letters: ['au'], before: /(^|[^e])$/, after: /^(?!r)/ },
  { letters: ['ai'], after: /^[^rc]/ },
  { letters: ['ea', 'oa'], after: /^[^ru]/ },
  { letters: ['ea'], before: /^(s|t|p|fl|pl)$/, after: /^$/ },
  { letters: ['oi'], after: /^(?!ng|r)/ },
  { letters: ['ay', 'oy', 'ey', 'aw', 'ew', 'ow'], after: /^($|[^aeiouyhr]|e[dlr]s?$|ing$|al$)/ },
  { letters: ['ue'], before: /[^gq]$/, after: /^(s|d|sday)?$/ },
  { letters: ['ui'], before: /(fr|j|s|br|cr|n)$/, after: /^(t|c[ey]|s[ea])/ },
  { letters: ['oe'], before: /^(t|h|f|w|d|g|sh|can)$/, after: /^s?$/ },
  { letters: ['ie'], after: /^(f|v|ld|ce|ge|k|$)/ },
  { letters: ['ie'], before: /^.$/, after: /^[sd]$/ },
  { letters: ['ie'], before: /fr$/, after: /^nd/ },
  { letters: ['ei'], before: /c$|^[snv]?$/, after: /^(v|pt|t$|l|z|ther|ns?$)/ },
  { letters: ['eo'], after: /^(ple|pard)/ },
  { letters: ['eau'], before: /^b$/ },
];

const GH_RULES: Rule[] = [
  {
    patternId: 'ghSpelling',
    letters: ['ough', 'augh', 'eigh', 'aigh'],
    written: /^[aeiouy][aeiouwyrfgh]*$/,
    formatTip: ({ letters }) => `Learn these four letters as one chunk: ${letters}.`,
  },
  {
    patternId: 'ghSpelling',
    letters: ['igh'],
    written: ['i', 'y', 'ie', 'ig', 'ih', 'ihg'],
    before: /[^ae]$/,
    after: /^($|t|s|e[rds]|ing|l|w|n)/,
    formatTip: () => 'Three letters make the long i sound here: igh.',
  },
];

export const VOWEL_TEAM_RULES: Rule[] = [
  {
    patternId: 'ieEi',
    letters: ['ei'],
    written: ['ie'],
    before: /c$/,
    formatTip: () => 'After the c, it is e before i.',
  },
  {
    patternId: 'ieEi',
    letters: ['ie', 'ei'],
    written: ['ie', 'ei'],
    formatTip: ({ letters }) =>
      `In this word it is ${letters.charAt(0)} before ${letters.charAt(1)}.`,
  },
  ...GH_RULES,
  ...TEAM_CONTEXTS.map((context): Rule => ({
    ...context,
    patternId: 'vowelTeam',
    exceptions: WORDS_WITH_FALSE_VOWEL_TEAM,
    written: /^([aeiouy]{1,2}|[aeo]w|o[ou]?re?)$/,
    formatTip: (span) => `Use the vowel team ${span.letters} ${describePosition(span)}.`,
  })),
  {
    patternId: 'rControlledVowel',
    letters: 'ar er ir or ur air ear eer eir oar oor our'.split(' '),
    written: /^([aeiou]{1,2}r?|re?|aw)$/,
    before: /(^|[^aeiou]|qu)$/,
    after: /^($|[^aeiouyr]|ed$|ing$)/,
    exceptions: /^[^aeiou]*[aeiou]r(ed|ing)$|^(be|de|re)r/,
    formatTip: formatRControlledTip,
  },
  {
    patternId: 'rControlledVowel',
    letters: 'are ere ire ore ure air ear eer eir oar oor our'.split(' '),
    written: /^([aeiou]{2}r|[aeiou]re|aw)$/,
    before: /(^|[^aeiou]|qu)$/,
    after: /^[sd]?$/,
    formatTip: formatRControlledTip,
  },
];

function formatRControlledTip(span: Span): string {
  return `Bossy r! This word has ${span.letters} ${describePosition(span)}.`;
}
