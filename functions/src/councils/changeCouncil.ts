import { isActiveStatus } from '@tercet/domain/council';
import { FieldValue, type Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import { getCouncilRef, getUserRef } from '../documentRefs';
import { settleQuota } from '../quota/reservations';
import { parseUsage, writeUsage } from '../quota/usage';
import { retryOnConflict } from '../retryOnConflict';
import type { ServerContext } from '../serverContext';
import { storedCouncilSchema, type StoredCouncil } from './storedCouncil';

export interface CouncilChange {
  fields: Partial<Omit<StoredCouncil, 'createdAt' | 'completedAt' | 'decisionRecord'>>;
  /** Adds the subcollection writes that must commit together with `fields`. */
  addWrites?: (batch: WriteBatch) => void;
}

/** Returns null to leave the council as it is. Runs again after a write conflict. */
export type ChangeBuilder = (
  council: StoredCouncil,
) => CouncilChange | null | Promise<CouncilChange | null>;

export interface CommittedChange {
  council: StoredCouncil;
  /** The `updateTime` of every document that the change wrote. */
  writeTime: Timestamp;
}

async function addQuotaSettlement(
  context: ServerContext,
  batch: WriteBatch,
  council: StoredCouncil,
): Promise<void> {
  const userSnapshot = await getUserRef(context.firestore, council.userId).get();
  // Account deletion removes the user document before the councils.
  if (!userSnapshot.exists) return;
  const usage = parseUsage(userSnapshot, context.getCurrentTimeMs());
  writeUsage(batch, userSnapshot, settleQuota(usage, council));
}

function logCouncilEnd(context: ServerContext, council: StoredCouncil): void {
  context.logger[council.status === 'failed' ? 'error' : 'info']('council_ended', {
    councilId: council.id,
    status: council.status,
    rejectionCategory: council.rejectionCategory,
    failureReason: council.failureReason,
    latencyMs: context.getCurrentTimeMs() - council.createdAt,
  });
}

/**
 * The only function that changes an existing council. It commits with the council's
 * `lastUpdateTime` as a precondition, so a terminal status never changes, and a change to a
 * terminal status settles the quota in the same commit.
 *
 * Returns null when the council is missing or terminal, or `buildChange` returned null.
 */
export function changeCouncil(
  context: ServerContext,
  councilId: string,
  buildChange: ChangeBuilder,
): Promise<CommittedChange | null> {
  const councilRef = getCouncilRef(context.firestore, councilId);
  return retryOnConflict(async () => {
    const snapshot = await councilRef.get();
    if (!snapshot.exists) return null;
    const previousCouncil = storedCouncilSchema.parse(snapshot.data());
    if (!isActiveStatus(previousCouncil.status)) return null;
    const change = await buildChange(previousCouncil);
    if (!change) return null;

    const council = { ...previousCouncil, ...change.fields };
    const isEnding = !isActiveStatus(council.status);
    const endFields = isEnding && {
      tally: null,
      completedAt: new Date(context.getCurrentTimeMs()),
    };
    const batch = context.firestore.batch();
    batch.update(
      councilRef,
      // Firestore keeps the `updateTime` of a document whose write changes no value.
      { ...change.fields, ...endFields, updatedAt: FieldValue.serverTimestamp() },
      { lastUpdateTime: snapshot.updateTime },
    );
    change.addWrites?.(batch);
    if (isEnding) await addQuotaSettlement(context, batch, council);

    const [councilWrite] = await batch.commit();
    if (!councilWrite) throw new Error(`commit of ${councilRef.path} returned no write result`);
    if (isEnding) logCouncilEnd(context, council);
    return { council, writeTime: councilWrite.writeTime };
  });
}
