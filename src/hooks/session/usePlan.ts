import { countRemainingFreeQuestions, getEffectivePlan } from '@tercet/domain/quota';
import type { Plan } from '@tercet/domain/user';
import { selectFlags } from '../../store/flagsSlice';
import { selectUser } from '../../store/sessionSlice';
import { useAppSelector } from '../common/storeHooks';
import { useCurrentTime } from '../common/useCurrentTime';

export interface PlanStatus {
  plan: Plan;
  remainingFreeCount: number;
}

/** Null until the user document has loaded. */
export function usePlan(): PlanStatus | null {
  const user = useAppSelector(selectUser);
  const { freeMonthlyLimit } = useAppSelector(selectFlags);
  const nowMs = useCurrentTime();
  if (!user) return null;
  return {
    plan: getEffectivePlan(user, nowMs),
    remainingFreeCount: countRemainingFreeQuestions(user, freeMonthlyLimit, nowMs),
  };
}
