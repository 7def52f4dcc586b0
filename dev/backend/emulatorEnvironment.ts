import { LOOPBACK_HOST, PORTS } from './emulatorSettings';

/** Keeps Google's libraries off the cloud metadata address. Both settings are needed; port 9 is closed. */
export const NO_METADATA_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:9`,
};

/** Points the Admin SDK of this process at the emulators. Call it before `initializeApp`. */
export function applyEmulatorEnvironment(): void {
  Object.assign(process.env, NO_METADATA_ENVIRONMENT, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  });
}
