import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@tercet/domain/timeUnits';
import { expireCouncils } from '../../../functions/src/councils/expireCouncils';
import { COUNCIL_DEADLINE_MS } from '../../../functions/src/councils/storedCouncil';
import { dumpBackend } from '../../support/dumpBackend';
import { waitUntil } from '../../support/waitUntil';
import { createHarness, isWaitingOnlyForGemini, SPLIT_VOTE } from './councilHarness';

const COMPLETED_ONCE = { status: 'complete', hasVerdict: true, chargedCount: 1, unchargedCount: 0 };

describe('repeated delivery', () => {
  it('does nothing for a missing council', async () => {
    const harness = await createHarness();
    const expectedDump = await dumpBackend(harness.context);

    await harness.run(randomUUID());

    expect(await dumpBackend(harness.context)).toBe(expectedDump);
    expect(harness.client.calls).toEqual([]);
  });

  it('does nothing for a terminal council', async () => {
    const harness = await createHarness();
    const councilId = await harness.submitAndRun();
    const expectedDump = await dumpBackend(harness.context);

    await harness.run(councilId);

    expect(await dumpBackend(harness.context)).toBe(expectedDump);
    expect(harness.client.calls).toHaveLength(6);
  });

  it('gives one verdict and one charge for three concurrent deliveries', async () => {
    const harness = await createHarness();
    const councilId = await harness.submit();

    await Promise.all(Array.from({ length: 3 }, () => harness.run(councilId)));

    expect(await harness.readOutcome(councilId)).toEqual(COMPLETED_ONCE);
  });

  it('stops the earlier attempt and repeats only its pending call', async () => {
    const harness = await createHarness({ script: { gemini: [{ fault: 'hang' }, {}] } });
    const { councilId, running } = await harness.runUntil(isWaitingOnlyForGemini);
    await waitUntil(() => harness.readInstinct(councilId));

    await Promise.all([harness.run(councilId), running]);

    const laterCalls = harness.client.calls.slice(5);
    expect(laterCalls.map((call) => call.role)).toEqual(['gemini', 'synthesis']);
    expect(await harness.readOutcome(councilId)).toEqual(COMPLETED_ONCE);
  });

  it('resumes from the stored answers after a crash during synthesis', async () => {
    const harness = await createHarness({ script: SPLIT_VOTE });
    jest.spyOn(harness.client, 'requestSynthesis').mockRejectedValueOnce(new Error('crash'));
    const councilId = await harness.submit();
    await expect(harness.run(councilId)).rejects.toThrow();

    await harness.run(councilId);

    expect((await harness.readVerdict(councilId))?.consensusScore).toBe(61);
    expect(harness.client.calls).toHaveLength(6);
  });
});

describe('deadline', () => {
  it('fails a council that is active after 5 minutes, without a charge', async () => {
    const harness = await createHarness();
    const councilId = await harness.submit();
    harness.context.advanceClock(5 * MINUTE_MS);

    await expireCouncils(harness.context);

    expect(await harness.readCouncil(councilId)).toMatchObject({
      status: 'failed',
      failureReason: 'deadline_exceeded',
    });
    expect(await harness.readUsage()).toMatchObject({ freeUsedThisMonth: 0, reservations: [] });
  });

  it('leaves a finished council and one before its deadline', async () => {
    const harness = await createHarness();
    const finishedId = await harness.submitAndRun();
    harness.context.advanceClock(2 * MINUTE_MS);
    const activeId = await harness.submit();
    harness.context.advanceClock(4 * MINUTE_MS);

    await expireCouncils(harness.context);

    expect((await harness.readCouncil(finishedId)).status).toBe('complete');
    expect((await harness.readCouncil(activeId)).status).toBe('screening');
  });

  it('times out the pending advisor and keeps the finished answers', async () => {
    const harness = await createHarness({ script: { gemini: { fault: 'trickle' } } });
    const { councilId, running } = await harness.runUntil(isWaitingOnlyForGemini);
    harness.context.advanceClock(COUNCIL_DEADLINE_MS);

    await expireCouncils(harness.context);
    await running;

    const finishedRun = { status: 'done', reasoning: expect.any(String) };
    expect(await harness.readRuns(councilId)).toMatchObject([
      finishedRun,
      finishedRun,
      { status: 'timeout', reasoning: null },
    ]);
  });

  it('fails an overdue council on delivery without a model call', async () => {
    const harness = await createHarness();
    const councilId = await harness.submit();
    harness.context.advanceClock(COUNCIL_DEADLINE_MS);

    await harness.run(councilId);

    expect((await harness.readCouncil(councilId)).failureReason).toBe('deadline_exceeded');
    expect(harness.client.calls).toEqual([]);
  });

  it('stores no verdict that arrives after the reservation has expired', async () => {
    const harness = await createHarness();
    const requestSynthesis = harness.client.requestSynthesis.bind(harness.client);
    jest.spyOn(harness.client, 'requestSynthesis').mockImplementation(async (input, call) => {
      const result = await requestSynthesis(input, call);
      harness.context.advanceClock(COUNCIL_DEADLINE_MS);
      return result;
    });

    const councilId = await harness.submitAndRun();

    expect(await harness.readOutcome(councilId)).toMatchObject({
      status: 'failed',
      hasVerdict: false,
      chargedCount: 0,
    });
  });
});
