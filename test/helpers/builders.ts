import { createLocalTime, type CalendarDate, type LocalTime } from '@/domain/calendar';
import type { PracticedWord } from '@/domain/dailySession';
import { createWordPrompt } from '@/domain/prompt';
import { createRound, type Round } from '@/domain/round';
import { setBySpelling } from '@/domain/spellingRecord';
import type { PopulatedList, WordList } from '@/domain/word';
import { createWordProgress, type WordProgress } from '@/domain/wordProgress';

/** The date on which the fake clock starts. */
export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';
export const WEDNESDAY = '2027-01-13';
export const THURSDAY = '2027-01-14';
export const FRIDAY = '2027-01-15';

export function buildTime(date: CalendarDate = MONDAY): LocalTime {
  return createLocalTime(`${date}T16:00:00Z`, 0);
}

export function buildWordProgress(overrides: Partial<WordProgress> = {}): WordProgress {
  return { ...createWordProgress('cat', buildTime()), ...overrides };
}

export function buildRecentResults(
  ...results: WordProgress['recentResults'][number]['result'][]
): WordProgress['recentResults'] {
  return results.map((result) => ({ date: MONDAY, mode: 'type', result }));
}

export function buildPracticedWord(
  text: string,
  overrides: Partial<WordProgress> = {},
): PracticedWord {
  return { word: { text }, progress: buildWordProgress({ wordId: text, ...overrides }) };
}

export function buildList(texts: string[], overrides: Partial<WordList> = {}): PopulatedList {
  return {
    id: 'list',
    name: 'Week 14',
    createdAt: buildTime().timestamp,
    wordIds: texts,
    words: texts.map((text) => ({ id: text, text, source: 'custom' })),
    ...overrides,
  };
}

export function buildRound(
  texts: string[],
  setup: Partial<Pick<Round, 'source' | 'mode'>> = {},
): Round {
  return createRound({
    id: 'round',
    source: { kind: 'daily' },
    title: 'Practice',
    startTime: buildTime(),
    mode: 'type',
    prompts: texts.map((text) => createWordPrompt({ text })),
    ...setup,
  });
}

/** Returns `count` distinct valid spellings that are not built in. */
export function buildSpellings(count: number): string[] {
  return Array.from({ length: count }, (_, index) =>
    `zz${index}`.replace(/\d/g, (digit) => 'abcdefghij'.charAt(Number(digit))),
  );
}

export function listTexts(items: readonly ({ text: string } | PracticedWord)[]): string[] {
  return items.map((item) => ('word' in item ? item.word.text : item.text));
}

export function buildSpellingRecord(valueByText) {
  return Object.entries(valueByText).reduce(
    (record, [text, value]) => setBySpelling(record, { text }, value),
    {},
  );
}
