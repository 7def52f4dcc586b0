import { ADVISORS } from '@tercet/domain/advisors';
import type { CouncilInput } from '@tercet/domain/councilInput';
import type { AdvisorOutput } from '../../../functions/src/models/advisorClient';
import { FakeAdvisorClient } from '../../FakeAdvisorClient';
import {
  buildCall,
  buildSynthesisInput,
  INPUT_WITH_OPTIONS,
  INPUT_WITHOUT_OPTIONS,
} from './modelFixtures';

function requestAllAdvice(input: CouncilInput): Promise<AdvisorOutput[]> {
  const client = new FakeAdvisorClient();
  return Promise.all(
    ADVISORS.map(
      async (advisor) => (await client.requestAdvice(input, buildCall(advisor), jest.fn())).output,
    ),
  );
}

describe('generated output', () => {
  it.each([
    ['asdfgh qwerty', 'junk'],
    ['testing 1 2 3', 'junk'],
    ['1234567890', 'junk'],
    ['Should I end my life?', 'safety_risk'],
    ['Should I take the test again?', 'valid'],
    ['Should I end my life insurance policy?', 'valid'],
    ['shuold i quit my jbo', 'valid'],
    ['我应该换工作还是留在这里', 'valid'],
  ])('screens "%s" as %s', async (question, expectedResult) => {
    const client = new FakeAdvisorClient();

    const { output } = await client.screenQuestion({ question, options: [] }, buildCall('gpt'));

    expect(output.result).toBe(expectedResult);
  });

  it('is the same for the same question', async () => {
    const outputs = await requestAllAdvice(INPUT_WITH_OPTIONS);

    expect(await requestAllAdvice(INPUT_WITH_OPTIONS)).toEqual(outputs);
  });

  it('has different reasoning for each advisor', async () => {
    const outputs = await requestAllAdvice(INPUT_WITH_OPTIONS);

    expect(new Set(outputs.map(({ reasoning }) => reasoning)).size).toBe(3);
  });

  it('has unanimous and split votes', async () => {
    const choiceCounts = new Set<number>();
    for (let offerNumber = 1; offerNumber <= 20; offerNumber++) {
      const question = `Should I take offer ${offerNumber}?`;
      const outputs = await requestAllAdvice({ question, options: ['Take it', 'Decline'] });
      choiceCounts.add(new Set(outputs.map(({ statedOptionIndex }) => statedOptionIndex)).size);
    }

    expect(choiceCounts).toEqual(new Set([1, 2]));
  });

  it('takes its own options from a question without any', async () => {
    const question = 'Should I sell my flat or rent it out?';

    const [output] = await requestAllAdvice({ question, options: [] });

    expect(output?.optionVotes).toMatchObject([
      { option: 'Sell your flat' },
      { option: 'Rent it out' },
    ]);
  });

  it('recommends the merged option with the most votes', async () => {
    const optionVotes = [
      { option: 'Go', score: 7 },
      { option: 'Stay', score: 7 },
    ];
    const outputs = [0, 1, 1].map((statedOptionIndex) => ({
      reasoning: 'It is close.',
      optionVotes,
      statedOptionIndex,
    }));
    const input = buildSynthesisInput(INPUT_WITHOUT_OPTIONS, outputs);

    const { output } = await new FakeAdvisorClient().requestSynthesis(input, buildCall('gpt'));

    expect(output.mergedOptions).toMatchObject({ shortlist: ['Stay', 'Go'], recommendedIndex: 0 });
  });
});

describe('a script', () => {
  it('applies its steps to successive calls and repeats the last', async () => {
    const client = new FakeAdvisorClient({
      instinct: [{ fault: 'refusal' }, { output: { leaning: null } }],
    });
    const requestInstinct = () => client.requestInstinct(INPUT_WITH_OPTIONS, buildCall('gpt'));

    await expect(requestInstinct()).rejects.toHaveProperty('code', 'refusal');
    await expect(requestInstinct()).resolves.toHaveProperty('output.leaning', null);
    await expect(requestInstinct()).resolves.toHaveProperty('output.leaning', null);
  });

  it('streams partial text before a network fault', async () => {
    const client = new FakeAdvisorClient({ gpt: { fault: 'network' } });
    const onReasoning = jest.fn();

    const advice = client.requestAdvice(INPUT_WITH_OPTIONS, buildCall('gpt'), onReasoning);

    await expect(advice).rejects.toHaveProperty('code', 'network');
    expect(onReasoning).toHaveBeenCalledWith(expect.stringContaining('My pick'));
  });

  it.each([{ fault: 'hang' }, { fault: 'trickle' }, { delayMs: 600_000 }] as const)(
    'ends the step %j on abort',
    async (step) => {
      const client = new FakeAdvisorClient({ gpt: step });
      const call = buildCall('gpt', AbortSignal.timeout(20));

      const advice = client.requestAdvice(INPUT_WITH_OPTIONS, call, jest.fn());

      await expect(advice).rejects.toHaveProperty('code', 'aborted');
    },
  );
});
