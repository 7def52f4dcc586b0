import { verdictSummarySchema } from '@tercet/domain/verdict';
import type { SynthesisInput } from '../../../functions/src/models/advisorClient';
import {
  buildVoteStep,
  createHarness,
  isSynthesizing,
  OPTIONS,
  SPLIT_VOTE,
} from './councilHarness';

describe('with options', () => {
  it('stores the computed result in the verdict', async () => {
    const harness = await createHarness({ script: SPLIT_VOTE });

    const councilId = await harness.submitAndRun();

    expect(await harness.readVerdict(councilId)).toMatchObject({
      recommendation: OPTIONS[0],
      consensusScore: 61,
      voteSplit: '2–1',
      advisorsUsed: 3,
      shortlist: [{ score: 77 }, { score: 63 }, { score: 37 }],
    });
  });

  it('completes the council with the verdict’s summary and without the early tally', async () => {
    const harness = await createHarness();

    const councilId = await harness.submitAndRun();

    expect(await harness.readCouncil(councilId)).toMatchObject({
      status: 'complete',
      summary: verdictSummarySchema.parse(await harness.readVerdict(councilId)),
      tally: null,
      completedAt: expect.any(Number),
    });
  });

  it('does not let the synthesizer overrule the result', async () => {
    const mergedOptions = { shortlist: ['Other', 'Another'], recommendedIndex: 0, mappings: [] };
    const output = { recommendation: OPTIONS[2], consensusScore: 100, mergedOptions };
    const harness = await createHarness({ script: { ...SPLIT_VOTE, synthesis: { output } } });

    const councilId = await harness.submitAndRun();

    expect(await harness.readVerdict(councilId)).toMatchObject({
      recommendation: OPTIONS[0],
      consensusScore: 61,
    });
  });

  it('stores the tally while the synthesis is being written', async () => {
    const harness = await createHarness({
      script: { ...SPLIT_VOTE, synthesis: { fault: 'hang' } },
    });

    const { councilId, running } = await harness.runUntil(isSynthesizing);

    expect((await harness.readCouncil(councilId)).tally).toMatchObject({ consensusScore: 61 });
    await harness.cancel(councilId);
    await running;
  });
});

describe('without options', () => {
  it('derives the score from the number of advisors that match the recommendation', async () => {
    const ownOptions = ['Move', 'Stay'];
    const harness = await createHarness({
      script: {
        gpt: buildVoteStep([8, 3], ownOptions),
        claude: buildVoteStep([2, 9], ownOptions),
        gemini: buildVoteStep([7, 5], ownOptions),
      },
    });

    const councilId = await harness.submitAndRun({ options: [] });

    expect(await harness.readVerdict(councilId)).toMatchObject({
      recommendation: 'Move',
      consensusScore: 67,
      voteSplit: '2–1',
    });
  });

  it('tries another provider when the merged options lose the votes', async () => {
    const mergedOptions = { shortlist: ['Move', 'Stay'], recommendedIndex: 0, mappings: [] };
    const harness = await createHarness({
      script: { synthesis: [{ output: { mergedOptions } }, {}] },
    });

    const councilId = await harness.submitAndRun({ options: [] });

    expect(harness.listCalls('synthesis')).toHaveLength(2);
    expect((await harness.readCouncil(councilId)).status).toBe('complete');
  });
});

it('sends the synthesizer three labelled answers and no advisor name', async () => {
  const harness = await createHarness();

  await harness.submitAndRun();

  const input = harness.listCalls('synthesis')[0]?.input as SynthesisInput;
  expect(new Set(input.answers.map((answer) => answer.label)).size).toBe(3);
  expect(JSON.stringify(input)).not.toMatch(/gpt|claude|gemini/i);
});

describe('two finished advisors', () => {
  it('gives a partial verdict that names the absent advisor', async () => {
    const harness = await createHarness({
      script: { gemini: { delayMs: 60_000 } },
      flags: { advisorTimeoutMs: 400 },
    });

    const councilId = await harness.submitAndRun();

    expect((await harness.readCouncil(councilId)).status).toBe('partial');
    expect(await harness.readVerdict(councilId)).toMatchObject({
      advisorsUsed: 2,
      absentAdvisors: [{ advisor: 'gemini', reason: 'timeout' }],
    });
  });

  it('charges the partial verdict', async () => {
    const harness = await createHarness({ script: { gemini: { fault: 'refusal' } } });

    await harness.submitAndRun();

    expect((await harness.readUsage()).freeUsedThisMonth).toBe(1);
  });
});

describe('fallback', () => {
  it.each(['http_503', 'refusal', 'invalid_output', 'hang'] as const)(
    'tries another provider after the fault %s',
    async (fault) => {
      const harness = await createHarness({
        script: { synthesis: [{ fault }, {}] },
        flags: { synthesisTimeoutMs: 300 },
      });

      const councilId = await harness.submitAndRun();

      expect(harness.listCalls('synthesis').map((call) => call.provider)).toEqual([
        'gpt',
        'claude',
      ]);
      expect((await harness.readCouncil(councilId)).status).toBe('complete');
    },
  );

  it('tries the provider of an absent advisor last', async () => {
    const harness = await createHarness({
      script: { gpt: { fault: 'http_503' }, synthesis: { fault: 'http_503' } },
    });

    await harness.submitAndRun();

    const providers = harness.listCalls('synthesis').map((call) => call.provider);
    expect(providers).toEqual(['claude', 'gemini', 'gpt']);
  });

  it('fails the council and keeps the answers when every provider fails', async () => {
    const harness = await createHarness({ script: { synthesis: { fault: 'refusal' } } });

    const councilId = await harness.submitAndRun();

    expect(await harness.readCouncil(councilId)).toMatchObject({
      status: 'failed',
      failureReason: 'synthesis_unavailable',
      tally: null,
    });
    expect(await harness.readRuns(councilId)).toMatchObject(
      Array(3).fill({ status: 'done', reasoning: expect.any(String) }),
    );
  });
});
