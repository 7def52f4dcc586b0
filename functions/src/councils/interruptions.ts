import { isAdvisorPending } from '@tercet/domain/advisorRun';
import type { Council } from '@tercet/domain/council';
import type { DocumentReference } from 'firebase-admin/firestore';
import { getInstinctRef, getRunRef } from '../documentRefs';
import type { CouncilChange } from './changeCouncil';
import { EMPTY_ANSWER, readRuns, type StoredRun } from './storedRun';

/** Reads the runs, and returns them with `outcome` and no text in place of each pending one. */
async function endPendingRuns(
  councilRef: DocumentReference,
  outcome: Pick<StoredRun, 'status' | 'errorCode'>,
): Promise<StoredRun[]> {
  const runs = await readRuns(councilRef);
  return runs.map((run) =>
    isAdvisorPending(run.status) ? { ...run, ...EMPTY_ANSWER, ...outcome } : run,
  );
}

function getAdvisorStatuses(council: Council, runs: StoredRun[]): Council['advisorStatuses'] {
  const advisorStatuses = { ...council.advisorStatuses };
  for (const run of runs) advisorStatuses[run.advisor] = run.status;
  return advisorStatuses;
}

/** Cancels the council and removes all model text. */
export async function buildCancellation(
  councilRef: DocumentReference,
  council: Council,
): Promise<CouncilChange> {
  const runs = await endPendingRuns(councilRef, { status: 'error', errorCode: 'cancelled' });
  return {
    fields: {
      status: 'cancelled',
      advisorStatuses: getAdvisorStatuses(council, runs),
      hasInstinct: false,
    },
    addWrites: (batch) => {
      for (const run of runs) {
        batch.set(getRunRef(councilRef, run.advisor), { ...run, ...EMPTY_ANSWER });
      }
      batch.delete(getInstinctRef(councilRef));
    },
  };
}

/** Fails an overdue council. Finished answers stay readable. */
export async function buildExpiry(
  councilRef: DocumentReference,
  council: Council,
): Promise<CouncilChange> {
  const failureReason = 'deadline_exceeded';
  const runs = await endPendingRuns(councilRef, { status: 'timeout', errorCode: failureReason });
  return {
    fields: { status: 'failed', failureReason, advisorStatuses: getAdvisorStatuses(council, runs) },
    addWrites: (batch) => {
      for (const run of runs) batch.set(getRunRef(councilRef, run.advisor), run);
    },
  };
}
