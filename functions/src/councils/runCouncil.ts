import { describeError } from '../logger';
import type { ServerContext } from '../serverContext';
import { startAttempt, type Attempt } from './attempt';
import type { CouncilChange } from './changeCouncil';
import { runAdvisors } from './runAdvisors';
import { runInstinct } from './runInstinct';
import { runSynthesis } from './runSynthesis';
import { buildRejection, screenQuestion } from './screenQuestion';

/** Returns the change that ends the council, or null when the question is valid. */
async function runScreening(attempt: Attempt): Promise<CouncilChange | null> {
  if (attempt.council.status !== 'screening') return null;
  const screening = await screenQuestion(attempt, attempt.input);
  if (!screening) return { fields: { status: 'failed', failureReason: 'screening_unavailable' } };
  const rejection = buildRejection(screening);
  return rejection && { fields: rejection };
}

async function runStages(attempt: Attempt): Promise<void> {
  let instinctRun: Promise<void> | undefined;
  try {
    let finalChange = await runScreening(attempt);
    if (!finalChange) {
      // Not awaited here: a slow Instinct never delays the verdict.
      instinctRun = runInstinct(attempt);
      await runAdvisors(attempt);
      finalChange = await runSynthesis(attempt);
    }
    await attempt.commitChange(() => finalChange);
  } finally {
    attempt.stop();
    await instinctRun;
  }
}

/**
 * Takes a council from its stored state to a terminal status, and does nothing when it is missing or
 * terminal. Delivery is at least once: a later call takes over and keeps the finished advisors.
 * Rejects after an unexpected error, so that the trigger is delivered again.
 */
export async function runCouncil(context: ServerContext, councilId: string): Promise<void> {
  try {
    const attempt = await startAttempt(context, councilId);
    if (attempt) await runStages(attempt);
  } catch (error) {
    context.logger.error('council_attempt_failed', { councilId, ...describeError(error) });
    // No `cause`: the framework logs the thrown error, and the original can quote user text.
    throw new Error(`council ${councilId} failed; see the council_attempt_failed log entry`);
  }
}
