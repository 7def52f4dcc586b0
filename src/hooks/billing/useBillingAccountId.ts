import { selectUser } from '../../store/sessionSlice';
import { useAppSelector } from '../common/storeHooks';

/** Null until the user document has loaded. */
export function useBillingAccountId(): string | null {
  return useAppSelector((state) => selectUser(state)?.billingAccountId ?? null);
}
