import { describeError } from './logger';

it('describes an error by name, code and call site', () => {
  const error = Object.assign(new TypeError('failed'), { code: 14 });

  expect(describeError(error)).toEqual({
    errorName: 'TypeError',
    errorCode: '14',
    stackFrames: expect.stringContaining('logger.test.ts'),
  });
});

it('returns a null errorCode for an error without a code', () => {
  expect(describeError(new Error('failed')).errorCode).toBeNull();
});

it.each([
  ['one line', 'Should I leave my partner?'],
  ['several lines', 'Invalid value:\nShould I leave my partner?'],
  ['a line that looks like a stack frame', 'Should I meet\n    at my partner’s flat at 10:30:00'],
])('omits a message of %s', (_, message) => {
  expect(JSON.stringify(describeError(new Error(message)))).not.toContain('partner');
});

it('describes a thrown value that is not an error by its type only', () => {
  expect(describeError('Should I leave my partner?')).toEqual({ errorName: 'string' });
});
