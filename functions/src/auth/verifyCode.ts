import type { CallableResponses, ParsedRequest } from '@tercet/domain/callables';
import { getUserRef } from '../documentRefs';
import type { ServerContext } from '../serverContext';
import { deleteAuthUser, findUserId } from './authUsers';
import { consumeSignInCode } from './consumeSignInCode';
import { buildNewUser } from './newUser';

async function findOrCreateAccount(context: ServerContext, email: string): Promise<string> {
  const { auth, firestore } = context;
  const existingUserId = await findUserId(auth, email);
  if (existingUserId !== null) {
    const userSnapshot = await getUserRef(firestore, existingUserId).get();
    if (userSnapshot.exists) return existingUserId;
    // An interrupted deletion or sign-up left this Auth user. Reusing its uid would give the deleted
    // account's data and ID tokens to the new account.
    await deleteAuthUser(auth, existingUserId);
  }

  const { uid: userId } = await auth.createUser({ email, emailVerified: true });
  const user = buildNewUser(userId, email, context.getCurrentTimeMs());
  await getUserRef(firestore, userId).create(user);
  context.logger.info('account_created', { userId });
  return userId;
}

/** Exchanges a sign-in code for a custom token, and creates the account at the first sign-in. */
export async function verifyCode(
  context: ServerContext,
  request: ParsedRequest<'verifyCode'>,
): Promise<CallableResponses['verifyCode']> {
  await consumeSignInCode(context, request);
  const userId = await findOrCreateAccount(context, request.email);
  const customToken = await context.auth.createCustomToken(userId);
  context.logger.info('signed_in', { userId });
  return { customToken };
}
