import type { Reducer } from '@reduxjs/toolkit';
import { createTransform, persistReducer, persistStore, type Storage } from 'redux-persist';

import type { Services } from '@/services/types';

import { createStore, type AppStore, type Documents } from '../createStore';
import { dayStarted } from '../events';
import type { StorageEntry } from './chunkedStorage';
import {
  DEVICE_FORMAT,
  getChildFormat,
  getCurrentVersion,
  LISTS_FORMAT,
  readActiveDocuments,
  type DocumentFormat,
} from './documents';
import { createWriteQueue, type WriteQueue } from './writeQueue';
import { saveFinished } from '../slices/session';

export type PersistedStore = {
  store: AppStore;
  /** Saves every pending change. Resolves with whether that worked. */
  flush(): Promise<boolean>;
  /**
   * Saves the entries that `createEntries` derives from the state, and then stops saving. If the
   * write fails, it resolves with `false` and the store keeps saving.
   */
  close(createEntries: (documents: Documents) => StorageEntry[]): Promise<boolean>;
};

/** redux-persist caches this transform's output, so only changed slices are serialised again. */
const serializeSlice = createTransform((slice) => JSON.stringify(slice));

function joinSlices(jsonBySliceName: Record<string, string>): string {
  const members = Object.entries(jsonBySliceName).map(([name, json]) => `"${name}":${json}`);
  return `{${members.join(',')}}`;
}

function createPersistedReducer<State>(
  format: DocumentFormat<State>,
  queue: WriteQueue,
): Reducer<State> {
  const writeOnlyStorage: Pick<Storage, 'setItem'> = {
    setItem: (key, slices) => queue.enqueueValue(key, joinSlices(slices)),
  };
  const config = {
    key: format.key,
    keyPrefix: '',
    version: getCurrentVersion(format),
    storage: writeOnlyStorage as Storage,
    transforms: [serializeSlice],
    serialize: false,
    // The state is preloaded, so there is nothing to read and no read to time out.
    getStoredState: async () => undefined,
    timeout: 0,
  };
  return persistReducer(config, format.reducer) as Reducer<State>;
}

/**
 * Reads and validates every document before redux-persist starts. Left to read by itself,
 * redux-persist replaces saved data with the initial state after a slow or failed read.
 *
 * @throws DocumentReadError, having written nothing.
 */
export async function openStore(services: Services): Promise<PersistedStore> {
  const documents = await readActiveDocuments(services.storage);
  const queue = createWriteQueue(services.storage, (isSaved) => {
    store.dispatch(saveFinished({ hasFailed: !isSaved }));
  });
  const store = createStore(services, documents, {
    device: createPersistedReducer(DEVICE_FORMAT, queue),
    lists: createPersistedReducer(LISTS_FORMAT, queue),
    child: createPersistedReducer(getChildFormat(documents.device.profileIndex.activeId), queue),
  });

  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => {
      persistor.persist();
      store.dispatch(dayStarted(services.clock.getLocalTime()));
      resolve({
        store,
        flush: () => persistor.flush().then(queue.flush),
        close: (createEntries) =>
          persistor.flush().then(() => queue.close(createEntries(store.getState()))),
      });
    });
    // Pausing until the callback keeps redux-persist from rewriting every document at launch.
    persistor.pause();
  });
}
