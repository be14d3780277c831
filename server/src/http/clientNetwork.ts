import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTE_COUNT = 8;

/** Identifies a client for rate limits: its IPv4 address, or its IPv6 /64, all of whose addresses one client can use. */
export function getClientNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  return ipaddr.process(ipAddress).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}
