import type { Council } from '@tercet/domain/council';
import { selectCouncilListStatus, selectRecentCouncils } from '../../store/councilsSlice';
import { useAppSelector } from '../common/storeHooks';
import { useCurrentTime } from '../common/useCurrentTime';
import { useOpenCouncil } from '../common/useOpenCouncil';

interface RecentCouncils {
  councils: Council[];
  status: 'loading' | 'ready' | 'error';
  nowMs: number;
  onOpenCouncil: (council: Council) => void;
}

export function useRecentCouncils(): RecentCouncils {
  return {
    councils: useAppSelector(selectRecentCouncils),
    status: useAppSelector(selectCouncilListStatus),
    nowMs: useCurrentTime(),
    onOpenCouncil: useOpenCouncil(),
  };
}
