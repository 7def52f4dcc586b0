import { randomUUID } from 'node:crypto';
import { isAdvisorPending } from '@tercet/domain/advisorRun';
import { ADVISORS, mapAdvisors, type Advisor } from '@tercet/domain/advisors';
import { isActiveStatus } from '@tercet/domain/council';
import type { CouncilInput } from '@tercet/domain/councilInput';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { getCouncilRef } from '../documentRefs';
import { readFlags } from '../flags/readFlags';
import { describeError } from '../logger';
import type { ServerContext } from '../serverContext';
import type { CallScope } from './callModel';
import { changeCouncil, type ChangeBuilder, type CommittedChange } from './changeCouncil';
import { buildExpiry } from './interruptions';
import { isOverdue, storedCouncilSchema, type StoredCouncil } from './storedCouncil';

/**
 * One delivery of the trigger. Its `signal` aborts when the council ends, is deleted or is claimed
 * by a later delivery. The signals only stop model calls; `commit` is what protects the data.
 */
export interface Attempt extends CallScope {
  councilRef: DocumentReference;
  /** The council when this attempt claimed it. */
  council: StoredCouncil;
  input: CouncilInput;
  /** Each aborts with `signal`, and when that advisor is skipped. */
  advisorSignals: Record<Advisor, AbortSignal>;
  /** Commits in call order. Returns null when the attempt no longer holds the council. */
  commit: (buildChange: ChangeBuilder) => Promise<CommittedChange | null>;
  /** Aborts the remaining calls and removes the listener. */
  stop: () => void;
}

/** Past the deadline the reservation is gone, so the council fails instead of changing. */
function changeUnlessOverdue(
  context: ServerContext,
  councilRef: DocumentReference,
  buildChange: ChangeBuilder,
): Promise<CommittedChange | null> {
  return changeCouncil(context, councilRef.id, (council) =>
    isOverdue(council, context.getCurrentTimeMs())
      ? buildExpiry(councilRef, council)
      : buildChange(council),
  );
}

function watchCouncil(
  context: ServerContext,
  councilRef: DocumentReference,
  claim: CommittedChange,
): Pick<Attempt, 'signal' | 'advisorSignals' | 'stop'> {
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

/** Claims the council with a new `attemptId`. Returns null when it is missing or has ended. */
export async function startAttempt(
  context: ServerContext,
  councilId: string,
): Promise<Attempt | null> {
  const councilRef = getCouncilRef(context.firestore, councilId);
  const attemptId = randomUUID();
  const claim = await changeUnlessOverdue(context, councilRef, () => ({ fields: { attemptId } }));
  if (!claim || !isActiveStatus(claim.council.status)) return null;

  const { council } = claim;
  const [flags, client] = await Promise.all([readFlags(context), context.getAdvisorClient()]);
  const watcher = watchCouncil(context, councilRef, claim);
  let lastCommit: Promise<CommittedChange | null> = Promise.resolve(claim);

  function commit(buildChange: ChangeBuilder): Promise<CommittedChange | null> {
    // One commit at a time, so the attempt's own writes never conflict. After a failed commit the
    // later ones fail too, and the next delivery resumes from the stored state.
    lastCommit = lastCommit.then(() => {
      if (watcher.signal.aborted) return null;
      return changeUnlessOverdue(context, councilRef, (current) =>
        current.attemptId === attemptId ? buildChange(current) : null,
      );
    });
    return lastCommit;
  }

  const input = { question: council.question, options: council.options };
  return { context, client, flags, councilId, councilRef, council, input, commit, ...watcher };
}
