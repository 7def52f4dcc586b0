import { setTimeout as sleep } from 'node:timers/promises';
import type { Advisor } from '@tercet/domain/advisors';
import { normalizeText } from '@tercet/domain/text';
import { getRunRef } from '../documentRefs';
import { describeError } from '../logger';
import { isWriteConflict } from '../retryOnConflict';
import type { Attempt } from './attempt';
import type { CommittedChange } from './changeCouncil';

const WRITE_INTERVAL_MS = 1000;

export interface ReasoningWriter {
  /** Replaces the text of the next write. Null discards the text so far. */
  setReasoning: (reasoning: string | null) => void;
  /** Resolves when no write is in flight. */
  stop: () => Promise<void>;
}

/**
 * Copies an advisor's partial reasoning into its run document, at most once a second. Each write has
 * the previous one's time as its precondition, so any other write to the run locks this writer out.
 */
export function startReasoningWriter(
  { context, councilId, councilRef }: Attempt,
  advisor: Advisor,
  runCreation: Promise<CommittedChange | null>,
): ReasoningWriter {
  const runRef = getRunRef(councilRef, advisor);
  const controller = new AbortController();
  let latestReasoning: string | null = null;

  async function writePeriodically(): Promise<void> {
    let lastUpdateTime = (await runCreation)?.writeTime;
    let storedReasoning: string | null = null;
    while (lastUpdateTime) {
      await sleep(WRITE_INTERVAL_MS, undefined, { signal: controller.signal });
      // A chunk can end inside an emoji, which Firestore would reject.
      const reasoning = latestReasoning && normalizeText(latestReasoning);
      if (reasoning === storedReasoning) continue;
      lastUpdateTime = (await runRef.update({ reasoning }, { lastUpdateTime })).writeTime;
      storedReasoning = reasoning;
    }
  }

  // Live text is optional: the whole reasoning is written when the run ends.
  const writing = writePeriodically().catch((error: unknown) => {
    if (controller.signal.aborted || isWriteConflict(error)) return;
    context.logger.warn('reasoning_write_failed', { councilId, advisor, ...describeError(error) });
  });

  return {
    setReasoning: (reasoning) => void (latestReasoning = reasoning),
    stop: () => {
      controller.abort();
      return writing;
    },
  };
}
