import type { Span } from '../spans';
import {
  describePosition,
  formatEndingTip,
  getWord,
  STEM,
  VOWELS,
  type Rule,
  type RuleContext,
} from './rule';
import {
  O_AS_SHORT_U_WORDS,
  WORDS_WITH_FINAL_STRESS,
  WORDS_WITH_WEAK_PREFIX,
  WORDS_WITHOUT_SHORT_VOWEL,
} from './wordLists';

const ONSET = /^([^aeiouy]*|y|s?qu)$/;

const IRREGULAR_VOWEL_RULES: Rule[] = [
  {
    patternId: 'irregularVowel',
    letters: ['a'],
    written: ['o', 'u'],
    before: /(w|wh|qu)$/,
    after: /^(s$|s[hnp]|n[td]|ns?$|tch|t$|t's|ter|ll|lk|mp|ps?$|d$|dd|lit|rr)/,
    formatTip: ({ written }) => `It may sound like ${written}, but it is spelled with a.`,
  },
  {
    patternId: 'irregularVowel',
    letters: ['o'],
    written: ['u', 'ou', 'a'],
    before: /^[^o]*$/,
    isApplicable: (span) => O_AS_SHORT_U_WORDS.test(getWord(span)),
    formatTip: () => 'It sounds like "uh", but it is spelled with o.',
  },
  {
    patternId: 'irregularVowel',
    letters: ['a'],
    written: ['e', 'i'],
    before: /^m?$/,
    after: /^ny/,
    formatTip: () => 'It sounds like short e, but it is spelled with a.',
  },
  {
    patternId: 'irregularVowel',
    letters: ['al', 'all'],
    written: /^(or|aw|au|o)l{0,2}$/,
    before: /^([bcfhtw]|sm|st|ch)?$/,
    after: /^(s?$|k|t$|ed|ing|ways|so|most|ready)/,
    exceptions: /^(alk|bal[ei])/,
    formatTip: ({ letters }) => `You hear "aw", but this word is spelled with ${letters}.`,
  },
  {
    patternId: 'irregularVowel',
    letters: ['u'],
    written: ['oo', 'o', 'ou'],
    before: /^[bfp]$/,
    after: /^(ll|sh|ts?$|tting)/,
    exceptions: /^but/,
    formatTip: () => 'It sounds like the oo in book, but write u.',
  },
  {
    patternId: 'irregularVowel',
    letters: ['y'],
    written: ['i', 'e'],
    before: /[^aeiou]$/,
    after: /^[^aeiou']/,
    formatTip: (span) => `The vowel ${describePosition(span)} is y, not ${span.written}.`,
  },
];

/** The syllable after one of these prefixes usually carries the stress: begin, admit, forget. */
const PREFIX_AND_ONSET =
  /^([aeo]|be|de|re|in|un|up|for|pre|per|pro|co[nm]|dis|su[bgs]|with|under)[^aeiou]{1,3}$/;

/** Spelling does not show stress, so these are the contexts in which a vowel is rarely stressed. */
const UNSTRESSED_CONTEXTS: RuleContext[] = [
  // The last syllable: garden, bottom, pocket, listened, definite, bonus, patient.
  {
    letters: VOWELS,
    before: STEM,
    after: /^((n|m|t|l|nt|nd|st|c)(s|ly)?|nc[ey]s?|ss|ges?|ble|bly)$/,
    exceptions: WORDS_WITH_FINAL_STRESS,
    isApplicable: ({ before }) => !PREFIX_AND_ONSET.test(before),
  },
  { letters: ['e'], before: STEM, after: /^n(ed|ing)$/ },
  { letters: ['a', 'i'], before: /[aeiou][^aeiou]+[aeiou]+[lnrs]$/, after: /^te(ly)?$/ },
  { letters: ['a', 'i', 'u'], before: STEM, after: /^s$/ },
  { letters: ['a', 'e'], before: /[^aeiou]i$/, after: /^n(t|ts|tly|ces?)$/ },
  // A middle syllable before a weak ending: family, separate, different, furniture.
  ...[
    /^([rltgn]|ph)(y|ies)$/,
    /^[^aeiou]r?(at(e[sd]?|ely|ing|ions?|ors?)|ite|itely)$/,
    /^r(ent|ence|al|ous|est|able)(s|ed|ing|ly)?$/,
    /^[tnc](ent|ence)(s|ly)?$/,
    /^(mals?|ment(s|al|ary)?|ful|t(ive|ure|ude)s?)$/,
  ].map((after) => ({
    letters: VOWELS,
    before: STEM,
    after,
    // A silent e before a suffix is not a syllable.
    isApplicable: (span: Span) => !/^e(ments?|ly|ful|ty)$/.test(span.letters + span.after),
  })),
  { letters: ['e', 'i'], before: STEM, after: /^(cal|cant|nal|dent|dence|table)(s|ly)?$/ },
  {
    letters: ['e'],
    before: /^(b|d|r|pr)$/,
    isApplicable: (span) => WORDS_WITH_WEAK_PREFIX.test(getWord(span)),
  },
];

export const SINGLE_VOWEL_RULES: Rule[] = [
  ...IRREGULAR_VOWEL_RULES,
  {
    patternId: 'unstressedVowel',
    letters: ['able', 'ible', 'ance', 'ence', 'ary', 'ery', 'ory'],
    before: STEM,
    after: /^s?$/,
    exceptions: WORDS_WITH_FINAL_STRESS,
    isApplicable: ({ letters, written }) =>
      VOWELS.includes(written.charAt(0)) && written.slice(1) === letters.slice(1),
    formatTip: formatEndingTip,
  },
  ...UNSTRESSED_CONTEXTS.map((context): Rule => ({
    ...context,
    patternId: 'unstressedVowel',
    written: /^([aeiou]?|er)$/,
    formatTip: formatUnstressedVowelTip,
  })),
  {
    patternId: 'shortVowel',
    letters: VOWELS,
    written: /^[aeiou]{0,2}$/,
    before: ONSET,
    after: /^([^aeiouyrwh'][^aeiouy']*|[^aeiouyrwh'][^aeiouylr']+(y|er|ing|ed|en|et|le)s?)$/,
    exceptions: WORDS_WITHOUT_SHORT_VOWEL,
    isApplicable: (span) => !O_AS_SHORT_U_WORDS.test(getWord(span)),
    formatTip: (span) => `Listen for the short ${span.letters} sound ${describePosition(span)}.`,
  },
];

/** Makes no claim about stress, so the tip holds even where the vowel is stressed. */
function formatUnstressedVowelTip({ before, letters, after }: Span): string {
  return `The tricky vowel between ${before.slice(-1)} and ${after.charAt(0)} is ${letters}.`;
}
