import { MAX_WORD_LENGTH } from './spelling';
import { validateWord } from './wordValidation';

describe('validateWord', () => {
  it.each([
    'I',
    ' cat ',
    'don’t',
    "girls'",
    'well-known',
    'piñata',
    'cafe\u0301',
    'a'.repeat(MAX_WORD_LENGTH),
  ])('accepts %j', (text) => {
    expect(validateWord(text)).toBeUndefined();
  });

  it.each([
    ['  ', 'empty'],
    ['ice cream', 'containsSpace'],
    ['bird!', 'invalidCharacter'],
    ['cat5', 'invalidCharacter'],
    ['кот', 'invalidCharacter'],
    ["'-", 'invalidCharacter'],
    ['hope(ing)', 'incompleteSuffix'],
    ['equip (–ped, –ment)', 'incompleteSuffix'],
    ['hope + ing', 'incompleteSuffix'],
    ['-ing', 'incompleteSuffix'],
    ['a'.repeat(MAX_WORD_LENGTH + 1), 'tooLong'],
  ])('rejects %j as %s', (text, expectedError) => {
    expect(validateWord(text)).toBe(expectedError);
  });
});
