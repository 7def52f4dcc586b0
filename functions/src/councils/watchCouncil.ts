import { isAdvisorPending } from '@tercet/domain/advisorRun';
import { ADVISORS, mapAdvisors, type Advisor } from '@tercet/domain/advisors';
import { isActiveStatus } from '@tercet/domain/council';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { describeError } from '../logger';
import type { ServerContext } from '../serverContext';
import type { CommittedChange } from './changeCouncil';
import { storedCouncilSchema } from './storedCouncil';

export interface CouncilWatcher {
  /** Aborts when the council ends, is deleted or is claimed by a later delivery. */
  signal: AbortSignal;
  /** Each aborts with `signal`, and when that advisor is skipped. */
  advisorSignals: Record<Advisor, AbortSignal>;
  /** Aborts the remaining calls and removes the listener. */
  stop: () => void;
}

/** Listens to the council from the commit `claim`, which wrote the attempt's `attemptId`. */
export function watchCouncil(
  context: ServerContext,
  councilRef: DocumentReference,
  claim: CommittedChange,
): CouncilWatcher {
  const controller = new AbortController();
  const advisorControllers = mapAdvisors(() => new AbortController());

  function abortAll(): void {
    controller.abort();
    for (const advisor of ADVISORS) advisorControllers[advisor].abort();
  }

  function handleSnapshot(snapshot: DocumentSnapshot): void {
    // A snapshot from before the claim would show another `attemptId`.
    if (snapshot.updateTime && snapshot.updateTime < claim.writeTime) return;
    const { data: council } = storedCouncilSchema.safeParse(snapshot.data());
    if (council?.attemptId !== claim.council.attemptId || !isActiveStatus(council.status)) {
      return abortAll();
    }
    for (const advisor of ADVISORS) {
      if (!isAdvisorPending(council.advisorStatuses[advisor])) advisorControllers[advisor].abort();
    }
  }

  const unsubscribe = councilRef.onSnapshot(handleSnapshot, (error) =>
    context.logger.warn('council_listener_failed', {
      councilId: councilRef.id,
      ...describeError(error),
    }),
  );
  return {
    signal: controller.signal,
    advisorSignals: mapAdvisors((advisor) => advisorControllers[advisor].signal),
    stop: () => {
      unsubscribe();
      abortAll();
    },
  };
}
