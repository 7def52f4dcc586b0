import { ADVISORS } from '@tercet/domain/advisors';
import type { ExportPage, ParsedRequest } from '@tercet/domain/callables';
import { councilDetailsSchema, type CouncilDetails } from '@tercet/domain/council';
import { subscriptionSchema } from '@tercet/domain/subscription';
import { FieldPath, Timestamp, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { CallableError } from '../callableError';
import {
  getInstinctRef,
  getRunRef,
  getSubscriptionRef,
  getUserRef,
  getVerdictRef,
} from '../documentRefs';
import { requireUser } from '../requireDocuments';
import type { ServerContext } from '../serverContext';

/** A council is about 10 KB, and a callable response may be 32 MB. */
export const EXPORT_PAGE_SIZE = 50;

// `<seconds>:<nanoseconds>:<councilId>`. It holds the sort values, so it outlives its council.
const CURSOR_PATTERN = /^(\d{1,11}):(\d{1,9}):([\da-f-]{36})$/i;

function encodeCursor(council: QueryDocumentSnapshot): string {
  const { seconds, nanoseconds }: Timestamp = council.get('createdAt');
  return `${seconds}:${nanoseconds}:${council.id}`;
}

function decodeCursor(cursor: string): [createdAt: Timestamp, councilId: string] {
  const [, seconds, nanoseconds, councilId] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (councilId === undefined) {
    throw new CallableError('invalid_request', 'cursor must be the nextCursor of an export page');
  }
  return [new Timestamp(Number(seconds), Number(nanoseconds)), councilId];
}

async function readCouncilDetails(council: QueryDocumentSnapshot): Promise<CouncilDetails> {
  const [instinct, verdict, ...runs] = await council.ref.firestore.getAll(
    getInstinctRef(council.ref),
    getVerdictRef(council.ref),
    ...ADVISORS.map((advisor) => getRunRef(council.ref, advisor)),
  );
  return councilDetailsSchema.parse({
    council: council.data(),
    runs: runs.filter((run) => run.exists).map((run) => run.data()),
    instinct: instinct?.data() ?? null,
    verdict: verdict?.data() ?? null,
  });
}

/** Returns the profile and one page of councils, newest first. */
export async function exportUserData(
  { firestore }: ServerContext,
  userId: string,
  { cursor }: ParsedRequest<'exportUserData'>,
): Promise<ExportPage> {
  const ownCouncils = firestore
    .collection('councils')
    .where('userId', '==', userId)
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  const remainingCouncils = cursor ? ownCouncils.startAfter(...decodeCursor(cursor)) : ownCouncils;

  const [user, subscription, total, page] = await Promise.all([
    getUserRef(firestore, userId).get(),
    getSubscriptionRef(firestore, userId).get(),
    ownCouncils.count().get(),
    // The extra document shows whether another page follows.
    remainingCouncils.limit(EXPORT_PAGE_SIZE + 1).get(),
  ]);
  const councils = page.docs.slice(0, EXPORT_PAGE_SIZE);
  const lastCouncil = councils.at(-1);

  return {
    profile: requireUser(user),
    subscription: subscription.exists ? subscriptionSchema.parse(subscription.data()) : null,
    totalCouncilCount: total.data().count,
    councils: await Promise.all(councils.map(readCouncilDetails)),
    nextCursor: lastCouncil && page.size > EXPORT_PAGE_SIZE ? encodeCursor(lastCouncil) : null,
  };
}
