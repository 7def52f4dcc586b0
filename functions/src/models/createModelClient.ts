import { createAnthropic } from '@ai-sdk/anthropic';
import { createGoogle } from '@ai-sdk/google';
import { createOpenAI } from '@ai-sdk/openai';
import type { Advisor } from '@tercet/domain/advisors';
import type { AdvisorClient, ModelCall, ModelResult } from './advisorClient';
import { advisorResponseSchema, parseAdvisorOutput } from './outputs/advisorOutput';
import { instinctResponseSchema, parseInstinctOutput } from './outputs/instinctOutput';
import { parseScreeningOutput, screeningResponseSchema } from './outputs/screeningOutput';
import { getSynthesisResponseSchema, parseSynthesisOutput } from './outputs/synthesisOutput';
import { buildAdvisorPrompt } from './prompts/advisorPrompt';
import { buildInstinctPrompt } from './prompts/instinctPrompt';
import { buildScreeningPrompt } from './prompts/screeningPrompt';
import { buildSynthesisPrompt } from './prompts/synthesisPrompt';
import { streamResponse, type ModelRequest, type ProviderModel } from './streamResponse';

export type ModelSettings = Record<Advisor, { apiKey: string; baseUrl?: string }>;

export function createModelClient({ gpt, claude, gemini }: ModelSettings): AdvisorClient {
  const providers: Record<Advisor, (modelId: string) => ProviderModel> = {
    gpt: createOpenAI({ apiKey: gpt.apiKey, baseURL: gpt.baseUrl }),
    claude: createAnthropic({ apiKey: claude.apiKey, baseURL: claude.baseUrl }),
    gemini: createGoogle({ apiKey: gemini.apiKey, baseURL: gemini.baseUrl }),
  };

  function sendRequest<Response, Parsed>(
    { provider, modelId, signal }: ModelCall,
    request: ModelRequest<Response, Parsed>,
  ): Promise<ModelResult<Parsed>> {
    return streamResponse(providers[provider](modelId), signal, request);
  }

  return {
    screenQuestion: (input, call) =>
      sendRequest(call, {
        prompt: buildScreeningPrompt(input),
        schema: screeningResponseSchema,
        parse: parseScreeningOutput,
      }),
    requestAdvice: (input, call, onReasoning) =>
      sendRequest(call, {
        prompt: buildAdvisorPrompt(input),
        schema: advisorResponseSchema,
        parse: (response) => parseAdvisorOutput(response, input.options),
        onPartialResponse: (response) => {
          // Partial responses are not validated against the schema.
          const reasoning: unknown = response?.reasoning;
          if (typeof reasoning === 'string' && reasoning !== '') onReasoning(reasoning);
        },
      }),
    requestInstinct: (input, call) =>
      sendRequest(call, {
        prompt: buildInstinctPrompt(input),
        schema: instinctResponseSchema,
        parse: (response) => parseInstinctOutput(response, input.options),
      }),
    requestSynthesis: (input, call) =>
      sendRequest(call, {
        prompt: buildSynthesisPrompt(input),
        schema: getSynthesisResponseSchema(input),
        parse: parseSynthesisOutput,
      }),
  };
}
