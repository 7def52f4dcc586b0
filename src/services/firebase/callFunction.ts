import type { CallableName, CallableRequest, CallableResponses } from '@tercet/domain/callables';
import { httpsCallable } from 'firebase/functions';
import type { FirebaseClient } from './firebaseClient';

const DEFAULT_TIMEOUT_MS = 20_000;

// These wait for a model, a store or a bulk operation.
const LONG_TIMEOUTS_MS: Partial<Record<CallableName, number>> = {
  startCouncil: 40_000,
  syncEntitlement: 40_000,
  exportUserData: 60_000,
  deleteAccount: 120_000,
};

export async function callFunction<Name extends CallableName>(
  { functions }: FirebaseClient,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponses[Name]> {
  const timeout = LONG_TIMEOUTS_MS[name] ?? DEFAULT_TIMEOUT_MS;
  const callable = httpsCallable<CallableRequest<Name>, CallableResponses[Name]>(functions, name, {
    timeout,
  });
  return (await callable(request)).data;
}
