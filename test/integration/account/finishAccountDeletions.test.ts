import {
  deleteAccount,
  finishAccountDeletions,
} from '../../../functions/src/account/deleteAccount';
import { exportUserData } from '../../../functions/src/account/exportUserData';
import { consumeSignInCode } from '../../../functions/src/auth/consumeSignInCode';
import { dumpBackend } from '../../support/dumpBackend';
import { interceptCommit } from '../../support/interceptCommit';
import { receiveCode, signIn } from '../auth/signInSteps';
import {
  createStoreContext,
  createUsedAccount,
  listRemainingRecords,
  type StoreContext,
  type UsedAccount,
} from './createUsedAccount';

let context: StoreContext;
let account: UsedAccount;

beforeEach(async () => {
  // The real clock, because deletion compares it with the update times of sign-in records.
  context = createStoreContext({
    getCurrentTimeMs: Date.now,
  });
  account = await createUsedAccount(context);
});
afterEach(() => context.dispose());

function failOperation(): Promise<never> {
  return Promise.reject(new Error('service unavailable'));
}

function failAuthDeletion(): void {
  jest.spyOn(context.auth, 'deleteUser').mockImplementationOnce(failOperation);
}

it('changes nothing when no deletion is pending', async () => {
  const dumpBefore = await dumpBackend(context);

  await finishAccountDeletions(context);

  expect(await dumpBackend(context)).toBe(dumpBefore);
});

it('has nothing to finish when the first write of deleteAccount failed', async () => {
  const dumpBefore = await dumpBackend(context);
  interceptCommit(failOperation);

  await expect(deleteAccount(context, account.userId)).rejects.toThrow('service unavailable');

  expect(await dumpBackend(context)).toBe(dumpBefore);
});

it.each([
  ['the Auth user', 'auth/', failAuthDeletion],
  ['the links', 'shareLinks/', () => interceptCommit(failOperation, 1)],
  ['the councils', 'councils/', () => interceptCommit(failOperation, 2)],
  ['the reports', 'reports/', () => interceptCommit(failOperation, 3)],
  ['the report limit', 'rateLimits/reports-', () => interceptCommit(failOperation, 4)],
  ['the sign-in records', 'signInCodes/', () => interceptCommit(failOperation, 5)],
  [
    'the subscription',
    'purchases/',
    () => context.cancelSubscription.mockImplementationOnce(failOperation),
  ],
  ['the marker', 'accountDeletions/', () => interceptCommit(failOperation, 6)],
])('finishes a deletion that was interrupted at %s', async (_, remainingPrefix, injectFault) => {
  injectFault();
  await deleteAccount(context, account.userId);
  expect(await listRemainingRecords(context)).toContainEqual(
    expect.stringContaining(remainingPrefix),
  );

  await finishAccountDeletions(context);

  expect(await listRemainingRecords(context)).toEqual([]);
});

it('keeps the account of a user who signed in again during the interruption', async () => {
  await context.firestore.doc('config/flags').set({ codeResendIntervalSeconds: 0 });
  failAuthDeletion();
  await deleteAccount(context, account.userId);
  const newUserId = await signIn(context, account.email);

  await finishAccountDeletions(context);

  expect(await dumpBackend(context)).not.toContain(account.userId);
  expect((await exportUserData(context, newUserId, {})).profile.email).toBe(account.email);
  expect((await context.auth.getUserByEmail(account.email)).uid).toBe(newUserId);
});

describe('after a failed store cancellation', () => {
  beforeEach(async () => {
    context.cancelSubscription.mockImplementation(async (receipt) => {
      if (receipt === account.receipt) await failOperation();
    });
    await deleteAccount(context, account.userId);
  });

  it('only the marker and the billing records remain', async () => {
    const collectionIds = (await listRemainingRecords(context)).map((path) => path.split('/')[0]);

    expect(collectionIds).toEqual(['accountDeletions', 'purchases', 'subscriptions']);
  });

  it('the address is already gone', async () => {
    expect(await dumpBackend(context)).not.toContain(account.email);
  });

  it('the operator gets an error entry', () => {
    expect(context.logEntries.at(-1)).toMatchObject({
      level: 'error',
      event: 'account_deletion_failed',
      fields: { userId: account.userId },
    });
  });

  it('each run of the job tries the cancellation again', async () => {
    await finishAccountDeletions(context);
    await finishAccountDeletions(context);

    expect(context.cancelSubscription).toHaveBeenCalledTimes(3);
  });

  it('the job still finishes the deletion of another account', async () => {
    const otherAccount = await createUsedAccount(context);
    failAuthDeletion();
    await deleteAccount(context, otherAccount.userId);

    await finishAccountDeletions(context);

    expect(await dumpBackend(context)).not.toContain(otherAccount.userId);
  });

  it('the job keeps a code that the address requested after the deletion', async () => {
    const code = await receiveCode(context, account.email);

    await finishAccountDeletions(context);

    await expect(
      consumeSignInCode(context, { email: account.email, code }),
    ).resolves.toBeUndefined();
  });
});
