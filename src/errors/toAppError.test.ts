import { FunctionsError } from 'firebase/functions';
import { getErrorMessage } from './errorMessages';
import { toAppError } from './toAppError';

it('takes the reason and details from a refusal of the server', () => {
  const error = new FunctionsError('resource-exhausted', 'limit', {
    reason: 'send_limit_reached',
    retryAfterSeconds: 290,
  });

  expect(getErrorMessage(toAppError(error))).toBe(
    'Too many codes were requested. Try again in 5 minutes.',
  );
});

it('treats an internal error without details as a network failure', () => {
  expect(toAppError(new FunctionsError('internal', 'internal')).reason).toBe('unreachable');
});

it('treats an internal error with a reason as a server failure', () => {
  expect(
    toAppError(new FunctionsError('internal', 'internal', { reason: 'server_error' })).reason,
  ).toBe('server_error');
});

it('never shows the message of an unexpected error', () => {
  expect(getErrorMessage(toAppError(new TypeError('undefined is not a function')))).toBe(
    'Something went wrong on our side. Try again in a moment.',
  );
});
