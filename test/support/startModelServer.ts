import { LLMock } from '@copilotkit/aimock';
import { ADVISORS, type Advisor } from '@tercet/domain/advisors';
import { LOOPBACK_HOST } from '../../dev/backend/emulatorSettings';
import type { ModelSettings } from '../../functions/src/models/createModelClient';
import type { FakeRole } from '../fakeAdvisor/fakeScript';
import { buildFixture, type ModelServerStep } from './modelServer/buildFixture';
import { readRequest, type ModelServerRequest } from './modelServer/readRequest';

export type ModelServerScript = Partial<Record<FakeRole, ModelServerStep>>;

export interface ModelServer {
  /** The argument of `createModelClient`. */
  settings: ModelSettings;
  /** Every request since the last `reset`, in order of arrival. */
  requests: ModelServerRequest[];
  /** Replaces the script and clears `requests`. */
  reset: (script?: ModelServerScript) => void;
  /** The number of responses since the last `reset` whose connection closed before their end. */
  countInterruptedResponses: () => number;
  stop: () => Promise<void>;
}

const NON_ADVISOR_ROLES = ['screening', 'instinct', 'synthesis'] as const;

/**
 * Serves the OpenAI Responses, Anthropic Messages and Gemini protocols on one loopback port. Without
 * a script, every request of the production model client gets a valid answer at once.
 */
export async function startModelServer(
  initialScript: ModelServerScript = {},
): Promise<ModelServer> {
  const mock = new LLMock({ host: LOOPBACK_HOST, port: 0, enableMisbehavior: true });
  const requests: ModelServerRequest[] = [];

  function addFixture(role: FakeRole, provider: Advisor, step: ModelServerStep = {}): void {
    const { createResponse, ...fixtureOptions } = buildFixture(role, provider, step);
    mock.addFixture({
      ...fixtureOptions,
      match: {
        predicate: (chatRequest, sentRequest) => {
          const request = readRequest(chatRequest, sentRequest);
          return request.role === role && request.provider === provider;
        },
      },
      response: (chatRequest, sentRequest) => {
        const request = readRequest(chatRequest, sentRequest);
        requests.push(request);
        return createResponse(request);
      },
    });
  }

  function reset(script: ModelServerScript = {}): void {
    requests.length = 0;
    mock.clearRequests();
    mock.clearFixtures();
    for (const provider of ADVISORS) {
      for (const role of [provider, ...NON_ADVISOR_ROLES]) addFixture(role, provider, script[role]);
    }
  }

  const url = await mock.start();
  reset(initialScript);
  return {
    settings: {
      gpt: { apiKey: 'loopback-openai-key', baseUrl: `${url}/v1` },
      claude: { apiKey: 'loopback-anthropic-key', baseUrl: `${url}/v1` },
      gemini: { apiKey: 'loopback-gemini-key', baseUrl: `${url}/v1beta` },
    },
    requests,
    reset,
    countInterruptedResponses: () =>
      mock.getRequests().filter(({ response }) => response.interrupted).length,
    stop: () => mock.stop(),
  };
}
