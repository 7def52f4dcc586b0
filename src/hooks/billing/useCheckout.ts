import type { Plan } from '@tercet/domain/user';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppError } from '../../errors/AppError';
import { showToast } from '../../errors/toasts';
import { isFinalRefusal, restorePurchases, runCheckout } from '../../services/billing/checkout';
import { readBoundPurchases, syncPurchases } from '../../services/billing/purchaseSync';
import { playHaptic } from '../../services/device/haptics';
import type { Checkout } from '../../types/billing';
import { describeActivation, REFUSAL_MESSAGES } from '../../wording/paywallWording';
import { useServerAction } from '../common/useServerAction';
import { useServices } from '../common/useServices';
import { usePlan } from '../session/usePlan';
import { useBillingAccountId } from './useBillingAccountId';
import { useCheckoutState } from './useCheckoutState';

type ActionName = NonNullable<Checkout['activeAction']>;

/** Sells and restores Pro. Calls `onActivated` once, when the server has granted it. */
export function useCheckout(onActivated: () => void): Checkout {
  const services = useServices();
  const billingAccountId = useBillingAccountId();
  const [state, setState] = useCheckoutState();
  const [lastAction, setLastAction] = useState<ActionName | null>(null);
  const [grantedPlan, setGrantedPlan] = useState<Plan>('free');
  const reload = (): void => setState({ status: 'loading' });

  async function purchasePro(accountId: string): Promise<void> {
    const result = await runCheckout(services, accountId);
    switch (result.status) {
      case 'recorded':
        return setGrantedPlan(result.entitlement.plan);
      case 'pending':
      case 'unrecorded':
        return setState({ status: result.status });
      default:
        showToast(
          result.status === 'cancelled' ? 'info' : 'error',
          REFUSAL_MESSAGES[result.status],
        );
    }
  }

  async function restorePro(): Promise<void> {
    const entitlement = await restorePurchases(services);
    if (entitlement) setGrantedPlan(entitlement.plan);
    else showToast('info', 'No subscription was found for this store account.');
  }

  async function retrySync(accountId: string): Promise<void> {
    const purchases = await readBoundPurchases(services.storeBilling, accountId);
    try {
      const entitlement = await syncPurchases(services, purchases);
      if (entitlement) setGrantedPlan(entitlement.plan);
      else reload();
    } catch (error) {
      if (isFinalRefusal(error)) {
        setState({ status: 'ready', offer: await services.storeBilling.getOffer() });
      }
      throw error;
    }
  }

  const action = useServerAction(async (name: ActionName) => {
    if (billingAccountId === null) throw new AppError('unreachable');
    setLastAction(name);
    await { subscribe: purchasePro, restore: restorePro, retrySync }[name](billingAccountId);
  });

  // The plan also changes without an action here, when a pending or unrecorded purchase completes.
  const plan = usePlan()?.plan ?? 'free';
  const [initialPlan] = useState(plan);
  const activePlan = grantedPlan === 'free' && initialPlan === 'free' ? plan : grantedPlan;
  const isActivated = activePlan !== 'free';
  const reportActivation = useEffectEvent(() => {
    playHaptic('success');
    const isRestored = lastAction === 'restore' && state.status !== 'pending';
    showToast('success', isRestored ? 'Tercet Pro is restored.' : describeActivation(activePlan));
    onActivated();
  });
  useEffect(() => {
    if (isActivated) reportActivation();
  }, [isActivated]);

  return {
    state,
    platform: services.storeBilling.platform,
    activeAction: action.isPending ? lastAction : null,
    subscribe: () => action.run('subscribe'),
    restore: () => action.run('restore'),
    retrySync: () => action.run('retrySync'),
    reload,
  };
}
