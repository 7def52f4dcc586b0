import { errorDetailsSchema } from '@tercet/domain/errorReasons';
import * as z from 'zod';
import { AppError } from './AppError';

const serverErrorSchema = z.object({ details: errorDetailsSchema });

// A callable reports a network failure as `functions/internal` without details.
const networkErrorSchema = z.object({
  code: z.enum([
    'functions/internal',
    'functions/deadline-exceeded',
    'functions/unavailable',
    'auth/network-request-failed',
    'unavailable',
    'deadline-exceeded',
  ]),
});

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;

  const serverError = serverErrorSchema.safeParse(error);
  if (serverError.success) {
    const { reason, ...details } = serverError.data.details;
    return new AppError(reason, details, error);
  }
  return new AppError(
    networkErrorSchema.safeParse(error).success ? 'unreachable' : 'unknown',
    {},
    error,
  );
}
