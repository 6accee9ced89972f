import { analyzeMisspelling, describeEdits } from '.';

describe('describeEdits', () => {
  it.each([
    ['begining', 'beginning', 'One letter is missing'],
    ['acomodate', 'accommodate', 'Two letters are missing'],
    ['untill', 'until', 'One letter too many'],
    ['freind', 'friend', 'Two letters swapped places'],
    ['seperate', 'separate', 'One letter is different'],
    ['saperate', 'separate', 'Two letters are different'],
    ['dont', "don't", 'An apostrophe is missing'],
    ['twentyone', 'twenty-one', 'A hyphen is missing'],
  ])('describes "%s" instead of "%s" as "%s"', (answer, expected, headline) => {
    expect(describeEdits(analyzeMisspelling(answer, expected).edits)).toBe(headline);
  });

  it.each([
    ['edits of different types', 'rane', 'rain'],
    ['a replacement of another length', 'fone', 'phone'],
    ['an extra character that is not a letter', "boy's", 'boys'],
    ['more than three missing letters', 'el', 'elephant'],
  ])('falls back for %s', (_, answer, expected) => {
    const { edits } = analyzeMisspelling(answer, expected);

    expect(describeEdits(edits)).toBe('Look at the marked letters');
  });
});
