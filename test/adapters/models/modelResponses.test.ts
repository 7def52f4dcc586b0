import { ADVISORS } from '@tercet/domain/advisors';
import type { AdvisorClient } from '../../../functions/src/models/advisorClient';
import { createModelClient } from '../../../functions/src/models/createModelClient';
import { generateAdvice } from '../../fakeAdvisor/generateAdvice';
import { generateSynthesis } from '../../fakeAdvisor/generateSynthesis';
import { REASONING_LENGTH } from '../../support/modelServer/generateResponse';
import { setUpModelServer } from '../../support/setUpModelServer';
import {
  buildCall,
  buildSynthesisInput,
  INPUT_WITH_OPTIONS,
  INPUT_WITHOUT_OPTIONS,
} from './modelFixtures';

const INPUTS = [
  ['with options', INPUT_WITH_OPTIONS],
  ['without options', INPUT_WITHOUT_OPTIONS],
] as const;

const getServer = setUpModelServer();

function createClient(): AdvisorClient {
  return createModelClient(getServer().settings);
}

describe.each(ADVISORS)('%s', (provider) => {
  const call = buildCall(provider);

  it.each([
    { result: 'valid' },
    { result: 'safety_risk' },
    { result: 'junk', reason: 'This is a greeting.' },
  ])('returns the screening result $result', async (response) => {
    getServer().reset({ screening: { response } });

    const { output } = await createClient().screenQuestion(INPUT_WITH_OPTIONS, call);

    expect(output).toEqual(response);
  });

  it.each(INPUTS)('returns the advice for a question %s', async (_description, input) => {
    const { output } = await createClient().requestAdvice(input, call, jest.fn());

    const expected = generateAdvice(input, provider);
    expect(output).toEqual({ ...expected, reasoning: expect.stringContaining(expected.reasoning) });
  });

  it('streams growing prefixes of the reasoning', async () => {
    const prefixes: string[] = [];

    const { output } = await createClient().requestAdvice(INPUT_WITH_OPTIONS, call, (reasoning) =>
      prefixes.push(reasoning),
    );

    expect(prefixes[0]?.length).toBeLessThan(REASONING_LENGTH);
    expect(prefixes.at(-1)).toHaveLength(REASONING_LENGTH);
    expect(prefixes.filter((prefix) => !output.reasoning.startsWith(prefix))).toEqual([]);
  });

  it('returns the Instinct', async () => {
    const response = { stakes: 'Your income.', kind: 'mixed', leaning: 'Take the Berlin offer' };
    getServer().reset({ instinct: { response } });

    const { output } = await createClient().requestInstinct(INPUT_WITH_OPTIONS, call);

    expect(output).toEqual(response);
  });

  it.each(INPUTS)('returns the synthesis for a question %s', async (_description, input) => {
    const synthesisInput = buildSynthesisInput(input);

    const { output } = await createClient().requestSynthesis(synthesisInput, call);

    expect(output).toEqual(generateSynthesis(synthesisInput));
  });

  it('returns the token counts that the provider reports', async () => {
    const response = '{"result":"valid","reason":"ok"}';
    getServer().reset({ screening: { response } });

    const result = await createClient().screenQuestion(INPUT_WITH_OPTIONS, call);

    const promptLength = getServer().requests[0]?.promptCharacterCount ?? 0;
    expect(result).toMatchObject({
      inputTokens: Math.ceil(promptLength / 4),
      outputTokens: response.length / 4,
    });
  });
});
