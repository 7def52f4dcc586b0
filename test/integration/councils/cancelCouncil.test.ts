import { setTimeout as sleep } from 'node:timers/promises';
import { cancelCouncil } from '../../../functions/src/councils/cancelCouncil';
import { FakeAdvisorClient } from '../../FakeAdvisorClient';
import { waitUntil } from '../../support/waitUntil';
import { createHarness, isSynthesizing, isWaitingOnlyForGemini } from './councilHarness';

it.each(['screening', 'gemini', 'synthesis'] as const)(
  'aborts a pending %s call and makes no further call',
  async (role) => {
    const harness = await createHarness({
      script: { [role]: { fault: 'hang' } },
      flags: { screeningTimeoutMs: 10_000 },
    });
    const councilId = await harness.submit();
    const running = harness.run(councilId);
    await waitUntil(() => harness.listCalls(role).length > 0);
    const callCount = harness.client.calls.length;

    await harness.cancel(councilId);
    await running;

    expect(harness.context.logEntries.map(({ event }) => event)).toContain('model_call_aborted');
    expect(harness.client.calls).toHaveLength(callCount);
  },
);

it('removes all model text and leaves no advisor thinking', async () => {
  const harness = await createHarness({ script: { gemini: { fault: 'trickle' } } });
  const { councilId, running } = await harness.runUntil(isWaitingOnlyForGemini);
  await waitUntil(async () => (await harness.readRun(councilId, 'gemini')).reasoning);

  await harness.cancel(councilId);
  await running;

  const emptyAnswer = { reasoning: null, recommendation: null, optionVotes: null };
  expect(await harness.readRuns(councilId)).toMatchObject([
    emptyAnswer,
    emptyAnswer,
    { ...emptyAnswer, status: 'error', errorCode: 'cancelled' },
  ]);
  expect((await harness.readCouncil(councilId)).advisorStatuses.gemini).toBe('error');
  expect(await harness.readInstinct(councilId)).toBeNull();
});

it('removes the tally', async () => {
  const harness = await createHarness({ script: { synthesis: { fault: 'hang' } } });
  const { councilId, running } = await harness.runUntil(isSynthesizing);

  await harness.cancel(councilId);
  await running;

  expect(await harness.readCouncil(councilId)).toMatchObject({ status: 'cancelled', tally: null });
});

it('stores nothing from an advisor that keeps streaming after the cancel', async () => {
  const harness = await createHarness();
  const lateClient = new FakeAdvisorClient({ gemini: { delayMs: 2500 } });
  jest
    .spyOn(harness.client, 'requestAdvice')
    .mockImplementation((input, call, onReasoning) =>
      lateClient.requestAdvice(
        input,
        { ...call, signal: new AbortController().signal },
        onReasoning,
      ),
    );
  const { councilId, running } = await harness.runUntil(({ status }) => status !== 'screening');

  await harness.cancel(councilId);
  await running;

  expect((await harness.readRun(councilId, 'gemini')).reasoning).toBeNull();
});

it('leaves a finished council and its charge unchanged', async () => {
  const harness = await createHarness();
  const councilId = await harness.submitAndRun();

  await harness.cancel(councilId);

  expect((await harness.readCouncil(councilId)).status).toBe('complete');
  expect(await harness.readUsage()).toMatchObject({ freeUsedThisMonth: 1, unchargedToday: 0 });
});

it('counts concurrent cancels of one council once', async () => {
  const harness = await createHarness();
  const councilId = await harness.submit();

  await Promise.all(Array.from({ length: 3 }, () => harness.cancel(councilId)));

  expect(await harness.readUsage()).toMatchObject({ unchargedToday: 1, reservations: [] });
});

it.each([0, 40, 70, 85, 100, 130])(
  'has one winner, and the matching charge, %i ms into a synthesis of 100 ms',
  async (delayMs) => {
    const harness = await createHarness({ script: { synthesis: { delayMs: 100 } } });
    const councilId = await harness.submit();
    const running = harness.run(councilId);
    await waitUntil(() => harness.listCalls('synthesis').length > 0);
    await sleep(delayMs);

    await Promise.all([harness.cancel(councilId), running]);

    expect([
      { status: 'complete', hasVerdict: true, chargedCount: 1, unchargedCount: 0 },
      { status: 'cancelled', hasVerdict: false, chargedCount: 0, unchargedCount: 1 },
    ]).toContainEqual(await harness.readOutcome(councilId));
  },
);

it('returns not-found for another user’s council and leaves it active', async () => {
  const harness = await createHarness();
  const councilId = await harness.submit();

  await expect(cancelCouncil(harness.context, 'other-user', { councilId })).rejects.toMatchObject({
    code: 'not-found',
  });
  expect((await harness.readCouncil(councilId)).status).toBe('screening');
});
