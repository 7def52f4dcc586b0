import * as z from 'zod';
import { CallableError } from '../../../functions/src/callableError';
import {
  declarePublicCallable,
  declareSignedInCallable,
} from '../../../functions/src/declareCallable';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { createTestUser } from '../../support/createTestUser';
import { runCallable } from '../../support/runCallable';

const schema = z.object({ name: z.string().trim() });
const handler = jest.fn();

let context: TestContext;

beforeEach(() => {
  context = createTestContext();
  handler.mockReset();
});
afterEach(() => context.dispose());

describe('a public callable', () => {
  function callPublic(data: unknown = { name: 'Sam' }): Promise<unknown> {
    return runCallable(declarePublicCallable(context, schema, handler), data);
  }

  it('passes the parsed request and the client IP to its handler', async () => {
    await callPublic({ name: ' Sam ' });

    expect(handler).toHaveBeenCalledWith(context, { name: 'Sam' }, '203.0.113.7');
  });

  it('returns the response of its handler', async () => {
    handler.mockResolvedValue({ count: 3 });

    expect(await callPublic()).toEqual({ count: 3 });
  });

  it('refuses an invalid request before its handler runs', async () => {
    await expect(callPublic({ name: 7 })).rejects.toMatchObject({ code: 'invalid-argument' });
    expect(handler).not.toHaveBeenCalled();
  });

  it('rethrows a CallableError without logging it', async () => {
    const refusal = new CallableError('code_expired', 'code is expired');
    handler.mockRejectedValue(refusal);

    await expect(callPublic()).rejects.toBe(refusal);
    expect(context.logEntries).toEqual([]);
  });

  it('replaces an unexpected error with server_error', async () => {
    handler.mockRejectedValue(new Error('Should I leave my partner?'));

    await expect(callPublic()).rejects.toMatchObject({
      code: 'internal',
      reason: 'server_error',
      message: expect.not.stringContaining('partner'),
    });
  });

  it('logs an unexpected error without its message', async () => {
    handler.mockRejectedValue(new TypeError('Should I leave my partner?'));

    await expect(callPublic()).rejects.toThrow();

    expect(context.logEntries).toMatchObject([
      { level: 'error', event: 'callable_failed', fields: { errorName: 'TypeError' } },
    ]);
    expect(JSON.stringify(context.logEntries)).not.toContain('partner');
  });
});

describe('a signed-in callable', () => {
  function callAs(userId?: string): Promise<unknown> {
    return runCallable(declareSignedInCallable(context, schema, handler), { name: ' Sam' }, userId);
  }

  it('passes the uid and the parsed request to its handler', async () => {
    const { userId } = await createTestUser(context);

    await callAs(userId);

    expect(handler).toHaveBeenCalledWith(context, userId, { name: 'Sam' });
  });

  it.each([
    ['a request without an ID token', undefined],
    ['a uid without a users/{uid} document', 'deleted-user'],
  ])('refuses %s before its handler runs', async (_, userId) => {
    await expect(callAs(userId)).rejects.toMatchObject({
      code: 'unauthenticated',
      reason: 'signed_out',
    });
    expect(handler).not.toHaveBeenCalled();
  });
});
