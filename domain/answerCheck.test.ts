import { isCorrectAnswer } from './answerCheck';

it.each([
  ['capitals', 'mONDAY', 'Monday'],
  ['surrounding spaces', '  cat ', 'cat'],
  ['a curly apostrophe', 'don’t', "don't"],
  ['a missing accent', 'cafe', 'café'],
  ['a decomposed accent', 'cafe\u0301', 'café'],
  ['an invisible character', 'c\u200Bat', 'cat'],
])('ignores %s', (_difference, answer, expected) => {
  expect(isCorrectAnswer(answer, expected)).toBe(true);
});

it.each([
  ['a wrong letter', 'kat', 'cat'],
  ['an inner space', 'c at', 'cat'],
  ['a missing apostrophe', 'dont', "don't"],
  ['a missing hyphen', 'xray', 'x-ray'],
  ['an empty answer', '', ''],
])('rejects %s', (_difference, answer, expected) => {
  expect(isCorrectAnswer(answer, expected)).toBe(false);
});
