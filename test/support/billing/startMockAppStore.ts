import {
  APIError,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import {
  createAppStoreVerifier,
  type AppStoreSettings,
} from '../../../functions/src/billing/appStoreVerifier';
import { TEST_SITE_CONFIG } from '../createTestContext';
import { createSigningChain, generateKeyPair } from './createSigningChain';
import {
  buildDefaultFields,
  DAY_MS,
  type CommonState,
  type MockStore,
  type PurchaseFields,
  type PurchaseIds,
} from './mockStore';
import { startStoreServer, type StoreRequest, type StoreResponse } from './startStoreServer';

interface AppStoreFields extends PurchaseFields {
  environment: string;
}

type AppStorePurchase = AppStoreFields & Pick<PurchaseIds, 'externalCustomerId'>;

export interface MockAppStore extends MockStore<AppStoreFields> {
  settings: AppStoreSettings;
}

const STATUS_CODES: Record<CommonState, number> = {
  trial: 1,
  trialRenewalOff: 1,
  paid: 1,
  renewalOff: 1,
  expired: 2,
  billingRetry: 3,
  gracePeriod: 4,
  refunded: 5,
  unknown: 99,
};
const RENEWING_STATES: CommonState[] = ['trial', 'paid', 'billingRetry', 'gracePeriod'];

const signingChain = createSigningChain();

export function buildTransaction(purchase: AppStorePurchase): JWSTransactionDecodedPayload {
  const { state, expiresAt } = purchase;
  return {
    originalTransactionId: purchase.externalCustomerId,
    transactionId: `${purchase.externalCustomerId}1`,
    bundleId: purchase.applicationId,
    productId: purchase.productId,
    type: 'Auto-Renewable Subscription',
    environment: purchase.environment,
    appAccountToken: purchase.billingAccountId,
    signedDate: Date.now(),
    expiresDate: expiresAt,
    ...(state.startsWith('trial') && { offerType: 1, offerDiscountType: 'FREE_TRIAL' }),
    ...(state === 'gracePeriod' && { expiresDate: Date.now() - DAY_MS }),
    ...(state === 'refunded' && { revocationDate: expiresAt, expiresDate: expiresAt + 9 * DAY_MS }),
  };
}

function buildStatusItem(purchase: AppStorePurchase): LastTransactionsItem {
  const { state, environment, externalCustomerId: originalTransactionId } = purchase;
  return {
    originalTransactionId,
    status: STATUS_CODES[state],
    signedTransactionInfo: signingChain.signPayload(buildTransaction(purchase)),
    signedRenewalInfo: signingChain.signPayload({
      originalTransactionId,
      environment,
      signedDate: Date.now(),
      autoRenewStatus: RENEWING_STATES.includes(state) ? 1 : 0,
      ...(state === 'gracePeriod' && { gracePeriodExpiresDate: purchase.expiresAt }),
    }),
  };
}

export async function startMockAppStore(): Promise<MockAppStore> {
  const purchases: AppStorePurchase[] = [];

  // All purchases belong to one customer, so a response lists every one in that environment.
  function handleRequest({ path }: StoreRequest): StoreResponse {
    const [, environment, id] = /^\/(\w+)\/inApps\/v1\/subscriptions\/(\d+)$/.exec(path) ?? [];
    const candidates = purchases.filter((purchase) => purchase.environment === environment);
    if (!candidates.some((purchase) => purchase.externalCustomerId === id)) {
      return { status: 404, body: { errorCode: APIError.TRANSACTION_ID_NOT_FOUND } };
    }
    const data = [{ lastTransactions: candidates.map(buildStatusItem) }];
    return { status: 200, body: { environment, data } };
  }

  const server = await startStoreServer(handleRequest);
  const settings: AppStoreSettings = {
    applicationId: TEST_SITE_CONFIG.applicationId,
    appleAppId: TEST_SITE_CONFIG.appleAppId,
    issuerId: 'test-issuer-id',
    keyId: 'TESTKEYID',
    privateKey: generateKeyPair().privateKey,
    rootCertificates: signingChain.rootCertificate,
    productionBaseUrl: `${server.baseUrl}/Production`,
    sandboxBaseUrl: `${server.baseUrl}/Sandbox`,
    timeoutMs: 30_000,
  };

  return {
    platform: 'ios',
    server,
    settings,
    createVerifier: (overrides) => createAppStoreVerifier({ ...settings, ...overrides }),
    addPurchase(fields) {
      const purchase = {
        ...buildDefaultFields(),
        environment: 'Production',
        externalCustomerId: String(2_000_000_000 + purchases.length),
        ...fields,
      };
      purchases.push(purchase);
      const receipt = signingChain.signPayload(buildTransaction(purchase));
      return Object.assign(purchase, { receipt });
    },
  };
}
