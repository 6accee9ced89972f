import * as z from 'zod';

/** The device's settings. The answer mode and level belong to each profile. */
export const settingsSchema = z.object({
  handsFree: z.boolean(),
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({ precision: -1 }),
  studioVoice: z.boolean(),
  speechOn: z.boolean(),
  soundEffects: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const INITIAL_SETTINGS: Settings = {
  handsFree: false,
  reminderOn: false,
  reminderTime: '17:00',
  studioVoice: false,
  speechOn: false,
  soundEffects: true,
};
