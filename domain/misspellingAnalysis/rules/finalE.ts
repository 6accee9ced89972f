import type { Span } from '../spans';
import { OMITTED, STEM, VOWELS, type Rule } from './rule';
import { PRONOUNCED_FINAL_E_WORDS } from './wordLists';

export const FINAL_E_RULES: Rule[] = [
  {
    // A vowel team stands in for the vowel and its silent e: "caik" for cake.
    patternId: 'silentE',
    letters: VOWELS.flatMap((vowel) =>
      [...'bcdfgklmnpstvz'].map((consonant) => `${vowel}${consonant}e`),
    ),
    written: /^([aeiou][aeiouwy]|igh)[^aeiou]$/,
    after: /^$/,
    exceptions: PRONOUNCED_FINAL_E_WORDS,
    isApplicable: ({ letters, written }) => written.endsWith(letters.charAt(1)),
    formatTip: ({ letters }) =>
      `Write ${letters.charAt(0)}, then ${letters.charAt(1)}, then a silent e.`,
  },
  {
    patternId: 'silentE',
    letters: ['e'],
    written: OMITTED,
    before: STEM,
    after: /^s?$/,
    // After a sibilant, -es is a syllable.
    exceptions: /([cgsxz]|[cs]h)es$|^(hades|ares|diabetes|achilles|hercules)$/,
    isApplicable: ({ before }) => !PRONOUNCED_FINAL_E_WORDS.test(`${before}e`),
    formatTip: formatOmittedETip,
  },
  {
    patternId: 'silentE',
    letters: ['e'],
    written: OMITTED,
    before: /^(som|hom|nin|saf|fir|lif|bas|sid|tim|hous|hors|polic|ther)$/,
    after: /^(ty|teen|thing|times?|body|where|how|work|m[ae]n|ball|walk|fore|place|hold|back)/,
    formatTip: formatOmittedETip,
  },
  {
    patternId: 'silentE',
    letters: ['e'],
    written: OMITTED,
    before: /[aeiou]([^aeiouwxy]|[nr][cgs])$/,
    after: /^(ly|ful|fully|less|ness|ments?)$/,
    exceptions: /^(element|vehement|tenement)/,
    formatTip: ({ after }) => `Keep the silent e before -${after}.`,
  },
  {
    patternId: 'extraE',
    letters: [''],
    written: ['e'],
    before: STEM,
    after: /^$/,
    formatTip: ({ before }) => `This word ends with ${before.slice(-1)}. It needs no e after it.`,
  },
];

function formatOmittedETip({ before }: Span): string {
  return `Don't forget the silent e after the ${before.slice(-1)}.`;
}
