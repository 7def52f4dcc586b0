import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { AppSettings } from '../../src/services/appServices';
import {
  createFirebaseClient,
  type FirebaseClient,
} from '../../src/services/firebase/firebaseClient';
import { DEV_APPLICATION_ID, getFunctionUrl, PORTS, PROJECT_ID } from '../backend/emulatorSettings';

export const EMULATOR_API_KEY = 'emulator-api-key';

export function createEmulatorClient(
  host: string,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: EMULATOR_API_KEY }, appName);
  const client = createFirebaseClient(app, persistence);
  connectAuthEmulator(client.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(client.functions, host, PORTS.functions);
  return client;
}

export function createDevAppSettings(host: string, version: string): AppSettings {
  return {
    publicBaseUrl: getFunctionUrl(host, 'servePublicPage'),
    applicationId: DEV_APPLICATION_ID,
    version,
  };
}
