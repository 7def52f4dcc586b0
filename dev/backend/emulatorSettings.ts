import { FUNCTIONS_REGION } from '@tercet/domain/callables';

export const PROJECT_ID = 'demo-tercet';
export const LOOPBACK_HOST = '127.0.0.1';

/** The first three repeat `firebase.dev.json`. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2525,
  metro: 8081,
} as const;

export const DEV_APPLICATION_ID = 'app.tercet.dev';

export function getFunctionUrl(host: string, functionName: string): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}
