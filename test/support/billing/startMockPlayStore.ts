import { randomUUID } from 'node:crypto';
import { auth } from '@googleapis/androidpublisher';
import type { PlayPurchase } from '../../../functions/src/billing/playSubscription';
import { createPlayVerifier } from '../../../functions/src/billing/playVerifier';
import { TEST_SITE_CONFIG } from '../createTestContext';
import {
  buildDefaultFields,
  type CommonState,
  type MockStore,
  type PurchaseFields,
  type PurchaseIds,
} from './mockStore';
import { startStoreServer, type StoreRequest, type StoreResponse } from './startStoreServer';

/** `gone` is a token that expired more than 60 days ago. */
type PlayState = CommonState | 'paused' | 'pending' | 'pendingCanceled' | 'gone';

interface PlayFields extends PurchaseFields<PlayState> {
  isAcknowledged: boolean;
  linkedPurchaseToken?: string;
  /** The account of the expired subscription, for a resubscription in the Play Store. */
  expiredBillingAccountId?: string;
}

export type MockPlayStore = MockStore<PlayFields>;

const PLAY_ACCESS_TOKEN = 'test-access-token';

const SUBSCRIPTION_STATES: Record<PlayState, string> = {
  trial: 'ACTIVE',
  trialRenewalOff: 'CANCELED',
  paid: 'ACTIVE',
  renewalOff: 'CANCELED',
  gracePeriod: 'IN_GRACE_PERIOD',
  billingRetry: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
  gone: 'EXPIRED',
  paused: 'PAUSED',
  pending: 'PENDING',
  pendingCanceled: 'PENDING_PURCHASE_CANCELED',
  unknown: 'UNSPECIFIED',
};

const PATH_PATTERN =
  /^\/androidpublisher\/v3\/applications\/([^/]+)\/purchases\/(.+)\/tokens\/([^:]+)(:\w+)?$/;

function buildResource(purchase: PlayFields): PlayPurchase {
  const { state, billingAccountId, expiredBillingAccountId } = purchase;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${SUBSCRIPTION_STATES[state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: purchase.linkedPurchaseToken,
    lineItems: [
      {
        productId: purchase.productId,
        expiryTime: state === 'pending' ? undefined : new Date(purchase.expiresAt).toISOString(),
        offerPhase: state.startsWith('trial') ? { freeTrial: {} } : { basePrice: {} },
      },
    ],
    ...(billingAccountId && {
      externalAccountIdentifiers: { obfuscatedExternalAccountId: billingAccountId },
    }),
    ...(expiredBillingAccountId && {
      outOfAppPurchaseContext: {
        expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: expiredBillingAccountId },
      },
    }),
  };
}

function buildError(status: number, reason: string): StoreResponse {
  return { status, body: { error: { code: status, message: reason, errors: [{ reason }] } } };
}

export async function startMockPlayStore(): Promise<MockPlayStore> {
  const purchases = new Map<string, PlayFields & PurchaseIds>();

  function handleRequest({ method, path, bearerToken }: StoreRequest): StoreResponse {
    const [, packageName, resource, token = '', action = ''] = PATH_PATTERN.exec(path) ?? [];
    const purchase = purchases.get(token);
    if (bearerToken !== PLAY_ACCESS_TOKEN) return buildError(401, 'authError');
    if (!purchase) return buildError(400, 'invalid');
    if (purchase.applicationId !== packageName) return buildError(400, 'purchaseTokenMismatch');
    if (purchase.state === 'gone') return buildError(410, 'subscriptionNoLongerAvailable');

    switch (`${method} ${resource}${action}`) {
      case 'GET subscriptionsv2':
        return { status: 200, body: buildResource(purchase) };
      case `POST subscriptions/${purchase.productId}:acknowledge`:
        purchase.isAcknowledged = true;
        return { status: 200 };
      case 'POST subscriptionsv2:cancel':
        purchase.state = 'renewalOff';
        return { status: 200 };
      default:
        return buildError(404, 'notFound');
    }
  }

  const server = await startStoreServer(handleRequest);
  // A fixed token without an expiry, so the client never contacts a token or metadata server.
  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: PLAY_ACCESS_TOKEN });

  return {
    platform: 'android',
    server,
    createVerifier: (overrides) =>
      createPlayVerifier({
        applicationId: TEST_SITE_CONFIG.applicationId,
        timeoutMs: 30_000,
        authClient,
        baseUrl: server.baseUrl,
        ...overrides,
      }),
    addPurchase(fields) {
      const token = `token.AO-J1O_${randomUUID()}`;
      const purchase = {
        ...buildDefaultFields(),
        isAcknowledged: true,
        externalCustomerId: token,
        receipt: token,
        ...fields,
      };
      purchases.set(token, purchase);
      return purchase;
    },
  };
}
