import type { Council, CouncilDetails } from '@tercet/domain/council';
import type { DocumentData, Firestore } from 'firebase-admin/firestore';
import {
  getCouncilRef,
  getInstinctRef,
  getRunRef,
  getVerdictRef,
} from '../../functions/src/documentRefs';

// A council has at most six documents, and a batch holds at most 500 writes.
const COUNCILS_PER_BATCH = 80;

function toDate(timeMs: number | null): Date | null {
  return timeMs === null ? null : new Date(timeMs);
}

function toCouncilDocument({ decisionRecord, ...council }: Council): DocumentData {
  return {
    ...council,
    createdAt: toDate(council.createdAt),
    completedAt: toDate(council.completedAt),
    decisionRecord: decisionRecord && {
      ...decisionRecord,
      decidedAt: toDate(decisionRecord.decidedAt),
      reviewAt: toDate(decisionRecord.reviewAt),
    },
  };
}

/** Stores councils with their subcollections, without running a model or charging quota. */
export async function writeCouncils(
  firestore: Firestore,
  councils: CouncilDetails[],
): Promise<void> {
  for (let startIndex = 0; startIndex < councils.length; startIndex += COUNCILS_PER_BATCH) {
    const batch = firestore.batch();
    for (const { council, runs, instinct, verdict } of councils.slice(
      startIndex,
      startIndex + COUNCILS_PER_BATCH,
    )) {
      const councilRef = getCouncilRef(firestore, council.id);
      batch.set(councilRef, toCouncilDocument(council));
      for (const run of runs) batch.set(getRunRef(councilRef, run.advisor), run);
      if (instinct)
        batch.set(getInstinctRef(councilRef), {
          ...instinct,
          createdAt: toDate(instinct.createdAt),
        });
      if (verdict) batch.set(getVerdictRef(councilRef), { ...verdict, councilId: council.id });
    }
    await batch.commit();
  }
}
