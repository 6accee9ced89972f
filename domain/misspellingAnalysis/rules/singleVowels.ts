import type { Span } from '../spans';
import { describePosition, formatEndingTip, STEM, VOWELS, type Rule } from './rule';

const ONSET = /^([^aeiouy]*|y|s?qu)$/;

/** Closed syllables whose vowel is not short: find, cold, ball, want, push, son and the like. */
const NON_SHORT_VOWEL_WORDS =
  /i(nd|ld|gh|gn)|^(climb|pint|ninth|christ$|isl|title|rifle|bible|idle)|o(ld|ll|lt|lk)|^(m|p|h|gh)ost|^(both|comb|tomb|womb|gross|of$|from|front|month|monk|sons?$|tons?$|won|whom|only)|other|al[lkmtd]|(w|wh|qu)a[^gcx]|^(p|b|f)u(ll|sh|ss|dding)|^put|ang[ei]|[thpw]ast[eiy]|[ai]n[gk]|pretty/;

const O_AS_SHORT_U_WORDS =
  /^(g?lov|abov|shov|dove|oven|(dis|un|re)?cover|govern|(be|wel)?com(e$|es|ing)|some|done|none|(m|br|sm|an)?other|nothing|mon(th|ey|k|day)|honey|front|[stw]ons?$|wonder|among|tongue|dozen|colou?r$|comfort|company|stomach|sponge|onion|of$|from)/;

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
    before: /^([^o]*)$/,
    isApplicable: ({ before, after }) => O_AS_SHORT_U_WORDS.test(`${before}o${after}`),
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
    formatTip: ({ letters }) => `You hear "aw", but this word is spelled with ${letters}.`,
  },
  {
    patternId: 'irregularVowel',
    letters: ['u'],
    written: ['oo', 'o', 'ou'],
    before: /^[bfp]$/,
    after: /^(ll|sh|ts?$|tting)/,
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

type VowelContext = Pick<Rule, 'letters' | 'before' | 'after' | 'exceptions'>;

/** Spelling does not show stress, so these are the contexts in which a vowel is rarely stressed. */
const UNSTRESSED_CONTEXTS: VowelContext[] = [
  // The last syllable: garden, bottom, pocket, listened, bravest.
  {
    letters: VOWELS,
    before: STEM,
    after: /^((n|m|t|l|nt|nd|st|c)(s|ed|ing|ly)?|nc[ey]s?|ss|ges?|ble|bly)$/,
    exceptions:
      /^(a|be|de|re|ex|in|un|up|for|pre|per|con|com|ad|ac|at|as|dis|sub|sug|sus|off?|e|o|with|under|pro)[^aeiou]{0,2}[aeiou][^aeiou]+(ed|ing)?$/,
  },
  { letters: ['a', 'i', 'u'], before: STEM, after: /^s$/ },
  { letters: ['a', 'e'], before: /[^aeiou]i$/, after: /^n(t|ts|tly|ces?)$/ },
  // A middle syllable before a weak ending: separate, family, different, animal.
  {
    letters: VOWELS,
    before: STEM,
    after:
      /^(([rltgn]|ph)(y|ies)|[^aeiou]r?(at(e[sd]?|ely|ing|ions?|ors?)|ite|itely)|[rtndc](ent|ant|ence|ance|al|ous|est|able)(s|ed|ing|ly)?|mals?|ment(s|al|ary)?|ful|t(ive|ure|ude)s?)$/,
    // A silent e before a suffix is not a syllable.
    exceptions: /[^l]e(ments?|ly|ful)$|(nine|safe)ty/,
  },
  // An open prefix: because, decide, remember.
  {
    letters: ['e'],
    before: /^(b|d|r|pr)$/,
    after:
      /^(cause|fore|g[aiu]n|lie[fv]|ha[vl]|hind|tween|c[ao]m[ei]|long|low|side[s]?$|cid|cei|ci[s]|mem|mind|mov|main|p[el][ayi]|port|pare|pend|turn|sult|tend|vent|ward|light|fen[dcs]|scri|stroy|sign$|quire|fus)/,
  },
];

export const SINGLE_VOWEL_RULES: Rule[] = [
  ...IRREGULAR_VOWEL_RULES,
  {
    patternId: 'unstressedVowel',
    letters: ['able', 'ible', 'ance', 'ence', 'ary', 'ery', 'ory'],
    before: STEM,
    after: /^s?$/,
    exceptions: /^(un|en|dis|unst)able|^(adv|rom|enh|fin)ance|commence/,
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
    exceptions: NON_SHORT_VOWEL_WORDS,
    formatTip: (span) => `Listen for the short ${span.letters} sound ${describePosition(span)}.`,
  },
];

/** Makes no claim about stress, so the tip holds even where the vowel is stressed. */
function formatUnstressedVowelTip({ before, letters, after }: Span): string {
  return `The tricky vowel between ${before.slice(-1)} and ${after.charAt(0)} is ${letters}.`;
}
