import { Output, streamText, type DeepPartial, type FinishReason, type LanguageModel } from 'ai';
import type * as z from 'zod';
import type { ModelResult } from './advisorClient';
import { ModelError, type ModelErrorCode } from './modelError';
import type { Prompt } from './prompts/prompt';
import { toModelError } from './toModelError';

/** A provider instance. The SDK would send a string id to Vercel's hosted gateway. */
export type ProviderModel = Exclude<LanguageModel, string>;

export interface ModelRequest<Response, Parsed> {
  prompt: Prompt;
  /** Has no length or range bounds: not every provider enforces them, and `parse` can often repair a violation. */
  schema: z.ZodType<Response>;
  parse: (response: Response) => Parsed;
  onPartialResponse?: (response: DeepPartial<Response>) => void;
}

/** Several times the longest answer, because thinking tokens count against it. */
const MAX_OUTPUT_TOKENS = 8000;

const FINISH_REASON_ERRORS: Partial<Record<FinishReason, ModelErrorCode>> = {
  'content-filter': 'refusal',
  error: 'provider_error',
  interrupted: 'network',
  length: 'truncated',
};

/** Makes one request for a JSON object, and rejects only with a `ModelError`. */
export async function streamResponse<Response, Parsed>(
  model: ProviderModel,
  signal: AbortSignal,
  { prompt, schema, parse, onPartialResponse }: ModelRequest<Response, Parsed>,
): Promise<ModelResult<Parsed>> {
  const streamErrors: unknown[] = [];
  try {
    const stream = streamText({
      model,
      instructions: prompt.instructions,
      prompt: prompt.data,
      output: Output.object({ schema }),
      abortSignal: signal,
      reasoning: 'low',
      maxOutputTokens: MAX_OUTPUT_TOKENS,
      maxRetries: 0,
      // By default OpenAI stores the prompt and the response, and the SDK requests a summary of the thinking.
      providerOptions: { openai: { store: false, reasoningSummary: null } },
      // The default handlers write to the console, and what they receive can contain the prompt.
      onError: ({ error }) => {
        streamErrors.push(error);
      },
      onWarning: () => undefined,
    });
    for await (const response of stream.partialOutputStream) onPartialResponse?.(response);
    if (streamErrors.length > 0) throw streamErrors[0];

    const finishReason = await stream.finishReason;
    const errorCode = FINISH_REASON_ERRORS[finishReason];
    if (errorCode) throw new ModelError(errorCode, `finishReason is ${finishReason}`);
    if ((await stream.text).trim() === '') {
      throw new ModelError('empty_output', 'the response has no text');
    }

    const { inputTokens = 0, outputTokens = 0 } = await stream.usage;
    return { output: parse(await stream.output), inputTokens, outputTokens };
  } catch (error) {
    throw toModelError(error, signal);
  }
}
