import * as z from 'zod';

import { calendarDateSchema, timestampSchema } from './calendar';

export const MIN_LEVEL = 1;
export const MAX_LEVEL = 8;

export const levelSchema = z.int().min(MIN_LEVEL).max(MAX_LEVEL);

/** A bare file name, so that a restored backup cannot name a file in another directory. */
export const recordingFileSchema = z.string().regex(/^[\w-]+\.m4a$/);

/** What is needed to dictate a word. */
export const wordContentSchema = z.object({
  text: z.string().min(1),
  definition: z.string().optional(),
  sentence: z.string().optional(),
  recordingFile: recordingFileSchema.optional(),
});

export const customWordSchema = wordContentSchema.extend({
  id: z.string(),
  source: z.literal('custom'),
});

export const wordListSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: timestampSchema,
  wordIds: z.array(z.string()).min(1),
  testDate: calendarDateSchema.optional(),
  /** The profiles that practise the list. Without it, every profile does. */
  profileIds: z.array(z.string()).optional(),
});

export type WordContent = z.infer<typeof wordContentSchema>;
export type CustomWord = z.infer<typeof customWordSchema>;
export type WordList = z.infer<typeof wordListSchema>;
export type PopulatedList = WordList & { words: CustomWord[] };

export type BuiltInWord = {
  id: string;
  text: string;
  definition: string;
  sentence: string;
  funFact?: string;
  level: number;
  packId?: string;
  audioKey: string;
};

/** Stored text is already normalised, so only its capitals differ from the key. */
export function getSpellingKey(word: { text: string }): string {
  return word.text.toLowerCase();
}

export function isListAssigned(list: WordList, profileId: string): boolean {
  return list.profileIds?.includes(profileId) ?? true;
}
