import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { BILLING_SECRETS, readAppStoreSettings, readPlaySettings } from './billing/billingSettings';
import { cacheResult } from './cacheResult';
import { cloudLogger } from './cloudLogger';
import { createFunctions } from './createFunctions';
import {
  MODEL_SECRETS,
  readProviderSettings,
  readSignInSecret,
  readSiteConfig,
  readSmtpSettings,
  SIGN_IN_SECRETS,
} from './settings';

const app = initializeApp();

// The adapters are imported on first use: together they add over a second to a cold start.
const getMailSender = cacheResult(async () => {
  const { createSmtpMailSender } = await import('./auth/smtpMailSender');
  return createSmtpMailSender(readSmtpSettings());
});

const getAdvisorClient = cacheResult(async () => {
  const { createModelClient } = await import('./models/createModelClient');
  return createModelClient(readProviderSettings());
});

const getAppStoreVerifier = cacheResult(async () => {
  const { createAppStoreVerifier } = await import('./billing/appStoreVerifier');
  return createAppStoreVerifier(readAppStoreSettings(readSiteConfig()));
});

const getPlayVerifier = cacheResult(async () => {
  const { createPlayVerifier } = await import('./billing/playVerifier');
  return createPlayVerifier(readPlaySettings(readSiteConfig()));
});

export = createFunctions({
  context: {
    firestore: getFirestore(app),
    auth: getAuth(app),
    logger: cloudLogger,
    getCurrentTimeMs: Date.now,
    getSiteConfig: readSiteConfig,
    getSignInSecret: readSignInSecret,
    getMailSender,
    getAdvisorClient,
    getReceiptVerifier: (platform) =>
      platform === 'ios' ? getAppStoreVerifier() : getPlayVerifier(),
  },
  secrets: { signIn: SIGN_IN_SECRETS, models: MODEL_SECRETS, billing: BILLING_SECRETS },
  // Cloud Functions gives an instance CPU time only until the trigger's promise settles.
  superviseRun: (startRun) => startRun(),
});
