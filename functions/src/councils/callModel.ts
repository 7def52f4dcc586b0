import type { Advisor } from '@tercet/domain/advisors';
import type { Flags } from '@tercet/domain/flags';
import type { AdvisorClient, ModelCall, ModelResult } from '../models/advisorClient';
import { ModelError, type ModelErrorCode } from '../models/modelError';
import type { ServerContext } from '../serverContext';

/** What all model calls of one council share. */
export interface CallScope {
  context: Pick<ServerContext, 'logger'>;
  client: AdvisorClient;
  flags: Flags;
  councilId: string;
  /** Aborts the calls. */
  signal: AbortSignal;
}

type RequestSender<Output> = (call: ModelCall) => Promise<ModelResult<Output>>;

export type ModelOutcome<Output> = { latencyMs: number } & (
  { errorCode: null; output: Output } | { errorCode: ModelErrorCode | 'timeout' }
);

const ROLE_SETTINGS = {
  screening: { modelFlagSuffix: 'FastModelId', timeoutFlag: 'screeningTimeoutMs' },
  instinct: { modelFlagSuffix: 'FastModelId', timeoutFlag: 'advisorTimeoutMs' },
  advisor: { modelFlagSuffix: 'ModelId', timeoutFlag: 'advisorTimeoutMs' },
  synthesis: { modelFlagSuffix: 'ModelId', timeoutFlag: 'synthesisTimeoutMs' },
} as const;

type ModelRole = keyof typeof ROLE_SETTINGS;

/** Runs `sendRequest` with the role's model and wall-clock timeout, and logs how it ended. */
export async function callModel<Output>(
  { context: { logger }, flags, councilId, signal }: CallScope,
  role: ModelRole,
  provider: Advisor,
  sendRequest: RequestSender<Output>,
): Promise<ModelOutcome<Output>> {
  if (signal.aborted) return { errorCode: 'aborted', latencyMs: 0 };
  const { modelFlagSuffix, timeoutFlag } = ROLE_SETTINGS[role];
  const modelId = flags[`${provider}${modelFlagSuffix}`];
  const logFields = { councilId, role, provider, modelId };

  // Not `AbortSignal.timeout`: inside `AbortSignal.any` it can be garbage-collected before it fires.
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), flags[timeoutFlag]);
  const callSignal = AbortSignal.any([signal, timeoutController.signal]);
  const startedAtMs = Date.now();
  try {
    const { output, ...tokenCounts } = await sendRequest({ provider, modelId, signal: callSignal });
    const latencyMs = Date.now() - startedAtMs;
    logger.info('model_call_succeeded', { ...logFields, latencyMs, ...tokenCounts });
    return { errorCode: null, output, latencyMs };
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    const latencyMs = Date.now() - startedAtMs;
    if (timeoutController.signal.aborted) {
      logger.warn('model_call_timed_out', { ...logFields, latencyMs, errorCode: 'timeout' });
      return { errorCode: 'timeout', latencyMs };
    }
    if (signal.aborted) {
      logger.info('model_call_aborted', { ...logFields, latencyMs });
      return { errorCode: 'aborted', latencyMs };
    }
    logger.warn('model_call_failed', { ...logFields, latencyMs, errorCode: error.code });
    return { errorCode: error.code, latencyMs };
  } finally {
    clearTimeout(timer);
  }
}

/** Tries `providers` in order. Returns the first output, or null when all of them fail. */
export async function callWithFallback<Output>(
  scope: CallScope,
  role: ModelRole,
  providers: readonly Advisor[],
  sendRequest: RequestSender<Output>,
): Promise<Output | null> {
  for (const provider of providers) {
    const outcome = await callModel(scope, role, provider, sendRequest);
    if (outcome.errorCode === null) return outcome.output;
  }
  return null;
}
