import { requestSchemas } from '@tercet/domain/callables';
import { MAX_REQUEST_BYTES } from '@tercet/domain/limits';
import * as z from 'zod';
import { parseRequest } from './parseRequest';

const textSchema = z.object({ text: z.string() });
const MAX_TEXT_BYTES = MAX_REQUEST_BYTES - JSON.stringify({ text: '' }).length;

function expectReason(reason: string): unknown {
  return expect.objectContaining({ code: 'invalid-argument', details: { reason } });
}

it('returns the output of the schema without unknown fields', () => {
  const data = { email: ' Sam@Example.com', plan: 'pro' };

  expect(parseRequest(requestSchemas.requestCode, data)).toEqual({ email: 'sam@example.com' });
});

it.each([null, undefined])('treats %s as an empty request', (data) => {
  expect(parseRequest(requestSchemas.revokeShareLinks, data)).toEqual({});
});

it('uses a schema message that is an error reason as the reason', () => {
  expect(() => parseRequest(requestSchemas.requestCode, { email: 'sam' })).toThrow(
    expectReason('invalid_email'),
  );
});

it.each([[{ text: 7 }], [{}], ['text'], [[]]])('refuses %j as invalid_request', (data) => {
  expect(() => parseRequest(textSchema, data)).toThrow(expectReason('invalid_request'));
});

it('names the invalid field in the message', () => {
  expect(() => parseRequest(textSchema, { text: 7 })).toThrow('request.text');
});

it('does not quote the invalid value in the message', () => {
  expect(() => parseRequest(requestSchemas.deleteAccount, { confirmation: 'my secret' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('my secret') }),
  );
});

it('accepts a request of exactly 64 KB', () => {
  const data = { text: 'a'.repeat(MAX_TEXT_BYTES) };

  expect(parseRequest(textSchema, data)).toEqual(data);
});

it.each([
  ['one byte too many', { text: 'a'.repeat(MAX_TEXT_BYTES + 1) }],
  ['multi-byte characters', { text: '漢'.repeat(MAX_REQUEST_BYTES / 2) }],
  ['an unknown field', { text: '', padding: 'a'.repeat(MAX_REQUEST_BYTES) }],
])('refuses a request that exceeds 64 KB through %s', (_, data) => {
  expect(() => parseRequest(textSchema, data)).toThrow(expectReason('request_too_large'));
});
