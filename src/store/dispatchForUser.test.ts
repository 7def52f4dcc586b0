import { firestoreReachabilityChanged, selectIsOffline } from './connectionSlice';
import { createAppStore } from './createAppStore';
import { dispatchForUser } from './dispatchForUser';
import { userIdChanged } from './sessionSlice';

function createSignedInScope() {
  const userId = 'user-1';
  return { store: createAppStore({ session: { userId, user: null } }), userId };
}

it('dispatches while its user is signed in', () => {
  const scope = createSignedInScope();

  dispatchForUser(scope, firestoreReachabilityChanged(false));

  expect(selectIsOffline(scope.store.getState())).toBe(true);
});

it('drops the action after its user has signed out', () => {
  const scope = createSignedInScope();
  scope.store.dispatch(userIdChanged(null));

  dispatchForUser(scope, firestoreReachabilityChanged(false));

  expect(selectIsOffline(scope.store.getState())).toBe(false);
});
