import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { applyEmulatorEnvironment } from '../../dev/backend/emulatorEnvironment';
import type { Mail } from '../../functions/src/auth/mailSender';
import type { LogFields } from '../../functions/src/logger';
import type { ServerContext } from '../../functions/src/serverContext';

export interface LogEntry {
  level: 'info' | 'warn' | 'error';
  event: string;
  fields: LogFields;
}

export interface TestContext extends ServerContext {
  projectId: string;
  logEntries: LogEntry[];
  sentMails: Mail[];
  /** Moves `getCurrentTimeMs` forward. Timers are not affected. */
  advanceClock: (durationMs: number) => void;
  dispose: () => Promise<void>;
}

export const TEST_SITE_CONFIG = {
  publicBaseUrl: 'https://tercet.example',
  operatorName: 'Example Operator Ltd',
  operatorEmail: 'privacy@tercet.example',
  applicationId: 'app.tercet',
  appleTeamId: 'ABCDE12345',
  appleAppId: 1234567890,
  androidCertificateFingerprints: ['AA:BB:CC'],
};

/** A server context on an empty emulator project of its own, where no trigger runs. */
export function createTestContext(overrides: Partial<ServerContext> = {}): TestContext {
  applyEmulatorEnvironment();
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  const logEntries: LogEntry[] = [];
  const sentMails: Mail[] = [];
  let clockOffsetMs = 0;

  function createLogWriter(level: LogEntry['level']) {
    return (event: string, fields: LogFields) => void logEntries.push({ level, event, fields });
  }

  return {
    projectId,
    logEntries,
    sentMails,
    firestore,
    auth: getAuth(app),
    logger: {
      info: createLogWriter('info'),
      warn: createLogWriter('warn'),
      error: createLogWriter('error'),
    },
    getCurrentTimeMs: () => Date.now() + clockOffsetMs,
    getSiteConfig: () => TEST_SITE_CONFIG,
    getSignInSecret: () => 'test-sign-in-secret',
    getMailSender: async () => ({ sendMail: async (mail) => void sentMails.push(mail) }),
    getAdvisorClient: () => Promise.reject(new Error('pass getAdvisorClient to createTestContext')),
    getReceiptVerifier: () =>
      Promise.reject(new Error('pass getReceiptVerifier to createTestContext')),
    advanceClock: (durationMs) => void (clockOffsetMs += durationMs),
    dispose: async () => {
      await firestore.terminate();
      await deleteApp(app);
    },
    ...overrides,
  };
}
