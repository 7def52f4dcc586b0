import { randomUUID } from 'node:crypto';
import { isActiveStatus } from '@tercet/domain/council';
import type { CouncilInput } from '@tercet/domain/councilInput';
import type { DocumentReference } from 'firebase-admin/firestore';
import { getCouncilRef } from '../documentRefs';
import { readFlags } from '../flags/readFlags';
import type { ServerContext } from '../serverContext';
import type { CallScope } from './callModel';
import { changeCouncil, type ChangeBuilder, type CommittedChange } from './changeCouncil';
import { buildExpiry } from './interruptions';
import { isOverdue, type StoredCouncil } from './storedCouncil';
import { watchCouncil, type CouncilWatcher } from './watchCouncil';

/** One delivery of the trigger. Its signals only stop model calls; `commitChange` protects the data. */
export interface Attempt extends CallScope, CouncilWatcher {
  context: ServerContext;
  councilRef: DocumentReference;
  /** The council when this attempt claimed it. */
  council: StoredCouncil;
  input: CouncilInput;
  /** Commits in call order. Returns null when the attempt no longer holds the council. */
  commitChange: (buildChange: ChangeBuilder) => Promise<CommittedChange | null>;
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

  function commitChange(buildChange: ChangeBuilder): Promise<CommittedChange | null> {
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
  return {
    context,
    client,
    flags,
    councilId,
    councilRef,
    council,
    input,
    commitChange,
    ...watcher,
  };
}
