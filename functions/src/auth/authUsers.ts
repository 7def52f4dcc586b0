import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

export async function findUserId(auth: Auth, email: string): Promise<string | null> {
  const { users } = await auth.getUsers([{ email }]);
  return users[0]?.uid ?? null;
}

/** Does nothing when the Auth user does not exist. */
export async function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}
