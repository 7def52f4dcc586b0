import type { CloudFunction } from 'firebase-functions';
import {
  onDocumentCreated,
  type DocumentOptions,
  type FirestoreEvent,
  type QueryDocumentSnapshot,
} from 'firebase-functions/firestore';
import type { ServerContext } from '../serverContext';
import { runCouncil } from './runCouncil';
import { COUNCIL_DEADLINE_MS } from './storedCouncil';

export type CouncilCreatedEvent = FirestoreEvent<
  QueryDocumentSnapshot | undefined,
  { councilId: string }
>;

/** Starts each council run. The trigger ends when the returned promise settles. */
export type RunSupervisor = (startRun: () => Promise<void>) => Promise<void>;

const COUNCIL_PATH = 'councils/{councilId}';

/** Leaves an attempt that reaches the council's deadline time to commit its failure. */
const TIMEOUT_SECONDS = COUNCIL_DEADLINE_MS / 1000 + 30;

/** Runs each new council. A delivery that rejects is repeated, with backoff, for up to a day. */
export function declareCouncilTrigger(
  context: ServerContext,
  superviseRun: RunSupervisor,
  secrets: DocumentOptions['secrets'],
): CloudFunction<CouncilCreatedEvent> {
  return onDocumentCreated<typeof COUNCIL_PATH>(
    { document: COUNCIL_PATH, retry: true, timeoutSeconds: TIMEOUT_SECONDS, secrets },
    async ({ params, time }) => {
      try {
        await superviseRun(() => runCouncil(context, params.councilId));
      } catch (error) {
        // Past the deadline no delivery can produce a verdict, and `expireCouncils` ends the council.
        const isOverdue = context.getCurrentTimeMs() >= Date.parse(time) + COUNCIL_DEADLINE_MS;
        if (!isOverdue) throw error;
      }
    },
  );
}
