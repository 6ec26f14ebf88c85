import { describe, expect, it } from 'vitest';
import { createDevAddressPolicy, findReachableHost } from '../../dev/devNetwork.js';

const LOOPBACK = { address: '127.0.0.1', family: 'IPv4', internal: true };
const BRIDGE = { address: '172.17.0.1', family: 'IPv4', internal: false };
const WIFI = { address: '192.168.1.20', family: 'IPv4', internal: false };

describe('findReachableHost', () => {
  it.each([
    ['the home network before a bridge', undefined, [LOOPBACK, BRIDGE, WIFI], '192.168.1.20'],
    ['any other external address', '0.0.0.0', [LOOPBACK, BRIDGE], '172.17.0.1'],
    ['localhost without a network', undefined, [LOOPBACK], 'localhost'],
    ['the only address that HOST listens on', '127.0.0.1', [LOOPBACK, WIFI], '127.0.0.1'],
  ])('returns %s', (_description, host, interfaces, expectedHost) => {
    expect(findReachableHost(host, interfaces)).toBe(expectedHost);
  });
});

describe('createDevAddressPolicy', () => {
  it.each([
    ['192.168.1.20', 3000, true],
    ['127.0.0.1', 3000, true],
    ['93.184.215.14', 443, true],
    ['127.0.0.1', 3306, false],
    ['192.168.1.1', 3000, false],
  ])('returns for %s port %i: %s', (address, port, isAllowed) => {
    expect(createDevAddressPolicy(3000, [LOOPBACK, WIFI])({ address, port })).toBe(isAllowed);
  });
});
