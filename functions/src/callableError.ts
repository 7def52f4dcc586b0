import type { ErrorDetails, ErrorReason } from '@tercet/domain/errorReasons';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const ERROR_CODES: Record<ErrorReason, FunctionsErrorCode> = {
  invalid_request: 'invalid-argument',
  request_too_large: 'invalid-argument',
  signed_out: 'unauthenticated',
  server_error: 'internal',
  invalid_email: 'invalid-argument',
  incomplete_code: 'invalid-argument',
  wrong_code: 'invalid-argument',
  code_locked: 'resource-exhausted',
  code_expired: 'failed-precondition',
  resend_too_soon: 'resource-exhausted',
  send_limit_reached: 'resource-exhausted',
  mail_unavailable: 'unavailable',
  question_too_short: 'invalid-argument',
  question_too_long: 'invalid-argument',
  too_few_options: 'invalid-argument',
  too_many_options: 'invalid-argument',
  option_too_long: 'invalid-argument',
  duplicate_option: 'invalid-argument',
  consent_required: 'failed-precondition',
  free_limit_reached: 'resource-exhausted',
  daily_limit_reached: 'resource-exhausted',
  uncharged_limit_reached: 'resource-exhausted',
  council_not_found: 'not-found',
  skip_unavailable: 'failed-precondition',
  verdict_required: 'failed-precondition',
  share_unavailable: 'not-found',
  comment_too_long: 'invalid-argument',
  report_limit_reached: 'resource-exhausted',
  receipt_invalid: 'invalid-argument',
  receipt_wrong_product: 'invalid-argument',
  receipt_other_account: 'permission-denied',
  subscription_inactive: 'failed-precondition',
  purchase_pending: 'failed-precondition',
  store_unavailable: 'unavailable',
};

/** An expected refusal. The app maps `details.reason` to user text; `message` is for developers. */
export class CallableError extends HttpsError {
  readonly reason: ErrorReason;

  constructor(reason: ErrorReason, message: string, details: Omit<ErrorDetails, 'reason'> = {}) {
    super(ERROR_CODES[reason], message, { reason, ...details });
    this.reason = reason;
  }
}
