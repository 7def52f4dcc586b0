import { councilSchema, type Council } from '@tercet/domain/council';
import { userSchema, type User } from '@tercet/domain/user';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { CallableError } from './callableError';

/** A deleted account's ID token stays valid for an hour, so `users/{uid}` is the proof of an account. */
export function requireUser(snapshot: DocumentSnapshot): User {
  if (!snapshot.exists)
    throw new CallableError('signed_out', `${snapshot.ref.path} does not exist`);
  return userSchema.parse(snapshot.data());
}

/** Another user's council gets the same error as a missing one. */
export function requireOwnCouncil(snapshot: DocumentSnapshot, userId: string): Council {
  if (snapshot.get('userId') !== userId) {
    throw new CallableError(
      'council_not_found',
      `${snapshot.ref.path} does not exist for this user`,
    );
  }
  return councilSchema.parse(snapshot.data());
}
