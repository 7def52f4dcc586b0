import type { CallableRequest } from 'firebase-functions/https';
import type { DeclaredCallable } from '../../functions/src/declareCallable';

/** Runs a callable in-process, as the framework does after it has verified the ID token of `userId`. */
export function runCallable<Response>(
  callable: DeclaredCallable<Response>,
  data: unknown,
  userId?: string,
): Promise<Response> {
  const rawRequest = { headers: {}, ip: '203.0.113.7' };
  const auth = userId === undefined ? undefined : { uid: userId };
  return callable.run({ data, auth, rawRequest } as CallableRequest<unknown>);
}
