import type { Flags } from '@tercet/domain/flags';
import { selectFlags } from '../../store/flagsSlice';
import { useAppSelector } from '../common/storeHooks';

export function usePlanLimits(): Pick<Flags, 'freeMonthlyLimit' | 'proDailyLimit'> {
  return useAppSelector(selectFlags);
}
