import * as z from 'zod';

export const PROFILE_IDS = ['1', '2', '3', '4'] as const;
export const MAX_NICKNAME_LENGTH = 14;

export const AVATARS = [
  'Fox',
  'Panda',
  'Cat',
  'Dog',
  'Rabbit',
  'Lion',
  'Frog',
  'Owl',
  'Koala',
  'Unicorn',
  'Penguin',
  'Tiger',
] as const;

const profileIdentitySchema = z.object({
  id: z.enum(PROFILE_IDS),
  avatar: z.enum(AVATARS),
  nickname: z.string(),
});

/** While `activeId` has no entry in `identities`, the app shows the first run for that profile. */
export const profileIndexSchema = z.object({
  activeId: z.enum(PROFILE_IDS),
  identities: z.array(profileIdentitySchema).max(PROFILE_IDS.length),
});

export type ProfileId = (typeof PROFILE_IDS)[number];
export type Avatar = (typeof AVATARS)[number];
export type ProfileIdentity = z.infer<typeof profileIdentitySchema>;

export function getDisplayName({ nickname, avatar }: ProfileIdentity): string {
  return nickname.trim() || avatar;
}

export function findUnusedProfileId(identities: ProfileIdentity[]): ProfileId | undefined {
  return PROFILE_IDS.find((id) => identities.every((identity) => identity.id !== id));
}
