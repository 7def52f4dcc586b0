import { usePurchaseSync } from '../hooks/billing/usePurchaseSync';
import { useSubmittedDraftSync } from '../hooks/draft/useSubmittedDraftSync';
import { useCouncilSync } from '../hooks/history/useCouncilSync';
import { useAccountSync } from '../hooks/session/useAccountSync';
import { useFirestoreReconnection } from '../hooks/session/useFirestoreReconnection';

/** Runs the listeners that last as long as a user is signed in, whatever screen is open. */
export function AccountSync(): null {
  useAccountSync();
  useFirestoreReconnection();
  useCouncilSync();
  useSubmittedDraftSync();
  usePurchaseSync();
  return null;
}
