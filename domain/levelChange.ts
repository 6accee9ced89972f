import clamp from 'lodash/clamp';
import * as z from 'zod';

import { addDays, calendarDateSchema, type CalendarDate } from './calendar';
import { levelSchema, MAX_LEVEL, MIN_LEVEL } from './word';

const MIN_WORDS_PER_DAY = 4;
const RAISE_DAY_COUNT = 3;
const RAISE_SHARE = 0.8;
const LOWER_SHARE = 0.4;

export const levelStateSchema = z.object({
  level: levelSchema,
  /** Each day's first results for built-in words at `level`, since the last change. */
  levelDays: z.array(
    z.object({ date: calendarDateSchema, wordIds: z.array(z.string()), firstTryCount: z.int() }),
  ),
});

export type LevelState = z.infer<typeof levelStateSchema>;

type LevelDay = LevelState['levelDays'][number];

/** Counts a result unless `wordId` already has one on `date`. */
export function recordLevelResult(
  { level, levelDays }: LevelState,
  wordId: string,
  isFirstTry: boolean,
  date: CalendarDate,
): LevelState {
  const day = levelDays.find((levelDay) => levelDay.date === date);
  if (day?.wordIds.includes(wordId)) return { level, levelDays };
  const updatedDay = {
    date,
    wordIds: [...(day?.wordIds ?? []), wordId],
    firstTryCount: (day?.firstTryCount ?? 0) + (isFirstTry ? 1 : 0),
  };
  const otherDays = levelDays.filter((levelDay) => levelDay.date !== date);
  return { level, levelDays: [...otherDays, updatedDay].slice(-RAISE_DAY_COUNT) };
}

function getFirstTryShare(day: LevelDay): number {
  return day.firstTryCount / day.wordIds.length;
}

export function restartAtLevel(level: number): LevelState {
  return { level: clamp(level, MIN_LEVEL, MAX_LEVEL), levelDays: [] };
}

/** Raises the level after three adjacent strong dates, or lowers it after one weak past date. */
export function reviewLevel({ level, levelDays }: LevelState, today: CalendarDate): LevelState {
  const countedDays = levelDays.filter((day) => day.wordIds.length >= MIN_WORDS_PER_DAY);
  const strongDates = countedDays
    .filter((day) => getFirstTryShare(day) >= RAISE_SHARE)
    .map((day) => day.date);
  const shouldRaise = strongDates.some(
    (date) => strongDates.includes(addDays(date, 1)) && strongDates.includes(addDays(date, 2)),
  );
  if (shouldRaise) return restartAtLevel(level + 1);

  const shouldLower = countedDays.some(
    (day) => day.date < today && getFirstTryShare(day) < LOWER_SHARE,
  );
  return shouldLower ? restartAtLevel(level - 1) : { level, levelDays };
}
