import type { StorePlatform } from '@tercet/domain/subscription';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { MailSender } from './auth/mailSender';
import type { ReceiptVerifier } from './billing/receiptVerifier';
import type { Logger } from './logger';
import type { AdvisorClient } from './models/advisorClient';
import type { SiteConfig } from './siteConfig';

/**
 * Everything that a handler needs from outside. Adapters are behind getters because secrets exist
 * only at run time, and so that a function loads only the packages that it uses.
 */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  logger: Logger;
  getCurrentTimeMs: () => number;
  getSiteConfig: () => SiteConfig;
  /** The HMAC key for sign-in codes and for the ids of sign-in records. */
  getSignInSecret: () => string;
  getMailSender: () => Promise<MailSender>;
  getAdvisorClient: () => Promise<AdvisorClient>;
  getReceiptVerifier: (platform: StorePlatform) => Promise<ReceiptVerifier>;
}
