import type { Entitlement } from '@tercet/domain/subscription';
import { DAY_MS } from '@tercet/domain/timeUnits';
import type { StoreSubscription } from './receiptVerifier';

/**
 * A subscription that is set to renew keeps its plan this long after its period ends, so that
 * neither the interval between refreshes nor a store outage downgrades a paying user. The first
 * store read that reports no renewal ends the plan at once.
 */
export const RENEWAL_LEEWAY_MS = 3 * DAY_MS;

export const FREE_ENTITLEMENT: Entitlement = { plan: 'free', planExpiresAt: null };

type AccessState = Pick<StoreSubscription, 'status' | 'currentPeriodEnd' | 'hasAccess' | 'isTrial'>;

export function deriveEntitlement(subscription: AccessState, nowMs: number): Entitlement {
  const willRenew = subscription.status === 'trialing' || subscription.status === 'active';
  const planExpiresAt = subscription.currentPeriodEnd + (willRenew ? RENEWAL_LEEWAY_MS : 0);
  if (!subscription.hasAccess || planExpiresAt <= nowMs) return FREE_ENTITLEMENT;
  return { plan: subscription.isTrial ? 'trial' : 'pro', planExpiresAt };
}

/** The subscription whose access lasts longest or, when none has access, the one that ended last. */
export function selectPrimarySubscription<Candidate extends AccessState>(
  subscriptions: Candidate[],
  nowMs: number,
): Candidate | undefined {
  function getAccessEnd(subscription: Candidate): number {
    return deriveEntitlement(subscription, nowMs).planExpiresAt ?? 0;
  }

  return [...subscriptions].sort(
    (first, second) =>
      getAccessEnd(second) - getAccessEnd(first) ||
      second.currentPeriodEnd - first.currentPeriodEnd,
  )[0];
}
