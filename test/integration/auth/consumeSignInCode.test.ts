import { MINUTE_MS } from '@tercet/domain/timeUnits';
import { consumeSignInCode } from '../../../functions/src/auth/consumeSignInCode';
import { storeSignInCode } from '../../../functions/src/auth/signInCodes';
import { countOutcomes } from '../../support/countOutcomes';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { EMAIL, getWrongCode, receiveCode } from './signInSteps';

let context: TestContext;
let code: string;

beforeEach(async () => {
  context = createTestContext();
  code = await receiveCode(context);
});
afterEach(() => context.dispose());

function submitCode(submittedCode: string, email = EMAIL): Promise<void> {
  return consumeSignInCode(context, { email, code: submittedCode });
}

function submitWrongCodes(count: number): Promise<Record<string, number>> {
  return countOutcomes(Array.from({ length: count }, () => submitCode(getWrongCode(code))));
}

describe('the right code', () => {
  it('is accepted without creating an account', async () => {
    await submitCode(code);

    expect((await context.auth.listUsers()).users).toEqual([]);
  });

  it('is accepted with leading zeros', async () => {
    await storeSignInCode(context, EMAIL, '004217');

    await expect(submitCode('004217')).resolves.toBeUndefined();
  });

  it('works once', async () => {
    await submitCode(code);

    await expect(submitCode(code)).rejects.toMatchObject({ reason: 'code_expired' });
  });

  it('works for one of five concurrent attempts', async () => {
    const calls = Array.from({ length: 5 }, () => submitCode(code));

    expect(await countOutcomes(calls)).toEqual({ fulfilled: 1, code_expired: 4 });
  });

  it('works after 9 minutes', async () => {
    context.advanceClock(9 * MINUTE_MS);

    await expect(submitCode(code)).resolves.toBeUndefined();
  });

  it('expires after 10 minutes', async () => {
    context.advanceClock(10 * MINUTE_MS);

    await expect(submitCode(code)).rejects.toMatchObject({ reason: 'code_expired' });
  });

  it('does not work for another address', async () => {
    await expect(submitCode(code, 'kim@example.com')).rejects.toMatchObject({
      reason: 'code_expired',
    });
  });

  it('does not work with another server secret', async () => {
    context.getSignInSecret = () => 'rotated-secret';

    await expect(submitCode(code)).rejects.toMatchObject({ reason: 'code_expired' });
  });

  it('works after four wrong attempts', async () => {
    await submitWrongCodes(4);

    await expect(submitCode(code)).resolves.toBeUndefined();
  });

  it('is locked after five wrong attempts', async () => {
    await submitWrongCodes(5);

    await expect(submitCode(code)).rejects.toMatchObject({ reason: 'code_locked' });
  });
});

describe('a wrong code', () => {
  it('returns the number of remaining attempts', async () => {
    await expect(submitCode(getWrongCode(code))).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { reason: 'wrong_code', remainingAttempts: 4 },
    });
  });

  it('returns code_locked at the fifth attempt', async () => {
    await submitWrongCodes(4);

    expect(await submitWrongCodes(1)).toEqual({ code_locked: 1 });
  });

  it('gets five attempts when twenty arrive concurrently', async () => {
    expect(await submitWrongCodes(20)).toEqual({ wrong_code: 4, code_locked: 16 });
  });
});

describe('after a resend', () => {
  it('the new code works', async () => {
    const newCode = await receiveCode(context);

    await expect(submitCode(newCode)).resolves.toBeUndefined();
  });

  it('the previous code still works', async () => {
    await receiveCode(context);

    await expect(submitCode(code)).resolves.toBeUndefined();
  });

  it('the previous code keeps its own expiry', async () => {
    context.advanceClock(6 * MINUTE_MS);
    await receiveCode(context);
    context.advanceClock(4 * MINUTE_MS);

    await expect(submitCode(code)).rejects.toMatchObject({ reason: 'wrong_code' });
  });

  it('a second resend invalidates the first code', async () => {
    await receiveCode(context);
    await receiveCode(context);

    await expect(submitCode(code)).rejects.toMatchObject({ reason: 'wrong_code' });
  });

  it('using one code invalidates the other', async () => {
    await submitCode(await receiveCode(context));

    await expect(submitCode(code)).rejects.toMatchObject({ reason: 'code_expired' });
  });

  it('both codes share one attempt counter', async () => {
    await submitWrongCodes(3);
    const newCode = await receiveCode(context);
    await submitWrongCodes(2);

    expect(await countOutcomes([submitCode(code), submitCode(newCode)])).toEqual({
      code_locked: 2,
    });
  });
});

describe('a new request', () => {
  it('after a lock gives a code that works', async () => {
    await submitWrongCodes(5);

    await expect(submitCode(await receiveCode(context))).resolves.toBeUndefined();
  });

  it('after a lock gives five attempts and does not revive the locked code', async () => {
    await submitWrongCodes(5);
    await receiveCode(context);

    await expect(submitCode(code)).rejects.toMatchObject({ details: { remainingAttempts: 4 } });
  });

  it('after expiry gives five attempts', async () => {
    await submitWrongCodes(3);
    context.advanceClock(10 * MINUTE_MS);
    const newCode = await receiveCode(context);

    await expect(submitCode(getWrongCode(newCode))).rejects.toMatchObject({
      details: { remainingAttempts: 4 },
    });
  });
});
