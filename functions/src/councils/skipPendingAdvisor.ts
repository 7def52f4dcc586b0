import { SKIPPED_ERROR_CODE } from '@tercet/domain/advisorRun';
import { MIN_ADVISOR_COUNT } from '@tercet/domain/advisors';
import type { ParsedRequest } from '@tercet/domain/callables';
import { CallableError } from '../callableError';
import { getCouncilRef } from '../documentRefs';
import { requireOwnCouncil } from '../requireDocuments';
import type { ServerContext } from '../serverContext';
import { changeCouncil } from './changeCouncil';
import { buildRunEnd, EMPTY_ANSWER, listPendingAdvisors, type RunOutcome } from './storedRun';

const SKIPPED_OUTCOME: RunOutcome = {
  ...EMPTY_ANSWER,
  status: 'timeout',
  errorCode: SKIPPED_ERROR_CODE,
  latencyMs: null,
};

/** Ends the last advisor's run. The running attempt sees the status, aborts the call and goes on. */
export async function skipPendingAdvisor(
  context: ServerContext,
  userId: string,
  { councilId }: ParsedRequest<'skipPendingAdvisor'>,
): Promise<undefined> {
  const councilRef = getCouncilRef(context.firestore, councilId);
  requireOwnCouncil(await councilRef.get(), userId);

  const committed = await changeCouncil(context, councilId, (council) => {
    const [pendingAdvisor] = listPendingAdvisors(council);
    const doneStatuses = Object.values(council.advisorStatuses).filter(
      (status) => status === 'done',
    );
    if (!pendingAdvisor || doneStatuses.length < MIN_ADVISOR_COUNT) return null;
    return buildRunEnd(councilRef, council, pendingAdvisor, SKIPPED_OUTCOME);
  });
  if (!committed) {
    throw new CallableError(
      'skip_unavailable',
      `${councilRef.path} must have ${MIN_ADVISOR_COUNT} advisors done and one pending`,
    );
  }
  context.logger.info('advisor_skipped', { councilId });
}
