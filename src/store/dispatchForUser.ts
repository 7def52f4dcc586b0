import type { UnknownAction } from '@reduxjs/toolkit';
import type { AppStore } from './createAppStore';
import { selectUserId } from './sessionSlice';

export interface UserScope {
  store: AppStore;
  userId: string;
}

export function isSignedIn({ store, userId }: UserScope): boolean {
  return selectUserId(store.getState()) === userId;
}

/** Drops the action when its user has signed out, so that a late response never reaches the next account. */
export function dispatchForUser(scope: UserScope, action: UnknownAction): void {
  if (isSignedIn(scope)) scope.store.dispatch(action);
}
