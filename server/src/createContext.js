import { EventEmitter } from 'node:events';
import { createLogger } from './common/logger.js';
import { createDatabase } from './database/createDatabase.js';
import { createRateLimiter } from './http/rateLimiter.js';
import { createMailer } from './mail/createMailer.js';
import { createGatewayPushSender } from './notifications/gatewayPushSender.js';
import { isPublicAddress } from './outbound/addressPolicy.js';
import { createOutboundClient } from './outbound/createOutboundClient.js';
import { createExtractionPool } from './products/extractionPool.js';

/** @typedef {ReturnType<typeof createContext>} Context */

/**
 * Builds the dependencies that routes, services and jobs receive as their first argument.
 * The dev entry point and the tests pass stand-ins as the second argument.
 */
export function createContext(
  config,
  {
    clock = { now: () => new Date() },
    logger = createLogger(config.logLevel),
    addressPolicy = isPublicAddress,
    receiptVerifier = null,
    pushSender = config.pushGatewayUrl ? createGatewayPushSender(config.pushGatewayUrl) : null,
  } = {},
) {
  const database = createDatabase(config.databaseUrl, { timeoutMs: config.databaseTimeoutMs });
  const outboundClient = createOutboundClient({ addressPolicy });
  const extractionPool = createExtractionPool();
  return {
    config,
    clock,
    logger,
    database,
    outboundClient,
    extractionPool,
    receiptVerifier,
    pushSender,
    mailer: createMailer(config),
    rateLimiter: createRateLimiter({ database, config }),
    /** Emits `registryChange` with a registry id after a commit in this process, and `shutdown` once. */
    events: new EventEmitter(),
    close: () => Promise.all([database.destroy(), outboundClient.close(), extractionPool.close()]),
  };
}
