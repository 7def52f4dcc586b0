import { defineSecret, defineString } from 'firebase-functions/params';
import { readSetting, requiredSchema } from '../readSetting';
import type { SiteConfig } from '../siteConfig';
import type { AppStoreSettings } from './appStoreVerifier';
import type { PlaySettings } from './playVerifier';

const STORE_TIMEOUT_MS = 10_000;

const appleIssuerId = defineString('APPLE_ISSUER_ID', {
  description: 'The issuer id of the In-App Purchase key in App Store Connect',
});
const appleKeyId = defineString('APPLE_KEY_ID', {
  description: 'The id of the In-App Purchase key',
});
const appleRootCertificates = defineString('APPLE_ROOT_CERTIFICATES', {
  description: "Apple's root certificates as base64 DER, separated by commas",
});
const applePrivateKey = defineSecret('APPLE_PRIVATE_KEY');

export const BILLING_SECRETS = [applePrivateKey];

/** Call this at run time, in a function that is bound to `BILLING_SECRETS`. */
export function readAppStoreSettings({ applicationId, appleAppId }: SiteConfig): AppStoreSettings {
  return {
    applicationId,
    appleAppId,
    issuerId: readSetting(appleIssuerId, requiredSchema),
    keyId: readSetting(appleKeyId, requiredSchema),
    privateKey: readSetting(applePrivateKey, requiredSchema),
    rootCertificates: readSetting(appleRootCertificates, requiredSchema),
    productionBaseUrl: 'https://api.storekit.apple.com',
    sandboxBaseUrl: 'https://api.storekit-sandbox.apple.com',
    timeoutMs: STORE_TIMEOUT_MS,
  };
}

/** Google Play needs no key: the function's own service account signs the requests. */
export function readPlaySettings({ applicationId }: SiteConfig): PlaySettings {
  return { applicationId, timeoutMs: STORE_TIMEOUT_MS };
}
