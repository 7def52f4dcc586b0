export type ModelErrorCode =
  /** No connection, a dropped socket or a stream that ended early. The only retryable code. */
  | 'network'
  | `http_${number}`
  /** An error event inside a stream. */
  | 'provider_error'
  | 'refusal'
  | 'truncated'
  | 'empty_output'
  | 'invalid_output'
  /** The call's signal was aborted. */
  | 'aborted';

/** Carries no `cause`, because provider errors contain the prompt. */
export class ModelError extends Error {
  override readonly name = 'ModelError';
  readonly code: ModelErrorCode;

  constructor(code: ModelErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
