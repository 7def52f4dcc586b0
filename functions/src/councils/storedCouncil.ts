import { mapAdvisors } from '@tercet/domain/advisors';
import type { ParsedRequest } from '@tercet/domain/callables';
import { councilSchema } from '@tercet/domain/council';
import { MINUTE_MS } from '@tercet/domain/timeUnits';
import type { DocumentData } from 'firebase-admin/firestore';
import * as z from 'zod';

/** A council that is still active this long after its creation becomes `failed`. */
export const COUNCIL_DEADLINE_MS = 5 * MINUTE_MS;

/** `councils/{councilId}` with the fields that only the server reads. */
export const storedCouncilSchema = councilSchema.extend({
  /** The delivery of the trigger that may change the council. */
  attemptId: z.string().nullable().default(null),
  hasInstinct: z.boolean().default(false),
});

export type StoredCouncil = z.infer<typeof storedCouncilSchema>;

export function isOverdue(council: StoredCouncil, nowMs: number): boolean {
  return nowMs >= council.createdAt + COUNCIL_DEADLINE_MS;
}

/** The initial `councils/{councilId}` document. */
export function buildNewCouncil(
  userId: string,
  { councilId, question, options }: ParsedRequest<'startCouncil'>,
  nowMs: number,
): DocumentData {
  return {
    id: councilId,
    userId,
    question,
    options,
    status: 'screening',
    rejectionCategory: null,
    rejectReason: null,
    failureReason: null,
    advisorStatuses: mapAdvisors(() => 'waiting'),
    tally: null,
    summary: null,
    decisionRecord: null,
    createdAt: new Date(nowMs),
    completedAt: null,
  };
}
