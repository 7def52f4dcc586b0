import type { Council } from '@tercet/domain/council';
import type { Instinct } from '@tercet/domain/instinct';
import type { Verdict } from '@tercet/domain/verdict';
import { selectCouncilDetails } from '../../store/councilDetailsSlice';
import { selectCouncilById } from '../../store/councilsSlice';
import type { UnavailableReason } from '../../wording/unavailableStates';
import { useAppSelector } from '../common/storeHooks';
import { useIsOffline } from '../common/useIsOffline';
import { useCouncilDetailsSync } from './useCouncilDetailsSync';

export interface OpenCouncil {
  council: Council | null;
  /** Known before `council` for a question that was just submitted, so the header does not jump. */
  question: string | undefined;
  instinct: Instinct | null;
  verdict: Verdict | null;
  /** Why nothing more will arrive. Null while the council is live or still loading. */
  unavailableReason: Extract<UnavailableReason, 'deleted' | 'error' | 'offline'> | null;
  /** The last known state of a council that was deleted while it was open. */
  deletedCouncil: Council | null;
  retry: () => void;
}

/** Leaves out the runs, so that streamed text does not render the caller. See `useAdvisorRuns`. */
export function useCouncilDetails(councilId: string): OpenCouncil {
  const { failure, isCacheRead, retry } = useCouncilDetailsSync(councilId);
  const isOffline = useIsOffline();
  const council = useAppSelector(
    (state) =>
      selectCouncilById(state, councilId) ?? selectCouncilDetails(state, councilId)?.council,
  );
  const submittedQuestion = useAppSelector(({ draft: { submitted } }) =>
    submitted?.councilId === councilId ? submitted.question.trim() : undefined,
  );
  const instinct = useAppSelector((state) => selectCouncilDetails(state, councilId)?.instinct);
  const verdict = useAppSelector((state) => selectCouncilDetails(state, councilId)?.verdict);

  return {
    council: council ?? null,
    question: council?.question ?? submittedQuestion,
    instinct: instinct ?? null,
    verdict: verdict ?? null,
    unavailableReason: failure?.reason ?? (isOffline && isCacheRead ? 'offline' : null),
    deletedCouncil: failure?.reason === 'deleted' ? failure.lastCouncil : null,
    retry,
  };
}
