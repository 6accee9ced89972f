import type { Span } from '../spans';
import { describePosition, formatSpellingTip, getWord, type Rule } from './rule';
import { HARD_CH_WORDS, WORDS_WITHOUT_SOFT_G } from './wordLists';

/** Rules for a consonant sound that the answer gives another of its spellings. */
export const CONSONANT_SOUND_RULES: Rule[] = [
  {
    patternId: 'phSpelling',
    letters: ['ph'],
    written: ['f', 'ff', 'p'],
    exceptions: /^uph|shepherd|haphazard|phole|stephen/,
    formatTip: (span) => `The f sound ${describePosition(span)} is spelled ph.`,
  },
  { patternId: 'phSpelling', letters: ['f', 'ff'], written: ['ph'], formatTip: formatSpellingTip },
  {
    patternId: 'dgeTch',
    letters: ['dge'],
    written: ['ge', 'g', 'j', 'je', 'dg', 'dj', 'gge'],
    exceptions: /headgear/,
    formatTip: (span) => `The j sound ${describePosition(span)} is spelled dge.`,
  },
  {
    patternId: 'dgeTch',
    letters: ['tch'],
    written: ['ch', 'sh', 'th', 'tc'],
    formatTip: (span) => `The ch sound ${describePosition(span)} is spelled tch.`,
  },
  {
    patternId: 'dgeTch',
    letters: ['ch'],
    written: ['tch'],
    before: /[^t]$/,
    formatTip: formatSpellingTip,
  },
  {
    patternId: 'dgeTch',
    letters: ['ge'],
    written: ['dge'],
    before: /[^d]$/,
    formatTip: formatSpellingTip,
  },
  {
    patternId: 'kSound',
    letters: ['ck'],
    written: ['c', 'k', 'ke', 'cc', 'kk', 'kc'],
    formatTip: formatKSoundTip,
  },
  {
    patternId: 'kSound',
    letters: ['k'],
    written: ['c', 'ck'],
    before: /(^|[^c])$/,
    after: /^($|[^n]|ness)/,
    formatTip: formatSpellingTip,
  },
  {
    patternId: 'kSound',
    letters: ['c'],
    written: ['k', 'ck'],
    after: /^($|[aoulrts])/,
    exceptions: /muscl|indict|caesar|facade/,
    formatTip: formatKSoundTip,
  },
  {
    patternId: 'kSound',
    letters: ['ch'],
    written: ['c', 'k', 'ck'],
    isApplicable: (span) => HARD_CH_WORDS.test(getWord(span)),
    formatTip: formatKSoundTip,
  },
  {
    patternId: 'kSound',
    letters: ['x'],
    written: ['ks', 'cks', 'cs', 'xs'],
    after: /^($|[^s])/,
    formatTip: formatSpellingTip,
  },
  {
    patternId: 'softCG',
    letters: ['c'],
    written: ['s', 'ss', 'sc'],
    before: /(^|[^s])$/,
    after: /^[eiy]/,
    exceptions: /ci(a|ou|en|on)|ocean|cell[oi]|glacier|ace(ous|an)|licorice|species|concerto/,
    formatTip: ({ after }) => `The s sound before the ${after.charAt(0)} is spelled c.`,
  },
  {
    patternId: 'softCG',
    letters: ['ce'],
    written: ['s', 'ss', 'es'],
    before: /[^s]$/,
    after: /^$/,
    formatTip: () => 'The s sound at the end is spelled ce.',
  },
  {
    patternId: 'softCG',
    letters: ['s', 'ss'],
    written: ['c'],
    after: /^[eiy]/,
    formatTip: formatSpellingTip,
  },
  {
    patternId: 'softCG',
    letters: ['g'],
    written: ['j'],
    after: /^[eiy]/,
    exceptions: WORDS_WITHOUT_SOFT_G,
    formatTip: ({ after }) => `The j sound before the ${after.charAt(0)} is spelled g.`,
  },
  {
    patternId: 'softCG',
    letters: ['ge'],
    written: ['j', 'dj', 'ch'],
    before: /[^d]$/,
    after: /^$/,
    formatTip: formatSpellingTip,
  },
  { patternId: 'softCG', letters: ['j'], written: ['g', 'dg'], formatTip: formatSpellingTip },
  {
    patternId: 'sZ',
    letters: ['s', 'se'],
    written: ['z', 'zz'],
    before: /./,
    formatTip: formatSpellingTip,
  },
  { patternId: 'sZ', letters: ['z', 'zz'], written: ['s', 'ss'], formatTip: formatSpellingTip },
];

function formatKSoundTip(span: Span): string {
  return `The k sound ${describePosition(span)} is spelled ${span.letters}.`;
}
