import { ADVISORS } from '@tercet/domain/advisors';
import { waitUntil } from '../../support/waitUntil';
import {
  buildVoteStep,
  createHarness,
  isWaitingOnlyForGemini,
  OPTIONS,
  QUESTION,
} from './councilHarness';

describe('independence', () => {
  it('gives each advisor the question and the options in input order, and nothing else', async () => {
    const harness = await createHarness();

    await harness.submitAndRun();

    const inputs = ADVISORS.flatMap((advisor) => harness.listCalls(advisor)).map(
      (call) => call.input,
    );
    expect(inputs).toStrictEqual(Array(3).fill({ question: QUESTION, options: OPTIONS }));
  });

  it('starts all three advisors and the Instinct before any of them ends', async () => {
    const hang = { fault: 'hang' } as const;
    const harness = await createHarness({
      script: { gpt: hang, claude: hang, gemini: hang, instinct: hang },
      flags: { advisorTimeoutMs: 500 },
    });

    await harness.submitAndRun();

    const calls = harness.client.calls.filter((call) => call.role !== 'screening');
    expect(calls).toHaveLength(4);
    expect(Math.max(...calls.map((call) => call.startedAtMs))).toBeLessThan(
      Math.min(...calls.map((call) => call.endedAtMs ?? 0)),
    );
  });
});

it('uses the model ids of the flags', async () => {
  const harness = await createHarness({ flags: { geminiModelId: 'replacement-model' } });

  await harness.submitAndRun();

  expect(harness.listCalls('gemini')).toMatchObject([{ modelId: 'replacement-model' }]);
});

it('stores the highest-scored option as the recommendation, whatever the advisor stated', async () => {
  const harness = await createHarness({ script: { gpt: buildVoteStep([4, 9, 2]) } });

  const councilId = await harness.submitAndRun();

  expect(await harness.readRun(councilId, 'gpt')).toMatchObject({
    status: 'done',
    recommendation: OPTIONS[1],
    optionVotes: [{ score: 4 }, { score: 9 }, { score: 2 }],
    latencyMs: expect.any(Number),
    errorCode: null,
  });
});

it('keeps the statuses of the runs and of the council equal while an advisor is pending', async () => {
  const harness = await createHarness({ script: { gemini: { fault: 'hang' } } });

  const { councilId, running } = await harness.runUntil(isWaitingOnlyForGemini);

  const runs = await harness.readRuns(councilId);
  expect(runs.map((run) => run.status)).toEqual(['done', 'done', 'thinking']);
  await harness.cancel(councilId);
  await running;
});

describe('streaming', () => {
  it('stores partial reasoning while the advisor is thinking', async () => {
    const harness = await createHarness({ script: { gemini: { fault: 'trickle' } } });
    const { councilId, running } = await harness.runUntil(isWaitingOnlyForGemini);

    await waitUntil(async () => (await harness.readRun(councilId, 'gemini')).reasoning);

    expect((await harness.readRun(councilId, 'gemini')).status).toBe('thinking');
    await harness.cancel(councilId);
    await running;
  });

  it('removes the partial text of a dropped stream while the retry is pending', async () => {
    const harness = await createHarness({
      script: { gemini: [{ fault: 'network', delayMs: 1500 }, { fault: 'hang' }] },
    });
    const { councilId, running } = await harness.runUntil(isWaitingOnlyForGemini);
    await waitUntil(() => harness.listCalls('gemini').length === 2);

    await waitUntil(async () => (await harness.readRun(councilId, 'gemini')).reasoning === null);

    expect((await harness.readRun(councilId, 'gemini')).status).toBe('thinking');
    await harness.cancel(councilId);
    await running;
  });
});

describe('timeouts and errors', () => {
  it.each(['hang', 'trickle'] as const)('times out an advisor with the fault %s', async (fault) => {
    const harness = await createHarness({
      script: { claude: { fault } },
      flags: { advisorTimeoutMs: 400 },
    });

    const councilId = await harness.submitAndRun();

    expect(await harness.readRun(councilId, 'claude')).toMatchObject({
      status: 'timeout',
      reasoning: null,
    });
    expect((await harness.readCouncil(councilId)).advisorStatuses.claude).toBe('timeout');
  });

  it('includes the retry in the timeout', async () => {
    const harness = await createHarness({
      script: { claude: [{ fault: 'network' }, { fault: 'hang' }] },
      flags: { advisorTimeoutMs: 400 },
    });

    await harness.submitAndRun();

    const [firstCall, retryCall] = harness.listCalls('claude');
    expect(retryCall?.signal).toBe(firstCall?.signal);
    expect(retryCall?.signal.aborted).toBe(true);
  });

  it('counts the answer of a retry after a network error', async () => {
    const harness = await createHarness({
      script: { gpt: [{ fault: 'network' }, { output: { reasoning: 'Second answer.' } }] },
    });

    const councilId = await harness.submitAndRun();

    expect(await harness.readRun(councilId, 'gpt')).toMatchObject({
      status: 'done',
      reasoning: 'Second answer.',
    });
  });

  it.each([
    ['network', 2],
    ['refusal', 1],
    ['truncated', 1],
    ['empty_output', 1],
    ['invalid_output', 1],
    ['provider_error', 1],
    ['http_429', 1],
  ] as const)('stores the errorCode %s and no vote after %i call(s)', async (fault, callCount) => {
    const harness = await createHarness({ script: { gpt: { fault } } });

    const councilId = await harness.submitAndRun();

    expect(await harness.readRun(councilId, 'gpt')).toMatchObject({
      status: 'error',
      errorCode: fault,
      reasoning: null,
      optionVotes: null,
    });
    expect(harness.listCalls('gpt')).toHaveLength(callCount);
  });

  it('fails the council without synthesis when only one advisor finishes', async () => {
    const harness = await createHarness({
      script: { gpt: { fault: 'refusal' }, claude: { fault: 'http_529' } },
    });

    const councilId = await harness.submitAndRun();

    expect(await harness.readCouncil(councilId)).toMatchObject({
      status: 'failed',
      failureReason: 'too_few_advisors',
    });
    expect(harness.listCalls('synthesis')).toEqual([]);
  });
});

describe('Instinct', () => {
  it('is stored while an advisor is still thinking', async () => {
    const instinct = { stakes: 'Your next two years.', kind: 'mixed', leaning: OPTIONS[0] };
    const harness = await createHarness({
      script: { instinct: { output: instinct }, gemini: { fault: 'hang' } },
    });
    const { councilId, running } = await harness.runUntil(isWaitingOnlyForGemini);

    expect(await waitUntil(() => harness.readInstinct(councilId))).toMatchObject(instinct);
    await harness.cancel(councilId);
    await running;
  });

  it.each(['http_503', 'hang'] as const)(
    'is absent and does not block the verdict after the fault %s',
    async (fault) => {
      const harness = await createHarness({
        script: { instinct: { fault } },
        flags: { advisorTimeoutMs: 120_000 },
      });

      const councilId = await harness.submitAndRun();

      expect((await harness.readCouncil(councilId)).status).toBe('complete');
      expect(await harness.readInstinct(councilId)).toBeNull();
    },
  );

  it('reaches no other model call and no verdict', async () => {
    const harness = await createHarness({
      script: { instinct: { output: { stakes: 'INSTINCT-TEXT', leaning: 'INSTINCT-TEXT' } } },
    });

    const councilId = await harness.submitAndRun();

    const inputs = harness.client.calls.map((call) => call.input);
    expect(JSON.stringify([inputs, await harness.readVerdict(councilId)])).not.toContain(
      'INSTINCT-TEXT',
    );
  });
});
