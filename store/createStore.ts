import {
  configureStore,
  type Action,
  type Reducer,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import { childReducer, type ChildState } from './slices/child';
import { deviceSlice, type DeviceState } from './slices/device';
import { listsSlice, type ListsState } from './slices/lists';
import { sessionSlice } from './slices/session';

/** Each document is stored under its own key. */
export type Documents = { device: DeviceState; lists: ListsState; child: ChildState };
export type RootState = Documents & { session: ReturnType<typeof sessionSlice.reducer> };
export type AppDispatch = ThunkDispatch<RootState, Services, Action>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, Action>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export const documentReducers: { [Name in keyof Documents]: Reducer<Documents[Name]> } = {
  device: deviceSlice.reducer,
  lists: listsSlice.reducer,
  child: childReducer,
};

/** Creates the store of the active profile, whose data is `documents.child`. */
export function createStore(
  services: Services,
  documents: Documents,
  reducers = documentReducers,
): AppStore {
  const session = {
    profileId: documents.device.profileIndex.activeId,
    time: services.clock.getLocalTime(),
    hasSaveFailed: false,
  };
  return configureStore({
    reducer: { ...reducers, session: sessionSlice.reducer },
    preloadedState: { ...documents, session },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole history on every action in development.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
