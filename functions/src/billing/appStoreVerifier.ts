import {
  APIError,
  APIException,
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { PRO_PRODUCT_ID } from '@tercet/domain/product';
import { CallableError } from '../callableError';
import { describeError } from '../logger';
import {
  AppStoreClient,
  type AppStoreClientSettings,
  type SignedEnvironment,
} from './appStoreClient';
import { mapAppStoreSubscription, type AppStoreState } from './appStoreSubscription';
import type { ReceiptVerifier } from './receiptVerifier';

export interface AppStoreSettings extends AppStoreClientSettings {
  appleAppId: number;
  /** Apple's root certificates as base64 DER, separated by commas. */
  rootCertificates: string;
}

interface EnvironmentApi {
  client: AppStoreClient;
  dataVerifier: SignedDataVerifier;
}

// Offline checks validate the chain as of the signing date, so a recorded receipt stays readable
// after Apple rotates its leaf certificate. Access never rests on the receipt, only on the API.
const ENABLE_ONLINE_CHECKS = false;

const UNKNOWN_TRANSACTION_ERRORS: unknown[] = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

function createEnvironmentApi(
  settings: AppStoreSettings,
  environment: SignedEnvironment,
): EnvironmentApi {
  return {
    client: new AppStoreClient(settings, environment),
    dataVerifier: new SignedDataVerifier(
      settings.rootCertificates.split(',').map((base64) => Buffer.from(base64, 'base64')),
      ENABLE_ONLINE_CHECKS,
      environment,
      settings.applicationId,
      settings.appleAppId,
    ),
  };
}

async function verifyReceipt(
  apis: EnvironmentApi[],
  receipt: string,
): Promise<{ api: EnvironmentApi; transaction: JWSTransactionDecodedPayload }> {
  for (const api of apis) {
    try {
      return { api, transaction: await api.dataVerifier.verifyAndDecodeTransaction(receipt) };
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status === VerificationStatus.INVALID_ENVIRONMENT) continue;
      throw new CallableError(
        'receipt_invalid',
        `receipt failed verification with ${VerificationStatus[error.status]}`,
      );
    }
  }
  throw new CallableError('receipt_invalid', 'receipt environment must be Production or Sandbox');
}

function requireProProduct({ productId }: JWSTransactionDecodedPayload): void {
  if (productId !== PRO_PRODUCT_ID) {
    throw new CallableError('receipt_wrong_product', `productId must be ${PRO_PRODUCT_ID}`);
  }
}

function convertApiError(error: unknown): CallableError {
  if (error instanceof APIException) {
    return new CallableError(
      UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError) ? 'receipt_invalid' : 'store_unavailable',
      `App Store responded with HTTP ${error.httpStatusCode}, errorCode ${error.apiError}`,
    );
  }
  const { errorName, errorCode } = describeError(error);
  const cause =
    error instanceof VerificationException ? VerificationStatus[error.status] : errorName;
  return new CallableError(
    'store_unavailable',
    `App Store request failed with ${cause}, code ${errorCode}`,
  );
}

async function fetchState(
  { client, dataVerifier }: EnvironmentApi,
  originalTransactionId: string,
): Promise<AppStoreState> {
  const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
  // The response lists every subscription that the customer has in this app.
  const item = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((candidate) => candidate.originalTransactionId === originalTransactionId);
  if (!item?.signedTransactionInfo || !item.signedRenewalInfo) {
    throw new CallableError('store_unavailable', 'App Store response lacks the subscription');
  }
  return {
    status: item.status,
    transaction: await dataVerifier.verifyAndDecodeTransaction(item.signedTransactionInfo),
    renewalInfo: await dataVerifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo),
  };
}

export function createAppStoreVerifier(settings: AppStoreSettings): ReceiptVerifier {
  // App Review and TestFlight buy in the sandbox, with the production build.
  const apis = [
    createEnvironmentApi(settings, Environment.PRODUCTION),
    createEnvironmentApi(settings, Environment.SANDBOX),
  ];

  return {
    async readSubscription(receipt) {
      const { api, transaction } = await verifyReceipt(apis, receipt);
      requireProProduct(transaction);
      if (!transaction.originalTransactionId) {
        throw new CallableError('receipt_invalid', 'receipt lacks originalTransactionId');
      }

      const state = await fetchState(api, transaction.originalTransactionId).catch(
        (error: unknown) => {
          throw error instanceof CallableError ? error : convertApiError(error);
        },
      );
      requireProProduct(state.transaction);
      return mapAppStoreSubscription(state);
    },
  };
}
