import { randomUUID } from 'node:crypto';
import { mapAdvisors, type Advisor } from '@tercet/domain/advisors';
import type { DocumentReference } from 'firebase-admin/firestore';
import { getRunRef } from '../documentRefs';
import type { AdvisorOutput, ModelCall, ModelResult } from '../models/advisorClient';
import { ModelError } from '../models/modelError';
import type { Attempt } from './attempt';
import { callModel } from './callModel';
import type { CommittedChange, CouncilChange } from './changeCouncil';
import { startReasoningWriter, type ReasoningWriter } from './reasoningWriter';
import type { StoredCouncil } from './storedCouncil';
import {
  buildRunEnd,
  EMPTY_ANSWER,
  listPendingAdvisors,
  toRunOutcome,
  type StoredRun,
} from './storedRun';

/** Writes a new run for each pending advisor. Its new `id` locks out an earlier attempt's writer. */
function buildRunCreation(councilRef: DocumentReference, council: StoredCouncil): CouncilChange {
  const pendingAdvisors = listPendingAdvisors(council);
  const runs = pendingAdvisors.map((advisor): StoredRun => ({
    ...EMPTY_ANSWER,
    id: randomUUID(),
    councilId: council.id,
    advisor,
    status: 'thinking',
    latencyMs: null,
    errorCode: null,
  }));
  const advisorStatuses = mapAdvisors((advisor) =>
    pendingAdvisors.includes(advisor) ? 'thinking' : council.advisorStatuses[advisor],
  );
  return {
    fields: { status: 'running', advisorStatuses },
    addWrites: (batch) => {
      for (const run of runs) batch.set(getRunRef(councilRef, run.advisor), run);
    },
  };
}

async function requestAdviceWithRetry(
  { context, client, councilId, input }: Attempt,
  call: ModelCall,
  { setReasoning }: ReasoningWriter,
): Promise<ModelResult<AdvisorOutput>> {
  try {
    return await client.requestAdvice(input, call, setReasoning);
  } catch (error) {
    const isNetworkError = error instanceof ModelError && error.code === 'network';
    if (!isNetworkError || call.signal.aborted) throw error;
    const { provider, modelId } = call;
    context.logger.warn('model_call_retried', { councilId, role: 'advisor', provider, modelId });
    setReasoning(null);
    return client.requestAdvice(input, call, setReasoning);
  }
}

async function runAdvisor(
  attempt: Attempt,
  advisor: Advisor,
  runCreation: Promise<CommittedChange | null>,
): Promise<void> {
  const writer = startReasoningWriter(attempt, advisor, runCreation);
  const scope = { ...attempt, signal: attempt.advisorSignals[advisor] };
  const outcome = await callModel(scope, 'advisor', advisor, (call) =>
    requestAdviceWithRetry(attempt, call, writer),
  ).finally(writer.stop);
  await attempt.commitChange((council) =>
    buildRunEnd(attempt.councilRef, council, advisor, toRunOutcome(outcome)),
  );
}

/** Runs the advisors that have not ended, in parallel and on the same input, and stores each outcome. */
export async function runAdvisors(attempt: Attempt): Promise<void> {
  const pendingAdvisors = listPendingAdvisors(attempt.council);
  if (pendingAdvisors.length === 0) return;
  // The model calls start while this commits.
  const runCreation = attempt.commitChange((council) =>
    buildRunCreation(attempt.councilRef, council),
  );
  await Promise.all([
    runCreation,
    ...pendingAdvisors.map((advisor) => runAdvisor(attempt, advisor, runCreation)),
  ]);
}
