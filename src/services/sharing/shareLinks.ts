import { sharedVerdictSchema, type SharedVerdict } from '@tercet/domain/verdict';
import { collection, onSnapshot, query, where, type Unsubscribe } from 'firebase/firestore';
import { callFunction } from '../firebase/callFunction';
import type { FirebaseClient } from '../firebase/firebaseClient';

interface ShareLinkFilter {
  userId: string;
  /** Without it, the links of all the user's councils are counted. */
  councilId?: string;
}

/** Reports only counts that the server confirmed, so nothing is reported while offline. */
export function watchActiveShareLinks(
  { firestore }: FirebaseClient,
  { userId, councilId }: ShareLinkFilter,
  onCount: (count: number) => void,
): Unsubscribe {
  const activeLinks = query(
    collection(firestore, 'shareLinks'),
    where('userId', '==', userId),
    where('revoked', '==', false),
    ...(councilId === undefined ? [] : [where('councilId', '==', councilId)]),
  );
  return onSnapshot(
    activeLinks,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onCount(snapshot.size);
    },
    // Access ends with the account, which `watchUser` handles.
    () => undefined,
  );
}

export async function fetchSharedVerdict(
  firebase: FirebaseClient,
  token: string,
): Promise<SharedVerdict> {
  return sharedVerdictSchema.parse(await callFunction(firebase, 'getShared', { token }));
}
