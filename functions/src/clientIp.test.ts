import { getClientIp } from './clientIp';

const SOCKET_IP = '192.0.2.1';

it.each([
  ['the only entry', '203.0.113.7'],
  ['the rightmost entry', '198.51.100.1, 198.51.100.2, 203.0.113.7'],
  ['the last of repeated headers', ['198.51.100.1', '203.0.113.7']],
])('returns %s of X-Forwarded-For', (_, header) => {
  expect(getClientIp({ headers: { 'x-forwarded-for': header }, ip: SOCKET_IP })).toBe(
    '203.0.113.7',
  );
});

it('returns the socket address when the header is absent', () => {
  expect(getClientIp({ headers: {}, ip: SOCKET_IP })).toBe(SOCKET_IP);
});
