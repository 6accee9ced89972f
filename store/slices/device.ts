import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { calendarDateSchema } from '@/domain/calendar';
import { entitlementSchema, FREE_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import { PROFILE_IDS, profileIndexSchema, type ProfileIdentity } from '@/domain/profileIndex';
import { isRoundFinished, isScoredRound } from '@/domain/round';
import { isGoodRound } from '@/domain/roundSummary';
import { INITIAL_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';

import { answerChecked, profileCreated, profileDeleted } from '../events';

export const deviceSchema = z.object({
  settings: settingsSchema,
  /** Why the reminder turned itself off. */
  reminderError: z.enum(['denied', 'failed']).optional(),
  entitlement: entitlementSchema,
  mathUsage: z.object({ date: calendarDateSchema, rounds: z.int() }).optional(),
  /** The round whose summary shows the day's one note about premium. */
  premiumNote: z.object({ date: calendarDateSchema, roundId: z.string() }).optional(),
  /** Oldest first. `filePath` is relative to the cache directory. */
  audioCache: z.array(
    z.object({ wordText: z.string(), voiceId: z.string(), filePath: z.string() }),
  ),
  profileIndex: profileIndexSchema,
});

export type DeviceState = z.infer<typeof deviceSchema>;

const initialState: DeviceState = {
  settings: INITIAL_SETTINGS,
  entitlement: FREE_ENTITLEMENT,
  audioCache: [],
  profileIndex: { activeId: PROFILE_IDS[0], identities: [] },
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    settingsChanged(device, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(device.settings, payload);
      if (payload.reminderOn) delete device.reminderError;
    },
    reminderRejected(device, { payload: error }: PayloadAction<'denied' | 'failed'>) {
      device.settings.reminderOn = false;
      device.reminderError = error;
    },
    entitlementVerified(device, { payload: entitlement }: PayloadAction<Entitlement>) {
      device.entitlement = entitlement;
    },
    audioCacheChanged(device, { payload: entries }: PayloadAction<DeviceState['audioCache']>) {
      device.audioCache = entries;
    },
    identityChanged({ profileIndex }, { payload }: PayloadAction<ProfileIdentity>) {
      profileIndex.identities = profileIndex.identities.map((identity) =>
        identity.id === payload.id ? payload : identity,
      );
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(profileCreated, ({ profileIndex }, { payload }) => {
        if (profileIndex.identities.some(({ id }) => id === payload.identity.id)) return;
        profileIndex.identities.push(payload.identity);
      })
      .addCase(profileDeleted, ({ profileIndex }, { payload: profileId }) => {
        profileIndex.identities = profileIndex.identities.filter(({ id }) => id !== profileId);
        if (profileIndex.activeId === profileId) {
          profileIndex.activeId = profileIndex.identities[0]?.id ?? profileId;
        }
      })
      .addCase(answerChecked, (device, { payload: { round, time } }) => {
        if (!isRoundFinished(round) || !isScoredRound(round)) return;
        if (round.source.kind === 'math') {
          const previousCount = device.mathUsage?.date === time.date ? device.mathUsage.rounds : 0;
          device.mathUsage = { date: time.date, rounds: previousCount + 1 };
        }
        if (
          isGoodRound(round) &&
          !device.entitlement.premium &&
          device.premiumNote?.date !== time.date
        ) {
          device.premiumNote = { date: time.date, roundId: round.id };
        }
      }),
});

export const {
  settingsChanged,
  reminderRejected,
  entitlementVerified,
  audioCacheChanged,
  identityChanged,
} = deviceSlice.actions;
