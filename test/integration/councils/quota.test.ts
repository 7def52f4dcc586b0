import { DAY_MS, MINUTE_MS } from '@tercet/domain/timeUnits';
import { COUNCIL_DEADLINE_MS } from '../../../functions/src/councils/storedCouncil';
import { countOutcomes } from '../../support/countOutcomes';
import {
  createHarness,
  JUNK_INPUT,
  PRO_USER,
  SAFETY_RISK_INPUT,
  START_TIME_MS,
} from './councilHarness';

const NEXT_DAY_MS = Date.UTC(2040, 5, 16);
const NEXT_MONTH_MS = Date.UTC(2040, 6, 1);

describe('free plan', () => {
  it('charges one question for a verdict and releases the reservation', async () => {
    const harness = await createHarness();

    await harness.submitAndRun();

    expect(await harness.readUsage()).toMatchObject({ freeUsedThisMonth: 1, reservations: [] });
  });

  it('returns resource-exhausted with the start of the next UTC month at the limit', async () => {
    const harness = await createHarness({ user: { freeUsedThisMonth: 3 } });

    await expect(harness.submit()).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { reason: 'free_limit_reached', resetsAt: NEXT_MONTH_MS },
    });
  });

  it('follows the freeMonthlyLimit flag', async () => {
    const harness = await createHarness({
      user: { freeUsedThisMonth: 3 },
      flags: { freeMonthlyLimit: 4 },
    });

    await harness.submitAndRun();

    expect((await harness.readUsage()).freeUsedThisMonth).toBe(4);
  });

  it('starts exactly 3 of 20 concurrent submits when 3 questions are left', async () => {
    const harness = await createHarness();

    const outcomes = await countOutcomes(Array.from({ length: 20 }, () => harness.submit()));

    expect(outcomes).toEqual({ fulfilled: 3, free_limit_reached: 17 });
    expect(await harness.countCouncils()).toBe(3);
  });

  it('charges each of three councils that finish together', async () => {
    const harness = await createHarness();

    await Promise.all([harness.submitAndRun(), harness.submitAndRun(), harness.submitAndRun()]);

    expect(await harness.readUsage()).toMatchObject({ freeUsedThisMonth: 3, reservations: [] });
  });

  it('counts from zero in a new month', async () => {
    const harness = await createHarness({ user: { freeUsedThisMonth: 3, monthKey: '2040-05' } });

    await harness.submitAndRun();

    expect(await harness.readUsage()).toMatchObject({ freeUsedThisMonth: 1, monthKey: '2040-06' });
  });

  it('does not charge a reservation to a later month', async () => {
    const harness = await createHarness();
    harness.context.advanceClock(NEXT_MONTH_MS - START_TIME_MS - MINUTE_MS);
    const councilId = await harness.submit();
    harness.context.advanceClock(120_000);

    await harness.run(councilId);

    expect((await harness.readCouncil(councilId)).status).toBe('complete');
    expect(await harness.readUsage()).toMatchObject({ freeUsedThisMonth: 0, monthKey: '2040-07' });
  });

  it('does not count a reservation past its council’s deadline', async () => {
    const harness = await createHarness({ user: { freeUsedThisMonth: 2 } });
    await harness.submit();
    harness.context.advanceClock(COUNCIL_DEADLINE_MS);

    const councilId = await harness.submit();

    expect((await harness.readUsage()).reservations).toMatchObject([{ councilId }]);
  });
});

describe('paid plans', () => {
  it.each(['pro', 'trial'])('charges the daily counter of a %s user only', async (plan) => {
    const harness = await createHarness({ user: { ...PRO_USER, plan, freeUsedThisMonth: 3 } });

    await harness.submitAndRun();

    expect(await harness.readUsage()).toMatchObject({ proUsedToday: 1, freeUsedThisMonth: 3 });
  });

  it.each(['pro', 'trial'])('refuses the 31st council of a %s user’s UTC day', async (plan) => {
    const harness = await createHarness({
      user: { ...PRO_USER, plan, dayKey: '2040-06-15', proUsedToday: 29 },
    });
    await harness.submit();

    await expect(harness.submit()).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { reason: 'daily_limit_reached', resetsAt: NEXT_DAY_MS },
    });
  });

  it('counts from zero on a new day', async () => {
    const harness = await createHarness({
      user: { ...PRO_USER, dayKey: '2040-06-14', proUsedToday: 30 },
    });

    await harness.submitAndRun();

    expect((await harness.readUsage()).proUsedToday).toBe(1);
  });

  it('applies the free limit after planExpiresAt', async () => {
    const harness = await createHarness({
      user: { plan: 'pro', planExpiresAt: new Date(START_TIME_MS - 1), freeUsedThisMonth: 3 },
    });

    await expect(harness.submit()).rejects.toMatchObject({ reason: 'free_limit_reached' });
  });
});

describe('uncharged councils', () => {
  it('counts junk, failed and cancelled councils, and charges none of them', async () => {
    const harness = await createHarness({
      script: { gpt: { fault: 'refusal' }, claude: { fault: 'refusal' } },
    });

    await harness.submitAndRun(JUNK_INPUT);
    await harness.submitAndRun();
    await harness.cancel(await harness.submit());

    expect(await harness.readUsage()).toMatchObject({
      unchargedToday: 3,
      freeUsedThisMonth: 0,
      reservations: [],
    });
  });

  it('does not count a safety risk', async () => {
    const harness = await createHarness();

    await harness.submitAndRun(SAFETY_RISK_INPUT);

    expect(await harness.readUsage()).toMatchObject({ unchargedToday: 0, freeUsedThisMonth: 0 });
  });

  it('refuses a question after 15 in one UTC day', async () => {
    const harness = await createHarness({ user: { dayKey: '2040-06-15', unchargedToday: 14 } });
    await harness.submitAndRun(JUNK_INPUT);

    await expect(harness.submit()).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { reason: 'uncharged_limit_reached', resetsAt: NEXT_DAY_MS },
    });
  });

  it('accepts questions again on the next day', async () => {
    const harness = await createHarness({ user: { dayKey: '2040-06-15', unchargedToday: 15 } });
    harness.context.advanceClock(DAY_MS);

    await harness.submit();

    expect(await harness.countCouncils()).toBe(1);
  });
});
