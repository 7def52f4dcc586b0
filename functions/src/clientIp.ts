import type { Request } from 'firebase-functions/https';

/** Google's front end appends the peer address to `X-Forwarded-For`; earlier entries are client-controlled. */
export function getClientIp(request: Pick<Request, 'headers' | 'ip'>): string {
  const addresses = String(request.headers['x-forwarded-for'] ?? request.ip).split(',');
  return addresses.slice(-1).join('').trim();
}
