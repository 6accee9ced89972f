import * as z from 'zod';

import { answerModeSchema, HONEY_BY_RESULT } from './answer';
import { calendarDateSchema } from './calendar';
import type { ScoredAnswer } from './checkedAnswer';
import { levelStateSchema, recordLevelResult, reviewLevel } from './levelChange';
import { isRoundFinished } from './round';
import { countResults } from './roundSummary';
import { getSpellingKey, levelSchema, MIN_LEVEL } from './word';

export const profileSchema = levelStateSchema.extend({
  answerMode: answerModeSchema,
  honey: z.int(),
  currentRun: z.int(),
  bestRun: z.int(),
  perfectStreak: z.int(),
  lastDailySessionDate: calendarDateSchema.optional(),
  /** A level above this one is celebrated. */
  highestLevel: levelSchema,
  /** A rank that needs more honey than this is celebrated. */
  celebratedRankHoney: z.int(),
});

export type Profile = z.infer<typeof profileSchema>;

export const INITIAL_PROFILE: Profile = {
  level: MIN_LEVEL,
  levelDays: [],
  answerMode: 'type',
  honey: 0,
  currentRun: 0,
  bestRun: 0,
  perfectStreak: 0,
  highestLevel: MIN_LEVEL,
  celebratedRankHoney: 0,
};

function applyFinishedRound(profile: Profile, { round, time }: ScoredAnswer): Profile {
  return {
    ...profile,
    ...reviewLevel(profile, time.date),
    perfectStreak: countResults(round).miss === 0 ? profile.perfectStreak + 1 : 0,
    lastDailySessionDate:
      round.source.kind === 'daily' ? round.startTime.date : profile.lastDailySessionDate,
  };
}

/** `wordLevel` is the level of the answered word, or `undefined` if it is not built in. */
export function applyAnswerToProfile(
  profile: Profile,
  answer: ScoredAnswer,
  wordLevel: number | undefined,
): Profile {
  const { result } = answer.outcome;
  const isFirstTry = result === 'first';
  const currentRun = isFirstTry ? profile.currentRun + 1 : 0;
  const { levelDays } =
    wordLevel === profile.level
      ? recordLevelResult(profile, getSpellingKey(answer.prompt), isFirstTry, answer.time.date)
      : profile;
  const updatedProfile = {
    ...profile,
    levelDays,
    honey: profile.honey + HONEY_BY_RESULT[result],
    currentRun,
    bestRun: Math.max(profile.bestRun, currentRun),
    perfectStreak: result === 'miss' ? 0 : profile.perfectStreak,
  };
  return isRoundFinished(answer.round)
    ? applyFinishedRound(updatedProfile, answer)
    : updatedProfile;
}
