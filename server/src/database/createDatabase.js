import { connect } from 'node:net';
import { callbackify } from 'node:util';
import { camelCase, mapKeys, memoize, snakeCase } from 'es-toolkit';
import knex from 'knex';

const toCamelCase = memoize(camelCase);
const toSnakeCase = memoize((identifier) => (identifier === '*' ? identifier : snakeCase(identifier)));

const isRow = (value) => value?.constructor === Object;
const convertRow = (row) => (isRow(row) ? mapKeys(row, (_value, column) => toCamelCase(column)) : row);

async function configureSession(connection, timeoutMs) {
  // Under the default REPEATABLE READ, a read that follows a lock can return rows from before the lock.
  await connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED');
  if (!timeoutMs) return;
  // MySQL then ends the lock waits and releases the locks of a client that timed out or lost its network.
  const timeoutSeconds = Math.ceil(timeoutMs / 1000);
  await connection.query('SET SESSION innodb_lock_wait_timeout = ?, wait_timeout = ?', [
    timeoutSeconds,
    2 * timeoutSeconds,
  ]);
}

/** A timeout on the socket also covers COMMIT and the rate limiter's queries, which knex's own timeout does not. */
function openSocket({ host, port, socketPath }, timeoutMs) {
  const socket = connect({ host, port, path: socketPath, noDelay: true, keepAlive: true });
  return socket.setTimeout(timeoutMs, () => socket.destroy());
}

/**
 * Queries name tables and columns in camelCase, and knex maps them to snake_case. Raw SQL is not mapped.
 *
 * @param {string} databaseUrl
 * @param {{ timeoutMs?: number }} [options] The longest wait for a pooled connection, and for each reply.
 *   Without it a statement may run for any time, as a migration must.
 */
export function createKnexConfig(databaseUrl, { timeoutMs } = {}) {
  return {
    client: 'mysql2',
    connection: {
      uri: databaseUrl,
      charset: 'utf8mb4',
      timezone: 'Z',
      dateStrings: ['DATE'],
      // MariaDB stores JSON as text, so both servers return it unparsed.
      jsonStrings: true,
      // MySQL 8 password authentication needs this over plain TCP.
      allowPublicKeyRetrieval: true,
      stream: timeoutMs && (({ config }) => openSocket(config, timeoutMs)),
    },
    pool: {
      min: 0,
      max: 10,
      // Closes an idle connection cleanly before its socket times out.
      ...(timeoutMs && { idleTimeoutMillis: Math.ceil(timeoutMs / 2) }),
      afterCreate: callbackify((connection) => configureSession(connection.promise(), timeoutMs)),
    },
    acquireConnectionTimeout: timeoutMs,
    compileSqlOnError: false,
    migrations: { directory: `${import.meta.dirname}/../../migrations` },
    wrapIdentifier: (identifier, quoteIdentifier) => quoteIdentifier(toSnakeCase(identifier)),
    postProcessResponse: (result) => (Array.isArray(result) ? result.map(convertRow) : convertRow(result)),
    // Every failure reaches the caller as an error, and knex's own warnings are unstructured.
    log: { warn() {} },
  };
}

export const createDatabase = (databaseUrl, options) => knex(createKnexConfig(databaseUrl, options));

export const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
