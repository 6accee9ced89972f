import { buildSpellings } from '@/test/helpers/builders';

import { normalizeRow, validateRows } from './rowValidation';

it('flags the later of two rows with the same spelling', () => {
  expect(validateRows([{ text: "Don't" }, { text: ' don’t' }])).toEqual([undefined, 'duplicate']);
});

it.each(['definition', 'sentence'])('limits a %s to 200 characters', (field) => {
  const rows = [
    { text: 'cat', [field]: 'a'.repeat(200) },
    { text: 'dog', [field]: 'a'.repeat(201) },
  ];

  expect(validateRows(rows)).toEqual([undefined, `${field}TooLong`]);
});

it('counts only valid rows toward the limit of 200', () => {
  const rows = ['bird!', ...buildSpellings(201)].map((text) => ({ text }));

  expect(validateRows(rows).slice(-2)).toEqual([undefined, 'overListLimit']);
});

it('stores a row trimmed and without blank notes', () => {
  expect(normalizeRow({ text: ' Don’t ', definition: ' do not ', sentence: ' ' })).toEqual({
    text: "Don't",
    definition: 'do not',
  });
});
