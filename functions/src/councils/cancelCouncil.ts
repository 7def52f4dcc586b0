import type { ParsedRequest } from '@tercet/domain/callables';
import { getCouncilRef } from '../documentRefs';
import { requireOwnCouncil } from '../requireDocuments';
import type { ServerContext } from '../serverContext';
import { changeCouncil } from './changeCouncil';
import { buildCancellation } from './interruptions';

/** Does nothing when the council is missing or has already ended. */
export async function cancelIfActive(context: ServerContext, councilId: string): Promise<void> {
  const councilRef = getCouncilRef(context.firestore, councilId);
  await changeCouncil(context, councilId, (council) => buildCancellation(councilRef, council));
}

/** Succeeds also when the council ended first; the app shows the status that it reads. */
export async function cancelCouncil(
  context: ServerContext,
  userId: string,
  { councilId }: ParsedRequest<'cancelCouncil'>,
): Promise<undefined> {
  requireOwnCouncil(await getCouncilRef(context.firestore, councilId).get(), userId);
  await cancelIfActive(context, councilId);
}
