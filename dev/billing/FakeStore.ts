import { addPeriod } from '@tercet/domain/period';
import { Platform } from 'react-native';
import { AppError } from '../../src/errors/AppError';
import type {
  PurchaseResult,
  StoreBilling,
  StorePurchase,
} from '../../src/services/billing/storeBilling';
import type { Offer } from '../../src/types/billing';
import { encodeFakeReceipt } from './fakeReceipt';

export type CheckoutOutcome = 'approved' | 'declined' | 'pending' | 'cancelled';

export interface FakeStoreState {
  /** An `unresponsive` store leaves `getOffer` waiting until this changes. */
  availability: 'available' | 'unavailable' | 'unresponsive';
  isTrialUsed: boolean;
  purchases: StorePurchase[];
  finishedTransactionIds: string[];
  /** The open checkout, which `FakeCheckoutSheet` shows. */
  checkout: { billingAccountId: string; resolve: (result: PurchaseResult) => void } | null;
}

const OFFER: Offer = {
  displayPrice: '$9.99',
  billingPeriod: { count: 1, unit: 'month' },
  trialPeriod: { count: 1, unit: 'week' },
};

/** One store account, in memory. It never renews a subscription. */
export class FakeStore implements StoreBilling {
  readonly platform = Platform.OS === 'android' ? 'android' : 'ios';
  private readonly stateListeners = new Set<() => void>();
  private readonly purchaseListeners = new Set<() => void>();
  private state: FakeStoreState = {
    availability: 'available',
    isTrialUsed: false,
    purchases: [],
    finishedTransactionIds: [],
    checkout: null,
  };

  async getOffer(): Promise<Offer> {
    while (this.state.availability === 'unresponsive') await this.waitForStateChange();
    this.requireAvailability();
    return this.buildOffer();
  }

  async purchase(billingAccountId: string): Promise<PurchaseResult> {
    this.requireAvailability();
    if (this.state.purchases.length > 0) return { status: 'already_owned' };
    return new Promise((resolve) => this.setState({ checkout: { billingAccountId, resolve } }));
  }

  async getEntitlement(): Promise<StorePurchase[]> {
    this.requireAvailability();
    return this.state.purchases;
  }

  restore(): Promise<StorePurchase[]> {
    return this.getEntitlement();
  }

  async finishPurchase({ transactionId }: StorePurchase): Promise<void> {
    const transactionIds = new Set([...this.state.finishedTransactionIds, transactionId]);
    this.setState({ finishedTransactionIds: [...transactionIds] });
  }

  watchPurchases(onChange: () => void): () => void {
    this.purchaseListeners.add(onChange);
    return () => this.purchaseListeners.delete(onChange);
  }

  readonly getState = (): FakeStoreState => this.state;

  readonly watchState = (onChange: () => void): (() => void) => {
    this.stateListeners.add(onChange);
    return () => this.stateListeners.delete(onChange);
  };

  setState(changes: Partial<FakeStoreState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of [...this.stateListeners]) listener();
  }

  buildOffer(): Offer {
    return this.state.isTrialUsed ? { ...OFFER, trialPeriod: null } : OFFER;
  }

  /** Adds a purchase without a checkout, as if it had been made earlier or on another device. */
  addPurchase(billingAccountId: string, { isPending = false } = {}): StorePurchase {
    const { trialPeriod, billingPeriod } = this.buildOffer();
    const transactionId = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
    const receipt = encodeFakeReceipt({
      transactionId,
      billingAccountId,
      status: trialPeriod ? 'trialing' : 'active',
      expiresAt: addPeriod(Date.now(), trialPeriod ?? billingPeriod),
    });
    const purchase = { transactionId, receipt, billingAccountId, isPending };
    this.setState({ purchases: [...this.state.purchases, purchase], isTrialUsed: true });
    return purchase;
  }

  completeCheckout(outcome: CheckoutOutcome): void {
    const { checkout } = this.state;
    if (!checkout) return;
    this.setState({ checkout: null });
    if (outcome === 'approved') {
      const purchase = this.addPurchase(checkout.billingAccountId);
      checkout.resolve({ status: 'purchased', purchase });
      return;
    }
    if (outcome === 'pending') this.addPurchase(checkout.billingAccountId, { isPending: true });
    checkout.resolve({ status: outcome });
  }

  approvePendingPurchases(): void {
    const purchases = this.state.purchases.map((purchase) => ({ ...purchase, isPending: false }));
    this.setState({ purchases });
    for (const listener of this.purchaseListeners) listener();
  }

  private requireAvailability(): void {
    if (this.state.availability === 'unavailable') throw new AppError('store_unavailable');
  }

  private waitForStateChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.watchState(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}
