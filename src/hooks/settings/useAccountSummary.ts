import { selectUser } from '../../store/sessionSlice';
import { useAppSelector } from '../common/storeHooks';
import { usePlan } from '../session/usePlan';

export interface AccountSummary {
  email: string;
  isPro: boolean;
}

/** Null until the user document has loaded. */
export function useAccountSummary(): AccountSummary | null {
  const user = useAppSelector(selectUser);
  const planStatus = usePlan();
  return user && planStatus && { email: user.email, isPro: planStatus.plan !== 'free' };
}
