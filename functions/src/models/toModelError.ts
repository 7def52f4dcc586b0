import { AISDKError, APICallError, NoObjectGeneratedError, NoOutputGeneratedError } from 'ai';
import { ModelError, type ModelErrorCode } from './modelError';

function getErrorCode(error: unknown): ModelErrorCode {
  if (APICallError.isInstance(error)) {
    // A refused connection has no status, and a socket that dropped mid-stream has status 200.
    const { statusCode } = error;
    return statusCode === undefined || statusCode === 200 ? 'network' : `http_${statusCode}`;
  }
  if (NoObjectGeneratedError.isInstance(error)) return 'invalid_output';
  // The stream ended before its first content.
  if (NoOutputGeneratedError.isInstance(error)) return 'network';
  // The SDK wraps everything that a provider sends, so any other error comes from the transport.
  return AISDKError.isInstance(error) ? 'provider_error' : 'network';
}

/** Keeps only the class name of `error`, because its message and fields can contain the prompt. */
export function toModelError(error: unknown, signal: AbortSignal): ModelError {
  if (signal.aborted) return new ModelError('aborted', 'the model request was aborted');
  if (error instanceof ModelError) return error;
  const errorName = error instanceof Error ? error.name : typeof error;
  return new ModelError(getErrorCode(error), `the model request failed with ${errorName}`);
}
