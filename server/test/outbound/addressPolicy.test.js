import { describe, expect, it } from 'vitest';
import { isPublicAddress } from '../../src/outbound/addressPolicy.js';

// The policy is a pure function: these tests open no socket.
describe('isPublicAddress', () => {
  it.each(['93.184.215.14', '2606:2800:21f:cb07::1', '::ffff:93.184.215.14'])('allows %s', (address) => {
    expect(isPublicAddress({ address, port: 443 })).toBe(true);
  });

  it.each([
    ['loopback', '127.0.0.1'],
    ['unspecified', '0.0.0.0'],
    ['private', '10.1.2.3'],
    ['private', '172.16.0.1'],
    ['private', '192.168.1.1'],
    ['link-local', '169.254.1.1'],
    ['carrier-grade NAT', '100.64.0.1'],
    ['multicast', '224.0.0.1'],
    ['IPv6 loopback', '::1'],
    ['IPv6 unspecified', '::'],
    ['unique local', 'fd00::1'],
    ['IPv6 link-local', 'fe80::1'],
    ['IPv4-mapped', '::ffff:7f00:1'],
    ['IPv4-compatible', '::7f00:1'],
    ['NAT64', '64:ff9b::a00:1'],
    ['6to4', '2002:a00:1::1'],
  ])('refuses the %s address %s', (_range, address) => {
    expect(isPublicAddress({ address, port: 443 })).toBe(false);
  });
});
