import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tercet/domain/timeUnits';
import { encodeFakeReceipt } from '../../../dev/billing/fakeReceipt';
import { createFakeReceiptVerifier } from '../../../dev/billing/fakeReceiptVerifier';
import { syncEntitlement } from '../../../functions/src/billing/syncEntitlement';
import { reportVerdict } from '../../../functions/src/reports/reportVerdict';
import type { ServerContext } from '../../../functions/src/serverContext';
import { createShareLink } from '../../../functions/src/sharing/createShareLink';
import { revokeShareLinks } from '../../../functions/src/sharing/revokeShareLinks';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { createTestUser, type TestUser } from '../../support/createTestUser';
import { listAllDocuments } from '../../support/dumpBackend';
import { receiveCode } from '../auth/signInSteps';
import { createTestCouncil } from '../sharing/createTestCouncil';

export interface UsedAccount extends TestUser {
  councilId: string;
  receipt: string;
}

export interface StoreContext extends TestContext {
  cancelSubscription: jest.Mock;
}

/** A test context whose store accepts fake receipts and records cancellations. */
export function createStoreContext(overrides: Partial<ServerContext>): StoreContext {
  const cancelSubscription = jest.fn();
  const verifier = { ...createFakeReceiptVerifier(), cancelSubscription };
  const context = createTestContext({ getReceiptVerifier: async () => verifier, ...overrides });
  return { ...context, cancelSubscription };
}

/** An account with a document in every collection, including a revoked link and a Play subscription. */
export async function createUsedAccount(context: TestContext): Promise<UsedAccount> {
  const user = await createTestUser(context);
  const { userId, email, billingAccountId } = user;
  await receiveCode(context, email);

  const councilId = await createTestCouncil(context, userId);
  await createTestCouncil(context, userId, { status: 'failed' });
  await createShareLink(context, userId, { councilId });
  await revokeShareLinks(context, userId, {});
  await createShareLink(context, userId, { councilId });
  await reportVerdict(context, userId, { councilId, reason: 'other', comment: 'Too vague.' });

  const receipt = encodeFakeReceipt({
    transactionId: randomUUID(),
    billingAccountId,
    status: 'active',
    expiresAt: Date.now() + 30 * DAY_MS,
  });
  await syncEntitlement(context, userId, { platform: 'android', receipt });
  return { ...user, councilId, receipt };
}

/** Every document path and Auth uid, except the send limit of the IP address, which has no owner. */
export async function listRemainingRecords(context: TestContext): Promise<string[]> {
  const documents = await listAllDocuments(context);
  const { users } = await context.auth.listUsers();
  return [
    ...documents.map(({ path }) => path).filter((path) => !path.includes('/codesPerIp-')),
    ...users.map(({ uid }) => `auth/${uid}`),
  ];
}
