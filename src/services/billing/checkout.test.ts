import { FakeStore } from '../../../dev/billing/FakeStore';
import { AppError } from '../../errors/AppError';
import { callFunction } from '../firebase/callFunction';
import { readCheckoutState, restorePurchases, runCheckout } from './checkout';
import { syncPurchase } from './purchaseSync';

jest.mock('../firebase/callFunction', () => ({ callFunction: jest.fn() }));

const ACCOUNT_ID = 'account';
const ENTITLEMENT = { plan: 'trial', planExpiresAt: 1 } as const;
const callServer = jest.mocked(callFunction);

function createServices() {
  callServer.mockReset().mockResolvedValue(ENTITLEMENT);
  const store = new FakeStore();
  return { store, services: { firebase: {}, storeBilling: store } };
}

describe('readCheckoutState', () => {
  it.each([
    ['this user’s paid purchase', ACCOUNT_ID, false, 'unrecorded'],
    ['this user’s pending purchase', ACCOUNT_ID, true, 'pending'],
    ['another account’s purchase', 'other', false, 'ready'],
  ])('reads %s', async (_name, accountId, isPending, expectedStatus) => {
    const { store } = createServices();
    store.addPurchase(accountId, { isPending });
    expect((await readCheckoutState(store, ACCOUNT_ID)).status).toBe(expectedStatus);
  });

  it('reports an unavailable store', async () => {
    const { store } = createServices();
    store.setState({ availability: 'unavailable' });
    expect(await readCheckoutState(store, ACCOUNT_ID)).toEqual({ status: 'store_unavailable' });
  });
});

describe('runCheckout', () => {
  it.each(['cancelled', 'declined', 'pending'] as const)(
    'does not call the server after a %s checkout',
    async (outcome) => {
      const { store, services } = createServices();
      const result = runCheckout(services, ACCOUNT_ID);
      store.completeCheckout(outcome);
      expect(await result).toEqual({ status: outcome });
      expect(callServer).not.toHaveBeenCalled();
    },
  );

  it('rejects when the server would always refuse the purchase', async () => {
    const { store, services } = createServices();
    callServer.mockRejectedValue(new AppError('receipt_other_account'));
    const result = runCheckout(services, ACCOUNT_ID);
    store.completeCheckout('approved');
    await expect(result).rejects.toMatchObject({ reason: 'receipt_other_account' });
  });
});

describe('syncPurchase', () => {
  it.each([
    ['unreachable', 0],
    ['store_unavailable', 0],
    ['receipt_other_account', 0],
    ['subscription_inactive', 1],
  ] as const)('after the error %s finishes %i purchases', async (reason, expectedCount) => {
    const { store, services } = createServices();
    callServer.mockRejectedValue(new AppError(reason));
    await expect(syncPurchase(services, store.addPurchase(ACCOUNT_ID))).rejects.toThrow(reason);
    expect(store.getState().finishedTransactionIds).toHaveLength(expectedCount);
  });

  it('succeeds when only finishing fails', async () => {
    const { store, services } = createServices();
    jest.spyOn(store, 'finishPurchase').mockRejectedValue(new AppError('store_unavailable'));
    expect(await syncPurchase(services, store.addPurchase(ACCOUNT_ID))).toEqual(ENTITLEMENT);
  });

  it('shares one request between concurrent syncs of a purchase', async () => {
    const { store, services } = createServices();
    const purchase = store.addPurchase(ACCOUNT_ID);
    await Promise.all([syncPurchase(services, purchase), syncPurchase(services, purchase)]);
    expect(callServer).toHaveBeenCalledTimes(1);
  });
});

describe('restorePurchases', () => {
  it('returns the entitlement when one of two purchases has ended', async () => {
    const { store, services } = createServices();
    store.addPurchase(ACCOUNT_ID);
    store.addPurchase(ACCOUNT_ID);
    callServer.mockRejectedValueOnce(new AppError('subscription_inactive'));
    expect(await restorePurchases(services)).toEqual(ENTITLEMENT);
  });

  it('rejects with purchase_pending when the only purchase is unpaid', async () => {
    const { store, services } = createServices();
    store.addPurchase(ACCOUNT_ID, { isPending: true });
    await expect(restorePurchases(services)).rejects.toMatchObject({ reason: 'purchase_pending' });
  });
});
