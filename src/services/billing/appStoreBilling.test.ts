import { PRO_PRODUCT_ID } from '@tercet/domain/product';
import type { StoreKitProduct } from '../../../modules/store-billing/src/storeKitModule';
import { createAppStoreBilling } from './appStoreBilling';

const ACCOUNT_ID = '3f1c1d0e-7a52-4c0b-9d55-0b7f5a1e2c44';
const FREE_TRIAL = { isFreeTrial: true, period: { count: 1, unit: 'week' }, periodCount: 2 };
const PRODUCT: StoreKitProduct = {
  displayPrice: '$9.99',
  period: { count: 1, unit: 'month' },
  isEligibleForIntroOffer: true,
  introductoryOffer: FREE_TRIAL,
};
const TRANSACTION = {
  id: '2000001',
  productId: PRO_PRODUCT_ID,
  jwsRepresentation: 'header.payload.signature',
  appAccountToken: ACCOUNT_ID.toUpperCase(),
};
const PURCHASE = {
  transactionId: '2000001',
  receipt: 'header.payload.signature',
  billingAccountId: ACCOUNT_ID,
  isPending: false,
};

function createBilling() {
  const storeKit = {
    getProduct: jest.fn().mockResolvedValue(PRODUCT),
    purchase: jest.fn().mockResolvedValue({ status: 'purchased', transaction: TRANSACTION }),
    getTransactions: jest.fn().mockResolvedValue([TRANSACTION]),
    syncTransactions: jest.fn().mockResolvedValue(undefined),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  return { storeKit, billing: createAppStoreBilling(storeKit) };
}

it('offers the whole free trial to an eligible user', async () => {
  expect(await createBilling().billing.getOffer()).toEqual({
    displayPrice: '$9.99',
    billingPeriod: { count: 1, unit: 'month' },
    trialPeriod: { count: 2, unit: 'week' },
  });
});

it.each([
  ['the user is not eligible', { isEligibleForIntroOffer: false }],
  ['the product has no introductory offer', { introductoryOffer: undefined }],
  ['the introductory offer is paid', { introductoryOffer: { ...FREE_TRIAL, isFreeTrial: false } }],
])('offers no trial when %s', async (_name, productFields) => {
  const { storeKit, billing } = createBilling();
  storeKit.getProduct.mockResolvedValue({ ...PRODUCT, ...productFields });
  expect((await billing.getOffer()).trialPeriod).toBeNull();
});

it('reports a StoreKit failure as store_unavailable', async () => {
  const { storeKit, billing } = createBilling();
  storeKit.getProduct.mockRejectedValue(new Error('network error'));
  await expect(billing.getOffer()).rejects.toMatchObject({ reason: 'store_unavailable' });
});

it('binds a purchase to the account, and returns its token in lower case', async () => {
  const { storeKit, billing } = createBilling();
  expect(await billing.purchase(ACCOUNT_ID)).toEqual({ status: 'purchased', purchase: PURCHASE });
  expect(storeKit.purchase).toHaveBeenCalledWith(PRO_PRODUCT_ID, ACCOUNT_ID);
});

it('finishes a transaction only on finishPurchase', async () => {
  const { storeKit, billing } = createBilling();
  await billing.purchase(ACCOUNT_ID);
  await billing.restore();
  await billing.finishPurchase(PURCHASE);
  expect(storeKit.finishTransaction.mock.calls).toEqual([['2000001']]);
});

it('lists each Pro transaction once, and no other product', async () => {
  const { storeKit, billing } = createBilling();
  const otherTransaction = { ...TRANSACTION, id: '2000002', productId: 'other' };
  storeKit.getTransactions.mockResolvedValue([TRANSACTION, otherTransaction, TRANSACTION]);
  expect(await billing.getEntitlement()).toEqual([PURCHASE]);
});

it.each([
  ['getEntitlement', 0],
  ['restore', 1],
] as const)('%s calls AppStore.sync %i times', async (method, expectedCallCount) => {
  const { storeKit, billing } = createBilling();
  await billing[method]();
  expect(storeKit.syncTransactions).toHaveBeenCalledTimes(expectedCallCount);
});
