import { setTimeout as sleep } from 'node:timers/promises';
import type { Fixture, FixtureResponse } from '@copilotkit/aimock';
import type { Advisor } from '@tercet/domain/advisors';
import type { FakeRole } from '../../fakeAdvisor/fakeScript';
import { generateResponse, REASONING_LENGTH } from './generateResponse';
import { buildErrorStream, buildTruncatedStream, buildUnfinishedStream } from './rawStreams';
import type { ModelServerRequest } from './readRequest';

export type ModelServerFault =
  | 'hang'
  | 'socket_reset'
  | 'socket_close'
  | 'early_end'
  | 'error_event'
  | 'refusal'
  | 'token_limit'
  | { status: number };

export interface ModelServerStep {
  /** An advisor streams for this long. The other roles answer after it. */
  durationMs?: number;
  fault?: ModelServerFault;
  /** An object is merged over the generated response. A string replaces its whole text. */
  response?: object | string;
}

type FixtureOptions = Omit<Fixture, 'match' | 'response'>;

interface ScriptedFixture extends FixtureOptions {
  createResponse: (request: ModelServerRequest) => Promise<FixtureResponse>;
}

const CHUNK_LENGTH = 100;
const PACED_FRAME_COUNT = REASONING_LENGTH / CHUNK_LENGTH;
/** On every protocol, an advisor has sent some of its text after this many frames. */
const PARTIAL_FRAME_COUNT = 8;
const MAX_HOLD_MS = 600_000;
const CHARACTERS_PER_TOKEN = 4;

/**
 * The protocols add different numbers of frames around the text. Pacing a fixed number of frames
 * and sending the remainder without delay gives all of them the same duration.
 */
function getPacing(durationMs: number): FixtureOptions {
  const intervalMs = durationMs / PACED_FRAME_COUNT;
  const interChunkDelaysMs = Array.from({ length: PACED_FRAME_COUNT * 4 }, (_, frameIndex) =>
    frameIndex < PACED_FRAME_COUNT - 1 ? intervalMs : 0,
  );
  return {
    recordedTimings: { ttftMs: intervalMs, interChunkDelaysMs, totalDurationMs: durationMs },
    replaySpeed: 1,
  };
}

function getFaultOptions(provider: Advisor, fault: ModelServerFault | undefined): FixtureOptions {
  switch (fault) {
    case 'hang':
      return { hold: { afterFrames: 0, timeoutMs: MAX_HOLD_MS } };
    case 'socket_reset':
      return { truncateAfterChunks: PARTIAL_FRAME_COUNT, interruptWith: 'reset' };
    case 'socket_close':
      return { truncateAfterChunks: PARTIAL_FRAME_COUNT, interruptWith: 'close' };
    case 'refusal':
      // Gemini has no refusal message. It reports a safety block.
      return { misbehavior: provider === 'gemini' ? 'content-filter' : 'refusal' };
    default:
      return {};
  }
}

function buildResponse(
  request: ModelServerRequest,
  { fault, response }: ModelServerStep,
): FixtureResponse {
  const content =
    typeof response === 'string'
      ? response
      : JSON.stringify({ ...generateResponse(request), ...response });
  const partialContent = content.slice(0, content.length / 2);
  // Provider errors can quote the request, so these do.
  const errorMessage = `Could not process ${request.prompt.data}`;

  if (typeof fault === 'object') return { status: fault.status, error: { message: errorMessage } };
  switch (fault) {
    case 'early_end':
      return buildUnfinishedStream(request.provider, partialContent);
    case 'error_event':
      return buildErrorStream(request.provider, partialContent, errorMessage);
    case 'token_limit':
      return buildTruncatedStream(request.provider, partialContent);
    default:
      return {
        content,
        usage: {
          prompt_tokens: Math.ceil(request.promptCharacterCount / CHARACTERS_PER_TOKEN),
          completion_tokens: Math.ceil(content.length / CHARACTERS_PER_TOKEN),
        },
      };
  }
}

export function buildFixture(
  role: FakeRole,
  provider: Advisor,
  step: ModelServerStep,
): ScriptedFixture {
  const { durationMs = 0 } = step;
  const isAdvisor = role === provider;
  return {
    chunkSize: CHUNK_LENGTH,
    ...getPacing(isAdvisor ? durationMs : 0),
    ...getFaultOptions(provider, step.fault),
    createResponse: (request) => sleep(isAdvisor ? 0 : durationMs, buildResponse(request, step)),
  };
}
