import { timingSafeEqual } from 'node:crypto';
import type { ParsedRequest } from '@tercet/domain/callables';
import { MAX_SIGN_IN_ATTEMPTS } from '@tercet/domain/limits';
import { CallableError } from '../callableError';
import { retryOnConflict } from '../retryOnConflict';
import type { ServerContext } from '../serverContext';
import { getSignInRecordRef, isLocked, parseSignInRecord } from './signInCodes';
import { hashEmail, hashSignInCode } from './signInHashes';

function createLockedError(): CallableError {
  return new CallableError('code_locked', `code is locked after ${MAX_SIGN_IN_ATTEMPTS} attempts`);
}

/**
 * Resolves when `code` is valid for `email`, and invalidates it. The result of a comparison is
 * revealed only after its write has committed, so concurrent attempts cannot exceed the limit.
 */
export async function consumeSignInCode(
  context: ServerContext,
  { email, code }: ParsedRequest<'verifyCode'>,
): Promise<void> {
  const recordRef = getSignInRecordRef(context.firestore, hashEmail(context, email));
  const codeHash = Buffer.from(hashSignInCode(context, email, code));

  await retryOnConflict(async () => {
    const snapshot = await recordRef.get();
    const record = parseSignInRecord(snapshot, context.getCurrentTimeMs());
    if (!record) throw new CallableError('code_expired', 'email has no unexpired code');
    if (isLocked(record)) throw createLockedError();

    const precondition = { lastUpdateTime: snapshot.updateTime };
    if (record.codes.some(({ hash }) => timingSafeEqual(Buffer.from(hash), codeHash))) {
      await recordRef.delete(precondition);
      return;
    }

    const failedAttemptCount = record.failedAttemptCount + 1;
    await recordRef.update({ failedAttemptCount }, precondition);
    const remainingAttempts = MAX_SIGN_IN_ATTEMPTS - failedAttemptCount;
    if (remainingAttempts > 0) {
      throw new CallableError('wrong_code', 'code does not match', { remainingAttempts });
    }
    context.logger.warn('sign_in_code_locked', {});
    throw createLockedError();
  });
}
