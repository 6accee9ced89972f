function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Grammatical words, which indicate a sentence. */
export const FUNCTION_WORDS = createWordSet(`
  a an the and or but if of to in on at by for from with without into about as than that this these
  those is are was were be been will should can may must has have do does not it its you your we our
  they their them he she his her my each every all when which who how what very something someone
`);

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
  writing grammar science phonics story
`);

const OTHER_HEADING_WORDS = createWordSet(`
  grade year term module stage phase chapter vowel vowels consonant consonants sound sounds blends
  digraphs prefix prefixes suffix suffixes homophones plurals contractions syllable syllables
  endings nouns verbs adjectives adverbs newsletter elementary primary academy kindergarten
  worksheet worksheets activities sentences definitions mr mrs ms
`);

export const HEADING_WORDS: ReadonlySet<string> = new Set([
  ...LIST_LABEL_WORDS,
  ...METADATA_WORDS,
  ...OTHER_HEADING_WORDS,
]);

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
