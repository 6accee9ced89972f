import * as z from 'zod';

import { getSpellingKey } from './word';

/**
 * Values keyed by normalised spelling. They are grouped by first letter, so that an update copies
 * one group instead of the thousands of words in a long history.
 */
export type SpellingRecord<Value> = Record<string, Record<string, Value>>;

type Word = { text: string };

export function createSpellingRecordSchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<SpellingRecord<Value>> {
  return z.record(z.string(), z.record(z.string(), valueSchema));
}

export function findBySpelling<Value>(
  record: SpellingRecord<Value>,
  word: Word,
): Value | undefined {
  const key = getSpellingKey(word);
  const group = record[key.charAt(0)];
  // "constructor" is both a spelling word and a property that every object inherits.
  return group && Object.hasOwn(group, key) ? group[key] : undefined;
}

export function setBySpelling<Value>(
  record: SpellingRecord<Value>,
  word: Word,
  value: Value,
): SpellingRecord<Value> {
  const key = getSpellingKey(word);
  const groupKey = key.charAt(0);
  return { ...record, [groupKey]: { ...record[groupKey], [key]: value } };
}

export function listSpellingValues<Value>(record: SpellingRecord<Value>): Value[] {
  return Object.values(record).flatMap((group) => Object.values(group));
}
