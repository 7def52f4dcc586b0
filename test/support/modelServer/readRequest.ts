import { getTextContent, type ChatCompletionRequest, type SentRequest } from '@copilotkit/aimock';
import type { Advisor } from '@tercet/domain/advisors';
import { buildAdvisorPrompt } from '../../../functions/src/models/prompts/advisorPrompt';
import { buildInstinctPrompt } from '../../../functions/src/models/prompts/instinctPrompt';
import type { Prompt } from '../../../functions/src/models/prompts/prompt';
import { buildScreeningPrompt } from '../../../functions/src/models/prompts/screeningPrompt';
import type { FakeRole } from '../../fakeAdvisor/fakeScript';

export interface ModelServerRequest {
  role: FakeRole;
  provider: Advisor;
  modelId: string;
  prompt: Prompt;
  /** Instructions plus user message. The JSON schema of the response is not counted. */
  promptCharacterCount: number;
  headers: Record<string, string>;
  /** As sent, in the provider's own format. */
  body: unknown;
  receivedAtMs: number;
}

function getProvider(path: string): Advisor {
  if (path.includes('/responses')) return 'gpt';
  return path.includes('/messages') ? 'claude' : 'gemini';
}

function getRole({ instructions, data }: Prompt, provider: Advisor): FakeRole {
  const input = JSON.parse(data);
  if (instructions === buildScreeningPrompt(input).instructions) return 'screening';
  if (instructions === buildInstinctPrompt(input).instructions) return 'instinct';
  return instructions === buildAdvisorPrompt(input).instructions ? provider : 'synthesis';
}

function joinMessages({ messages }: ChatCompletionRequest, isUserMessage: boolean): string {
  return messages
    .filter(({ role }) => (role === 'user') === isUserMessage)
    .map(({ content }) => getTextContent(content))
    .join('');
}

export function readRequest(
  chatRequest: ChatCompletionRequest,
  sentRequest: SentRequest | undefined,
): ModelServerRequest {
  if (!sentRequest) throw new Error('the request uses none of the three supported protocols');
  const provider = getProvider(sentRequest.path);
  const prompt = {
    instructions: joinMessages(chatRequest, false),
    data: joinMessages(chatRequest, true),
  };
  return {
    role: getRole(prompt, provider),
    provider,
    modelId: chatRequest.model,
    prompt,
    promptCharacterCount: prompt.instructions.length + prompt.data.length,
    headers: sentRequest.headers,
    body: sentRequest.body,
    receivedAtMs: Date.now(),
  };
}
