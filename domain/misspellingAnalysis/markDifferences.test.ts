import { markDifferences } from '.';

function formatMarks(answer: string, expected: string): string {
  return markDifferences(answer, expected)
    .map(({ text, isMarked }) => (isMarked ? `[${text}]` : text))
    .join('');
}

describe('markDifferences', () => {
  it.each([
    ['the second of a doubled letter', 'begining', 'beginning', 'begin[n]ing'],
    ['both swapped letters', 'freind', 'friend', 'fr[ie]nd'],
    ['each separate mistake', 'wensday', 'wednesday', 'we[d]n[e]sday'],
    ['the letter that the answer repeats', 'untill', 'until', 'unti[l]'],
    ['both neighbors of an extra letter', 'truely', 'truly', 'tr[ul]y'],
    ['the first letter after a leading extra letter', 'hour', 'our', '[o]ur'],
    ['the last letter before a trailing extra letter', 'cate', 'cat', 'ca[t]'],
    ['only the missing letter when another is extra', 'rane', 'rain', 'ra[i]n'],
    ['the whole word for an empty answer', '', 'cat', '[cat]'],
    ['nothing for a correct answer', 'CAT', 'cat', 'cat'],
  ])('marks %s', (_, answer, expected, expectedMarks) => {
    expect(formatMarks(answer, expected)).toBe(expectedMarks);
  });

  it('keeps the capitals and accents of the word', () => {
    expect(formatMarks('eclar', 'Éclair')).toBe('Écla[i]r');
  });
});
