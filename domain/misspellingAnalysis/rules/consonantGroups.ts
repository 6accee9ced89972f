import type { Span } from '../spans';
import { describePosition, formatSpellingTip, type Rule } from './rule';
import { WORDS_WITH_FALSE_BLEND, WORDS_WITH_FALSE_DIGRAPH } from './wordLists';

const BLENDS = [
  'bl br cl cr dr fl fr gl gr pl pr sc sk sl sm sn sp st sw tr tw',
  'ct ft ld lf lk lp lt mp nd nk nt pt xt',
].flatMap((line) => line.split(' '));

export const CONSONANT_GROUP_RULES: Rule[] = [
  {
    patternId: 'digraph',
    letters: ['wh'],
    written: ['w', 'hw'],
    before: /^(any|every|some|no|mean|else|a)?$/,
    formatTip: (span) => `You need wh ${describePosition(span)}: first w, then h.`,
  },
  {
    patternId: 'digraph',
    letters: ['wha', 'whe', 'whi', 'why'],
    written: /^w[aeiouy]+$/,
    before: /^$/,
    formatTip: ({ letters }) => `This word starts with wh, then ${letters.slice(-1)}.`,
  },
  {
    patternId: 'digraph',
    letters: ['w'],
    written: ['wh'],
    after: /^[aeiou]/,
    formatTip: formatSpellingTip,
  },
  {
    patternId: 'digraph',
    letters: ['th'],
    written: ['t', 'h', 'f', 'ff', 'v', 'd'],
    exceptions: WORDS_WITH_FALSE_DIGRAPH,
    formatTip: formatDigraphTip,
  },
  {
    patternId: 'digraph',
    letters: ['sh', 'ch'],
    written: ['s', 'c', 'h', 'j', 'sh', 'ch'],
    exceptions: WORDS_WITH_FALSE_DIGRAPH,
    formatTip: formatDigraphTip,
  },
  {
    patternId: 'digraph',
    letters: ['ng'],
    written: ['n', 'g', 'nk'],
    after: /^(s|th)?$/,
    formatTip: formatDigraphTip,
  },
  {
    patternId: 'digraph',
    letters: ['qu'],
    written: ['q', 'kw', 'cw', 'qw', 'ku', 'cu', 'k', 'c'],
    formatTip: () => 'The letters q and u go together in this word.',
  },
  {
    patternId: 'consonantBlend',
    letters: BLENDS,
    // A following h or "ion" changes the second letter's sound, as in month and action.
    after: /^(?!h|ch|i[ao]|ur[aey]|ual)/,
    exceptions: WORDS_WITH_FALSE_BLEND,
    isApplicable: ({ letters, written }) => [...letters].includes(written),
    formatTip: ({ letters, written }) =>
      `Say it slowly and listen for the ${letters.replace(written, '')} in ${letters}.`,
  },
];

function formatDigraphTip(span: Span): string {
  return `Use ${span.letters} ${describePosition(span)}: two letters, one sound.`;
}
