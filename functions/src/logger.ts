/** Ids, codes, latencies and counts only: never a question, model text or an e-mail address. */
export type LogFields = Record<string, string | number | boolean | null>;

/** `event` is a fixed snake_case name that the operator's queries match. */
export interface Logger {
  info: (event: string, fields: LogFields) => void;
  warn: (event: string, fields: LogFields) => void;
  error: (event: string, fields: LogFields) => void;
}

/** Describes an error by class, code and call site. Its message is omitted because it can quote user text. */
export function describeError(error: unknown): LogFields {
  if (!(error instanceof Error)) return { errorName: typeof error };
  // The stack starts with the message, and a line of the message can look like a frame.
  const stackFrames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^ {4}at .+:\d+:\d+\)?$/.test(line));
  return {
    errorName: error.name,
    errorCode: 'code' in error ? String(error.code) : null,
    stackFrames: stackFrames.join('\n'),
  };
}
