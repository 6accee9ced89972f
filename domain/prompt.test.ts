import { completeAnswer, createWordPrompt, formatQuestion, isCorrectForPrompt } from './prompt';

const NUMBER_PROMPT = { kind: 'number', text: 'one hundred twenty-one', value: 121 } as const;

it.each([
  ['dont', "don't"],
  ["don't", "don't"],
  ['mother-inlaw', 'mother-in-law'],
])('completes the spoken letters "%s" to "%s"', (letters, text) => {
  expect(completeAnswer(letters, createWordPrompt({ text }), 'speak')).toBe(text);
});

it('adds no missing letter to a spoken answer', () => {
  expect(completeAnswer('dnt', createWordPrompt({ text: "don't" }), 'speak')).toBe("dn't");
});

it.each(['type', 'tiles'] as const)('adds no apostrophe in %s mode', (mode) => {
  expect(completeAnswer('dont', createWordPrompt({ text: "don't" }), mode)).toBe('dont');
});

it.each([
  ['tiles', 'onehundredtwentyone', true],
  ['speak', 'onehundredandtwentyone', true],
  ['type', 'one hundred and twenty one', true],
  ['type', 'onehundredtwentyone', false],
  ['tiles', 'onehundredtwentyon', false],
] as const)('marks the %s answer "%s" for 121 as correct: %s', (mode, input, expected) => {
  const answer = completeAnswer(input, NUMBER_PROMPT, mode);

  expect(isCorrectForPrompt(answer, NUMBER_PROMPT)).toBe(expected);
});

it('formats a sum without its result', () => {
  expect(
    formatQuestion({ kind: 'sum', text: 'five', value: 5, left: 9, operator: 'minus', right: 4 }),
  ).toBe('9 − 4');
});
