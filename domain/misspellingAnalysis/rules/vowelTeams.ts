import type { Span } from '../spans';
import { describePosition, type Rule } from './rule';

type TeamContext = Pick<Rule, 'letters' | 'before' | 'after' | 'exceptions'>;

/** Contexts in which two letters spell one vowel. The exceptions split them across syllables. */
const TEAM_CONTEXTS: TeamContext[] = [
  { letters: ['ai'], after: /^[^rc]/, exceptions: /naiv|ais[mt]s?$(?<!waists?)|aing$|dais$/ },
  { letters: ['ee'], after: /^($|[^r])/, exceptions: /^p?ree(n|m|x|st|le[c]|va|du)|^deem[p]/ },
  {
    letters: ['ea'],
    after: /^[^ru]/,
    exceptions:
      /creat(?!ur)|^(un|over)?p?rea(ct|dj|dm|ff|g|li|llo|mb|n|pp|ss|w)|theat|[^p]eabl|eanc|eant(?<!meant)|(cer|id|or|in|nn)eal|(oc|op|bb|or|an|ac|il|ul)ean|(me|use|ine)at(e|i[no])|eage(?!r)|(ncre|ere|ave)a|beat(ri|if)|seattle|meander/,
  },
  { letters: ['ea'], before: /^(s|t|p|fl|pl)$/, after: /^$/ },
  {
    letters: ['oa'],
    after: /^[^r]/,
    exceptions: /^(boas$|koal|oas|noah)|coa(li|le|g|u|xi)|zoa|choa|croat/,
  },
  { letters: ['oo'], after: /^($|[^r])/, exceptions: /coop(era|t)|zoolog/ },
  { letters: ['oi'], after: /^(?!ng|r)/, exceptions: /(her|st|eg|sol|z)oi|coinc/ },
  { letters: ['ou', 'au'], after: /^($|[^r])/ },
  {
    letters: ['ay', 'oy', 'ey', 'aw', 'ew', 'ow'],
    after: /^($|[^aeiouyhr]|e[dr]s?$|els?$|ing$|al$)/,
  },
  { letters: ['ue'], before: /[^gq]$/, after: /^(s|d|sday)?$/ },
  {
    letters: ['ui'],
    before: /(fr|j|s|br|cr|n)$/,
    after: /^(t|c[ey]|s[ea])/,
    exceptions: /uit(y|ies)|jesuit|suite/,
  },
  { letters: ['oe'], before: /^(t|h|f|w|d|g|sh|can)$/, after: /^s?$/ },
  { letters: ['ie'], after: /^(f|v|ld|ce|ge|k|$)/ },
  { letters: ['ie'], before: /^.$/, after: /^[sd]$/ },
  { letters: ['eo'], after: /^(ple|pard)/ },
  { letters: ['eau'], before: /^b$/ },
  { letters: ['ie'], before: /fr$/, after: /^nd/ },
  { letters: ['ei'], before: /(c|^s|^n|^v|^)$/, after: /^(v|pt|t$|l|z|ther|ns?$)/ },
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
