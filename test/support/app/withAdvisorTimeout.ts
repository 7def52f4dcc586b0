import { DEFAULT_FLAGS } from '@tercet/domain/flags';
import { waitUntil } from '../waitUntil';
import { backend } from './backend';

const LOCK_TIMEOUT_MS = 90_000;

/**
 * Sets the `advisorTimeoutMs` flag while `startRun` runs; a council keeps the value that it started
 * with. All Jest workers share the flag, so tests that depend on it take turns through a lock document.
 */
export async function withAdvisorTimeout(
  advisorTimeoutMs: number,
  startRun: () => Promise<unknown>,
) {
  const lockRef = backend.firestore.doc('testLocks/advisorTimeoutMs');
  const flagsRef = backend.firestore.doc('config/flags');
  await waitUntil(() => lockRef.create({}).catch(() => null), LOCK_TIMEOUT_MS);
  try {
    await flagsRef.update({ advisorTimeoutMs });
    await startRun();
  } finally {
    await flagsRef.update({ advisorTimeoutMs: DEFAULT_FLAGS.advisorTimeoutMs });
    await lockRef.delete();
  }
}
