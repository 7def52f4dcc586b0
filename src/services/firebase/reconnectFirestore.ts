import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { FirebaseClient } from './firebaseClient';

/** Ends the SDK's backoff by restarting its streams. */
export async function reconnectFirestore({ firestore }: FirebaseClient): Promise<void> {
  // The SDK queues both in order. Awaiting the first would let overlapping calls enable twice in a
  // row, which opens a second stream.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
