import { OMITTED, type Rule } from './rule';

const TENS = /^(twen|thir|for|fif|six|seven|eigh|nine)ty$/;

export const PUNCTUATION_RULES: Rule[] = [
  {
    patternId: 'apostrophe',
    letters: ["n't"],
    written: ['nt', "'nt", "nt'", 'ent'],
    after: /^$/,
    formatTip: () => 'The apostrophe stands for the o in "not".',
  },
  {
    patternId: 'apostrophe',
    letters: ["'s"],
    written: ['', 's', "s'", 'es'],
    after: /^$/,
    formatTip: () => 'This word ends with an apostrophe, then s.',
  },
  {
    patternId: 'apostrophe',
    letters: ["s'"],
    written: ['s', "'s"],
    after: /^$/,
    formatTip: () => 'The apostrophe goes after the last s.',
  },
  {
    patternId: 'apostrophe',
    letters: ["'"],
    written: OMITTED,
    before: /./,
    formatTip: ({ before }) => `Put an apostrophe after the ${before.slice(-1)}.`,
  },
  {
    patternId: 'apostrophe',
    letters: [''],
    written: ["'"],
    exceptions: /'/,
    formatTip: () => 'This word has no apostrophe.',
  },
  {
    patternId: 'wordBreak',
    letters: [''],
    written: [' ', '-'],
    before: /./,
    after: /./,
    formatTip: ({ written }) =>
      `Write it as one word, with no ${written === ' ' ? 'space' : 'hyphen'}.`,
  },
  {
    patternId: 'wordBreak',
    letters: ['-'],
    written: ['', ' '],
    before: /./,
    // Number phrases accept a space for the hyphen after the tens.
    isApplicable: ({ before, written }) => written === '' || !TENS.test(before),
    formatTip: ({ before }) => `Put a hyphen after "${before}".`,
  },
  {
    patternId: 'wordBreak',
    letters: [' '],
    written: OMITTED,
    before: /./,
    formatTip: ({ before }) => `Leave a space after "${before}".`,
  },
];
