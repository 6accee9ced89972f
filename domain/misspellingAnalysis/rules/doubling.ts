import { describePosition, type Rule } from './rule';
import { WORDS_WITHOUT_SUFFIX_DOUBLING } from './wordLists';

const CONSONANTS = [...'bcdfgklmnprstvz'];

export const DOUBLING_RULES: Rule[] = [
  {
    patternId: 'doubledConsonant',
    // Base words often end in ff, ll, ss or zz, so there the suffix does not cause the doubling.
    letters: ['bb', 'dd', 'gg', 'mm', 'nn', 'pp', 'rr', 'tt'],
    before: /([^aeiou]|qu)[aeiou]$/,
    after: /^(ing|ed|est)$/,
    exceptions: WORDS_WITHOUT_SUFFIX_DOUBLING,
    isApplicable: ({ letters, written }) => letters === written + written,
    formatTip: ({ written, after }) => `Double the ${written} before you add -${after}.`,
  },
  {
    patternId: 'doubledConsonant',
    letters: CONSONANTS.map((consonant) => consonant + consonant),
    isApplicable: ({ letters, written }) => letters === written + written,
    formatTip: (span) => `This word has a double ${span.written} ${describePosition(span)}.`,
  },
  {
    patternId: 'singleConsonant',
    letters: CONSONANTS,
    isApplicable: ({ letters, written, before, after }) =>
      written === letters + letters && !before.endsWith(letters) && !after.startsWith(letters),
    formatTip: (span) => `Write just one ${span.letters} ${describePosition(span)}.`,
  },
];
