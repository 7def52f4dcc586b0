import { requestSchemas } from '@tercet/domain/callables';
import { userSchema } from '@tercet/domain/user';
import { verifyCode } from '../../../functions/src/auth/verifyCode';
import { declarePublicCallable } from '../../../functions/src/declareCallable';
import { getUserRef } from '../../../functions/src/documentRefs';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { createTestUser } from '../../support/createTestUser';
import { runCallable } from '../../support/runCallable';
import { decodeUserId, EMAIL, getWrongCode, receiveCode, signIn } from './signInSteps';

let context: TestContext;
beforeEach(() => void (context = createTestContext()));
afterEach(() => context.dispose());

function callVerifyCode(email: string, code: string): Promise<{ customToken: string }> {
  const callable = declarePublicCallable(context, requestSchemas.verifyCode, verifyCode);
  return runCallable(callable, { email, code });
}

it('creates an Auth user with a verified address at the first sign-in', async () => {
  const userId = await signIn(context);

  expect(await context.auth.getUser(userId)).toMatchObject({ email: EMAIL, emailVerified: true });
});

it('creates users/{uid} on the free plan without consent at the first sign-in', async () => {
  const userId = await signIn(context);

  const user = userSchema.parse((await getUserRef(context.firestore, userId).get()).data());
  expect(user).toMatchObject({
    id: userId,
    email: EMAIL,
    plan: 'free',
    freeUsedThisMonth: 0,
    aiConsentAt: null,
  });
});

it('signs in to an existing account without resetting it', async () => {
  const { userId } = await createTestUser(context, { email: EMAIL, freeUsedThisMonth: 2 });

  expect(await signIn(context)).toBe(userId);
  expect((await getUserRef(context.firestore, userId).get()).get('freeUsedThisMonth')).toBe(2);
});

it('treats an address with capitals and spaces as the same account', async () => {
  const { userId } = await createTestUser(context, { email: EMAIL });
  const code = await receiveCode(context);

  const { customToken } = await callVerifyCode('Sam@Example.com ', code);

  expect(decodeUserId(customToken)).toBe(userId);
});

it.each(['s.am@example.com', 'sam+work@example.com'])(
  'treats %s as another account',
  async (email) => {
    const { userId } = await createTestUser(context, { email: EMAIL });

    expect(await signIn(context, email)).not.toBe(userId);
  },
);

it('accepts a pasted code with a space and a hyphen', async () => {
  const code = await receiveCode(context);

  const response = await callVerifyCode(EMAIL, ` ${code.slice(0, 3)}-${code.slice(3)}`);

  expect(response).toEqual({ customToken: expect.any(String) });
});

it('uses no attempt for an incomplete code', async () => {
  const code = await receiveCode(context);
  await expect(callVerifyCode(EMAIL, '123')).rejects.toMatchObject({ reason: 'incomplete_code' });

  await expect(callVerifyCode(EMAIL, getWrongCode(code))).rejects.toMatchObject({
    details: { remainingAttempts: 4 },
  });
});

it('creates no account for a wrong code', async () => {
  const code = await receiveCode(context);

  await expect(callVerifyCode(EMAIL, getWrongCode(code))).rejects.toThrow();

  expect((await context.auth.listUsers()).users).toEqual([]);
});

it('replaces an Auth user that has no users/{uid} document', async () => {
  const { uid: orphanUserId } = await context.auth.createUser({ email: EMAIL });

  const userId = await signIn(context);

  expect(userId).not.toBe(orphanUserId);
  expect((await context.auth.listUsers()).users).toMatchObject([{ uid: userId }]);
});

it('logs the uid and not the address', async () => {
  const userId = await signIn(context);

  expect(context.logEntries).toContainEqual({
    level: 'info',
    event: 'signed_in',
    fields: { userId },
  });
  expect(JSON.stringify(context.logEntries)).not.toContain(EMAIL);
});
