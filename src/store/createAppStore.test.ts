import { firestoreReachabilityChanged, selectIsOffline } from './connectionSlice';
import { createAppStore } from './createAppStore';
import { userIdChanged } from './sessionSlice';

it('does not block sign-in with the offline state of the previous session', () => {
  const store = createAppStore({ session: { userId: 'user-1', user: null } });
  store.dispatch(firestoreReachabilityChanged(false));

  store.dispatch(userIdChanged(null));

  expect(selectIsOffline(store.getState())).toBe(false);
});
