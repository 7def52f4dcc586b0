import { councilSchema, type Council } from '@tercet/domain/council';
import type { DecisionRecord } from '@tercet/domain/decisionRecord';
import {
  collection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type Unsubscribe,
} from 'firebase/firestore';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { updateOnServer } from '../firebase/updateOnServer';

/** Null removes the record. */
export function writeDecisionRecord(
  { firestore }: FirebaseClient,
  councilId: string,
  record: DecisionRecord | null,
): Promise<void> {
  const decisionRecord = record && {
    ...record,
    decidedAt: new Date(record.decidedAt),
    reviewAt: record.reviewAt === null ? null : new Date(record.reviewAt),
  };
  return updateOnServer(doc(firestore, 'councils', councilId), { decisionRecord });
}

/**
 * Follows the unreviewed council with the earliest review date in the user's whole history. That
 * date may be in the future, so the query does not have to change as time passes.
 */
export function watchNextReview(
  { firestore }: FirebaseClient,
  userId: string,
  onCouncil: (council: Council | null) => void,
): Unsubscribe {
  const nextReviewQuery = query(
    collection(firestore, 'councils'),
    where('userId', '==', userId),
    where('decisionRecord.outcomeRating', '==', null),
    // A range filter matches only timestamps, which leaves out records without a review date.
    where('decisionRecord.reviewAt', '>', new Date(0)),
    orderBy('decisionRecord.reviewAt'),
    limit(1),
  );
  return onSnapshot(
    nextReviewQuery,
    { includeMetadataChanges: true },
    ({ docs: [snapshot], metadata }) => {
      if (!metadata.fromCache) onCouncil(councilSchema.safeParse(snapshot?.data()).data ?? null);
    },
    () => onCouncil(null),
  );
}
