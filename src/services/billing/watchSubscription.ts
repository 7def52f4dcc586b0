import { subscriptionSchema, type Subscription } from '@tercet/domain/subscription';
import { doc, onSnapshot, type Unsubscribe } from 'firebase/firestore';
import type { FirebaseClient } from '../firebase/firebaseClient';

/** Reports null for a missing or invalid document. */
export function watchSubscription(
  { firestore }: FirebaseClient,
  userId: string,
  onSubscription: (subscription: Subscription | null) => void,
): Unsubscribe {
  return onSnapshot(
    doc(firestore, 'subscriptions', userId),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      onSubscription(subscriptionSchema.safeParse(snapshot.data()).data ?? null);
    },
    // Access ends with the account, which `watchUser` handles.
    () => undefined,
  );
}
