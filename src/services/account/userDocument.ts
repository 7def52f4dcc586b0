import { userSchema, type User } from '@tercet/domain/user';
import { doc, onSnapshot, serverTimestamp, type Unsubscribe } from 'firebase/firestore';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { updateOnServer } from '../firebase/updateOnServer';

interface UserObserver {
  onUser: (user: User) => void;
  onReachabilityChange: (isReachable: boolean) => void;
  onAccountDeleted: () => void;
}

/** The one listener for the plan, the quota and consent. Its metadata also tells whether Firestore is reachable. */
export function watchUser(
  { firestore }: FirebaseClient,
  userId: string,
  observer: UserObserver,
): Unsubscribe {
  return onSnapshot(
    doc(firestore, 'users', userId),
    { includeMetadataChanges: true },
    (snapshot) => {
      observer.onReachabilityChange(!snapshot.metadata.fromCache);
      if (snapshot.metadata.fromCache) return;
      if (!snapshot.exists()) return observer.onAccountDeleted();
      // An exception in a listener ends a release build, so an invalid document keeps the last one.
      const result = userSchema.safeParse(snapshot.data());
      if (result.success) observer.onUser(result.data);
    },
    (error) => {
      if (error.code === 'permission-denied') observer.onAccountDeleted();
    },
  );
}

export function setAiConsent(
  { firestore }: FirebaseClient,
  userId: string,
  isGiven: boolean,
): Promise<void> {
  return updateOnServer(doc(firestore, 'users', userId), {
    aiConsentAt: isGiven ? serverTimestamp() : null,
  });
}
