import {
  MAX_NOTE_LENGTH,
  MAX_OPTION_COUNT,
  MAX_OPTION_LENGTH,
  MAX_QUESTION_LENGTH,
  MIN_OPTION_COUNT,
  MIN_QUESTION_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '@tercet/domain/limits';
import { formatDuration, formatTimeOfDay } from '../wording/dates';
import { formatCount, formatQuantity } from '../wording/numbers';
import type { AppErrorDetails, AppErrorReason } from './AppError';

const GENERIC_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

const MESSAGES: Record<AppErrorReason, string> = {
  offline: 'This needs a connection. Try again when you’re back online.',
  unreachable: 'We can’t reach Tercet. Check your connection and try again.',
  unknown: GENERIC_MESSAGE,
  server_error: GENERIC_MESSAGE,
  invalid_request: 'That didn’t go through. Update Tercet and try again.',
  request_too_large: 'That’s too much text to send. Shorten it and try again.',
  signed_out: 'You’re signed out. Sign in again to continue.',

  invalid_email: 'Enter a full e-mail address, like you@example.com.',
  incomplete_code: `Enter all ${SIGN_IN_CODE_LENGTH} digits.`,
  wrong_code: 'That code isn’t right.',
  code_locked: 'Too many wrong tries. Send a new code to continue.',
  code_expired: 'That code has expired. Send a new one.',
  resend_too_soon: 'We just sent you a code.',
  send_limit_reached: 'Too many codes were requested.',
  mail_unavailable: 'We couldn’t send the e-mail. Check the address and try again.',

  question_too_short: `Say a little more: at least ${MIN_QUESTION_LENGTH} characters.`,
  question_too_long: `Shorten your question to ${formatCount(MAX_QUESTION_LENGTH)} characters.`,
  too_few_options: `Enter at least ${MIN_OPTION_COUNT} options, or turn options off.`,
  too_many_options: `Keep it to ${MAX_OPTION_COUNT} options.`,
  option_too_long: `Keep each option to ${MAX_OPTION_LENGTH} characters.`,
  duplicate_option: 'Two options are the same. Change or remove one.',
  consent_required: 'Allow Tercet to ask the advisors first.',
  free_limit_reached: 'You’ve used this month’s free questions.',
  daily_limit_reached: 'You’ve reached today’s limit.',
  uncharged_limit_reached: 'Too many questions ended without a verdict today.',
  council_not_found: 'This council was deleted.',
  skip_unavailable: 'There’s no advisor left to skip.',
  verdict_required: 'This council has no verdict.',

  share_unavailable: 'This verdict is no longer available.',
  comment_too_long: `Keep your comment to ${MAX_NOTE_LENGTH} characters.`,
  report_limit_reached: 'You’ve sent several reports today. Try again tomorrow.',

  receipt_invalid: 'The store couldn’t confirm that purchase. Try Restore.',
  receipt_wrong_product: 'That purchase isn’t for Tercet Pro.',
  receipt_other_account:
    'That subscription belongs to another Tercet account. Sign in with that one to use it.',
  subscription_inactive: 'That subscription has ended.',
  purchase_pending: 'Your payment is pending. Pro starts when the store confirms it.',
  store_unavailable: 'We can’t reach the store. Try again in a moment.',
};

function describeDetails({
  remainingAttempts,
  retryAfterSeconds,
  resetsAt,
}: AppErrorDetails): string {
  if (remainingAttempts !== undefined)
    return ` ${formatQuantity(remainingAttempts, 'try', 'tries')} left.`;
  if (retryAfterSeconds !== undefined) return ` Try again in ${formatDuration(retryAfterSeconds)}.`;
  if (resetsAt !== undefined) return ` You can ask again at ${formatTimeOfDay(resetsAt)}.`;
  return '';
}

/** The only mapping from an error to the words that users see. */
export function getErrorMessage({
  reason,
  details = {},
}: {
  reason: AppErrorReason;
  details?: AppErrorDetails;
}): string {
  return MESSAGES[reason] + describeDetails(details);
}
