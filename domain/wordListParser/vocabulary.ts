function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Articles, conjunctions and prepositions that nearly every sentence contains. */
export const CONNECTIVES = createWordSet('a an the and or of to in on at by for from with');

/** Grammatical words, which indicate a sentence unless they are sight words in a list. */
export const FUNCTION_WORDS: ReadonlySet<string> = new Set([
  ...CONNECTIVES,
  ...createWordSet(`
    but if without into about as than that this these those is are was were be been will should can
    may must has have do does not it its you your we our they their them he she his her my each
    every all when which who how what very something someone
  `),
]);

/** Words that start an instruction or a greeting. */
export const INSTRUCTION_WORDS = createWordSet(`
  please practice practise write read learn study use remember complete choose circle copy sort
  bring return sign click download print look say put make draw add find ask take pick review dear
  thank thanks hello hi welcome good have don't
`);

/** Words that introduce list words, as in `Bonus: mountain`. */
export const LIST_LABEL_WORDS = createWordSet(`
  word words spelling spellings list lists vocabulary vocab bonus challenge review tricky sight
  extension extra core basic group set examples week unit lesson level
`);

/** Words that introduce other information, as in `Teacher: Patel`. */
export const METADATA_WORDS = createWordSet(`
  name date teacher class room school score total signature subject from to sent re cc note notes
  rule rules focus pattern patterns skill theme topic title test tests quiz due homework reminder
  reminders directions instructions tip hint objective definition meaning sentence example origin
  pronunciation synonym synonyms antonym antonyms source page email phone math maths reading
  writing grammar science phonics story phoneme phonemes grapheme graphemes author category
  religion ela
`);

/** Words that are a heading on their own when capitalized in a lowercase list. */
export const SECTION_TITLE_WORDS: ReadonlySet<string> = new Set([
  ...LIST_LABEL_WORDS,
  ...createWordSet(`
    name date score homework phonics reading math maths grammar pattern example directions vowel
    vowels consonant consonants blends digraphs prefix prefixes suffix suffixes homophones plurals
    contractions syllable syllables endings nouns verbs adjectives adverbs newsletter kindergarten
    worksheet worksheets activities sentence sentences definition definitions advertisement
    pre-primer primer easy medium hard beginner intermediate advanced
  `),
]);

export const HEADING_WORDS: ReadonlySet<string> = new Set([
  ...SECTION_TITLE_WORDS,
  ...METADATA_WORDS,
  ...createWordSet('grade year term module stage phase chapter sound sounds elementary primary'),
]);

/** Vowel spellings that phonics headings name. */
export const VOWEL_GRAPHEMES = createWordSet(`
  e i o u y ai ay au aw ea ee ei ew ey ie oa oe oi oo ou ow oy ue ui ar er ir ur ure igh eigh augh
  ough ang ing ong ung ank onk unk ed es est le el al ly ous tion sion cian ture dge ge ce qu un re
`);

export const CALENDAR_WORDS = createWordSet(`
  monday tuesday wednesday thursday friday saturday sunday january february march april may june
  july august september october november december
`);

export const PARTS_OF_SPEECH = createWordSet(`
  n v vb adj adv prep pron conj noun verb adjective adverb preposition pronoun conjunction
  interjection
`);

export const SUFFIXES = createWordSet(`
  s es ies ves d ed ied ped ing r er ier st est iest y ly ily ally al ment ness ful less ion tion
  ation able ible ous ity ive en n th
`);
