import { networkInterfaces } from 'node:os';
import { isPublicAddress } from '../src/outbound/addressPolicy.js';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

const listInterfaces = () => Object.values(networkInterfaces()).flat();

const formatUrlHost = (host) => (host.includes(':') ? `[${host}]` : host);

/** Where the server reaches itself, which `PUBLIC_URL` does not guarantee behind a firewall or for an emulator. */
export const getLocalUrl = ({ host, port }) =>
  `http://${WILDCARD_HOSTS.includes(host) ? '127.0.0.1' : formatUrlHost(host)}:${port}`;

/** The host name under which a phone on the same network reaches a server that listens on `host`. */
export function findReachableHost(host = '0.0.0.0', interfaces = listInterfaces()) {
  if (!WILDCARD_HOSTS.includes(host)) return formatUrlHost(host);
  const addresses = interfaces
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Home networks use 192.168/16, whereas VPNs and container bridges mostly use the other private ranges.
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? 'localhost';
}

/** Allows public shops, and the sample shop on any of this computer's addresses. */
export function createDevAddressPolicy(serverPort, interfaces = listInterfaces()) {
  const isOwnAddress = (target) => interfaces.some(({ address }) => address === target.address);
  return (target) => isPublicAddress(target) || (target.port === serverPort && isOwnAddress(target));
}
