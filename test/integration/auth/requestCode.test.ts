import { DAY_MS, HOUR_MS } from '@tercet/domain/timeUnits';
import { requestCode } from '../../../functions/src/auth/requestCode';
import type { ServerContext } from '../../../functions/src/serverContext';
import { countOutcomes } from '../../support/countOutcomes';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { createTestUser } from '../../support/createTestUser';
import { dumpBackend } from '../../support/dumpBackend';
import { CLIENT_IP, EMAIL, receiveCode, RESEND_INTERVAL_MS } from './signInSteps';

const OTHER_IP = '198.51.100.20';
const OTHER_EMAIL = 'kim@example.com';

let context: TestContext;

beforeEach(() => {
  // Only `advanceClock` moves this clock, so that waiting times are exact.
  let nowMs = Date.now();
  context = createTestContext({ getCurrentTimeMs: () => nowMs });
  context.advanceClock = (durationMs) => void (nowMs += durationMs);
});
afterEach(() => context.dispose());

async function setFlags(flags: Record<string, number>): Promise<void> {
  await context.firestore.doc('config/flags').set(flags);
}

describe('a request', () => {
  it('sends one mail with a six-digit code to the address', async () => {
    await requestCode(context, { email: EMAIL }, CLIENT_IP);

    expect(context.sentMails).toMatchObject([
      { to: EMAIL, text: expect.stringMatching(/\b\d{6}\b/) },
    ]);
  });

  it('gets the same response whether or not the account exists', async () => {
    await createTestUser(context, { email: EMAIL });

    const responses = await Promise.all(
      [EMAIL, OTHER_EMAIL].map((email) => requestCode(context, { email }, CLIENT_IP)),
    );

    expect(responses).toEqual([{ resendAfterSeconds: 30 }, { resendAfterSeconds: 30 }]);
  });

  it('creates no account', async () => {
    await receiveCode(context);

    expect((await context.auth.listUsers()).users).toEqual([]);
    expect((await context.firestore.collection('users').get()).size).toBe(0);
  });

  it('stores neither the address, the IP address nor the code', async () => {
    const code = await receiveCode(context);

    const dump = await dumpBackend(context);

    expect(dump).toContain('signInCodes/');
    for (const value of [EMAIL, CLIENT_IP, `"${code}"`]) expect(dump).not.toContain(value);
  });

  it('logs neither the address, the IP address nor the code', async () => {
    const code = await receiveCode(context);

    const log = JSON.stringify(context.logEntries);

    expect(log).toContain('sign_in_mail_sent');
    for (const value of [EMAIL, CLIENT_IP, code]) expect(log).not.toContain(value);
  });
});

describe('the resend interval', () => {
  it('refuses a request after 10 s, with 20 s to wait', async () => {
    await receiveCode(context);
    context.advanceClock(10_000);

    await expect(requestCode(context, { email: EMAIL }, OTHER_IP)).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { reason: 'resend_too_soon', retryAfterSeconds: 20 },
    });
  });

  it('allows a request after 30 s', async () => {
    await receiveCode(context);
    context.advanceClock(RESEND_INTERVAL_MS);

    await requestCode(context, { email: EMAIL }, CLIENT_IP);

    expect(context.sentMails).toHaveLength(2);
  });

  it('allows one of ten concurrent requests', async () => {
    const calls = Array.from({ length: 10 }, () =>
      requestCode(context, { email: EMAIL }, CLIENT_IP),
    );

    expect(await countOutcomes(calls)).toEqual({ fulfilled: 1, resend_too_soon: 9 });
    expect(context.sentMails).toHaveLength(1);
  });

  it('follows its flag', async () => {
    await setFlags({ codeResendIntervalSeconds: 0 });
    await requestCode(context, { email: EMAIL }, CLIENT_IP);

    const response = await requestCode(context, { email: EMAIL }, CLIENT_IP);

    expect(response).toEqual({ resendAfterSeconds: 0 });
  });
});

describe('the daily limits', () => {
  it('refuse the eleventh request for one address from one IP until the first is a day old', async () => {
    for (let index = 0; index < 10; index += 1) await receiveCode(context);

    await expect(receiveCode(context)).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { reason: 'send_limit_reached', retryAfterSeconds: 24 * 3600 - 10 * 30 },
    });
  });

  it('let the owner request a code after a stranger has reached the limit', async () => {
    await setFlags({ codeDailyLimitPerEmailAndIp: 1 });
    await receiveCode(context, EMAIL, OTHER_IP);

    await expect(receiveCode(context, EMAIL, CLIENT_IP)).resolves.toHaveLength(6);
  });

  it('count the requests for one address from every IP', async () => {
    await setFlags({ codeDailyLimitPerEmail: 1 });
    await receiveCode(context, EMAIL, OTHER_IP);

    await expect(receiveCode(context)).rejects.toMatchObject({ reason: 'send_limit_reached' });
  });

  it('allow a request again after a day', async () => {
    await setFlags({ codeDailyLimitPerEmail: 1 });
    await receiveCode(context);
    context.advanceClock(DAY_MS);

    await expect(receiveCode(context)).resolves.toHaveLength(6);
  });

  it('take precedence over the resend interval when both are reached', async () => {
    await setFlags({ codeDailyLimitPerEmail: 1 });
    await receiveCode(context);

    await expect(requestCode(context, { email: EMAIL }, CLIENT_IP)).rejects.toMatchObject({
      reason: 'send_limit_reached',
    });
  });

  it('refuse every request when a flag is 0', async () => {
    await setFlags({ codeDailyLimitPerEmail: 0 });

    await expect(receiveCode(context)).rejects.toMatchObject({ reason: 'send_limit_reached' });
  });
});

describe('the hourly limit per IP', () => {
  beforeEach(() => setFlags({ codeHourlyLimitPerIp: 1 }));

  it.each([
    ['one IPv4 address', CLIENT_IP, CLIENT_IP],
    ['an IPv4 address and its IPv6 form', CLIENT_IP, `::ffff:${CLIENT_IP}`],
    ['one IPv6 /64 network', '2001:db8:1:2::1', '2001:db8:1:2:aaaa::9'],
  ])('counts different addresses requested from %s', async (_, firstIp, secondIp) => {
    await receiveCode(context, OTHER_EMAIL, firstIp);

    await expect(receiveCode(context, EMAIL, secondIp)).rejects.toMatchObject({
      reason: 'send_limit_reached',
    });
  });

  it('does not count another IPv6 network', async () => {
    await receiveCode(context, OTHER_EMAIL, '2001:db8:1:2::1');

    await expect(receiveCode(context, EMAIL, '2001:db8:1:3::1')).resolves.toHaveLength(6);
  });

  it('allows a request again after an hour', async () => {
    await receiveCode(context, OTHER_EMAIL);
    context.advanceClock(HOUR_MS);

    await expect(receiveCode(context)).resolves.toHaveLength(6);
  });
});

describe('a failed SMTP send', () => {
  function requestCodeWithFailingSmtp(): Promise<unknown> {
    const sendMail = (): Promise<void> => Promise.reject(new Error(`550 <${EMAIL}> rejected`));
    const failingContext: ServerContext = { ...context, getMailSender: async () => ({ sendMail }) };
    return requestCode(failingContext, { email: EMAIL }, CLIENT_IP);
  }

  it('returns mail_unavailable', async () => {
    await expect(requestCodeWithFailingSmtp()).rejects.toMatchObject({
      code: 'unavailable',
      reason: 'mail_unavailable',
    });
  });

  it('counts toward no limit', async () => {
    await setFlags({
      codeDailyLimitPerEmail: 1,
      codeDailyLimitPerEmailAndIp: 1,
      codeHourlyLimitPerIp: 1,
    });
    await expect(requestCodeWithFailingSmtp()).rejects.toThrow();

    await requestCode(context, { email: EMAIL }, CLIENT_IP);

    expect(context.sentMails).toHaveLength(1);
  });

  it('stores no code', async () => {
    await expect(requestCodeWithFailingSmtp()).rejects.toThrow();

    expect((await context.firestore.collection('signInCodes').get()).size).toBe(0);
  });

  it('is logged without the address that the SMTP error quotes', async () => {
    await expect(requestCodeWithFailingSmtp()).rejects.toThrow();

    const log = JSON.stringify(context.logEntries);

    expect(log).toContain('sign_in_mail_failed');
    expect(log).not.toContain(EMAIL);
  });
});
