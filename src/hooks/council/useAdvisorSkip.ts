import { isAdvisorPending } from '@tercet/domain/advisorRun';
import { ADVISORS, MIN_ADVISOR_COUNT, type Advisor } from '@tercet/domain/advisors';
import type { Council } from '@tercet/domain/council';
import { SKIP_ADVISOR_DELAY_MS } from '@tercet/domain/limits';
import { useEffect, useState } from 'react';
import { showErrorToast } from '../../errors/toasts';
import { callFunction } from '../../services/firebase/callFunction';
import { useServerAction } from '../common/useServerAction';
import { useServices } from '../common/useServices';

interface AdvisorSkip {
  advisor: Advisor;
  isPending: boolean;
  onSkip: () => void;
}

function findLastPendingAdvisor({ advisorStatuses }: Council): Advisor | undefined {
  const doneCount = ADVISORS.filter((advisor) => advisorStatuses[advisor] === 'done').length;
  if (doneCount < MIN_ADVISOR_COUNT) return undefined;
  return ADVISORS.find((advisor) => isAdvisorPending(advisorStatuses[advisor]));
}

/** Null until the last advisor has run alone for `SKIP_ADVISOR_DELAY_MS`. */
export function useAdvisorSkip(councilId: string, council: Council | null): AdvisorSkip | null {
  const { firebase } = useServices();
  const advisor = council && findLastPendingAdvisor(council);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  const { run, isPending } = useServerAction(
    () => callFunction(firebase, 'skipPendingAdvisor', { councilId }),
    (error) => {
      // The advisor finished first, which its row already shows.
      if (error.reason !== 'skip_unavailable') showErrorToast(error);
    },
  );

  useEffect(() => {
    if (!advisor) return undefined;
    const timeout = setTimeout(() => setHasDelayElapsed(true), SKIP_ADVISOR_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [advisor]);

  return advisor && hasDelayElapsed ? { advisor, isPending, onSkip: () => run() } : null;
}
