import { setTimeout as sleep } from 'node:timers/promises';
import type { ParsedRequest } from '@tercet/domain/callables';
import { sharedVerdictSchema, type SharedVerdict } from '@tercet/domain/verdict';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { CallableError } from '../callableError';
import { getCouncilRef, getUserRef, getVerdictRef } from '../documentRefs';
import { describeError } from '../logger';
import type { ServerContext } from '../serverContext';
import { getShareLinkRef, isShareToken } from './shareLinks';

/** Writes to one document queue up, so the views of a popular link must not wait for their count. */
const VIEW_COUNT_TIMEOUT_MS = 500;

/** One error for every cause, so that the response reveals nothing about a token. */
function createUnavailableError(): CallableError {
  return new CallableError('share_unavailable', 'token does not identify an active share link');
}

async function incrementViewCount(
  { logger }: ServerContext,
  link: DocumentSnapshot,
): Promise<void> {
  try {
    await Promise.race([
      link.ref.update({ viewCount: FieldValue.increment(1) }),
      sleep(VIEW_COUNT_TIMEOUT_MS, undefined, { ref: false }),
    ]);
  } catch (error) {
    logger.warn('share_view_count_failed', {
      councilId: link.get('councilId'),
      ...describeError(error),
    });
  }
}

export async function getShared(
  context: ServerContext,
  { token }: ParsedRequest<'getShared'>,
): Promise<SharedVerdict> {
  const { firestore } = context;
  if (!isShareToken(token)) throw createUnavailableError();
  const link = await getShareLinkRef(firestore, token).get();
  if (link.get('revoked') !== false) throw createUnavailableError();

  const councilRef = getCouncilRef(firestore, link.get('councilId'));
  const [owner, council, verdict] = await Promise.all([
    // Account deletion removes this document first, which ends all the user's links at once.
    getUserRef(firestore, link.get('userId')).get(),
    councilRef.get(),
    getVerdictRef(councilRef).get(),
    incrementViewCount(context, link),
  ]);
  if (!owner.exists || council.get('userId') !== owner.id || !verdict.exists) {
    throw createUnavailableError();
  }

  // Parsing drops every field that the schema does not list.
  return sharedVerdictSchema.parse({
    question: council.get('question'),
    options: council.get('options'),
    verdict: verdict.data(),
  });
}
