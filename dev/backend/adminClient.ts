import { Agent } from 'node:http';
import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { applyEmulatorEnvironment } from './emulatorEnvironment';
import { PROJECT_ID } from './emulatorSettings';

export interface AdminClient {
  app: App;
  auth: Auth;
  firestore: Firestore;
}

// No keep-alive: the Auth emulator closes idle sockets, which a busy test process notices too late.
const httpAgent = new Agent();

/** Admin access to the emulator project that the dev app uses. */
export function getAdminClient(): AdminClient {
  applyEmulatorEnvironment();
  const app =
    getApps().find(({ name }) => name === PROJECT_ID) ??
    initializeApp({ projectId: PROJECT_ID, httpAgent }, PROJECT_ID);
  return { app, auth: getAuth(app), firestore: getFirestore(app) };
}
