import { showErrorToast } from '../errors/toasts';
import { getDeviceKey, readStoredValue, writeStoredValue } from '../services/storage/deviceStorage';
import type { AppStore, RootState } from './createAppStore';
import { draftStateSchema } from './draftSlice';
import { preferencesStateSchema } from './preferencesSlice';
import { sessionStateSchema } from './sessionSlice';
import { signInStateSchema } from './signInSlice';

// `session` is last, so that a sign-out is recorded only after the draft is cleared.
const PERSISTED_SLICE_NAMES = ['preferences', 'signIn', 'draft', 'session'] as const;

export async function readPersistedState(): Promise<Partial<RootState>> {
  const [preferences, signIn, draft, session] = await Promise.all([
    readStoredValue(getDeviceKey('preferences'), preferencesStateSchema),
    readStoredValue(getDeviceKey('signIn'), signInStateSchema),
    readStoredValue(getDeviceKey('draft'), draftStateSchema),
    readStoredValue(getDeviceKey('session'), sessionStateSchema),
  ]);
  return {
    preferences: preferences ?? undefined,
    signIn: signIn ?? undefined,
    draft: draft ?? undefined,
    session: session ?? undefined,
  };
}

/** Writes each persisted slice to the device whenever it changes. */
export function persistStateChanges(store: AppStore): void {
  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    for (const name of PERSISTED_SLICE_NAMES) {
      if (state[name] !== previousState[name]) {
        writeStoredValue(getDeviceKey(name), state[name]).catch(showErrorToast);
      }
    }
    previousState = state;
  });
}
