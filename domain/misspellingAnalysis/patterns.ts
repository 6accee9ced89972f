export type PatternId =
  | 'homophone'
  | 'apostrophe'
  | 'wordBreak'
  | 'doubledConsonant'
  | 'singleConsonant'
  | 'silentLetter'
  | 'silentE'
  | 'extraE'
  | 'dropE'
  | 'yToI'
  | 'ieEi'
  | 'edEnding'
  | 'pluralEnding'
  | 'tionEnding'
  | 'leEnding'
  | 'fulLyEnding'
  | 'ousEnding'
  | 'finalY'
  | 'wordPart'
  | 'ghSpelling'
  | 'kSound'
  | 'softCG'
  | 'sZ'
  | 'phSpelling'
  | 'dgeTch'
  | 'digraph'
  | 'consonantBlend'
  | 'vowelTeam'
  | 'rControlledVowel'
  | 'unstressedVowel'
  | 'shortVowel'
  | 'irregularVowel'
  | 'letterReversal'
  | 'swappedLetters';

/** Text for the parent view. */
export const PATTERN_DESCRIPTIONS: Record<PatternId, { name: string; advice: string }> = {
  homophone: {
    name: 'Words that sound alike',
    advice: 'Meaning decides the spelling. Make up a sentence for each: their coats, over there.',
  },
  apostrophe: {
    name: 'Apostrophes',
    advice:
      "Write the two full words, then cross out the letters the apostrophe replaces: do not, don't.",
  },
  wordBreak: {
    name: 'Hyphens and spaces',
    advice: 'Ask whether it is one word, two words or joined by a hyphen, as in twenty-one.',
  },
  doubledConsonant: {
    name: 'Double letters',
    advice: 'Clap the word in parts and say the letter in both: run-ning, rab-bit.',
  },
  singleConsonant: {
    name: 'Doubling too often',
    advice:
      'Compare pairs such as hoping and hopping, or later and latter, and listen to the vowel.',
  },
  silentLetter: {
    name: 'Silent letters',
    advice: 'Say the word the way it is spelled, just for fun: k-nife, lam-b, is-land.',
  },
  silentE: {
    name: 'Silent e',
    advice:
      'Read pairs such as hop and hope, then collect words where the e just sits there, like have.',
  },
  extraE: {
    name: 'An extra e at the end',
    advice: 'Sort words into two piles, with and without a final e: plan and plane, rain and cane.',
  },
  dropE: {
    name: 'Dropping e before an ending',
    advice: 'Write the base word, cross out its e, then add the ending: make, making.',
  },
  yToI: {
    name: 'Changing y to i',
    advice:
      'After a consonant, y usually turns into i (cry, cried). It stays before -ing (crying).',
  },
  ieEi: {
    name: 'ie or ei',
    advice: 'Learn them in families: field, piece and chief; receive and ceiling; eight and weigh.',
  },
  edEnding: {
    name: 'The -ed ending',
    advice: 'Say jumped, played and wanted. The ending has three sounds but one spelling.',
  },
  pluralEnding: {
    name: 'Adding -s or -es',
    advice: 'If the ending adds a beat, as in boxes and wishes, it is spelled -es.',
  },
  tionEnding: {
    name: '-tion, -sion and -cian',
    advice:
      'Look for the related word: act and action, discuss and discussion, music and musician.',
  },
  leEnding: {
    name: '-le, -el and -al',
    advice: 'These endings sound alike. Sort words by ending: table, camel, animal.',
  },
  fulLyEnding: {
    name: '-ful and -ly',
    advice: 'Write the base word first, then the ending: care + ful, careful + ly.',
  },
  ousEnding: {
    name: 'The -ous ending',
    advice:
      'Describing words that end in the sound "us" are usually spelled -ous: famous, nervous.',
  },
  finalY: {
    name: 'y at the end',
    advice: 'An "ee" or "eye" sound at the end of a word is often spelled y: happy, fly.',
  },
  wordPart: {
    name: 'Beginnings and endings',
    advice: 'Learn parts such as dis-, -ing and -ture as chunks, and spot them in other words.',
  },
  ghSpelling: {
    name: 'igh, ough and augh',
    advice:
      'Chant the letters as one chunk and learn words in families: light, night; bought, thought.',
  },
  kSound: {
    name: 'c, k or ck',
    advice:
      'Usually k comes before e and i, ck after a short vowel, and c elsewhere: kit, duck, cat.',
  },
  softCG: {
    name: 'Soft c and g',
    advice: 'Before e, i or y, c usually sounds like s and g often sounds like j: city, giant.',
  },
  sZ: {
    name: 's or z',
    advice: 'The z sound is often spelled s. Listen for it in was, nose and easy.',
  },
  phSpelling: {
    name: 'ph or f',
    advice: 'Collect words that share a Greek part: phone, photo, graph.',
  },
  dgeTch: {
    name: '-dge and -tch',
    advice:
      'Right after a short vowel it is usually -dge or -tch: badge and catch, but large and lunch.',
  },
  digraph: {
    name: 'Letter pairs like th and wh',
    advice:
      'Underline pairs that work together, such as sh, ch, th, wh and qu, before spelling the word.',
  },
  consonantBlend: {
    name: 'Consonants side by side',
    advice: 'Stretch the word out and raise a finger for each sound: j-u-m-p.',
  },
  vowelTeam: {
    name: 'Vowel teams',
    advice:
      'One sound can have several spellings. Group words by team: rain and train, boat and coat.',
  },
  rControlledVowel: {
    name: 'Vowels before r',
    advice: 'An r makes vowels sound alike. Sort words by spelling: her, bird, turn.',
  },
  unstressedVowel: {
    name: 'Hard-to-hear vowels',
    advice: 'Use a spelling voice that stresses every part: sep-A-rate, choc-O-late.',
  },
  shortVowel: {
    name: 'Short vowels',
    advice: 'Say sets such as pan, pen and pin, and notice how the mouth changes.',
  },
  irregularVowel: {
    name: 'Vowels with a surprise sound',
    advice: 'Learn these in families: was, want, watch; love, come, mother; gym, myth.',
  },
  letterReversal: {
    name: 'Mixing up b and d',
    advice:
      'This is common in young writers. The word bed looks like a bed, with b first and d last.',
  },
  swappedLetters: {
    name: 'Swapped letters',
    advice: 'Say each letter aloud while writing it, then read the word back with a finger.',
  },
};
