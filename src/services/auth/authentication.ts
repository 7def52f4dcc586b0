import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
  type Unsubscribe,
} from 'firebase/auth';
import { callFunction } from '../firebase/callFunction';
import type { FirebaseClient } from '../firebase/firebaseClient';

export function watchUserId(
  { auth }: FirebaseClient,
  onUserId: (userId: string | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, (user) => onUserId(user?.uid ?? null));
}

export async function signInWithCode(
  firebase: FirebaseClient,
  email: string,
  code: string,
): Promise<void> {
  const { customToken } = await callFunction(firebase, 'verifyCode', { email, code });
  await signInWithCustomToken(firebase.auth, customToken);
}

export function signOutUser({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}
