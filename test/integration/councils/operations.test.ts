import { inspect } from 'node:util';
import { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import { createHarness, OPTIONS, QUESTION, type CouncilHarness } from './councilHarness';

function listLogEntries({ context }: CouncilHarness, event: string) {
  return context.logEntries.filter((entry) => entry.event === event);
}

afterEach(() => jest.restoreAllMocks());

describe('logs', () => {
  it('record the latency and tokens of each model call', async () => {
    const harness = await createHarness();

    const councilId = await harness.submitAndRun();

    const fields = {
      councilId,
      modelId: expect.any(String),
      latencyMs: expect.any(Number),
      inputTokens: expect.any(Number),
      outputTokens: expect.any(Number),
    };
    expect(listLogEntries(harness, 'model_call_succeeded')).toMatchObject(
      Array(6).fill({ fields }),
    );
  });

  it('record a model timeout as a warning', async () => {
    const harness = await createHarness({
      script: { claude: { fault: 'hang' } },
      flags: { advisorTimeoutMs: 400 },
    });

    await harness.submitAndRun();

    expect(listLogEntries(harness, 'model_call_timed_out')).toMatchObject([
      { level: 'warn', fields: { role: 'advisor', provider: 'claude', errorCode: 'timeout' } },
    ]);
  });

  it('record a failed council as an error', async () => {
    const harness = await createHarness({ script: { synthesis: { fault: 'http_503' } } });

    await harness.submitAndRun();

    expect(listLogEntries(harness, 'council_ended')).toMatchObject([
      { level: 'error', fields: { status: 'failed', failureReason: 'synthesis_unavailable' } },
    ]);
  });

  it('hold no user text, model text or e-mail address', async () => {
    const harness = await createHarness({
      user: { email: 'private@example.com' },
      script: {
        screening: [{ output: { result: 'junk', reason: 'MODEL-TEXT' } }, {}],
        gpt: [{ fault: 'network' }, { output: { reasoning: 'MODEL-TEXT' } }],
        claude: { fault: 'refusal' },
        synthesis: { output: { rationale: 'MODEL-TEXT' } },
      },
    });

    await harness.submitAndRun();
    await harness.submitAndRun();

    expect(listLogEntries(harness, 'council_ended')).toHaveLength(2);
    expect(JSON.stringify(harness.context.logEntries)).not.toMatch(
      /Lisbon|Porto|MODEL-TEXT|private@/,
    );
  });
});

it('keeps user text out of the log and the rethrown error after an unexpected error', async () => {
  const harness = await createHarness();
  jest
    .spyOn(harness.client, 'requestAdvice')
    .mockRejectedValue(new Error(`cannot send ${QUESTION} ${OPTIONS.join()}`));

  const error = await harness.submitAndRun().catch((thrown: unknown) => thrown);

  expect(error).toBeInstanceOf(Error);
  expect(listLogEntries(harness, 'council_attempt_failed')).toHaveLength(1);
  expect(inspect([error, harness.context.logEntries], { depth: null })).not.toContain('Lisbon');
});

describe('cost', () => {
  it.each([[OPTIONS], [[]]])('is six model calls with the options %j', async (options) => {
    const harness = await createHarness();

    await harness.submitAndRun({ options });

    expect(harness.client.calls).toHaveLength(6);
  });

  it('is 19 document writes when no reasoning is streamed', async () => {
    const harness = await createHarness();
    const spies = (['create', 'set', 'update', 'delete'] as const).map((method) =>
      jest.spyOn(WriteBatch.prototype, method),
    );

    await harness.submitAndRun();

    expect(spies.flatMap((spy) => spy.mock.calls)).toHaveLength(19);
  });

  it('is at most one write a second for streamed reasoning', async () => {
    const harness = await createHarness({ script: { gemini: { delayMs: 2500 } } });
    const updateSpy = jest.spyOn(DocumentReference.prototype, 'update');

    const councilId = await harness.submitAndRun();

    const { latencyMs } = await harness.readRun(councilId, 'gemini');
    expect(updateSpy.mock.calls.length).toBeLessThanOrEqual((latencyMs ?? 0) / 1000);
  });
});
