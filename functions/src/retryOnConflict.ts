import { setTimeout as sleep } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 40;
const MAX_BACKOFF_MS = 250;

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

/** True when a write failed because a document changed, appeared or disappeared after it was read. */
export function isWriteConflict(error: unknown): boolean {
  return CONFLICT_CODES.includes(getErrorCode(error));
}

/** After UNKNOWN the commit may or may not have applied. The next attempt's read tells which. */
function isRetryable(error: unknown): boolean {
  return isWriteConflict(error) || getErrorCode(error) === GrpcStatus.UNKNOWN;
}

/**
 * Optimistic concurrency: `readAndCommit` reads documents, then commits with `lastUpdateTime`
 * preconditions, and runs again after a conflict. Unlike a transaction it holds no lock between the
 * read and the commit, so concurrent requests for one user do not wait for lock timeouts.
 */
export async function retryOnConflict<Result>(
  readAndCommit: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await readAndCommit();
    } catch (error) {
      if (!isRetryable(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await sleep(Math.random() * Math.min(MAX_BACKOFF_MS, 2 ** attemptCount));
    }
  }
}
