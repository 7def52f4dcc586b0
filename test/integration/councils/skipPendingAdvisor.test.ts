import { setTimeout as sleep } from 'node:timers/promises';
import { skipPendingAdvisor } from '../../../functions/src/councils/skipPendingAdvisor';
import { countOutcomes } from '../../support/countOutcomes';
import { waitUntil } from '../../support/waitUntil';
import { createHarness, isWaitingOnlyForGemini, type CouncilHarness } from './councilHarness';

const GEMINI_HANGS = { script: { gemini: { fault: 'hang' } } } as const;
const CHARGED = { hasVerdict: true, chargedCount: 1, unchargedCount: 0 };

function skipAdvisor({ context, userId }: CouncilHarness, councilId: string): Promise<undefined> {
  return skipPendingAdvisor(context, userId, { councilId });
}

it('aborts the pending call and records it as skipped', async () => {
  const harness = await createHarness(GEMINI_HANGS);
  const { councilId, running } = await harness.runUntil(isWaitingOnlyForGemini);

  await skipAdvisor(harness, councilId);
  await running;

  expect(await harness.readRun(councilId, 'gemini')).toMatchObject({
    status: 'timeout',
    errorCode: 'skipped_by_user',
  });
  expect(harness.context.logEntries.map(({ event }) => event)).toContain('model_call_aborted');
});

it('goes on to a partial verdict that names the skipped advisor', async () => {
  const harness = await createHarness(GEMINI_HANGS);
  const { councilId, running } = await harness.runUntil(isWaitingOnlyForGemini);

  await skipAdvisor(harness, councilId);
  await running;

  expect((await harness.readVerdict(councilId))?.absentAdvisors).toEqual([
    { advisor: 'gemini', reason: 'skipped' },
  ]);
});

it.each(['hang', 'refusal'] as const)(
  'refuses when one advisor is done and a second has the fault %s',
  async (fault) => {
    const harness = await createHarness({ script: { ...GEMINI_HANGS.script, claude: { fault } } });
    const { councilId, running } = await harness.runUntil(
      ({ advisorStatuses }) => advisorStatuses.gpt === 'done',
    );

    await expect(skipAdvisor(harness, councilId)).rejects.toMatchObject({
      code: 'failed-precondition',
      reason: 'skip_unavailable',
    });
    await harness.cancel(councilId);
    await running;
  },
);

it('refuses when the third advisor finished first', async () => {
  const harness = await createHarness();
  const councilId = await harness.submitAndRun();

  await expect(skipAdvisor(harness, councilId)).rejects.toMatchObject({
    reason: 'skip_unavailable',
  });
});

it('returns not-found for another user’s council', async () => {
  const harness = await createHarness();
  const councilId = await harness.submit();

  await expect(
    skipPendingAdvisor(harness.context, 'other-user', { councilId }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

describe('races', () => {
  it('accepts one of three concurrent skips, with one verdict and one charge', async () => {
    const harness = await createHarness(GEMINI_HANGS);
    const { councilId, running } = await harness.runUntil(isWaitingOnlyForGemini);

    const outcomes = await countOutcomes(
      Array.from({ length: 3 }, () => skipAdvisor(harness, councilId)),
    );
    await running;

    expect(outcomes).toEqual({ fulfilled: 1, skip_unavailable: 2 });
    expect(await harness.readOutcome(councilId)).toEqual({ status: 'partial', ...CHARGED });
  });

  it.each([100, 220, 260, 300, 400])(
    'is partial only if the skip succeeds, %i ms into an advisor call of 300 ms',
    async (delayMs) => {
      const harness = await createHarness({ script: { gemini: { delayMs: 300 } } });
      const councilId = await harness.submit();
      const running = harness.run(councilId);
      await waitUntil(() => harness.listCalls('gemini').length > 0);
      await sleep(delayMs);

      const outcomes = await countOutcomes([skipAdvisor(harness, councilId)]);
      await running;

      const status = outcomes.fulfilled ? 'partial' : 'complete';
      expect(await harness.readOutcome(councilId)).toEqual({ status, ...CHARGED });
    },
  );

  it.each([0, 30, 60, 120])(
    'gives one verdict or none, and the matching charge, with a cancel %i ms later',
    async (delayMs) => {
      const harness = await createHarness(GEMINI_HANGS);
      const { councilId, running } = await harness.runUntil(isWaitingOnlyForGemini);

      await Promise.all([
        countOutcomes([skipAdvisor(harness, councilId)]),
        sleep(delayMs).then(() => harness.cancel(councilId)),
        running,
      ]);

      expect([
        { status: 'partial', ...CHARGED },
        { status: 'cancelled', hasVerdict: false, chargedCount: 0, unchargedCount: 1 },
      ]).toContainEqual(await harness.readOutcome(councilId));
    },
  );
});
