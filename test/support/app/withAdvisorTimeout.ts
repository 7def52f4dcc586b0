import { DEFAULT_FLAGS } from '@tercet/domain/flags';
import { waitUntil } from '../waitUntil';
import { backend } from './backend';

const LOCK_TIMEOUT_MS = 60_000;

/** Retries, because the emulator can fail a commit while one of the document's listeners closes. */
function writeTimeoutFlag(advisorTimeoutMs: number) {
  const flagsRef = backend.firestore.doc('config/flags');
  return waitUntil(() => flagsRef.update({ advisorTimeoutMs }).catch(() => null));
}

/**
 * Sets the `advisorTimeoutMs` flag while `startRun` runs; a council keeps the value that it started
 * with. All Jest workers share the flag, so tests that depend on it take turns through a lock document.
 */
export async function withAdvisorTimeout(
  advisorTimeoutMs: number,
  startRun: () => Promise<unknown>,
) {
  const lockRef = backend.firestore.doc('testLocks/advisorTimeoutMs');
  await waitUntil(() => lockRef.create({}).catch(() => null), LOCK_TIMEOUT_MS);
  try {
    await writeTimeoutFlag(advisorTimeoutMs);
    await startRun();
  } finally {
    await writeTimeoutFlag(DEFAULT_FLAGS.advisorTimeoutMs).finally(() => lockRef.delete());
  }
}
