import { splitIntoWords } from './splitIntoWords';

describe('splitIntoWords', () => {
  it.each([
    ['a row with spaces', 'ice cream', ['ice', 'cream']],
    [
      'a sentence',
      'Please read “Otters”, then rest!',
      ['Please', 'read', 'Otters', 'then', 'rest'],
    ],
    ['a heading with numbers', '## Week 3: review/test', ['Week', 'review', 'test']],
    ['a table row', '| 1. | don’t | well-known |', ["don't", 'well-known']],
    ['a hint', '(care + less)', ['care', 'less']],
    ['a suffix in brackets without joining it', 'hope(ing) rope', ['hope(ing)', 'rope']],
    ['a line without letters', '--- 12 ---', []],
  ])('splits %s', (_, line, expectedWords) => {
    expect(splitIntoWords(line)).toEqual(expectedWords);
  });
});
