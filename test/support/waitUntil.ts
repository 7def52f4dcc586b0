import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `predicate` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  predicate: () => Value | Promise<Value>,
  timeoutMs = 30_000,
): Promise<NonNullable<Value>> {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await predicate();
    if (value) return value;
    await sleep(25);
  }
  throw new Error(`predicate was still falsy after ${timeoutMs} ms: ${predicate}`);
}
