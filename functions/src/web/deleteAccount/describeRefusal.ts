import { errorDetailsSchema } from '@tercet/domain/errorReasons';
import { SIGN_IN_CODE_LENGTH } from '@tercet/domain/limits';
import { CallableError } from '../../callableError';

/** The visitor's text for an expected refusal of an address or a code. Rethrows any other error. */
export function describeRefusal(error: unknown): string {
  if (!(error instanceof CallableError)) throw error;
  const { reason, remainingAttempts } = errorDetailsSchema.parse(error.details);
  switch (reason) {
    case 'invalid_email':
      return 'Enter an e-mail address like you@example.com.';
    case 'resend_too_soon':
      return 'A code is already on its way. Wait a moment before asking for another.';
    case 'send_limit_reached':
      return 'Too many codes were requested. Please try again later.';
    case 'mail_unavailable':
      return 'We couldn’t send the code. Please try again in a moment.';
    case 'incomplete_code':
      return `Enter all ${SIGN_IN_CODE_LENGTH} digits.`;
    case 'wrong_code':
      return `That code isn’t right. ${remainingAttempts} ${remainingAttempts === 1 ? 'try' : 'tries'} left.`;
    case 'code_locked':
      return 'Too many wrong tries. Choose Send again for a new code.';
    case 'code_expired':
      return 'That code has expired. Choose Send again for a new one.';
    default:
      throw error;
  }
}
