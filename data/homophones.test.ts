import homophoneGroups from '@/data/homophones.json';

const entries = homophoneGroups.flat();

function splitWords(sentence: string): string[] {
  return sentence.toLowerCase().match(/[a-z']+/g) ?? [];
}

function countOccurrences(sentence: string, text: string): number {
  return splitWords(sentence).filter((token) => token === text).length;
}

describe('homophones', () => {
  it('has at least 130 groups', () => {
    expect(homophoneGroups.length).toBeGreaterThanOrEqual(130);
  });

  it('has at least 280 words', () => {
    expect(entries.length).toBeGreaterThanOrEqual(280);
  });

  it('has at least two words in each group', () => {
    expect(homophoneGroups.filter((group) => group.length < 2)).toEqual([]);
  });

  it('lists each word once', () => {
    const texts = entries.map((entry) => entry.text);

    expect(texts).toEqual([...new Set(texts)]);
  });

  it('stores each word in lowercase with straight apostrophes', () => {
    expect(entries.filter((entry) => !/^[a-z']+$/.test(entry.text))).toEqual([]);
  });

  it('uses each word exactly once in its sentence', () => {
    const invalidEntries = entries.filter(
      (entry) => countOccurrences(entry.sentence, entry.text) !== 1,
    );

    expect(invalidEntries).toEqual([]);
  });

  it('uses no other word of the group in a sentence', () => {
    const invalidEntries = homophoneGroups.flatMap((group) =>
      group.filter((entry) =>
        group.some((other) => other !== entry && countOccurrences(entry.sentence, other.text) > 0),
      ),
    );

    expect(invalidEntries).toEqual([]);
  });

  it('writes each sentence with a capital, end punctuation and no digits', () => {
    expect(entries.filter((entry) => !/^[A-Z][A-Za-z', ]+[.?!]$/.test(entry.sentence))).toEqual([]);
  });
});
