import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { connectionSlice } from './connectionSlice';
import { councilDetailsSlice } from './councilDetailsSlice';
import { councilsSlice } from './councilsSlice';
import { draftSlice } from './draftSlice';
import { flagsSlice } from './flagsSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice, userIdChanged } from './sessionSlice';
import { signInSlice } from './signInSlice';
import { subscriptionSlice } from './subscriptionSlice';

const reduceSlices = combineSlices(
  connectionSlice,
  councilDetailsSlice,
  councilsSlice,
  draftSlice,
  flagsSlice,
  preferencesSlice,
  sessionSlice,
  signInSlice,
  subscriptionSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;
export type AppStore = EnhancedStore<RootState>;

/** When a user leaves, only the state that belongs to the device is kept. */
function reduceRootState(state: Partial<RootState> | undefined, action: UnknownAction): RootState {
  const previousUserId = state?.session?.userId ?? null;
  if (userIdChanged.match(action) && previousUserId !== null && action.payload !== previousUserId) {
    const connection = {
      isConnected: state?.connection?.isConnected ?? true,
      isFirestoreReachable: true,
    };
    return reduceSlices({ preferences: state?.preferences, connection }, action);
  }
  return reduceSlices(state, action);
}

export function createAppStore(preloadedState: Partial<RootState> = {}): AppStore {
  return configureStore({
    reducer: reduceRootState,
    preloadedState,
    // These development checks walk the whole state on every action, and a history has thousands of entries.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
