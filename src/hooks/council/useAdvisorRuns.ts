import type { AdvisorRun } from '@tercet/domain/advisorRun';
import type { Advisor } from '@tercet/domain/advisors';
import { selectCouncilDetails } from '../../store/councilDetailsSlice';
import { useAppSelector } from '../common/storeHooks';

// Both hooks read what `useCouncilDetails` puts in the store.

export function useAdvisorRuns(councilId: string): AdvisorRun[] {
  return useAppSelector((state) => selectCouncilDetails(state, councilId)?.runs) ?? [];
}

/** Renders the caller only when this advisor's run changes. */
export function useAdvisorRun(councilId: string, advisor: Advisor): AdvisorRun | undefined {
  return useAppSelector((state) =>
    selectCouncilDetails(state, councilId)?.runs.find((run) => run.advisor === advisor),
  );
}
