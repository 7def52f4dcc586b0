import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { LOOPBACK_HOST, PORTS } from '../../dev/backend/emulatorSettings';
import { buildNewUser } from '../../functions/src/auth/newUser';
import { createTestContext } from '../support/createTestContext';

export const ACTORS = ['owner', 'other user', 'signed out', 'deleted user'] as const;
export type Actor = (typeof ACTORS)[number];

export const OWNER_ID = 'owner-uid';
const OTHER_USER_ID = 'other-uid';
/** Has a valid ID token and no `users/{uid}` document. */
export const DELETED_USER_ID = 'deleted-uid';

export type ClientFirestore = ReturnType<RulesTestContext['firestore']>;

export interface RulesEnvironment {
  /** Bypasses the rules. */
  admin: FirebaseFirestore.Firestore;
  clients: Record<Actor, ClientFirestore>;
  dispose: () => Promise<void>;
}

function createClients(environment: RulesTestEnvironment): RulesEnvironment['clients'] {
  return {
    owner: environment.authenticatedContext(OWNER_ID).firestore(),
    'other user': environment.authenticatedContext(OTHER_USER_ID).firestore(),
    'signed out': environment.unauthenticatedContext().firestore(),
    'deleted user': environment.authenticatedContext(DELETED_USER_ID).firestore(),
  };
}

/** Loads `firestore.rules` into an empty project in which the owner and the other user have accounts. */
export async function createRulesEnvironment(): Promise<RulesEnvironment> {
  // The SDK logs a warning for every denied write.
  setLogLevel('silent');
  const context = createTestContext();
  const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');
  const environment = await initializeTestEnvironment({
    projectId: context.projectId,
    firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
  });
  for (const userId of [OWNER_ID, OTHER_USER_ID]) {
    const user = buildNewUser(userId, `${userId}@example.com`, Date.now());
    await context.firestore.doc(`users/${userId}`).set(user);
  }

  return {
    admin: context.firestore,
    clients: createClients(environment),
    dispose: async () => {
      await environment.cleanup();
      await context.dispose();
    },
  };
}

/** Rethrows any error but `permission-denied`, so that a broken request never passes as denied. */
export async function getAccess(request: Promise<unknown>): Promise<'allowed' | 'denied'> {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return 'denied';
    throw error;
  }
}
