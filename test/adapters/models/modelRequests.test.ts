import { ADVISORS } from '@tercet/domain/advisors';
import type { CouncilInput } from '@tercet/domain/councilInput';
import { createModelClient } from '../../../functions/src/models/createModelClient';
import { buildAdvisorPrompt } from '../../../functions/src/models/prompts/advisorPrompt';
import type { ModelServerRequest } from '../../support/modelServer/readRequest';
import { setUpModelServer } from '../../support/setUpModelServer';
import {
  buildCall,
  buildSynthesisInput,
  INPUT_WITH_OPTIONS,
  INPUT_WITHOUT_OPTIONS,
} from './modelFixtures';

const getServer = setUpModelServer();

/** Makes the six calls of a council one after another, so that a later one could leak an earlier output. */
async function sendCouncilRequests(input: CouncilInput): Promise<ModelServerRequest[]> {
  const client = createModelClient(getServer().settings);
  await client.screenQuestion(input, buildCall('gpt'));
  await client.requestInstinct(input, buildCall('gemini'));
  const outputs = [];
  for (const advisor of ADVISORS) {
    outputs.push((await client.requestAdvice(input, buildCall(advisor), jest.fn())).output);
  }
  await client.requestSynthesis(buildSynthesisInput(input, outputs), buildCall('claude'));
  return getServer().requests;
}

async function sendAdvisorRequests(): Promise<ModelServerRequest[]> {
  const requests = await sendCouncilRequests(INPUT_WITH_OPTIONS);
  return requests.filter(({ role, provider }) => role === provider);
}

it('sends the three advisors identical prompts', async () => {
  const requests = await sendAdvisorRequests();

  const expectedPrompt = buildAdvisorPrompt(INPUT_WITH_OPTIONS);
  expect(requests.map(({ prompt }) => prompt)).toEqual(ADVISORS.map(() => expectedPrompt));
});

it('sends an advisor no output of another model', async () => {
  const marker = 'MODEL_OUTPUT_MARKER';
  const advisorStep = { response: { reasoning: marker } };
  getServer().reset({
    instinct: { response: { stakes: marker } },
    gpt: advisorStep,
    claude: advisorStep,
    gemini: advisorStep,
  });

  const requests = await sendCouncilRequests(INPUT_WITH_OPTIONS);

  const markedRequests = requests.filter(({ body }) => JSON.stringify(body).includes(marker));
  expect(markedRequests.map(({ role }) => role)).toEqual(['synthesis']);
});

it('sends each provider the model id of its call', async () => {
  const requests = await sendAdvisorRequests();

  expect(requests.map(({ modelId }) => modelId)).toEqual(
    ADVISORS.map((advisor) => buildCall(advisor).modelId),
  );
});

it('sends each provider its own key', async () => {
  const [gpt, claude, gemini] = await sendAdvisorRequests();

  const { settings } = getServer();
  expect(gpt?.headers.authorization).toBe(`Bearer ${settings.gpt.apiKey}`);
  expect(claude?.headers['x-api-key']).toBe(settings.claude.apiKey);
  expect(gemini?.headers['x-goog-api-key']).toBe(settings.gemini.apiKey);
});

it('tells OpenAI not to store a response', async () => {
  const requests = await sendCouncilRequests(INPUT_WITH_OPTIONS);

  const bodies = requests.filter(({ provider }) => provider === 'gpt').map(({ body }) => body);
  expect(bodies).toMatchObject([{ store: false }, { store: false }]);
});

it('asks every provider for low reasoning effort', async () => {
  const [gpt, claude, gemini] = await sendAdvisorRequests();

  expect(gpt?.body).toHaveProperty('reasoning', { effort: 'low' });
  expect(claude?.body).toHaveProperty('output_config.effort', 'low');
  expect(gemini?.body).toHaveProperty('generationConfig.thinkingConfig.thinkingLevel', 'low');
});

it('sends no temperature', async () => {
  const requests = await sendCouncilRequests(INPUT_WITH_OPTIONS);

  expect(JSON.stringify(requests.map(({ body }) => body))).not.toContain('temperature');
});

it('puts reasoning first in the advisor schema', async () => {
  const requests = await sendAdvisorRequests();

  expect(requests.map(({ body }) => JSON.stringify(body))).toEqual(
    ADVISORS.map(() => expect.stringContaining('"properties":{"reasoning":')),
  );
});

describe.each([
  ['with options', INPUT_WITH_OPTIONS],
  ['without options', INPUT_WITHOUT_OPTIONS],
])('a council %s', (_description, input) => {
  it('sends no length or range bounds in a schema', async () => {
    const requests = await sendCouncilRequests(input);

    expect(JSON.stringify(requests.map(({ body }) => body))).not.toMatch(
      /"(min|max)(imum|Length|Items)"/,
    );
  });

  it('sends at most 20,000 prompt characters with three 2,400-character answers', async () => {
    const requests = await sendCouncilRequests(input);

    const characterCount = requests.reduce((sum, request) => sum + request.promptCharacterCount, 0);
    expect(requests).toHaveLength(6);
    expect(characterCount).toBeLessThanOrEqual(20_000);
  });
});
