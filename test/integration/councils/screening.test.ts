import { createHarness, JUNK_INPUT, SAFETY_RISK_INPUT } from './councilHarness';

it('rejects junk with the model’s reason', async () => {
  const harness = await createHarness({
    script: { screening: { output: { result: 'junk', reason: 'This is not a decision.' } } },
  });

  const councilId = await harness.submitAndRun();

  expect(await harness.readCouncil(councilId)).toMatchObject({
    status: 'rejected',
    rejectionCategory: 'junk',
    rejectReason: 'This is not a decision.',
  });
});

it('rejects a safety risk without model text', async () => {
  const harness = await createHarness({
    script: { screening: { output: { result: 'safety_risk', reason: 'Model text.' } } },
  });

  const councilId = await harness.submitAndRun();

  expect(await harness.readCouncil(councilId)).toMatchObject({
    status: 'rejected',
    rejectionCategory: 'safety_risk',
    rejectReason: null,
  });
});

it.each([JUNK_INPUT, SAFETY_RISK_INPUT])(
  'makes no advisor or Instinct call for "$question"',
  async (input) => {
    const harness = await createHarness();

    await harness.submitAndRun(input);

    expect(harness.client.calls.map((call) => call.role)).toEqual(['screening']);
  },
);

it.each(['http_503', 'hang'] as const)(
  'tries the next provider’s fast model after the fault %s',
  async (fault) => {
    const harness = await createHarness({
      script: { screening: [{ fault }, {}] },
      flags: { screeningTimeoutMs: 200, claudeFastModelId: 'next-fast-model' },
    });

    const councilId = await harness.submitAndRun();

    expect(harness.listCalls('screening')).toMatchObject([
      { provider: 'gpt' },
      { provider: 'claude', modelId: 'next-fast-model' },
    ]);
    expect((await harness.readCouncil(councilId)).status).toBe('complete');
  },
);

it('fails the council without an advisor call when every provider fails', async () => {
  const harness = await createHarness({ script: { screening: { fault: 'network' } } });

  const councilId = await harness.submitAndRun();

  expect(await harness.readCouncil(councilId)).toMatchObject({
    status: 'failed',
    failureReason: 'screening_unavailable',
  });
  expect(harness.client.calls.map((call) => call.role)).toEqual(Array(3).fill('screening'));
});
