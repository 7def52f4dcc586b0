import { createHmac } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import type { ServerContext } from '../serverContext';

const IPV6_NETWORK_PREFIX_LENGTH = 64;

function computeHmac({ getSignInSecret }: ServerContext, ...values: string[]): string {
  return createHmac('sha256', getSignInSecret()).update(JSON.stringify(values)).digest('hex');
}

/** An IPv6 subscriber controls a whole /64 network, so all of its addresses count as one client. */
function getClientNetwork(clientIp: string): string {
  if (!ipaddr.isValid(clientIp)) return clientIp;
  const address = ipaddr.process(clientIp);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_NETWORK_PREFIX_LENGTH}`).toString();
}

/** Identifies an address in sign-in records, which never hold the address itself. */
export function hashEmail(context: ServerContext, email: string): string {
  return computeHmac(context, 'email', email);
}

export function hashClientIp(context: ServerContext, clientIp: string): string {
  return computeHmac(context, 'ip', getClientNetwork(clientIp));
}

export function hashSignInCode(context: ServerContext, email: string, code: string): string {
  return computeHmac(context, 'code', email, code);
}
