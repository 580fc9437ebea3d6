import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTES = 8;

/**
 * Identifies the subscriber behind `address` for a rate limit: an IPv4 address, or the /64 of an
 * IPv6 address, all of which one subscriber controls. Malformed addresses share one key.
 */
export function getNetworkKey(address = ''): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.');
}
