import { randomInt } from 'node:crypto';
import type { CallableResponses, ParsedRequest } from '@tercet/domain/callables';
import type { Flags } from '@tercet/domain/flags';
import { SIGN_IN_CODE_LENGTH } from '@tercet/domain/limits';
import { DAY_MS, HOUR_MS } from '@tercet/domain/timeUnits';
import { CallableError } from '../callableError';
import { readFlags } from '../flags/readFlags';
import { describeError } from '../logger';
import { addRateLimitEvent, removeRateLimitEvent, type RateLimit } from '../rateLimits';
import { retryOnConflict } from '../retryOnConflict';
import type { ServerContext } from '../serverContext';
import { storeSignInCode } from './signInCodes';
import { hashClientIp, hashEmail } from './signInHashes';
import { renderSignInMail } from './signInMail';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function listSendLimits(flags: Flags, emailKey: string, ipKey: string): RateLimit[] {
  return [
    {
      id: `codeResend-${emailKey}`,
      ownerKey: emailKey,
      maxCount: 1,
      windowMs: flags.codeResendIntervalSeconds * 1000,
      reason: 'resend_too_soon',
    },
    {
      id: `codesPerEmail-${emailKey}`,
      ownerKey: emailKey,
      maxCount: flags.codeDailyLimitPerEmail,
      windowMs: DAY_MS,
      reason: 'send_limit_reached',
    },
    {
      id: `codesPerEmailAndIp-${emailKey}-${ipKey}`,
      ownerKey: emailKey,
      maxCount: flags.codeDailyLimitPerEmailAndIp,
      windowMs: DAY_MS,
      reason: 'send_limit_reached',
    },
    {
      id: `codesPerIp-${ipKey}`,
      ownerKey: null,
      maxCount: flags.codeHourlyLimitPerIp,
      windowMs: HOUR_MS,
      reason: 'send_limit_reached',
    },
  ];
}

/** Sends a sign-in code. It reads no account, so the response cannot reveal whether one exists. */
export async function requestCode(
  context: ServerContext,
  { email }: ParsedRequest<'requestCode'>,
  clientIp: string,
): Promise<CallableResponses['requestCode']> {
  const { firestore, logger } = context;
  const [flags, mailSender] = await Promise.all([readFlags(context), context.getMailSender()]);
  const code = generateCode();
  const mail = renderSignInMail({ to: email, code, siteConfig: context.getSiteConfig() });

  const limits = listSendLimits(flags, hashEmail(context, email), hashClientIp(context, clientIp));
  const sendEvent = await retryOnConflict(async () => {
    const batch = firestore.batch();
    const event = await addRateLimitEvent(context, batch, limits);
    await batch.commit();
    return event;
  });

  const sendStartMs = context.getCurrentTimeMs();
  try {
    await mailSender.sendMail(mail);
  } catch (error) {
    logger.error('sign_in_mail_failed', describeError(error));
    await removeRateLimitEvent(firestore, limits, sendEvent);
    throw new CallableError('mail_unavailable', 'SMTP server did not accept the message');
  }
  logger.info('sign_in_mail_sent', { latencyMs: context.getCurrentTimeMs() - sendStartMs });

  // Stored after the send: a failed send counts toward no limit, so it must not lift a lock.
  await storeSignInCode(context, email, code);
  return { resendAfterSeconds: flags.codeResendIntervalSeconds };
}
