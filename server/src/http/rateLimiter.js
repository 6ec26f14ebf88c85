import ipaddr from 'ipaddr.js';
import { RateLimiterMySQL, RateLimiterRes } from 'rate-limiter-flexible';
import { memoize } from 'es-toolkit';
import { TooManyRequestsError } from '../common/errors.js';
import { computeHmac } from '../common/tokens.js';
import { getDatabaseName } from '../database/createDatabase.js';
import { retryOnDeadlock } from '../database/runTransaction.js';

/** @typedef {{ name: string, maxCount: number, windowSeconds: number }} RateLimit */

/** An IPv4 address, or the /64 prefix of an IPv6 address, since one household owns a whole prefix. */
export function getClientNetwork(request) {
  if (!ipaddr.isValid(request.ip ?? '')) return 'unknown';
  const address = ipaddr.process(request.ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Counts in MySQL, so that the limits hold across processes. Call it outside transactions. */
export function createRateLimiter({ database, config }) {
  const getCounter = memoize(
    ({ name, maxCount, windowSeconds }) =>
      new RateLimiterMySQL({
        storeClient: database,
        storeType: 'knex',
        dbName: getDatabaseName(config.databaseUrl),
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      }),
  );

  const getKey = (subject) => computeHmac(config.secretKey, 'rateLimit', subject);

  return {
    /**
     * Throws TooManyRequestsError once `subject` exceeds `limit`. Only an HMAC of `subject` is stored.
     *
     * @param {RateLimit} limit
     * @param {string} subject
     */
    async consume(limit, subject) {
      try {
        // Renewing an expired row can deadlock with the cleanup that deletes it.
        await retryOnDeadlock(() => getCounter(limit).consume(getKey(subject)));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new TooManyRequestsError(
          `rate limit ${limit.name} allows ${limit.maxCount} requests per ${limit.windowSeconds} seconds`,
          { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
        );
      }
    },

    /** Takes back one `consume`, for a request that failed through no fault of `subject`. */
    refund: (limit, subject) => getCounter(limit).reward(getKey(subject)),
  };
}
