import ipaddr from 'ipaddr.js';

/** @typedef {(target: { address: string, port: number }) => boolean} AddressPolicy */

// ipaddr.js classes every unassigned IPv6 range as unicast, the IPv4-compatible `::/96` included.
const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

/** @type {AddressPolicy} */
export function isPublicAddress({ address }) {
  const parsedAddress = ipaddr.process(address);
  if (parsedAddress.kind() === 'ipv6' && !parsedAddress.match(GLOBAL_IPV6_RANGE)) return false;
  return parsedAddress.range() === 'unicast';
}
