import { GrpcStatus } from 'firebase-admin/firestore';
import { CallableError } from './callableError';
import { retryOnConflict } from './retryOnConflict';

function createGrpcError(code: GrpcStatus): Error {
  return Object.assign(new Error(`gRPC status ${code}`), { code });
}

// Removes the backoff delay.
beforeEach(() => void jest.spyOn(Math, 'random').mockReturnValue(0));
afterEach(() => void jest.restoreAllMocks());

it.each(['FAILED_PRECONDITION', 'ALREADY_EXISTS', 'NOT_FOUND', 'ABORTED', 'UNKNOWN'] as const)(
  'runs again after %s and returns the result',
  async (statusName) => {
    const readAndCommit = jest
      .fn()
      .mockRejectedValueOnce(createGrpcError(GrpcStatus[statusName]))
      .mockResolvedValue('committed');

    expect(await retryOnConflict(readAndCommit)).toBe('committed');
  },
);

it.each([
  ['an unavailable server', createGrpcError(GrpcStatus.UNAVAILABLE)],
  ['a CallableError', new CallableError('council_not_found', 'council does not exist')],
  ['null', null],
])('rethrows %s without a second attempt', async (_, error) => {
  const readAndCommit = jest.fn().mockRejectedValue(error);

  await expect(retryOnConflict(readAndCommit)).rejects.toBe(error);
  expect(readAndCommit).toHaveBeenCalledTimes(1);
});

it('rethrows the conflict after 40 attempts', async () => {
  const conflict = createGrpcError(GrpcStatus.ABORTED);
  const readAndCommit = jest.fn().mockRejectedValue(conflict);

  await expect(retryOnConflict(readAndCommit)).rejects.toBe(conflict);
  expect(readAndCommit).toHaveBeenCalledTimes(40);
});
