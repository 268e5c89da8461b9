import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Returns the address that rate limits count. An IPv6 subscriber owns a whole /64 network, so that is one address. */
export function getClientAddress({ ip }: FastifyRequest): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return new ipaddr.IPv6(address.parts.fill(0, 4)).toString();
}
