import {isIPv6} from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address
    .split('::')
    .map(part => part.split(':').filter(Boolean));
  const zeros = Array<string>(
    IPV6_GROUP_COUNT - head.length - tail.length,
  ).fill('0');
  return [...head, ...zeros, ...tail]
    .slice(0, IPV6_PREFIX_GROUP_COUNT)
    .join(':');
}

/**
 * Returns the client's IPv4 address, or its IPv6 /64, which one subscriber holds whole.
 * Google's front end appends the last entry of `X-Forwarded-For`; the client controls the others.
 */
export function getClientNetwork(forwardedFor = ''): string {
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  return isIPv6(address) ? getIpv6Prefix(address) : address;
}
