import { lookup } from 'node:dns';
import { isIP } from 'node:net';
import { buildConnector } from 'undici';
import { OutboundError } from './OutboundError.js';

const DEFAULT_PORT_BY_PROTOCOL = { 'http:': 80, 'https:': 443 };

const createRefusal = () => new OutboundError('address_refused', 'addressPolicy refused the address');

/** A `lookup` for `net.connect` with `autoSelectFamily`, which always asks for every address. */
function createFilteredLookup(isAllowed) {
  return (hostname, options, callback) => {
    lookup(hostname, options, (error, records) => {
      if (error) return callback(error);
      const allowedRecords = records.filter(({ address }) => isAllowed(address));
      if (allowedRecords.length === 0) return callback(createRefusal());
      callback(null, allowedRecords);
    });
  };
}

/**
 * An undici connector that applies `addressPolicy` to the very addresses that the socket connects to, so a second
 * DNS answer cannot differ from the one that was checked.
 *
 * @param {import('./addressPolicy.js').AddressPolicy} addressPolicy
 */
export function createConnector(addressPolicy) {
  return (target, callback) => {
    const port = Number(target.port || DEFAULT_PORT_BY_PROTOCOL[target.protocol]);
    const isAllowed = (address) => addressPolicy({ address, port });
    // Node does not call `lookup` for an IP literal.
    if (isIP(target.hostname) && !isAllowed(target.hostname)) return callback(createRefusal(), null);

    const connect = buildConnector({ autoSelectFamily: true, lookup: createFilteredLookup(isAllowed) });
    return connect(target, callback);
  };
}
