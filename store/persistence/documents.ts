import type { Reducer } from '@reduxjs/toolkit';
import * as z from 'zod';

import type { ProfileId } from '@/domain/profileIndex';
import type { KeyValueStorage } from '@/services/storage/types';

import { documentReducers, type Documents } from '../createStore';
import { readValue, type StorageEntry } from './chunkedStorage';
import { childSchema, type ChildState } from '../slices/child';
import { deviceSchema, type DeviceState } from '../slices/device';
import { listsSchema, type ListsState } from '../slices/lists';

export type DocumentFormat<State> = {
  key: string;
  schema: z.ZodType<State>;
  reducer: Reducer<State>;
  /** The migration at index `n` turns version `n + 1` into version `n + 2`. */
  migrations: ((document: unknown) => unknown)[];
};

export const DEVICE_FORMAT: DocumentFormat<DeviceState> = {
  key: 'device',
  schema: deviceSchema,
  reducer: documentReducers.device,
  migrations: [],
};

export const LISTS_FORMAT: DocumentFormat<ListsState> = {
  key: 'lists',
  schema: listsSchema,
  reducer: documentReducers.lists,
  migrations: [],
};

export function getChildFormat(profileId: ProfileId): DocumentFormat<ChildState> {
  return {
    key: `profile:${profileId}`,
    schema: childSchema,
    reducer: documentReducers.child,
    migrations: [],
  };
}

export class NewerVersionError extends Error {}

export class DocumentReadError extends Error {
  readonly key: string;

  constructor(key: string, cause: unknown) {
    super(`Cannot read the document with key "${key}"`, { cause });
    this.key = key;
  }
}

const versionSchema = z.object({ _persist: z.object({ version: z.int().min(1) }) });

export function getCurrentVersion<State>(format: DocumentFormat<State>): number {
  return format.migrations.length + 1;
}

export function getInitialDocument<State>(format: DocumentFormat<State>): State {
  return format.reducer(undefined, { type: 'documentCreated' });
}

/** Migrates and validates `document`, or throws. */
export function parseDocument<State>(format: DocumentFormat<State>, document: unknown): State {
  const { version } = versionSchema.parse(document)._persist;
  if (version > getCurrentVersion(format)) {
    throw new NewerVersionError(`Key "${format.key}" has the unknown version ${version}`);
  }
  const pendingMigrations = format.migrations.slice(version - 1);
  return format.schema.parse(
    pendingMigrations.reduce((value, migrate) => migrate(value), document),
  );
}

/** Returns `state` in its stored form, which records the version as redux-persist does. */
export function addVersion<State>(format: DocumentFormat<State>, state: Partial<State>): unknown {
  return { ...state, _persist: { version: getCurrentVersion(format) } };
}

export function createStorageEntry<State>(
  format: DocumentFormat<State>,
  state: State,
): StorageEntry {
  return [format.key, JSON.stringify(addVersion(format, state))];
}

/** Returns the initial state if nothing is stored. Any failure throws `DocumentReadError`. */
export async function readDocument<State>(
  storage: KeyValueStorage,
  format: DocumentFormat<State>,
): Promise<State> {
  try {
    const json = await readValue(storage, format.key);
    return json === null ? getInitialDocument(format) : parseDocument(format, JSON.parse(json));
  } catch (error) {
    throw new DocumentReadError(format.key, error);
  }
}

export async function readActiveDocuments(storage: KeyValueStorage): Promise<Documents> {
  const device = await readDocument(storage, DEVICE_FORMAT);
  const [lists, child] = await Promise.all([
    readDocument(storage, LISTS_FORMAT),
    readDocument(storage, getChildFormat(device.profileIndex.activeId)),
  ]);
  return { device, lists, child };
}
