import {createHmac} from 'node:crypto';
import {codeSecret} from '../config';

// A plain hash of six digits, an address or an IP address can be reversed by enumeration.
function computeHmac(...parts: string[]): string {
  return createHmac('sha256', codeSecret.value())
    .update(JSON.stringify(parts))
    .digest('hex');
}

export function hashEmail(email: string): string {
  return computeHmac('email', email);
}

export function hashNetwork(network: string): string {
  return computeHmac('network', network);
}

export function hashCode(email: string, code: string): string {
  return computeHmac('code', email, code);
}
