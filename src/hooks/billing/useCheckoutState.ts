import { useEffect, useState } from 'react';
import { readCheckoutState } from '../../services/billing/checkout';
import type { CheckoutState } from '../../types/billing';
import { useServices } from '../common/useServices';
import { useBillingAccountId } from './useBillingAccountId';

/** Reads the state from the store on mount, and again whenever it is set to `loading`. */
export function useCheckoutState(): [CheckoutState, (state: CheckoutState) => void] {
  const { storeBilling } = useServices();
  const billingAccountId = useBillingAccountId();
  const [state, setState] = useState<CheckoutState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading' || billingAccountId === null) return undefined;
    let isCurrent = true;
    void readCheckoutState(storeBilling, billingAccountId).then((nextState) => {
      if (isCurrent) setState(nextState);
    });
    return () => {
      isCurrent = false;
    };
  }, [storeBilling, billingAccountId, state.status]);

  return [state, setState];
}
