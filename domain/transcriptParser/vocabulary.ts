/** How recognisers write each letter's name, besides the letter itself. */
const LETTER_NAMES: Record<string, string[]> = {
  a: ['ay', 'ae', 'eh'],
  b: ['be', 'bee', 'bea'],
  c: ['see', 'sea', 'cee', 'si'],
  d: ['dee', 'de'],
  e: ['ee'],
  f: ['ef', 'eff'],
  g: ['gee', 'jee'],
  h: ['aitch', 'haitch', 'aych'],
  i: ['eye', 'aye'],
  j: ['jay', 'jae', 'jaye'],
  k: ['kay', 'kaye', 'cay'],
  l: ['el', 'ell', 'elle'],
  m: ['em', 'emm'],
  n: ['en', 'enn'],
  o: ['oh', 'owe'],
  p: ['pee', 'pea'],
  q: ['cue', 'queue', 'que', 'kew', 'kyu'],
  r: ['are', 'ar', 'arr', 'our'],
  s: ['es', 'ess'],
  t: ['tee', 'tea', 'ti'],
  u: ['you', 'ewe', 'yew', 'yu', 'yoo'],
  v: ['vee'],
  w: ['doubleu', 'doubleyou', 'dubya'],
  x: ['ex', 'ecks', 'eks'],
  y: ['why', 'wye'],
  z: ['zee', 'zed'],
};

export const LETTERS_BY_NAME = new Map(
  Object.entries(LETTER_NAMES).flatMap(([letter, names]) =>
    [letter, ...names].map((name) => [name, letter] as const),
  ),
);

export const PUNCTUATION_BY_NAME = new Map([
  ['apostrophe', "'"],
  ['hyphen', '-'],
  ['dash', '-'],
]);

const HESITATIONS = ['um', 'umm', 'uh', 'uhh', 'uhm', 'er', 'erm', 'ah', 'hm', 'hmm', 'mmm'];
const CONNECTIVES = ['and', 'then', 'next', 'so', 'well', 'like', 'ok', 'okay', 'yeah', 'please'];
const INTRODUCTIONS = ['i think', 'let me think', 'let me see', "let's see", "it's", 'it is'];
const ANNOUNCEMENTS = ['the word is', 'is spelled', 'spelled', 'spells', 'that spells'];
const CONCLUSIONS = ['done', "i'm done", 'i am done', 'finished', "that's it", 'thank you'];
const LETTER_CASES = [
  'capital',
  'big',
  'small',
  'uppercase',
  'upper case',
  'lowercase',
  'lower case',
];
const LETTER_DESCRIPTIONS = ['letter', 'letters', 'the letter', 'accent', 'with an accent'];
const SEPARATORS = ['space', 'comma', 'period', 'dot', 'full stop'];

/** Phrases that add nothing to a spelling, each split into words. */
export const FILLER_PHRASES = [
  ...HESITATIONS,
  ...CONNECTIVES,
  ...INTRODUCTIONS,
  ...ANNOUNCEMENTS,
  ...CONCLUSIONS,
  ...LETTER_CASES,
  ...LETTER_DESCRIPTIONS,
  ...SEPARATORS,
].map((phrase) => phrase.split(' '));
