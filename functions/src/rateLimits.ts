import { randomUUID } from 'node:crypto';
import type { ErrorReason } from '@tercet/domain/errorReasons';
import { timestampSchema } from '@tercet/domain/timestamp';
import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type WriteBatch,
} from 'firebase-admin/firestore';
import * as z from 'zod';
import { CallableError } from './callableError';
import type { ServerContext } from './serverContext';

/** At most `maxCount` events in any period of `windowMs`. */
export interface RateLimit {
  /** The id of the document in `rateLimits`. */
  id: string;
  /** The uid or e-mail key by which account deletion finds the document. Null for an IP address. */
  ownerKey: string | null;
  maxCount: number;
  windowMs: number;
  reason: ErrorReason;
}

const eventsSchema = z.array(z.object({ id: z.string(), time: timestampSchema })).default([]);

export type RateLimitEvent = z.infer<typeof eventsSchema>[number];

interface RateLimitState {
  limit: RateLimit;
  snapshot: DocumentSnapshot;
  /** The events inside the window, oldest first. */
  events: RateLimitEvent[];
  retryAfterMs: number;
}

function toStoredEvent({ id, time }: RateLimitEvent): { id: string; time: Date } {
  return { id, time: new Date(time) };
}

function getRateLimitRef(firestore: Firestore, limit: RateLimit): DocumentReference {
  return firestore.collection('rateLimits').doc(limit.id);
}

async function readState(
  { firestore, getCurrentTimeMs }: ServerContext,
  limit: RateLimit,
): Promise<RateLimitState> {
  const snapshot = await getRateLimitRef(firestore, limit).get();
  const nowMs = getCurrentTimeMs();
  const windowStartMs = nowMs - limit.windowMs;
  const events = eventsSchema
    .parse(snapshot.get('events'))
    .filter((event) => event.time > windowStartMs);
  if (events.length < limit.maxCount) return { limit, snapshot, events, retryAfterMs: 0 };

  // No event exists at this index when maxCount is 0.
  const blockingTimeMs = events[events.length - limit.maxCount]?.time ?? nowMs;
  return { limit, snapshot, events, retryAfterMs: blockingTimeMs - windowStartMs };
}

/**
 * Adds one event under every limit to `batch`, or throws the reason of the exceeded limit that lasts
 * longest. The writes have preconditions, so commit the batch inside `retryOnConflict`.
 */
export async function addRateLimitEvent(
  context: ServerContext,
  batch: WriteBatch,
  limits: RateLimit[],
): Promise<RateLimitEvent> {
  const states = await Promise.all(limits.map((limit) => readState(context, limit)));

  const [exceeded] = states
    .filter((state) => state.retryAfterMs > 0)
    .sort((first, second) => second.retryAfterMs - first.retryAfterMs);
  if (exceeded) {
    const { reason, maxCount, windowMs } = exceeded.limit;
    throw new CallableError(reason, `limit of ${maxCount} per ${windowMs} ms is reached`, {
      retryAfterSeconds: Math.ceil(exceeded.retryAfterMs / 1000),
    });
  }

  const event = { id: randomUUID(), time: context.getCurrentTimeMs() };
  for (const { limit, snapshot, events } of states) {
    const document = {
      ownerKey: limit.ownerKey,
      events: [...events, event].map(toStoredEvent),
      expiresAt: new Date(event.time + limit.windowMs),
    };
    if (snapshot.exists)
      batch.update(snapshot.ref, document, { lastUpdateTime: snapshot.updateTime });
    else batch.create(snapshot.ref, document);
  }
  return event;
}

/** Undoes a committed `addRateLimitEvent`. */
export async function removeRateLimitEvent(
  firestore: Firestore,
  limits: RateLimit[],
  event: RateLimitEvent,
): Promise<void> {
  const removal = { events: FieldValue.arrayRemove(toStoredEvent(event)) };
  // An update fails when the document was deleted meanwhile, and then has nothing to undo.
  await Promise.allSettled(
    limits.map((limit) => getRateLimitRef(firestore, limit).update(removal)),
  );
}

export function queryRateLimits(firestore: Firestore, ownerKey: string): Query {
  return firestore.collection('rateLimits').where('ownerKey', '==', ownerKey);
}
