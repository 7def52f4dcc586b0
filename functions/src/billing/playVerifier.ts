import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { ErrorReason } from '@tercet/domain/errorReasons';
import { PRO_PRODUCT_ID } from '@tercet/domain/product';
import { CallableError } from '../callableError';
import { describeError } from '../logger';
import { mapPlaySubscription, type PlayPurchase } from './playSubscription';
import type { ReceiptVerifier } from './receiptVerifier';

export interface PlaySettings {
  /** The package name. */
  applicationId: string;
  timeoutMs: number;
  /** Defaults to the function's own service account. */
  authClient?: androidpublisher_v3.Options['auth'];
  /** Defaults to Google's API host. */
  baseUrl?: string;
}

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

// The token is opaque, but it becomes a URL path segment, which must not be empty, "." or "..".
const PURCHASE_TOKEN_PATTERN = /^[\w-][!-~]{0,4095}$/;

const REASONS_BY_HTTP_STATUS: Record<number, ErrorReason> = {
  400: 'receipt_invalid',
  404: 'receipt_invalid',
  // Google forgets a token 60 days after the subscription expires.
  410: 'subscription_inactive',
};

const NON_RENEWING_STATES: unknown[] = [
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_EXPIRED',
];

/** The original error is dropped because it holds the request URL, and so the purchase token. */
function throwRequestError(error: unknown): never {
  const httpStatus = error instanceof Object && 'status' in error ? error.status : undefined;
  if (typeof httpStatus === 'number') {
    throw new CallableError(
      REASONS_BY_HTTP_STATUS[httpStatus] ?? 'store_unavailable',
      `Google Play responded with HTTP ${httpStatus}`,
    );
  }
  const { errorName, errorCode } = describeError(error);
  throw new CallableError(
    'store_unavailable',
    `Google Play request failed with ${errorName}, code ${errorCode}`,
  );
}

export function createPlayVerifier(settings: PlaySettings): ReceiptVerifier {
  const packageName = settings.applicationId;
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: settings.authClient ?? new auth.GoogleAuth({ scopes: PUBLISHER_SCOPE }),
    rootUrl: settings.baseUrl,
    timeout: settings.timeoutMs,
    // The app and the scheduled jobs retry; retries here would multiply the timeout.
    retry: false,
    fetchImplementation: fetch,
  });

  async function fetchPurchase(token: string): Promise<PlayPurchase> {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) {
      throw new CallableError('receipt_invalid', 'receipt is not a purchase token');
    }
    const response = await purchases.subscriptionsv2
      .get({ packageName, token })
      .catch(throwRequestError);
    return response.data;
  }

  async function canRenew(token: string): Promise<boolean> {
    try {
      return !NON_RENEWING_STATES.includes((await fetchPurchase(token)).subscriptionState);
    } catch (error) {
      if (error instanceof CallableError && error.reason === 'subscription_inactive') return false;
      throw error;
    }
  }

  return {
    async readSubscription(token) {
      return mapPlaySubscription(token, await fetchPurchase(token));
    },

    async acknowledgePurchase(token) {
      await purchases.subscriptions
        .acknowledge({ packageName, subscriptionId: PRO_PRODUCT_ID, token, requestBody: {} })
        .catch(throwRequestError);
    },

    async cancelSubscription(token) {
      if (!(await canRenew(token))) return;
      // This type leaves the user able to turn renewal back on, after a Restore in a new account.
      const cancellationContext = { cancellationType: 'USER_REQUESTED_STOP_RENEWALS' };
      await purchases.subscriptionsv2
        .cancel({ packageName, token, requestBody: { cancellationContext } })
        .catch(throwRequestError);
    },
  };
}
