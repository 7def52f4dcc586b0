import { requestCode } from '../../../functions/src/auth/requestCode';
import { verifyCode } from '../../../functions/src/auth/verifyCode';
import type { TestContext } from '../../support/createTestContext';

export const EMAIL = 'sam@example.com';
export const CLIENT_IP = '203.0.113.7';
export const RESEND_INTERVAL_MS = 30_000;

/** Waits out the resend interval, requests a code and returns the one in the mail. */
export async function receiveCode(
  context: TestContext,
  email = EMAIL,
  clientIp = CLIENT_IP,
): Promise<string> {
  context.advanceClock(RESEND_INTERVAL_MS);
  await requestCode(context, { email }, clientIp);
  const [code] = /\d{6}/.exec(context.sentMails.at(-1)?.text ?? '') ?? [];
  if (code === undefined) throw new Error(`the last mail to ${email} has no code`);
  return code;
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

export function decodeUserId(customToken: string): string {
  const [, payload = ''] = customToken.split('.');
  return JSON.parse(Buffer.from(payload, 'base64url').toString()).uid;
}

/** Requests and verifies a code, and returns the uid in the custom token. */
export async function signIn(context: TestContext, email = EMAIL): Promise<string> {
  const code = await receiveCode(context, email);
  const { customToken } = await verifyCode(context, { email, code });
  return decodeUserId(customToken);
}
