import { ACTIVE_STATUSES } from '@tercet/domain/council';
import type { DocumentReference } from 'firebase-admin/firestore';
import { describeError } from '../logger';
import type { ServerContext } from '../serverContext';
import { changeCouncil } from './changeCouncil';
import { buildExpiry } from './interruptions';
import { COUNCIL_DEADLINE_MS } from './storedCouncil';

/** Bounds one invocation. The job runs every minute, and the next one takes the rest. */
const MAX_COUNCIL_COUNT = 500;

async function expireCouncil(context: ServerContext, councilRef: DocumentReference): Promise<void> {
  try {
    await changeCouncil(context, councilRef.id, (council) => buildExpiry(councilRef, council));
  } catch (error) {
    context.logger.error('council_expiry_failed', {
      councilId: councilRef.id,
      ...describeError(error),
    });
  }
}

/** Fails the councils that are still active at their deadline, which releases their reservations. */
export async function expireCouncils(context: ServerContext): Promise<void> {
  const overdueCouncils = await context.firestore
    .collection('councils')
    .where('status', 'in', ACTIVE_STATUSES)
    .where('createdAt', '<=', new Date(context.getCurrentTimeMs() - COUNCIL_DEADLINE_MS))
    .limit(MAX_COUNCIL_COUNT)
    .select()
    .get();
  await Promise.all(overdueCouncils.docs.map(({ ref }) => expireCouncil(context, ref)));
}
