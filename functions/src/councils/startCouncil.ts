import type { CallableResponses, ParsedRequest } from '@tercet/domain/callables';
import type { Flags } from '@tercet/domain/flags';
import { getEffectivePlan } from '@tercet/domain/quota';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { refreshSubscription } from '../billing/refreshSubscriptions';
import { CallableError } from '../callableError';
import { getCouncilRef, getUserRef } from '../documentRefs';
import { readFlags } from '../flags/readFlags';
import {
  findReachedLimit,
  reserveQuota,
  settleQuota,
  type ReachedLimit,
} from '../quota/reservations';
import { parseUsage, writeUsage } from '../quota/usage';
import { requireOwnCouncil, requireUser } from '../requireDocuments';
import { retryOnConflict } from '../retryOnConflict';
import type { ServerContext } from '../serverContext';
import { buildRejection, screenQuestion, type Rejection } from './screenQuestion';
import { buildNewCouncil, COUNCIL_DEADLINE_MS } from './storedCouncil';

interface Submission {
  context: ServerContext;
  flags: Flags;
  userId: string;
  request: ParsedRequest<'startCouncil'>;
}

interface Refusal {
  limit: ReachedLimit;
  /** Whether one of the day's over-quota screenings was counted for this question. */
  isScreeningAllowed: boolean;
}

/** The store may have renewed a period that has ended on our side. */
async function refreshEndedPlan(context: ServerContext, userId: string): Promise<void> {
  const user = requireUser(await getUserRef(context.firestore, userId).get());
  if (getEffectivePlan(user, context.getCurrentTimeMs()) !== user.plan) {
    await refreshSubscription(context, userId);
  }
}

/** Reads the user for a new council. Returns null when an earlier request has created the council. */
async function readUserUnlessCouncilExists({
  context: { firestore },
  userId,
  request,
}: Submission): Promise<DocumentSnapshot | null> {
  // One `getAll` is a consistent read: it never shows a council's reservation without the council.
  const [userSnapshot, councilSnapshot] = await firestore.getAll(
    getUserRef(firestore, userId),
    getCouncilRef(firestore, request.councilId),
  );
  if (!userSnapshot || !councilSnapshot) throw new Error('getAll must return 2 snapshots');
  if (councilSnapshot.exists) {
    requireOwnCouncil(councilSnapshot, userId);
    return null;
  }
  if (requireUser(userSnapshot).aiConsentAt === null) {
    throw new CallableError('consent_required', `aiConsentAt of ${userSnapshot.ref.path} is null`);
  }
  return userSnapshot;
}

/** Creates the council together with its reservation, or returns why it may not start. */
async function createWithinQuota(submission: Submission): Promise<Refusal | null> {
  const { context, flags, userId, request } = submission;
  const { councilId } = request;
  const userSnapshot = await readUserUnlessCouncilExists(submission);
  if (!userSnapshot) return null;

  const nowMs = context.getCurrentTimeMs();
  const quota = getEffectivePlan(requireUser(userSnapshot), nowMs) === 'free' ? 'free' : 'pro';
  const usage = parseUsage(userSnapshot, nowMs);
  const limit = findReachedLimit(usage, quota, flags, nowMs);
  const batch = context.firestore.batch();
  if (limit) {
    const overQuotaScreenedToday = usage.overQuotaScreenedToday + 1;
    const isScreeningAllowed = overQuotaScreenedToday <= flags.overQuotaScreeningDailyLimit;
    if (isScreeningAllowed) {
      writeUsage(batch, userSnapshot, { ...usage, overQuotaScreenedToday });
      await batch.commit();
    }
    return { limit, isScreeningAllowed };
  }

  const expiresAt = nowMs + COUNCIL_DEADLINE_MS;
  batch.create(
    getCouncilRef(context.firestore, councilId),
    buildNewCouncil(userId, request, nowMs),
  );
  writeUsage(batch, userSnapshot, reserveQuota(usage, { councilId, quota, expiresAt }));
  await batch.commit();
  context.logger.info('council_started', { councilId, quota, optionCount: request.options.length });
  return null;
}

async function createRejected(submission: Submission, rejection: Rejection): Promise<void> {
  const { context, userId, request } = submission;
  const userSnapshot = await readUserUnlessCouncilExists(submission);
  if (!userSnapshot) return;

  const nowMs = context.getCurrentTimeMs();
  const batch = context.firestore.batch();
  batch.create(getCouncilRef(context.firestore, request.councilId), {
    ...buildNewCouncil(userId, request, nowMs),
    ...rejection,
    completedAt: new Date(nowMs),
  });
  const usage = parseUsage(userSnapshot, nowMs);
  writeUsage(batch, userSnapshot, settleQuota(usage, { id: request.councilId, ...rejection }));
  await batch.commit();
}

/** Screens a question that may not start, so that a person in crisis gets help instead of a limit. */
async function screenRefusedQuestion(
  { context, flags, request }: Submission,
  { limit, isScreeningAllowed }: Refusal,
): Promise<Rejection | null> {
  if (!isScreeningAllowed) return null;
  const client = await context.getAdvisorClient();
  const { signal } = new AbortController();
  const scope = { context, client, flags, councilId: request.councilId, signal };
  const screening = await screenQuestion(scope, request);
  if (!screening) return null;
  // One more junk council would exceed this limit.
  if (screening.result === 'junk' && limit.reason === 'uncharged_limit_reached') return null;
  return buildRejection(screening);
}

/** Creates `councils/{councilId}`, whose trigger runs it. Idempotent while that council exists. */
export async function startCouncil(
  context: ServerContext,
  userId: string,
  request: ParsedRequest<'startCouncil'>,
): Promise<CallableResponses['startCouncil']> {
  const { councilId } = request;
  const [flags] = await Promise.all([readFlags(context), refreshEndedPlan(context, userId)]);
  const submission = { context, flags, userId, request };
  const refusal = await retryOnConflict(() => createWithinQuota(submission));
  if (!refusal) return { councilId };

  const rejection = await screenRefusedQuestion(submission, refusal);
  const { reason, resetsAt } = refusal.limit;
  const rejectionCategory = rejection?.rejectionCategory ?? null;
  context.logger.info('council_refused', { councilId, reason, rejectionCategory });
  if (!rejection) {
    throw new CallableError(reason, `users/${userId} is at its limit: ${reason}`, { resetsAt });
  }
  await retryOnConflict(() => createRejected(submission, rejection));
  return { councilId };
}
