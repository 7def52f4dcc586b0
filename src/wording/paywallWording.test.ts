import type { Offer } from '../types/billing';
import { formatTimeOfDay } from './dates';
import { describeDailyReset, describeFreeAllowance, describeOffer } from './paywallWording';

const NOW_MS = new Date(2027, 0, 10, 12).getTime();
const OFFER: Offer = {
  displayPrice: '8,99 €',
  billingPeriod: { count: 1, unit: 'month' },
  trialPeriod: { count: 1, unit: 'week' },
};

describe('describeOffer', () => {
  it('states the price, the trial, the first charge and how to cancel', () => {
    expect(describeOffer(OFFER, 'ios', NOW_MS)).toEqual({
      price: '8,99 € a month',
      firstCharge: 'First 7 days free. First charge Jan 17.',
      renewal:
        'Renews monthly until you cancel in your App Store settings. Cancel by Jan 16 to pay nothing.',
      actionLabel: 'Start free trial',
    });
  });

  it('promises nothing free when the offer has no trial', () => {
    expect(describeOffer({ ...OFFER, trialPeriod: null }, 'android', NOW_MS)).toEqual({
      price: '8,99 € a month',
      firstCharge: 'First charge today.',
      renewal: 'Renews monthly until you cancel in your Google Play settings.',
      actionLabel: 'Subscribe',
    });
  });

  it('words a billing period of several months', () => {
    const offer: Offer = { ...OFFER, billingPeriod: { count: 3, unit: 'month' } };
    expect(describeOffer(offer, 'ios', NOW_MS)).toMatchObject({
      price: '8,99 € every 3 months',
      renewal: expect.stringContaining('Renews every 3 months'),
    });
  });
});

describe('describeFreeAllowance', () => {
  it.each([
    [5, false, /^Go beyond 5 free questions a month\.$/],
    [5, true, /^You’ve used your 5 free questions\.\nThey come back on (January 31|February 1)/],
    [1, true, /^You’ve used your 1 free question\.\nIt comes back/],
    [0, true, /^Ask the advisors with Pro\.$/],
  ])('words a limit of %i when isUsedUp is %s', (freeMonthlyLimit, isUsedUp, expectedText) => {
    expect(describeFreeAllowance({ freeMonthlyLimit, isUsedUp }, NOW_MS)).toMatch(expectedText);
  });
});

describe('describeDailyReset', () => {
  it('gives the next UTC midnight as a local time', () => {
    expect(describeDailyReset(Date.UTC(2027, 0, 10, 12))).toContain(
      `at ${formatTimeOfDay(Date.UTC(2027, 0, 11))}`,
    );
  });
});
