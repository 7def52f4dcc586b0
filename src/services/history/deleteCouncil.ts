import { toAppError } from '../../errors/toAppError';
import { callFunction } from '../firebase/callFunction';
import type { FirebaseClient } from '../firebase/firebaseClient';

/** Also succeeds when another device, or an earlier attempt whose response was lost, deleted it. */
export async function deleteCouncil(firebase: FirebaseClient, councilId: string): Promise<void> {
  try {
    await callFunction(firebase, 'deleteCouncil', { councilId });
  } catch (error) {
    if (toAppError(error).reason !== 'council_not_found') throw error;
  }
}
