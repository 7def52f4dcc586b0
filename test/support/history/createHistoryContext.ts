import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { EMULATOR_API_KEY } from '../../../dev/app/emulatorClient';
import { LOOPBACK_HOST, PORTS } from '../../../dev/backend/emulatorSettings';
import { createFirebaseClient } from '../../../src/services/firebase/firebaseClient';
import type { HistoryContext } from '../../../src/store/councilPaging';
import { createAppStore } from '../../../src/store/createAppStore';

/**
 * A new store and a Firestore client that is signed in as `userId`, under the real rules. Pass the
 * project of a test context: in the dev project, each seeded council would run a trigger.
 */
export function createHistoryContext(
  projectId: string,
  userId: string,
  firestorePort: number = PORTS.firestore,
): HistoryContext {
  const app = initializeApp({ projectId, apiKey: EMULATOR_API_KEY }, randomUUID());
  const firebase = createFirebaseClient(app, inMemoryPersistence);
  connectFirestoreEmulator(firebase.firestore, LOOPBACK_HOST, firestorePort, {
    mockUserToken: { user_id: userId },
  });
  return { firebase, userId, store: createAppStore({ session: { userId, user: null } }) };
}
