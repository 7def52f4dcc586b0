import { PRO_PRODUCT_ID } from '@tercet/domain/product';
import { createPlayBilling } from './playBilling';
import { parseIsoPeriod } from './playOffers';

const MONTHLY_PHASE = {
  formattedPrice: '£7.99',
  isFree: false,
  billingPeriod: 'P1M',
  billingCycleCount: 0,
  isRecurring: true,
};
const DISCOUNT_PHASE = { ...MONTHLY_PHASE, billingCycleCount: 1, isRecurring: false };
const TRIAL_PHASE = { ...DISCOUNT_PHASE, isFree: true, billingPeriod: 'P1W' };
const BASE_PLAN = { offerToken: 'base', pricingPhases: [MONTHLY_PHASE] };
const TRIAL_OFFER = { offerToken: 'trial', pricingPhases: [TRIAL_PHASE, MONTHLY_PHASE] };
const DISCOUNT_OFFER = { offerToken: 'discount', pricingPhases: [DISCOUNT_PHASE, MONTHLY_PHASE] };
const PLAY_PURCHASE = {
  purchaseToken: 'token',
  productIds: [PRO_PRODUCT_ID],
  isPurchased: true,
  obfuscatedAccountId: 'account',
};
const PURCHASE = {
  transactionId: 'token',
  receipt: 'token',
  billingAccountId: 'account',
  isPending: false,
};

function createBilling(offers = [BASE_PLAN, TRIAL_OFFER]) {
  const play = {
    queryOffers: jest.fn().mockResolvedValue(offers),
    purchase: jest.fn().mockResolvedValue({ responseCode: 0, purchases: [PLAY_PURCHASE] }),
    queryPurchases: jest.fn(),
    addListener: jest.fn(),
  };
  return { play, billing: createPlayBilling(play) };
}

describe('getOffer', () => {
  it('prefers the free trial, with the recurring price', async () => {
    expect(await createBilling().billing.getOffer()).toEqual({
      displayPrice: '£7.99',
      billingPeriod: { count: 1, unit: 'month' },
      trialPeriod: { count: 1, unit: 'week' },
    });
  });

  it('rejects with store_unavailable when Play lists no offer', async () => {
    await expect(createBilling([]).billing.getOffer()).rejects.toMatchObject({
      reason: 'store_unavailable',
    });
  });
});

describe('purchase', () => {
  it('buys the trial offer for the account', async () => {
    const { play, billing } = createBilling();
    expect(await billing.purchase('account')).toEqual({ status: 'purchased', purchase: PURCHASE });
    expect(play.purchase).toHaveBeenCalledWith('trial', 'account');
  });

  it('buys the base plan instead of a discount that the Paywall did not state', async () => {
    const { play, billing } = createBilling([DISCOUNT_OFFER, BASE_PLAN]);
    await billing.purchase('account');
    expect(play.purchase).toHaveBeenCalledWith('base', 'account');
  });

  it.each([
    [0, [{ ...PLAY_PURCHASE, isPurchased: false }], 'pending'],
    [1, [], 'cancelled'],
    [3, [], 'declined'],
    [7, [], 'already_owned'],
  ])('maps responseCode %i', async (responseCode, purchases, expectedStatus) => {
    const { play, billing } = createBilling();
    play.purchase.mockResolvedValue({ responseCode, purchases });
    expect(await billing.purchase('account')).toEqual({ status: expectedStatus });
  });

  it('rejects with store_unavailable for any other responseCode', async () => {
    const { play, billing } = createBilling();
    play.purchase.mockResolvedValue({ responseCode: 12, purchases: [] });
    await expect(billing.purchase('account')).rejects.toMatchObject({
      reason: 'store_unavailable',
    });
  });
});

it('lists only purchases of Pro', async () => {
  const { play, billing } = createBilling();
  play.queryPurchases.mockResolvedValue([{ ...PLAY_PURCHASE, productIds: ['x'] }, PLAY_PURCHASE]);
  expect(await billing.getEntitlement()).toEqual([PURCHASE]);
});

describe('parseIsoPeriod', () => {
  it.each([
    ['P3D', 1, 3, 'day'],
    ['P1W3D', 1, 10, 'day'],
    ['P1W', 2, 2, 'week'],
    ['P1Y6M', 1, 18, 'month'],
    ['P1Y', 1, 1, 'year'],
  ])('parses %s with cycleCount %i', (duration, cycleCount, count, unit) => {
    expect(parseIsoPeriod(duration, cycleCount)).toEqual({ count, unit });
  });

  it.each(['', 'P', 'PT1H', 'P1M2D'])('throws for %j', (duration) => {
    expect(() => parseIsoPeriod(duration)).toThrow(RangeError);
  });
});
