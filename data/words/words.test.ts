import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packs from '@/data/packs.json';
import stops from '@/data/stops.json';
import wordPictures from '@/data/wordPictures.json';
import level1 from '@/data/words/level-1.json';
import level2 from '@/data/words/level-2.json';
import level3 from '@/data/words/level-3.json';
import level4 from '@/data/words/level-4.json';
import level5 from '@/data/words/level-5.json';
import level6 from '@/data/words/level-6.json';
import level7 from '@/data/words/level-7.json';
import level8 from '@/data/words/level-8.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const VOWEL_PHONE = /^(AA|AE|AH|AO|AW|AY|EH|ER|EY|IH|IY|OW|OY|UH|UW)[012]$/;
const CONSONANT_PHONE = /^(B|CH|D|DH|F|G|HH|JH|K|L|M|N|NG|P|R|S|SH|T|TH|V|W|Y|Z|ZH)$/;
const SPOKEN_SENTENCE = /^[A-Z][A-Za-z,. ]+[.?!]$/;

const levels = [level1, level2, level3, level4, level5, level6, level7, level8];
const words = levels.flat();
const facts = words.flatMap((word) => word.funFact ?? []);

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z]+/g) ?? [];
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function isValidPhone(phone: string): boolean {
  return VOWEL_PHONE.test(phone) || CONSONANT_PHONE.test(phone);
}

/** Parses `contentPictures.ts` as text, because the Node Jest project cannot load .webp files. */
function readPictureEntries() {
  const source = readFileSync(path.join(ROOT_DIRECTORY, 'constants/contentPictures.ts'), 'utf8');

  return [...source.matchAll(/(\w+): require\('(.+)'\)/g)].map(
    ([, name = '', modulePath = '']) => ({ name, modulePath }),
  );
}

describe.each(levels.map((levelWords, index) => ({ level: index + 1, levelWords })))(
  'level $level',
  ({ level, levelWords }) => {
    it('has 45 words', () => {
      expect(levelWords).toHaveLength(45);
    });

    it('labels each word with the level of its file', () => {
      expect(levelWords.filter((word) => word.level !== level)).toEqual([]);
    });
  },
);

describe('words', () => {
  it('has no duplicates', () => {
    expect(findDuplicates(words.map((word) => word.text))).toEqual([]);
  });

  it.each(['cat', 'rhythm'])('includes "%s", which the acceptance tests use', (text) => {
    expect(words.map((word) => word.text)).toContain(text);
  });

  it('spells each word with lowercase letters only', () => {
    expect(words.filter((word) => !/^[a-z]+$/.test(word.text))).toEqual([]);
  });

  it('derives each id from the text', () => {
    expect(words.filter((word) => word.id !== `builtin-${word.text}`)).toEqual([]);
  });

  it('uses the text as the audio key', () => {
    expect(words.filter((word) => word.audioKey !== word.text)).toEqual([]);
  });

  it('marks each word as built in', () => {
    expect(words.filter((word) => word.source !== 'builtin')).toEqual([]);
  });
});

describe('a definition', () => {
  it('does not contain its word, even inside a longer word', () => {
    expect(words.filter((word) => word.definition.toLowerCase().includes(word.text))).toEqual([]);
  });

  it('does not contain an inflection that drops a final e or changes a final y', () => {
    const invalidWords = words.filter((word) => {
      const stem = word.text.replace(/e$/, '').replace(/y$/, 'i');

      return new RegExp(`\\b${stem}(ing|es|ed|er|est|y)\\b`, 'i').test(word.definition);
    });

    expect(invalidWords).toEqual([]);
  });

  it('is a phrase with a lowercase first letter, no digits and no full stop', () => {
    expect(words.filter((word) => !/^[a-z][A-Za-z, ]+$/.test(word.definition))).toEqual([]);
  });

  it('has at most 13 words', () => {
    expect(words.filter((word) => splitWords(word.definition).length > 13)).toEqual([]);
  });
});

describe('a sentence', () => {
  it('contains its exact word once', () => {
    const invalidWords = words.filter(
      (word) => splitWords(word.sentence).filter((token) => token === word.text).length !== 1,
    );

    expect(invalidWords).toEqual([]);
  });

  it('does not contain its word inside a longer word', () => {
    const invalidWords = words.filter((word) =>
      splitWords(word.sentence).some((token) => token !== word.text && token.includes(word.text)),
    );

    expect(invalidWords).toEqual([]);
  });

  it('has a capital, end punctuation and no digits', () => {
    expect(words.filter((word) => !SPOKEN_SENTENCE.test(word.sentence))).toEqual([]);
  });

  it('has at most 10 words', () => {
    expect(words.filter((word) => splitWords(word.sentence).length > 10)).toEqual([]);
  });
});

describe('a pronunciation', () => {
  it('has only ARPAbet phones, with a stress digit on each vowel', () => {
    expect(words.filter((word) => !word.pronunciation.split(' ').every(isValidPhone))).toEqual([]);
  });

  it('has exactly one primary stress', () => {
    expect(words.filter((word) => word.pronunciation.match(/1/g)?.length !== 1)).toEqual([]);
  });
});

describe('a fun fact', () => {
  it('exists for at least 100 words', () => {
    expect(facts.length).toBeGreaterThanOrEqual(100);
  });

  it('has a capital, end punctuation and no digits', () => {
    expect(facts.filter((fact) => !SPOKEN_SENTENCE.test(fact))).toEqual([]);
  });

  it('has at most 18 words', () => {
    expect(facts.filter((fact) => splitWords(fact).length > 18)).toEqual([]);
  });
});

describe('packs', () => {
  const packIds = packs.map((pack) => pack.id);

  it('has at least eight packs', () => {
    expect(packs.length).toBeGreaterThanOrEqual(8);
  });

  it('has unique ids', () => {
    expect(findDuplicates(packIds)).toEqual([]);
  });

  it('defines every packId that a word refers to', () => {
    expect(words.filter((word) => word.packId && !packIds.includes(word.packId))).toEqual([]);
  });

  describe.each(packs)('$name', (pack) => {
    const packWords = words.filter((word) => word.packId === pack.id);

    it('has 10 to 20 words', () => {
      expect(packWords.length).toBeGreaterThanOrEqual(10);
      expect(packWords.length).toBeLessThanOrEqual(20);
    });

    it('spans at most two adjacent levels', () => {
      const packLevels = packWords.map((word) => word.level);

      expect(Math.max(...packLevels) - Math.min(...packLevels)).toBeLessThanOrEqual(1);
    });

    it('reveals none of its words in its name', () => {
      expect(packWords.filter((word) => pack.name.toLowerCase().includes(word.text))).toEqual([]);
    });
  });
});

describe('stops', () => {
  it('lists four stops per world, in world order', () => {
    const expectedWorldIds = ['meadow', 'moonlight', 'rainbow'].flatMap((worldId) =>
      Array(4).fill(worldId),
    );

    expect(stops.map((stop) => stop.worldId)).toEqual(expectedWorldIds);
  });

  it('has unique ids', () => {
    expect(findDuplicates(stops.map((stop) => stop.id))).toEqual([]);
  });

  it('uses no word twice', () => {
    expect(findDuplicates(stops.flatMap((stop) => stop.words))).toEqual([]);
  });

  it.each([
    { worldId: 'meadow', minLevel: 1, maxLevel: 3 },
    { worldId: 'moonlight', minLevel: 3, maxLevel: 5 },
    { worldId: 'rainbow', minLevel: 4, maxLevel: 7 },
  ])(
    'fills $worldId with built-in words of levels $minLevel to $maxLevel',
    ({ worldId, minLevel, maxLevel }) => {
      const allowedTexts = words
        .filter((word) => word.level >= minLevel && word.level <= maxLevel)
        .map((word) => word.text);
      const worldTexts = stops
        .filter((stop) => stop.worldId === worldId)
        .flatMap((stop) => stop.words);

      expect(worldTexts.filter((text) => !allowedTexts.includes(text))).toEqual([]);
    },
  );

  describe.each(stops)('$name', (stop) => {
    it('has eight words', () => {
      expect(stop.words).toHaveLength(8);
    });

    it('reveals none of its words in its name', () => {
      expect(stop.words.filter((text) => stop.name.toLowerCase().includes(text))).toEqual([]);
    });
  });
});

describe('pictures', () => {
  const pictureEntries = readPictureEntries();

  it('illustrates only words of levels 1 and 2', () => {
    const allowedTexts = [...level1, ...level2].map((word) => word.text);

    expect(Object.keys(wordPictures).filter((text) => !allowedTexts.includes(text))).toEqual([]);
  });

  it('gives no two words the same picture', () => {
    expect(findDuplicates(Object.values(wordPictures))).toEqual([]);
  });

  it('defines exactly the pictures that words, packs and stops refer to', () => {
    const referencedNames = [
      ...Object.values(wordPictures),
      ...packs.map((pack) => pack.picture),
      ...stops.map((stop) => stop.picture),
    ];

    expect(new Set(pictureEntries.map((entry) => entry.name))).toEqual(new Set(referencedNames));
  });

  it('has an image file for each picture', () => {
    const missingEntries = pictureEntries.filter(
      (entry) => !existsSync(path.join(ROOT_DIRECTORY, 'node_modules', entry.modulePath)),
    );

    expect(missingEntries).toEqual([]);
  });
});
