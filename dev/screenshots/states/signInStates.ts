import { randomInt } from 'node:crypto';
import { MAX_SIGN_IN_ATTEMPTS } from '@tercet/domain/limits';
import { getFunctionUrl, LOOPBACK_HOST } from '../../backend/emulatorSettings';
import { readSignInCode } from '../../backend/scratchFiles';
import type { ScreenState, StateContext } from '../screenState';

async function submitEmail({ page, openApp, press }: StateContext, email: string): Promise<void> {
  await openApp();
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await press('Send code');
}

/** Opens the code step, and returns a code that is not the mailed one. */
async function openCodeStep(context: StateContext): Promise<string> {
  const email = `sam${randomInt(1000, 9999)}@example.com`;
  await submitEmail(context, email);
  await context.waitForText('Check your inbox');
  return readSignInCode(email) === '042917' ? '042918' : '042917';
}

async function enterCode(
  { page, waitForText }: StateContext,
  code: string,
  expectedText: RegExp,
): Promise<void> {
  await page.getByLabel('6-digit code').fill('');
  await page.getByLabel('6-digit code').fill(code);
  await waitForText(expectedText);
}

export const SIGN_IN_STATES: ScreenState[] = [
  { name: 'sign-in-email', prepare: ({ openApp }) => openApp() },
  {
    name: 'sign-in-invalid-email',
    prepare: async (context) => {
      await submitEmail(context, 'sam@example');
      await context.waitForText('Enter a full e-mail address');
    },
  },
  {
    name: 'sign-in-unreachable',
    prepare: async (context) => {
      await context.blockRequests('requestCode', 'fail');
      await submitEmail(context, 'sam@example.com');
      await context.waitForText('We can’t reach Tercet');
    },
  },
  {
    name: 'sign-in-code',
    prepare: async (context) => {
      await openCodeStep(context);
      await context.page.getByLabel('6-digit code').fill('042');
    },
  },
  {
    name: 'sign-in-wrong-code',
    prepare: async (context) => enterCode(context, await openCodeStep(context), /4 tries left/),
  },
  {
    name: 'sign-in-locked',
    prepare: async (context) => {
      const wrongCode = await openCodeStep(context);
      for (let attemptCount = 1; attemptCount <= MAX_SIGN_IN_ATTEMPTS; attemptCount += 1) {
        await enterCode(context, wrongCode, /left\.|Too many wrong tries/);
      }
    },
  },
  {
    name: 'sign-in-expired',
    prepare: async (context) => {
      const code = await openCodeStep(context);
      // Stands in for ten minutes of waiting, on the server and on the device.
      await context.page.route(getFunctionUrl(LOOPBACK_HOST, 'verifyCode'), (route) =>
        route.fulfill({
          status: 400,
          headers: { 'access-control-allow-origin': '*' },
          json: { error: { status: 'FAILED_PRECONDITION', details: { reason: 'code_expired' } } },
        }),
      );
      await context.page.clock.setFixedTime(Date.now() + 600_000);
      await enterCode(context, code, /Send a new code/);
    },
  },
];
