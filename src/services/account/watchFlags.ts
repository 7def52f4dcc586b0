import { parseFlags, type Flags } from '@tercet/domain/flags';
import { doc, onSnapshot, type Unsubscribe } from 'firebase/firestore';
import type { FirebaseClient } from '../firebase/firebaseClient';

export function watchFlags(
  { firestore }: FirebaseClient,
  onFlags: (flags: Flags) => void,
): Unsubscribe {
  return onSnapshot(
    doc(firestore, 'config/flags'),
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onFlags(parseFlags(snapshot.data()).flags);
    },
    // Access ends with the account, which `watchUser` handles. The last flags stay in use.
    () => undefined,
  );
}
