import * as z from 'zod';
import { INPUT_ISSUE_CODES } from './councilInput';

export const errorReasonSchema = z.enum([
  // Any callable
  'invalid_request',
  'request_too_large',
  'signed_out',
  'server_error',
  // Sign-in
  'invalid_email',
  'incomplete_code',
  'wrong_code',
  'code_locked',
  'code_expired',
  'resend_too_soon',
  'send_limit_reached',
  'mail_unavailable',
  // Councils
  ...INPUT_ISSUE_CODES,
  'consent_required',
  'free_limit_reached',
  'daily_limit_reached',
  'uncharged_limit_reached',
  'council_not_found',
  'skip_unavailable',
  'verdict_required',
  // Sharing and reports
  'share_unavailable',
  'comment_too_long',
  'report_limit_reached',
  // Billing
  'receipt_invalid',
  'receipt_wrong_product',
  'receipt_other_account',
  'subscription_inactive',
  'purchase_pending',
  'store_unavailable',
]);

/** The `details` of every `HttpsError`. */
export const errorDetailsSchema = z.object({
  reason: errorReasonSchema,
  /** For `wrong_code`. */
  remainingAttempts: z.number().optional(),
  /** For `resend_too_soon` and `send_limit_reached`. */
  retryAfterSeconds: z.number().optional(),
  /** For the council limits: when the limit resets, in epoch milliseconds. */
  resetsAt: z.number().optional(),
});

export type ErrorReason = z.infer<typeof errorReasonSchema>;
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;
