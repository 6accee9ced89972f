import { formatEndingTip, OMITTED, type Rule } from './rule';
import { WORDS_WITHOUT_E_BASE, WORDS_WITHOUT_ED_SUFFIX, WORDS_WITHOUT_Y_BASE } from './wordLists';

const ED_STEM = /[aeiouy].*[^e]$/;

/** Stems that cannot end a word without an e. */
const E_STEMS = [
  /^[^aeiou]*[aeiouy][bdfgklmnprstz]$/, // mak-
  /[aeiouy].*([cv]|[dr]g|[bcdfgkptz]l)$|u$/, // danc-, judg-, giggl-, argu-
  /([aeiou]{2}[sz]|[inpr]s)$/, // freez-, surpris-
  /[^aeiou](at|id|iz|ur|ut|ak|ok|ag)$/, // decid-
  /(excit|invit|writ|chang|com)$/,
];

/** Rules for the changes that a base word undergoes before a suffix. */
const STEM_CHANGE_RULES: Rule[] = [
  {
    patternId: 'yToI',
    letters: ['ies', 'ied'],
    written: /^(e?y|ye|[ie]|ee)[sd]$/,
    before: /.[^aeiou]$/,
    after: /^$/,
    exceptions: WORDS_WITHOUT_Y_BASE,
    isApplicable: ({ letters, written }) => letters.slice(-1) === written.slice(-1),
    formatTip: ({ letters }) => `Change the y to i, then add -${letters.slice(1)}.`,
  },
  {
    patternId: 'yToI',
    letters: ['i'],
    written: ['y', 'yi'],
    before: /.[^aeiou]$/,
    after: /^(er|est|ly|ness|ful|less)$/,
    exceptions: WORDS_WITHOUT_Y_BASE,
    formatTip: ({ after }) => `Change the y to i, then add -${after}.`,
  },
  {
    patternId: 'yToI',
    letters: ['aid'],
    written: ['ayed', 'ayd'],
    before: /^(un|re|mis)?[lps]$/,
    after: /^$/,
    formatTip: ({ before }) => `The y in "${before}ay" changes to i. Then add d.`,
  },
  {
    patternId: 'yToI',
    letters: ['ying'],
    written: ['ieing', 'iing'],
    before: /^(un)?[dltv]$/,
    formatTip: () => 'Change the ie to y before you add -ing.',
  },
  {
    patternId: 'yToI',
    letters: ['ying'],
    written: ['ing', 'iing', 'ieing'],
    before: /..$/,
    exceptions: /^(un|under|be|out)[dlt]ying/,
    formatTip: () => 'Keep the y when you add -ing.',
  },
  {
    patternId: 'dropE',
    letters: ['ing'],
    written: ['eing'],
    after: /^s?$/,
    exceptions: WORDS_WITHOUT_E_BASE,
    isApplicable: ({ before }) => E_STEMS.some((stem) => stem.test(before)),
    formatTip: () => 'Drop the e before you add -ing.',
  },
  {
    patternId: 'dropE',
    letters: [''],
    written: ['e'],
    before: /^(tru|du|argu|nin|aw|fam|nerv|ic|nois|shin|wav|smok|tast|scar|spic|juic|valu|ador)$/,
    after: /^(ly|ments?|th|ful|ous|y|able)$/,
    formatTip: ({ before, after }) => `Drop the e of "${before}e" before you add -${after}.`,
  },
];

const ED_RULES: Rule[] = [
  {
    patternId: 'edEnding',
    letters: ['ed'],
    written: ['t', 'et'],
    before: /[aeiou].*([pkfxc]|ss|[cs]h)$/,
    after: /^$/,
    exceptions: WORDS_WITHOUT_ED_SUFFIX,
    isApplicable: ({ before }) => before !== 'crook',
    formatTip: () => 'It sounds like t, but the ending is -ed.',
  },
  {
    patternId: 'edEnding',
    letters: ['ed'],
    written: ['d', 't', 'id', 'ud', 'ad', 'de'],
    before: ED_STEM,
    after: /^$/,
    exceptions: WORDS_WITHOUT_ED_SUFFIX,
    formatTip: formatEndingTip,
  },
  {
    patternId: 'edEnding',
    letters: ['ed'],
    written: ['', 'e'],
    before: ED_STEM,
    after: /^$/,
    exceptions: WORDS_WITHOUT_ED_SUFFIX,
    formatTip: () => "Don't forget the -ed at the end.",
  },
  {
    patternId: 'edEnding',
    letters: [...'bdfglmnprstz'].map((consonant) => `${consonant}ed`),
    written: ['', 'd', 't'],
    after: /^$/,
    isApplicable: ({ letters, before }) => before.endsWith(letters.charAt(0)),
    formatTip: ({ letters }) => `This word ends with a double ${letters.charAt(0)}, then -ed.`,
  },
];

const PLURAL_RULES: Rule[] = [
  {
    patternId: 'pluralEnding',
    letters: ['ves'],
    written: ['fs', 'fes'],
    before: /(l|lea|loa|thie|kni|wi|^li|scar|hoo)$/,
    after: /^$/,
    exceptions: /(solv|volv|valv|delv|salv|twelv)es/,
    formatTip: () => 'The f changes to v: this word ends in -ves.',
  },
  {
    patternId: 'pluralEnding',
    letters: ['es'],
    written: ['', 's', 'is', 'iz', 'ez', 'us'],
    before: /[aeiou].*([sxzcgo]|[cs]h)$/,
    after: /^$/,
    formatTip: ({ before }) =>
      `This word ends in -es after the ${before.slice(before.endsWith('h') ? -2 : -1)}.`,
  },
  {
    patternId: 'pluralEnding',
    letters: ['ys'],
    written: ['ies', 'yes'],
    before: /[aeou]$/,
    after: /^$/,
    exceptions: /(always|sideways|nowadays)/,
    formatTip: () => 'After a vowel and y, just add -s.',
  },
  {
    patternId: 'pluralEnding',
    letters: ['s'],
    written: ['es', 'z'],
    before: /[aeiou].*[^aeiosu']$/,
    after: /^$/,
    formatTip: formatEndingTip,
  },
  {
    patternId: 'pluralEnding',
    letters: ['s'],
    written: OMITTED,
    before: /[aeiouy].*[^aiosu']$/,
    after: /^$/,
    exceptions: /^(always|perhaps|lens|series|species|james|charles|jones|diabetes|corps)$/,
    formatTip: () => "Don't forget the -s at the end.",
  },
];

export const INFLECTION_RULES: Rule[] = [
  ...STEM_CHANGE_RULES,
  ...ED_RULES,
  ...PLURAL_RULES,
  {
    patternId: 'wordPart',
    letters: ['ing'],
    written: ['', 'in', 'en', 'ig', 'ng', 'eng', 'ink'],
    before: /[aeiouy]/,
    after: /^$/,
    formatTip: () => 'This word ends in -ing: i, n, g.',
  },
];
