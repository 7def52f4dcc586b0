import type { Advisor } from '@tercet/domain/advisors';
import { getInstinctRef } from '../documentRefs';
import { describeError } from '../logger';
import type { Attempt } from './attempt';
import { callModel } from './callModel';

const INSTINCT_PROVIDER: Advisor = 'gemini';

/** Stores the Instinct if it arrives while the council is active. Never rejects: the card is optional. */
export async function runInstinct(attempt: Attempt): Promise<void> {
  const { context, client, councilId, councilRef, input } = attempt;
  if (attempt.council.hasInstinct) return;
  try {
    const outcome = await callModel(attempt, 'instinct', INSTINCT_PROVIDER, (call) =>
      client.requestInstinct(input, call),
    );
    if (outcome.errorCode !== null) return;
    const createdAt = new Date(context.getCurrentTimeMs());
    await attempt.commitChange(() => ({
      fields: { hasInstinct: true },
      addWrites: (batch) =>
        batch.set(getInstinctRef(councilRef), { ...outcome.output, councilId, createdAt }),
    }));
  } catch (error) {
    context.logger.error('instinct_failed', { councilId, ...describeError(error) });
  }
}
