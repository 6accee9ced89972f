import { describePosition, OMITTED, STEM, type Rule } from './rule';

type SilentLetterContext = Pick<Rule, 'letters' | 'before' | 'after' | 'exceptions'>;

const SILENT_LETTER_CONTEXTS: SilentLetterContext[] = [
  {
    letters: ['b'],
    before: /m$/,
    after: /^(s|ed|ing|ly|ness)?$/,
    exceptions: /(assem|hum|nim|crum)bly/,
  },
  { letters: ['b'], before: /(clim|plum|bom)$/, after: /^ers?$/ },
  { letters: ['b'], before: /(de|dou)$/, after: /^t/ },
  { letters: ['b'], before: /^su$/, after: /^tl/ },
  {
    letters: ['c'],
    before: /(^|^a|de|fa|di|re)s$/,
    after: /^[eiy]/,
    exceptions: /sceptic|crescendo|fascis/,
  },
  { letters: ['c'], before: /mus$/, after: /^le/ },
  { letters: ['d'], before: /^(we|han)$/, after: /^(nesday|some|kerchief)/ },
  { letters: ['d'], before: /^a$/, after: /^j/ },
  { letters: ['g'], before: /^$/, after: /^n/ },
  { letters: ['g'], before: /i$/, after: /^n(s|ed|ing|ers?|ments?|posts?)?$/ },
  { letters: ['h'], before: /^(dis)?$/, after: /^(our|onest|onou?r|eir)/ },
  { letters: ['h'], before: /^(g|r|spag|ag)$/ },
  { letters: ['h'], before: /^(ex|ve)$/, after: /^(aust|ibit|ilarat|icle)/ },
  { letters: ['k'], before: /^(un|door|pen)?$/, after: /^n/ },
  { letters: ['l'], before: /(ta|wa|cha|fo|yo)$/, after: /^k/ },
  { letters: ['l'], before: /^(ca|ha|beha)$/, after: /^(f|ve)/ },
  { letters: ['l'], before: /^(ca|pa|ba|sa|psa)$/, after: /^m(s|ed|ing|er|ly|y|on)?$/ },
  { letters: ['l'], before: /^(c|w|sh)ou$/, after: /^d(n't|'ve)?$/ },
  { letters: ['n'], before: /m$/, after: /^(s|ed|ly)?$/ },
  { letters: ['p'], before: /^$/, after: /^(s[aeiy]|neu|ter)/ },
  { letters: ['p'], before: /^(recei|cu|ras)$/, after: /^(t|board|berr)/ },
  { letters: ['s'], before: /^a?i$/, after: /^l(and|e)/ },
  {
    letters: ['t'],
    before: /[aeiou][sf]$/,
    after: /^(le[sdr]?|ling|en(s|ed|ing|ers?)?)$/,
    exceptions: /nestling/,
  },
  { letters: ['t'], before: /^(chris|mor|ches)$/, after: /^(mas|gage|nut)/ },
  { letters: ['u'], before: /^(dis|life|body)?g$/, after: /^(ar|e|i|y)/ },
  { letters: ['u'], before: /(b|bisc|circ)$/, after: /^i(ld|lt|ts?$)/ },
  { letters: ['w'], before: /^(un|re|hand|type|ship|play)?$/, after: /^r/ },
  { letters: ['w'], before: /^$/, after: /^ho($|'|m|se|le|ll|ever)/ },
  { letters: ['w'], before: /^(ans|s|t)$/, after: /^(er|ord|o$)/, exceptions: /swerv|twerp/ },
];

/** Words whose final e is pronounced although a syllable and a consonant precede it. */
const PRONOUNCED_FINAL_E_WORDS = [
  'abalone acne adobe aborigine anemone ante apache aphrodite apostrophe attache blase cafe',
  'calliope canape catastrophe chile chipotle cliche coyote dilettante epitome facsimile fiance',
  'finale forte guacamole hyperbole karaoke karate kamikaze latte machete macrame maybe nike',
  'penelope phoebe posse protege psyche recipe reveille saute sesame simile souffle tamale',
  'ukulele vigilante andante curare furore hebe padre passe syncope synecdoche yosemite',
].flatMap((line) => line.split(' '));

export const SILENT_LETTER_RULES: Rule[] = [
  ...SILENT_LETTER_CONTEXTS.map((context): Rule => ({
    ...context,
    patternId: 'silentLetter',
    written: /^[er]?$/,
    formatTip: (span) => `There is a silent ${span.letters} ${describePosition(span)}.`,
  })),
  {
    patternId: 'silentLetter',
    letters: ['oul'],
    written: ['o', 'oo', 'u'],
    before: /^(c|w|sh)$/,
    after: /^d(n't|'ve)?$/,
    formatTip: () => 'Write ou, then a silent l before the d.',
  },
  {
    patternId: 'silentLetter',
    letters: ['ue'],
    written: ['', 'e'],
    before: /([aio]g|tong|[is]q)$/,
    after: /^s?$/,
    exceptions: /^(ague|appl|commun|risq)/,
    formatTip: ({ before }) => `The ue after the ${before.slice(-1)} is silent.`,
  },
];

export const FINAL_E_RULES: Rule[] = [
  {
    patternId: 'silentE',
    letters: ['e'],
    written: OMITTED,
    before: STEM,
    after: /^s?$/,
    // After a hissing sound, -es is a syllable.
    exceptions: /([cgsxz]|[cs]h)es$|^(hades|ares|diabetes|achilles|hercules)$/,
    isApplicable: ({ before }) => !PRONOUNCED_FINAL_E_WORDS.includes(`${before}e`),
    formatTip: ({ before }) => `Don't forget the silent e after the ${before.slice(-1)}.`,
  },
  {
    patternId: 'silentE',
    letters: ['e'],
    written: OMITTED,
    before: /^(some|home|nine|safe|fire|life|base|care|side|time|house|horse|police|there|where)$/,
    after: /^(ty|teen|thing|times?|body|where|how|work|m[ae]n|ball|walk|fore|place|hold|back)/,
    formatTip: ({ before }) => `Don't forget the silent e after the ${before.slice(-1)}.`,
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
