import { combineReducers } from '@reduxjs/toolkit';
import * as z from 'zod';

import { adventuresSchema } from '@/domain/adventure';
import { attemptSchema } from '@/domain/attempt';
import { dailyWordSchema } from '@/domain/dailyWord';
import { profileSchema } from '@/domain/profile';
import { questSchema } from '@/domain/quests';
import { createSpellingRecordSchema } from '@/domain/spellingRecord';
import { statisticsSchema } from '@/domain/statistics';
import { listActivitySchema, readinessSchema } from '@/domain/testWeek';
import { wordProgressSchema } from '@/domain/wordProgress';

import { attemptsReducer, progressReducer, statisticsReducer } from './history';
import { profileSlice } from './profile';
import {
  adventuresReducer,
  badgesReducer,
  dailyWordReducer,
  earnedBadgesSchema,
  questsReducer,
} from './rewards';
import { roundsSchema, roundsSlice } from './rounds';
import { listActivityReducer, readinessReducer } from './testWeek';

/** Everything stored for one profile. */
export const childSchema = z.object({
  profile: profileSchema,
  progress: createSpellingRecordSchema(wordProgressSchema),
  attempts: z.array(attemptSchema),
  statistics: statisticsSchema,
  readiness: createSpellingRecordSchema(readinessSchema),
  listActivity: listActivitySchema,
  quests: z.array(questSchema),
  badges: earnedBadgesSchema,
  adventures: adventuresSchema,
  dailyWord: dailyWordSchema,
  rounds: roundsSchema,
});

export type ChildState = z.infer<typeof childSchema>;

export const childReducer = combineReducers({
  profile: profileSlice.reducer,
  progress: progressReducer,
  attempts: attemptsReducer,
  statistics: statisticsReducer,
  readiness: readinessReducer,
  listActivity: listActivityReducer,
  quests: questsReducer,
  badges: badgesReducer,
  adventures: adventuresReducer,
  dailyWord: dailyWordReducer,
  rounds: roundsSlice.reducer,
});
