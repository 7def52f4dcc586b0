import { advisorRunSchema, isAdvisorPending } from '@tercet/domain/advisorRun';
import { ADVISORS, type Advisor } from '@tercet/domain/advisors';
import type { Council } from '@tercet/domain/council';
import { findTopOptionIndex } from '@tercet/domain/voteTally';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';
import { getRunRef } from '../documentRefs';
import type { AdvisorOutput } from '../models/advisorClient';
import type { ModelOutcome } from './callModel';
import type { CouncilChange } from './changeCouncil';

/** `councils/{councilId}/runs/{advisor}` with the fields that only the server reads. */
const storedRunSchema = advisorRunSchema.extend({
  /** The index of `recommendation` in `optionVotes`. */
  topOptionIndex: z.number().nullable().default(null),
});

export type StoredRun = z.infer<typeof storedRunSchema>;

/** How a run ended. */
export type RunOutcome = Omit<StoredRun, 'id' | 'councilId' | 'advisor'>;

export const EMPTY_ANSWER = {
  reasoning: null,
  recommendation: null,
  optionVotes: null,
  topOptionIndex: null,
} as const;

/** The recommendation is the computed top option, whatever the advisor stated. */
export function toRunOutcome(outcome: ModelOutcome<AdvisorOutput>): RunOutcome {
  const { errorCode, latencyMs } = outcome;
  if (outcome.errorCode !== null) {
    const status = errorCode === 'timeout' ? 'timeout' : 'error';
    return { ...EMPTY_ANSWER, status, errorCode, latencyMs };
  }
  const { reasoning, optionVotes, statedOptionIndex } = outcome.output;
  const optionScores = optionVotes.map((vote) => vote.score);
  const topOptionIndex = findTopOptionIndex(optionScores, statedOptionIndex);
  const recommendation = optionVotes[topOptionIndex]?.option ?? null;
  const answer = { reasoning, optionVotes, topOptionIndex, recommendation };
  return { ...answer, status: 'done', errorCode, latencyMs };
}

/** Returns the runs in the order of `ADVISORS`. There are none before screening has passed. */
export async function readRuns(councilRef: DocumentReference): Promise<StoredRun[]> {
  const snapshots = await councilRef.firestore.getAll(
    ...ADVISORS.map((advisor) => getRunRef(councilRef, advisor)),
  );
  return snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => storedRunSchema.parse(snapshot.data()));
}

export function listPendingAdvisors({ advisorStatuses }: Council): Advisor[] {
  return ADVISORS.filter((advisor) => isAdvisorPending(advisorStatuses[advisor]));
}

/** Ends a run in its own document and in `advisorStatuses`. Returns null when it has already ended. */
export function buildRunEnd(
  councilRef: DocumentReference,
  council: Council,
  advisor: Advisor,
  outcome: RunOutcome,
): CouncilChange | null {
  if (!isAdvisorPending(council.advisorStatuses[advisor])) return null;
  return {
    fields: { advisorStatuses: { ...council.advisorStatuses, [advisor]: outcome.status } },
    addWrites: (batch) => batch.update(getRunRef(councilRef, advisor), outcome),
  };
}
