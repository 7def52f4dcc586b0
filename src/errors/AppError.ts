import type { ErrorDetails, ErrorReason } from '@tercet/domain/errorReasons';

/** The server's reasons, plus those that arise on the device. */
export type AppErrorReason = ErrorReason | 'offline' | 'unreachable' | 'unknown';

export type AppErrorDetails = Omit<ErrorDetails, 'reason'>;

export class AppError extends Error {
  override readonly name = 'AppError';
  readonly reason: AppErrorReason;
  readonly details: AppErrorDetails;

  constructor(reason: AppErrorReason, details: AppErrorDetails = {}, cause?: unknown) {
    super(`request failed with reason ${reason}`, { cause });
    this.reason = reason;
    this.details = details;
  }
}
