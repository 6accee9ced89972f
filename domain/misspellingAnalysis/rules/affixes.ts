import type { Span } from '../spans';
import { formatEndingTip, STEM, type Rule } from './rule';

const END_OR_PLURAL = /^s?$/;

export const AFFIX_RULES: Rule[] = [
  {
    patternId: 'tionEnding',
    letters: ['tion', 'sion', 'ssion', 'cian'],
    written: /^(sh|ch|tch|ss?|t|c|zh?|j)[aeiou]*ne?$/,
    before: /[aeiouy]/,
    after: /^(s|ed|al|ally|ary)?$/,
    formatTip: formatWordPartTip,
  },
  {
    patternId: 'fulLyEnding',
    letters: ['ful'],
    written: ['full'],
    before: /[aeiouy]/,
    after: /^(s|ness)?$/,
    formatTip: () => 'The ending -ful has only one l.',
  },
  {
    patternId: 'fulLyEnding',
    letters: ['lly'],
    written: ['ly', 'ley'],
    before: /([aeiouy].*(a|fu)|coo|crue|evi|civi)$/,
    after: /^$/,
    exceptions: /ically$/,
    formatTip: ({ before }) => `Write "${before}l", then add -ly.`,
  },
  {
    patternId: 'fulLyEnding',
    letters: ['ally'],
    written: ['ly', 'aly', 'lly'],
    before: /[aeiouy].*ic$/,
    after: /^$/,
    formatTip: formatEndingTip,
  },
  {
    patternId: 'fulLyEnding',
    letters: ['ly'],
    written: ['ley', 'lee', 'le', 'li', 'lie', 'lly'],
    before: /[aeiouy].*[^lbp]$/,
    after: /^$/,
    exceptions: /(fly|^july|^italy|family|^lily|^rely|^ugly|^holy|^emily)$/,
    formatTip: formatEndingTip,
  },
  {
    patternId: 'fulLyEnding',
    letters: ['ful'],
    written: /^f([aeio]?ll?|le)$/,
    before: /[aeiouy]/,
    after: END_OR_PLURAL,
    formatTip: formatEndingTip,
  },
  {
    patternId: 'ousEnding',
    letters: ['ous', 'ious', 'eous'],
    written: /^[aeiou]*ss?e?$/,
    before: /[aeiouy].*[^ie]$/,
    after: /^(ly)?$/,
    exceptions: /^(rendezv|carib|bay|cousc)ous/,
    formatTip: formatEndingTip,
  },
  {
    patternId: 'wordPart',
    letters: ['cial', 'tial'],
    written: /^(sh|ch|[cst])[aeiou]*l[le]?$/,
    after: /^(s|ly)?$/,
    formatTip: formatWordPartTip,
  },
  {
    patternId: 'wordPart',
    letters: ['ture', 'sure'],
    written: /^(t?ch|[sz]h?|t|j)[aeiou]+re?$/,
    before: /[aeiouy]/,
    after: /^[sd]?$/,
    formatTip: formatWordPartTip,
  },
  {
    patternId: 'leEnding',
    letters: ['le'],
    written: /^([aeiou]ll?e?|l)$/,
    before: /[aeiouy].*[bcdfgkpstxz]$/,
    after: END_OR_PLURAL,
    exceptions: /isle/,
    formatTip: formatFinalSyllableTip,
  },
  {
    patternId: 'leEnding',
    letters: [...'bdfgptz'].map((consonant) => `${consonant}le`),
    written: /^[aeiou]?l$/,
    after: END_OR_PLURAL,
    isApplicable: ({ letters, before }) => before.endsWith(letters.charAt(0)),
    formatTip: ({ letters }) => `This word has a double ${letters.charAt(0)}, then le.`,
  },
  {
    patternId: 'leEnding',
    letters: ['el', 'al', 'il'],
    written: /^(le|[aeiou]?l)$/,
    before: STEM,
    after: END_OR_PLURAL,
    formatTip: formatFinalSyllableTip,
  },
  {
    patternId: 'finalY',
    letters: ['y', 'ey'],
    written: ['e', 'ee', 'ey', 'i', 'ie', 'iy', 'y', 'ye', 'igh'],
    before: /[^aeiou]$/,
    after: /^$/,
    formatTip: ({ letters, written }) => `The last sound is spelled ${letters}, not ${written}.`,
  },
  {
    patternId: 'wordPart',
    letters: ['dis', 'des', 'en', 'em', 'in', 'im', 'ex', 'un', 'pre', 'pro'],
    written: /^(d[ei]s|[aeio][nmx]|pr[aeio]|per)$/,
    before: /^$/,
    after: /^.{4}/,
    isApplicable: ({ letters, written }) => removeVowels(letters) === removeVowels(written),
    formatTip: ({ letters, written }) => `This word starts with ${letters}, not ${written}.`,
  },
];

function formatWordPartTip({ letters, written }: Span): string {
  return `This part is spelled -${letters}, not -${written}.`;
}

function formatFinalSyllableTip({ letters }: Span): string {
  return `Spell the last part of this word with ${letters}.`;
}

function removeVowels(text: string): string {
  return text.replace(/[aeiou]/g, '');
}
