import { isTransposition } from '../characters';
import type { Rule } from './rule';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

export const LETTER_ORDER_RULES: Rule[] = [
  {
    patternId: 'letterReversal',
    letters: ['b'],
    written: ['d'],
    formatTip: () => 'You need b, not d. A b has its stick first.',
  },
  {
    patternId: 'letterReversal',
    letters: ['d'],
    written: ['b'],
    formatTip: () => 'You need d, not b. A d has its circle first.',
  },
  {
    patternId: 'letterReversal',
    letters: ['bb', 'dd'],
    written: ['bb', 'dd'],
    formatTip: ({ letters, written }) =>
      `You need ${letters}, not ${written}. They face the other way.`,
  },
  {
    patternId: 'swappedLetters',
    letters: ALPHABET.flatMap((first) => ALPHABET.map((second) => first + second)),
    isApplicable: ({ letters, written }) => isTransposition(letters, written),
    formatTip: ({ letters }) =>
      `Check the order: first ${letters.charAt(0)}, then ${letters.charAt(1)}.`,
  },
];
