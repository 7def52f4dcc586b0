import { errorReasonSchema } from '@tercet/domain/errorReasons';
import { MAX_REQUEST_BYTES } from '@tercet/domain/limits';
import type * as z from 'zod';
import { CallableError } from './callableError';

/** Validates request data. A schema message that is an `ErrorReason` becomes the error's reason. */
export function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const byteCount = Buffer.byteLength(JSON.stringify(data ?? null));
  if (byteCount > MAX_REQUEST_BYTES) {
    throw new CallableError(
      'request_too_large',
      `request must be at most ${MAX_REQUEST_BYTES} bytes, received ${byteCount}`,
    );
  }

  const result = schema.safeParse(data ?? {});
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const reason = errorReasonSchema.catch('invalid_request').parse(issue?.message);
  throw new CallableError(
    reason,
    `${['request', ...(issue?.path ?? [])].join('.')}: ${issue?.message}`,
  );
}
