import { councilSchema, type Council } from '@tercet/domain/council';
import {
  collection,
  documentId,
  endAt,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
  type QuerySnapshot,
  type Unsubscribe,
} from 'firebase/firestore';
import type { FirebaseClient } from '../firebase/firebaseClient';
import type { CouncilCursor, CouncilRange } from './councilRange';

/** The size of the live first page, which is also Home's list. */
export const RECENT_COUNCIL_COUNT = 20;

export interface CouncilSource {
  firebase: FirebaseClient;
  userId: string;
}

interface RecentCouncilsObserver {
  /** `isNewConnection` is true for the first range after subscribing or after a lost connection. */
  onRange: (range: CouncilRange, isNewConnection: boolean) => void;
  onError: () => void;
}

function buildQuery(
  { firebase, userId }: CouncilSource,
  after: CouncilCursor | null,
  through: CouncilCursor | null = null,
): Query {
  return query(
    collection(firebase.firestore, 'councils'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(after ? [startAfter(new Date(after.createdAt), after.id)] : []),
    ...(through ? [endAt(new Date(through.createdAt), through.id)] : []),
  );
}

function parseCouncils(snapshot: QuerySnapshot): Council[] {
  return snapshot.docs.map((document) => councilSchema.parse(document.data()));
}

function parsePage(
  snapshot: QuerySnapshot,
  after: CouncilCursor | null,
  pageSize: number,
): CouncilRange {
  const councils = parseCouncils(snapshot);
  return { after, through: councils[pageSize - 1] ?? null, councils };
}

/** Reports only what the server confirmed: offline, the SDK emits an empty snapshot with `fromCache`. */
export function watchRecentCouncils(
  source: CouncilSource,
  { onRange, onError }: RecentCouncilsObserver,
): Unsubscribe {
  let wasConnected = false;
  return onSnapshot(
    query(buildQuery(source, null), limit(RECENT_COUNCIL_COUNT)),
    { includeMetadataChanges: true },
    (snapshot) => {
      const isNewConnection = !wasConnected;
      wasConnected = !snapshot.metadata.fromCache;
      if (snapshot.metadata.fromCache) return;
      try {
        onRange(parsePage(snapshot, null, RECENT_COUNCIL_COUNT), isNewConnection);
      } catch {
        onError();
      }
    },
    onError,
  );
}

export async function fetchCouncilPage(
  source: CouncilSource,
  after: CouncilCursor | null,
  pageSize: number,
): Promise<CouncilRange> {
  const snapshot = await getDocsFromServer(query(buildQuery(source, after), limit(pageSize)));
  return parsePage(snapshot, after, pageSize);
}

export async function fetchCouncilRange(
  source: CouncilSource,
  after: CouncilCursor,
  through: CouncilCursor,
): Promise<CouncilRange> {
  const snapshot = await getDocsFromServer(buildQuery(source, after, through));
  return { after, through, councils: parseCouncils(snapshot) };
}

/** Firestore bills one read per 1,000 councils counted. */
export async function countCouncilRange(
  source: CouncilSource,
  after: CouncilCursor,
  through: CouncilCursor,
): Promise<number> {
  return (await getCountFromServer(buildQuery(source, after, through))).data().count;
}
