import type { Subscription } from '@tercet/domain/subscription';
import type { Plan } from '@tercet/domain/user';
import { formatShortDate } from './dates';
import { formatQuantity } from './numbers';

const PLAN_NAMES: Record<Plan, string> = { free: 'Free plan', trial: 'Free trial', pro: 'Pro' };

interface PlanFacts {
  plan: Plan;
  remainingFreeCount: number;
  subscription: Pick<Subscription, 'status' | 'currentPeriodEnd'> | null;
}

/** "Free trial · renews Jan 17", "Free plan · 2 questions left" */
export function describePlan(
  { plan, remainingFreeCount, subscription }: PlanFacts,
  nowMs: number,
): string {
  const name = PLAN_NAMES[plan];
  if (plan === 'free') return `${name} · ${formatQuantity(remainingFreeCount, 'question')} left`;
  // A period end in the past means that the server has not read the renewal yet.
  if (subscription === null || subscription.currentPeriodEnd <= nowMs) return name;

  const willRenew = subscription.status === 'trialing' || subscription.status === 'active';
  const date = formatShortDate(subscription.currentPeriodEnd, nowMs);
  return `${name} · ${willRenew ? 'renews' : 'ends'} ${date}`;
}
