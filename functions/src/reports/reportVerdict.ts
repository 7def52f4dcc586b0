import type { ParsedRequest } from '@tercet/domain/callables';
import { DAY_MS } from '@tercet/domain/timeUnits';
import { readFlags } from '../flags/readFlags';
import { addRateLimitEvent, type RateLimit } from '../rateLimits';
import { retryOnConflict } from '../retryOnConflict';
import type { ServerContext } from '../serverContext';
import { createVerdictBatch } from '../sharing/createVerdictBatch';

/** Stores a report that only the operator can read. The `verdict_reported` log entry announces it. */
export async function reportVerdict(
  context: ServerContext,
  userId: string,
  { councilId, reason, comment }: ParsedRequest<'reportVerdict'>,
): Promise<void> {
  const { firestore, logger } = context;
  const flags = await readFlags(context);
  const limit: RateLimit = {
    id: `reports-${userId}`,
    ownerKey: userId,
    maxCount: flags.reportDailyLimit,
    windowMs: DAY_MS,
    reason: 'report_limit_reached',
  };
  const reportRef = firestore.collection('reports').doc();

  await retryOnConflict(async () => {
    const batch = await createVerdictBatch(firestore, userId, councilId);
    await addRateLimitEvent(context, batch, [limit]);
    const createdAt = new Date(context.getCurrentTimeMs());
    await batch.create(reportRef, { userId, councilId, reason, comment, createdAt }).commit();
  });
  logger.warn('verdict_reported', { reportId: reportRef.id, userId, councilId, reason });
}
