import { createAction } from '@reduxjs/toolkit';

import type { AnswerMode } from '@/domain/answer';
import type { LocalTime } from '@/domain/calendar';
import type { Celebration } from '@/domain/celebration';
import type { CheckedAnswer } from '@/domain/checkedAnswer';
import type { ProfileId, ProfileIdentity } from '@/domain/profileIndex';
import type { Round } from '@/domain/round';

// These actions are each handled by several slices.

export const answerChecked = createAction<CheckedAnswer & { newBadgeIds: string[] }>(
  'answerChecked',
);

export const roundStarted = createAction<Round>('roundStarted');

export const dayStarted = createAction<LocalTime>('dayStarted');

export const celebrationSeen = createAction<Celebration>('celebrationSeen');

export const profileCreated = createAction<{
  identity: ProfileIdentity;
  level: number;
  answerMode: AnswerMode;
}>('profileCreated');

export const profileDeleted = createAction<ProfileId>('profileDeleted');

export const listDeleted = createAction<string>('listDeleted');
