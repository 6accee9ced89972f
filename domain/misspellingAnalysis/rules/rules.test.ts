import { analyzeMisspelling, PATTERN_DESCRIPTIONS, type PatternId } from '..';

type MatchingCase = [patternId: PatternId, answer: string, expected: string, tip: string];
type NonMatchingCase = [patternId: PatternId, answer: string, expected: string, reason: string];

const MATCHING_CASES: MatchingCase[] = [
  ['yToI', 'babys', 'babies', 'Change the y to i, then add -es.'],
  ['yToI', 'happyness', 'happiness', 'Change the y to i, then add -ness.'],
  ['yToI', 'tring', 'trying', 'Keep the y when you add -ing.'],
  ['yToI', 'dieing', 'dying', 'Change the ie to y before you add -ing.'],
  ['dropE', 'makeing', 'making', 'Drop the e before you add -ing.'],
  ['dropE', 'truely', 'truly', 'Drop the e of "true" before you add -ly.'],
  ['edEnding', 'jumpt', 'jumped', 'It sounds like t, but the ending is -ed.'],
  ['edEnding', 'playd', 'played', 'This ending is spelled -ed, not -d.'],
  ['edEnding', 'walk', 'walked', "Don't forget the -ed at the end."],
  ['pluralEnding', 'boxs', 'boxes', 'This word ends in -es after the x.'],
  ['pluralEnding', 'wolfs', 'wolves', 'The f changes to v: this word ends in -ves.'],
  ['tionEnding', 'stashun', 'station', 'This part is spelled -tion, not -shun.'],
  ['tionEnding', 'musition', 'musician', 'This part is spelled -cian, not -tion.'],
  ['fulLyEnding', 'carefull', 'careful', 'The ending -ful has only one l.'],
  ['fulLyEnding', 'finaly', 'finally', 'Write "final", then add -ly.'],
  ['ousEnding', 'famus', 'famous', 'This ending is spelled -ous, not -us.'],
  ['leEnding', 'tabel', 'table', 'Spell the last part of this word with le.'],
  ['leEnding', 'litel', 'little', 'This word has a double t, then le.'],
  ['finalY', 'partey', 'party', 'The last sound is spelled y, not ey.'],
  ['wordPart', 'piccher', 'picture', 'This part is spelled -ture, not -cher.'],
  ['wordPart', 'jumpin', 'jumping', 'This word ends in -ing: i, n, g.'],
  ['doubledConsonant', 'begining', 'beginning', 'Double the n before you add -ing.'],
  ['doubledConsonant', 'faling', 'falling', 'This word has a double l after the a.'],
  ['doubledConsonant', 'puding', 'pudding', 'This word has a double d after the u.'],
  ['singleConsonant', 'untill', 'until', 'Write just one l at the end.'],
  ['silentLetter', 'nife', 'knife', 'There is a silent k at the start.'],
  ['silentLetter', 'iland', 'island', 'There is a silent s after the i.'],
  ['silentE', 'hom', 'home', "Don't forget the silent e after the m."],
  ['silentE', 'ninty', 'ninety', "Don't forget the silent e after the n."],
  ['silentE', 'caik', 'cake', 'Write a, then k, then a silent e.'],
  ['silentE', 'lovly', 'lovely', 'Keep the silent e before -ly.'],
  ['extraE', 'starte', 'start', 'This word ends with t. It needs no e after it.'],
  ['ieEi', 'recieve', 'receive', 'After the c, it is e before i.'],
  ['ieEi', 'sceince', 'science', 'In this word it is i before e.'],
  ['ghSpelling', 'lite', 'light', 'Three letters make the long i sound here: igh.'],
  ['ghSpelling', 'enuf', 'enough', 'Learn these four letters as one chunk: ough.'],
  ['vowelTeam', 'bote', 'boat', 'Use the vowel team oa after the b.'],
  ['rControlledVowel', 'berd', 'bird', 'Bossy r! This word has ir after the b.'],
  ['unstressedVowel', 'seperate', 'separate', 'The tricky vowel between p and r is a.'],
  ['unstressedVowel', 'definately', 'definitely', 'The tricky vowel between n and t is i.'],
  ['shortVowel', 'pin', 'pen', 'Listen for the short e sound after the p.'],
  ['irregularVowel', 'muther', 'mother', 'It sounds like "uh", but it is spelled with o.'],
  ['kSound', 'duk', 'duck', 'The k sound at the end is spelled ck.'],
  ['kSound', 'skool', 'school', 'The k sound after the s is spelled ch.'],
  ['softCG', 'sity', 'city', 'The s sound before the i is spelled c.'],
  ['softCG', 'jiant', 'giant', 'The j sound before the i is spelled g.'],
  ['sZ', 'wuz', 'was', 'Write s at the end, not z.'],
  ['phSpelling', 'fone', 'phone', 'The f sound at the start is spelled ph.'],
  ['dgeTch', 'brige', 'bridge', 'The j sound at the end is spelled dge.'],
  ['dgeTch', 'cach', 'catch', 'The ch sound at the end is spelled tch.'],
  ['digraph', 'fink', 'think', 'Use th at the start: two letters, one sound.'],
  ['consonantBlend', 'jup', 'jump', 'Say it slowly and listen for the m in mp.'],
  ['letterReversal', 'bog', 'dog', 'You need d, not b. A d has its circle first.'],
  ['swappedLetters', 'gril', 'girl', 'Check the order: first i, then r.'],
  ['apostrophe', 'dont', "don't", 'The apostrophe stands for the o in "not".'],
  ['apostrophe', "boy's", 'boys', 'This word has no apostrophe.'],
  ['wordBreak', 'twentyone', 'twenty-one', 'Put a hyphen after "twenty".'],
  ['wordBreak', 'onehundred', 'one hundred', 'Leave a space after "one".'],
  ['homophone', 'there', 'their', 'Same sound, but "there" is a different word.'],
];

const NON_MATCHING_CASES: NonMatchingCase[] = [
  ['yToI', 'movys', 'movies', 'the base word ends in ie'],
  ['dropE', 'jumpeing', 'jumping', 'the base word has no e'],
  ['dropE', 'cleing', 'cling', 'ing is not a suffix'],
  ['edEnding', 'hundrid', 'hundred', 'ed is not a suffix'],
  ['edEnding', 'shd', 'shed', 'ed is not a suffix'],
  ['pluralEnding', 'circu', 'circus', 's is not a suffix'],
  ['tionEnding', 'fation', 'fashion', 'the word has another ending'],
  ['fulLyEnding', 'jely', 'jelly', 'ly is not a suffix'],
  ['ousEnding', 'huse', 'house', 'ous is not a suffix'],
  ['leEnding', 'smiel', 'smile', 'le is not a syllable'],
  ['finalY', 'plai', 'play', 'y is part of a vowel team'],
  ['wordPart', 'kin', 'king', 'ing is not a suffix'],
  ['doubledConsonant', 'fet', 'feet', 'the doubled letter is a vowel'],
  ['singleConsonant', 'belll', 'bell', 'the word has a double letter'],
  ['silentLetter', 'numer', 'number', 'the b is pronounced'],
  ['silentLetter', 'sinal', 'signal', 'the g is pronounced'],
  ['silentLetter', 'mik', 'milk', 'the l is pronounced'],
  ['silentE', 'recip', 'recipe', 'the e is pronounced'],
  ['silentE', 'touch', 'touché', 'the e is accented'],
  ['extraE', 'treee', 'tree', 'the word ends in e'],
  ['ieEi', 'frend', 'friend', 'the order is not the mistake'],
  ['ghSpelling', 'bieaded', 'bigheaded', 'g and h are in different syllables'],
  ['vowelTeam', 'crete', 'create', 'the vowels are in different syllables'],
  ['vowelTeam', 'gong', 'going', 'the vowels are in different syllables'],
  ['vowelTeam', 'quet', 'quiet', 'the vowels are in different syllables'],
  ['rControlledVowel', 'eround', 'around', 'the r starts the next syllable'],
  ['unstressedVowel', 'forgit', 'forget', 'the vowel is stressed'],
  ['shortVowel', 'kend', 'kind', 'the vowel is long'],
  ['irregularVowel', 'hut', 'hot', 'the vowel is regular'],
  ['kSound', 'kity', 'city', 'the c is soft'],
  ['softCG', 'jirl', 'girl', 'the g is hard'],
  ['softCG', 'spesial', 'special', 'the c is pronounced sh'],
  ['sZ', 'zun', 'sun', 'the s starts the word'],
  ['phSpelling', 'ufill', 'uphill', 'p and h are in different syllables'],
  ['dgeTch', 'mush', 'much', 'neither spelling has tch'],
  ['digraph', 'misap', 'mishap', 's and h are in different syllables'],
  ['consonantBlend', 'casle', 'castle', 'the t is silent'],
  ['letterReversal', 'log', 'dog', 'the letters are not mirror images'],
  ['swappedLetters', 'tap', 'pat', 'the letters are not adjacent'],
  ['apostrophe', "din't", "don't", 'the apostrophe is right'],
  ['wordBreak', 'twenty one', 'twenty-one', 'a number accepts a space'],
  ['homophone', 'three', 'there', 'the words sound different'],
];

describe('spelling patterns', () => {
  it.each(MATCHING_CASES)(
    'reports %s for "%s" instead of "%s"',
    (patternId, answer, expected, tip) => {
      const analysis = analyzeMisspelling(answer, expected);

      expect(analysis.patternIds[0]).toBe(patternId);
      expect(analysis.tip).toBe(tip);
    },
  );

  it.each(NON_MATCHING_CASES)(
    'omits %s for "%s" instead of "%s": %s',
    (patternId, answer, expected) => {
      expect(analyzeMisspelling(answer, expected).patternIds).not.toContain(patternId);
    },
  );

  it.each([
    ['matching', MATCHING_CASES],
    ['non-matching', NON_MATCHING_CASES],
  ])('has a %s case for every described pattern', (_, cases) => {
    const testedPatternIds = new Set(cases.map(([patternId]) => patternId));

    expect(testedPatternIds).toEqual(new Set(Object.keys(PATTERN_DESCRIPTIONS)));
  });
});
