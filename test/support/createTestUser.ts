import { randomUUID } from 'node:crypto';
import type { DocumentData } from 'firebase-admin/firestore';
import { buildNewUser } from '../../functions/src/auth/newUser';
import { getUserRef } from '../../functions/src/documentRefs';
import type { ServerContext } from '../../functions/src/serverContext';

export interface TestUser {
  userId: string;
  email: string;
  billingAccountId: string;
}

/** Creates an Auth user and a `users/{uid}` document that has given consent. `fields` override the document. */
export async function createTestUser(
  { auth, firestore }: Pick<ServerContext, 'auth' | 'firestore'>,
  fields: DocumentData = {},
): Promise<TestUser> {
  const email: string = fields.email ?? `user-${randomUUID().slice(0, 8)}@example.com`;
  const { uid: userId } = await auth.createUser({ email, emailVerified: true });
  const user: DocumentData = {
    ...buildNewUser(userId, email, Date.now()),
    aiConsentAt: new Date(),
    ...fields,
  };
  await getUserRef(firestore, userId).set(user);
  return { userId, email, billingAccountId: user.billingAccountId };
}
