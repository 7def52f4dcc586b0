import fc from 'fast-check';
import { deriveEntitlement, RENEWAL_LEEWAY_MS, selectPrimarySubscription } from './entitlement';

const NOW_MS = Date.UTC(2027, 0, 10);
const PAID = { status: 'active', hasAccess: true, isTrial: false } as const;

const subscriptionArbitrary = fc.record({
  status: fc.constantFrom('trialing', 'active', 'past_due', 'canceled'),
  currentPeriodEnd: fc.integer({
    min: NOW_MS - 2 * RENEWAL_LEEWAY_MS,
    max: NOW_MS + 2 * RENEWAL_LEEWAY_MS,
  }),
  hasAccess: fc.boolean(),
  isTrial: fc.boolean(),
});

describe('deriveEntitlement', () => {
  it.each([
    [RENEWAL_LEEWAY_MS - 1, 'pro'],
    [RENEWAL_LEEWAY_MS, 'free'],
  ])('gives a renewing subscription %i ms after its period the plan %s', (elapsedMs, plan) => {
    const subscription = { ...PAID, currentPeriodEnd: NOW_MS - elapsedMs };

    expect(deriveEntitlement(subscription, NOW_MS).plan).toBe(plan);
  });
});

describe('selectPrimarySubscription', () => {
  it('selects a subscription whose access lasts at least as long as any other', () => {
    fc.assert(
      fc.property(fc.array(subscriptionArbitrary, { minLength: 1 }), (subscriptions) => {
        const accessEnds = subscriptions.map(
          (subscription) => deriveEntitlement(subscription, NOW_MS).planExpiresAt ?? 0,
        );

        const primary = selectPrimarySubscription(subscriptions, NOW_MS);

        const primaryIndex = subscriptions.findIndex((subscription) => subscription === primary);
        expect(accessEnds[primaryIndex]).toBe(Math.max(...accessEnds));
      }),
    );
  });

  it('selects the subscription that ended last when none has access', () => {
    const earlier = { ...PAID, hasAccess: false, currentPeriodEnd: NOW_MS - 2 };
    const later = { ...earlier, currentPeriodEnd: NOW_MS - 1 };

    expect(selectPrimarySubscription([earlier, later], NOW_MS)).toBe(later);
  });
});
