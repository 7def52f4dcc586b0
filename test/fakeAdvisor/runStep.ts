import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { ModelError } from '../../functions/src/models/modelError';
import type { FakeStep } from './fakeScript';

/** Receives the share of the output that has been produced, from 0 to 1. */
type ProgressListener = (progress: number) => void;

const CHUNK_INTERVAL_MS = 100;

async function streamProgress(
  durationMs: number,
  signal: AbortSignal,
  onProgress: ProgressListener,
): Promise<void> {
  const chunkCount = Math.max(1, Math.ceil(durationMs / CHUNK_INTERVAL_MS));
  const startedAtMs = Date.now();
  for (let chunkNumber = 1; chunkNumber <= chunkCount; chunkNumber++) {
    const progress = chunkNumber / chunkCount;
    const remainingMs = startedAtMs + durationMs * progress - Date.now();
    await sleep(Math.max(0, remainingMs), undefined, { signal });
    onProgress(progress);
  }
}

async function trickleUntilAborted(
  signal: AbortSignal,
  onProgress: ProgressListener,
): Promise<void> {
  for (let chunkNumber = 1; !signal.aborted; chunkNumber++) {
    onProgress(chunkNumber / (chunkNumber + 200));
    await sleep(CHUNK_INTERVAL_MS, undefined, { signal });
  }
}

async function simulateCall(
  { delayMs = 0, fault }: FakeStep,
  signal: AbortSignal,
  onProgress: ProgressListener,
): Promise<void> {
  switch (fault) {
    case undefined:
      return streamProgress(delayMs, signal, onProgress);
    case 'hang':
      await once(signal, 'abort');
      return;
    case 'trickle':
      return trickleUntilAborted(signal, onProgress);
    case 'network':
      await streamProgress(delayMs, signal, (progress) => onProgress(progress / 2));
      throw new ModelError(fault, 'scripted fault: network');
    default:
      await sleep(delayMs, undefined, { signal });
      throw new ModelError(fault, `scripted fault: ${fault}`);
  }
}

/** Resolves when the step succeeds, and rejects with the `ModelError` of its fault or of an abort. */
export async function runStep(
  step: FakeStep,
  signal: AbortSignal,
  onProgress: ProgressListener,
): Promise<void> {
  try {
    signal.throwIfAborted();
    await simulateCall(step, signal, onProgress);
    signal.throwIfAborted();
  } catch (error) {
    throw signal.aborted ? new ModelError('aborted', 'the call was aborted') : error;
  }
}
