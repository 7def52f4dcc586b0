import type { RawResponse } from '@copilotkit/aimock';
import type { Advisor } from '@tercet/domain/advisors';

type StreamEvent = Record<string, unknown>;

/** Stream endings that aimock does not generate for all three protocols. */
interface Protocol {
  wire: RawResponse['raw']['wire'];
  /** The events of a response up to its first text. */
  buildOpening: (text: string) => StreamEvent[];
  buildErrorEvent: (message: string) => StreamEvent;
  tokenLimitEvents: StreamEvent[];
}

const PROTOCOLS: Record<Advisor, Protocol> = {
  gpt: {
    wire: 'openai-responses',
    buildOpening: (delta) => [
      { type: 'response.created', response: { id: 'resp_1', created_at: 1, model: 'gpt' } },
      {
        type: 'response.output_item.added',
        output_index: 0,
        item: { type: 'message', id: 'msg_1' },
      },
      { type: 'response.output_text.delta', item_id: 'msg_1', output_index: 0, delta },
    ],
    buildErrorEvent: (message) => ({
      type: 'error',
      sequence_number: 3,
      error: { type: 'server_error', code: 'server_error', message },
    }),
    tokenLimitEvents: [
      {
        type: 'response.incomplete',
        response: {
          incomplete_details: { reason: 'max_output_tokens' },
          usage: { input_tokens: 1, output_tokens: 1 },
        },
      },
    ],
  },
  claude: {
    wire: 'anthropic',
    buildOpening: (text) => [
      { type: 'message_start', message: { id: 'msg_1', usage: { input_tokens: 1 } } },
      { type: 'content_block_start', index: 0, content_block: { type: 'text', text: '' } },
      { type: 'content_block_delta', index: 0, delta: { type: 'text_delta', text } },
    ],
    buildErrorEvent: (message) => ({ type: 'error', error: { type: 'overloaded_error', message } }),
    tokenLimitEvents: [
      { type: 'content_block_stop', index: 0 },
      { type: 'message_delta', delta: { stop_reason: 'max_tokens' }, usage: { output_tokens: 1 } },
      { type: 'message_stop' },
    ],
  },
  gemini: {
    wire: 'gemini',
    buildOpening: (text) => [{ candidates: [{ content: { role: 'model', parts: [{ text }] } }] }],
    buildErrorEvent: (message) => ({ error: { code: 503, status: 'UNAVAILABLE', message } }),
    tokenLimitEvents: [{ candidates: [{ finishReason: 'MAX_TOKENS' }] }],
  },
};

/** A stream that closes normally after `text`, without its final event. */
export function buildUnfinishedStream(provider: Advisor, text: string): RawResponse {
  const { wire, buildOpening } = PROTOCOLS[provider];
  return { raw: { wire, events: buildOpening(text) } };
}

export function buildTruncatedStream(provider: Advisor, text: string): RawResponse {
  const { wire, buildOpening, tokenLimitEvents } = PROTOCOLS[provider];
  return { raw: { wire, events: [...buildOpening(text), ...tokenLimitEvents] } };
}

export function buildErrorStream(provider: Advisor, text: string, message: string): RawResponse {
  const { wire, buildOpening, buildErrorEvent } = PROTOCOLS[provider];
  return { raw: { wire, events: [...buildOpening(text), buildErrorEvent(message)] } };
}
