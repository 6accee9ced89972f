import pick from 'lodash/pick';
import * as z from 'zod';

import { calendarDateSchema, type CalendarDate } from '@/domain/calendar';
import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import { PROFILE_IDS, type ProfileId } from '@/domain/profileIndex';
import { recordingFileSchema } from '@/domain/word';
import type { PickedFile } from '@/services/sharing/types';
import type { Services } from '@/services/types';

import type { Documents } from '../createStore';
import type { StorageEntry } from './chunkedStorage';
import {
  addVersion,
  createStorageEntry,
  DEVICE_FORMAT,
  getChildFormat,
  getInitialDocument,
  LISTS_FORMAT,
  NewerVersionError,
  parseDocument,
  readDocument,
} from './documents';
import { selectRecordingFiles } from '../selectors/lists';
import type { ChildState } from '../slices/child';

export const MAX_BACKUP_MEGABYTES = 50;

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;
const BACKUP_FORMAT_NAME = 'spellcomb-backup';
const BACKUP_VERSION = 1;

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME) });
const versionSchema = z.object({ version: z.int().min(1) });

/** Each document keeps its own version, so a restore runs the same migrations as a launch. */
const bodySchema = z.object({
  date: calendarDateSchema,
  device: z.looseObject({}),
  lists: z.unknown(),
  children: z.record(z.string(), z.unknown()),
  recordings: z.record(recordingFileSchema, z.base64()),
});

export type Backup = Pick<Documents, 'device' | 'lists'> & {
  date: CalendarDate;
  children: { id: ProfileId; child: ChildState }[];
  /** Base64 content by file name. */
  recordings: Record<string, string>;
};

export type BackupError = 'tooLarge' | 'foreign' | 'newerVersion' | 'damaged';

/** Returns the backup file's text, or `undefined` if it would be too large to restore. */
export async function createBackupText(
  documents: Documents,
  services: Services,
): Promise<string | undefined> {
  const { settings, profileIndex } = documents.device;
  const children: Record<string, unknown> = {};
  for (const { id } of profileIndex.identities) {
    const format = getChildFormat(id);
    const child =
      id === profileIndex.activeId ? documents.child : await readDocument(services.storage, format);
    children[id] = addVersion(format, child);
  }

  const recordings: Backup['recordings'] = {};
  for (const fileName of selectRecordingFiles(documents)) {
    if (!services.recordingFiles.findUri(fileName)) continue;
    recordings[fileName] = await services.recordingFiles.readBase64(fileName);
  }

  const text = JSON.stringify({
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_VERSION,
    date: services.clock.getLocalTime().date,
    device: addVersion(DEVICE_FORMAT, { settings, profileIndex }),
    lists: addVersion(LISTS_FORMAT, documents.lists),
    children,
    recordings,
  });
  return new TextEncoder().encode(text).length > MAX_BACKUP_BYTES ? undefined : text;
}

function hasDuplicates(ids: string[]): boolean {
  return new Set(ids).size < ids.length;
}

/** Tests that IDs are unique, and that each ID in use names a profile or word of the backup. */
function isConsistent({ device, lists }: Pick<Documents, 'device' | 'lists'>): boolean {
  const { activeId, identities } = device.profileIndex;
  const profileIds: string[] = identities.map(({ id }) => id);
  const assignedIds = lists.wordLists.flatMap((list) => list.profileIds ?? []);
  const listIds = lists.wordLists.map(({ id }) => id);
  const wordIds = lists.wordLists.flatMap((list) => list.wordIds);
  return (
    ![profileIds, listIds, wordIds].some(hasDuplicates) &&
    [activeId, ...assignedIds].every((id) => profileIds.includes(id)) &&
    wordIds.every((id) => lists.wordsById[id]?.id === id)
  );
}

function parseBackup(content: unknown): Backup {
  const { version } = versionSchema.parse(content);
  if (version > BACKUP_VERSION) throw new NewerVersionError(`Unknown backup version ${version}`);

  const body = bodySchema.parse(content);
  const device = parseDocument(DEVICE_FORMAT, {
    ...body.device,
    entitlement: FREE_ENTITLEMENT,
    audioCache: [],
  });
  const lists = parseDocument(LISTS_FORMAT, body.lists);
  if (!isConsistent({ device, lists })) throw new Error('An ID is duplicated or names no entry');

  const children = device.profileIndex.identities.map(({ id }) => ({
    id,
    child: parseDocument(getChildFormat(id), body.children[id]),
  }));
  const recordings = pick(body.recordings, selectRecordingFiles({ lists }));
  return { date: body.date, device, lists, children, recordings };
}

/** Validates the whole `file`, and changes nothing. */
export async function readBackup(
  file: PickedFile,
): Promise<{ backup: Backup } | { error: BackupError }> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { error: 'tooLarge' };
  // `readText` rejects a file that is not text.
  const text = await file.readText().catch(() => '');
  if (!text.includes(`"${BACKUP_FORMAT_NAME}"`)) return { error: 'foreign' };
  try {
    // `trim` also removes a byte order mark.
    const content: unknown = JSON.parse(text.trim());
    if (!formatSchema.safeParse(content).success) return { error: 'foreign' };
    return { backup: parseBackup(content) };
  } catch (error) {
    return { error: error instanceof NewerVersionError ? 'newerVersion' : 'damaged' };
  }
}

/** Keeps the device's own entitlement, math usage and audio cache, and replaces the rest. */
export function createRestoreEntries({ device }: Documents, backup: Backup): StorageEntry[] {
  const { settings, profileIndex } = backup.device;
  const childEntries = PROFILE_IDS.map((profileId) => {
    const format = getChildFormat(profileId);
    const child = backup.children.find(({ id }) => id === profileId)?.child;
    return createStorageEntry(format, child ?? getInitialDocument(format));
  });
  return [
    createStorageEntry(DEVICE_FORMAT, {
      ...device,
      settings,
      profileIndex,
      reminderError: undefined,
    }),
    createStorageEntry(LISTS_FORMAT, backup.lists),
    ...childEntries,
  ];
}
