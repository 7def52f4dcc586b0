import { describePlan } from './planWording';

const NOW_MS = new Date(2027, 0, 10, 12).getTime();
const PERIOD_END_MS = new Date(2027, 0, 17, 12).getTime();

it.each([
  ['trial', 'trialing', 'Free trial · renews Jan 17'],
  ['trial', 'canceled', 'Free trial · ends Jan 17'],
  ['pro', 'active', 'Pro · renews Jan 17'],
  ['pro', 'past_due', 'Pro · ends Jan 17'],
  ['free', 'canceled', 'Free plan · 1 question left'],
] as const)('describes plan %s with status %s', (plan, status, expectedText) => {
  const subscription = { status, currentPeriodEnd: PERIOD_END_MS };
  expect(describePlan({ plan, remainingFreeCount: 1, subscription }, NOW_MS)).toBe(expectedText);
});

it('leaves out a renewal date that has passed', () => {
  const subscription = { status: 'active', currentPeriodEnd: NOW_MS - 1 } as const;
  expect(describePlan({ plan: 'pro', remainingFreeCount: 0, subscription }, NOW_MS)).toBe('Pro');
});
