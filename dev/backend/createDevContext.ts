import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { cacheResult } from '../../functions/src/cacheResult';
import { cloudLogger } from '../../functions/src/cloudLogger';
import type { AdvisorClient } from '../../functions/src/models/advisorClient';
import type { ModelSettings } from '../../functions/src/models/createModelClient';
import type { ServerContext } from '../../functions/src/serverContext';
import { FakeAdvisorClient, type FakeScript } from '../../test/FakeAdvisorClient';
import { createFakeReceiptVerifier } from '../billing/fakeReceiptVerifier';
import { DEV_APPLICATION_ID, getFunctionUrl, LOOPBACK_HOST, PORTS } from './emulatorSettings';
import { readFakeScript } from './scratchFiles';

export interface DevSettings {
  /** The address at which the phone or the browser reaches this machine. */
  host: string;
  /** Null selects the fake advisors. */
  modelSettings: ModelSettings | null;
}

/** Slow enough to watch the advisors work. */
const DEFAULT_SCRIPT: FakeScript = {
  screening: { delayMs: 500 },
  instinct: { delayMs: 700 },
  gpt: { delayMs: 3500 },
  claude: { delayMs: 5000 },
  gemini: { delayMs: 6500 },
  synthesis: { delayMs: 2500 },
};

async function createAdvisorClient(modelSettings: ModelSettings | null): Promise<AdvisorClient> {
  if (!modelSettings)
    return new FakeAdvisorClient((question) => readFakeScript(question) ?? DEFAULT_SCRIPT);
  const { createModelClient } = await import('../../functions/src/models/createModelClient');
  return createModelClient(modelSettings);
}

export function createDevContext(app: App, { host, modelSettings }: DevSettings): ServerContext {
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    logger: cloudLogger,
    getCurrentTimeMs: Date.now,
    getSiteConfig: () => ({
      publicBaseUrl: getFunctionUrl(host, 'servePublicPage'),
      operatorName: 'Tercet development build',
      operatorEmail: 'operator@tercet.example',
      applicationId: DEV_APPLICATION_ID,
      appleTeamId: 'DEVTEAM000',
      appleAppId: 1,
      androidCertificateFingerprints: [],
    }),
    getSignInSecret: () => 'development-sign-in-secret',
    getMailSender: cacheResult(async () => {
      const { createSmtpMailSender } = await import('../../functions/src/auth/smtpMailSender');
      return createSmtpMailSender({
        host: LOOPBACK_HOST,
        port: PORTS.smtp,
        from: 'sign-in@tercet.example',
        requireTls: false,
      });
    }),
    getAdvisorClient: cacheResult(() => createAdvisorClient(modelSettings)),
    getReceiptVerifier: () => Promise.resolve(createFakeReceiptVerifier()),
  };
}
