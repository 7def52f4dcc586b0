import { NO_METADATA_ENVIRONMENT } from '../../dev/backend/emulatorEnvironment';

export const RELEASE_HOST = 'release-check.example';
export const RELEASE_APPLICATION_ID = 'com.example.tercet';

/** Every secret has this value during the build, so a bundle that inlines one contains it. */
export const SECRET_MARKER = 'release-check-secret-marker';

const SECRET_NAMES = [
  'OPENAI_API_KEY',
  'ANTHROPIC_API_KEY',
  'GEMINI_API_KEY',
  'SIGN_IN_SECRET',
  'SMTP_PASSWORD',
  'APPLE_PRIVATE_KEY',
];

/** Well-formed settings that belong to no real project. */
export const RELEASE_ENVIRONMENT = {
  ...NO_METADATA_ENVIRONMENT,
  ...Object.fromEntries(SECRET_NAMES.map((name) => [name, SECRET_MARKER])),
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  GCLOUD_PROJECT: 'demo-release-check',
  FIREBASE_API_KEY: 'release-check',
  FIREBASE_PROJECT_ID: 'demo-release-check',
  FIREBASE_APP_ID: 'release-check',
  PUBLIC_BASE_URL: `https://${RELEASE_HOST}`,
  APPLICATION_ID: RELEASE_APPLICATION_ID,
  OPERATOR_NAME: 'Release check',
  OPERATOR_EMAIL: `operator@${RELEASE_HOST}`,
  APPLE_TEAM_ID: 'ABCDE12345',
  APPLE_APP_ID: '1',
  ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB',
};
