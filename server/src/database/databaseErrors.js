import { StartupError } from '../common/errors.js';

const CONNECTION_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EPIPE',
  'ETIMEDOUT',
  'ER_CON_COUNT_ERROR',
  'ER_SERVER_SHUTDOWN',
  'PROTOCOL_CONNECTION_LOST',
]);

const LOGIN_ERROR_CODES = new Set([
  'ER_ACCESS_DENIED_ERROR',
  'ER_ACCESS_DENIED_NO_PASSWORD_ERROR',
  'ER_DBACCESS_DENIED_ERROR',
  'ER_HOST_NOT_PRIVILEGED',
]);

// The statement was valid, and can succeed later.
const TRANSIENT_ERROR_CODES = new Set([
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_OPTION_PREVENTS_STATEMENT',
  'ER_QUERY_INTERRUPTED',
]);

// mysql2 sets `fatal`, and no code, on a statement sent after the connection was lost, such as a ROLLBACK.
const isConnectionError = (error) =>
  CONNECTION_ERROR_CODES.has(error.code) || error.fatal === true || error.name === 'KnexTimeoutError';

export const isDatabaseUnavailable = (error) =>
  isConnectionError(error) || TRANSIENT_ERROR_CODES.has(error.code);

/** Returns a StartupError that tells the operator what to do, or `error` itself if its cause is unknown. */
export function explainDatabaseError(error, databaseUrl) {
  const { host, username, pathname } = new URL(databaseUrl);
  if (LOGIN_ERROR_CODES.has(error.code)) {
    return new StartupError(
      `MySQL at ${host} refused user "${username}". Create a user as the README shows, and set DATABASE_URL in server/.env.`,
    );
  }
  if (error.code === 'ER_BAD_DB_ERROR') {
    return new StartupError(
      `Database "${pathname.slice(1)}" does not exist at ${host}. Create it, or correct DATABASE_URL.`,
    );
  }
  if (error.code === 'ER_NO_DB_ERROR') return new StartupError('DATABASE_URL must end with a database name.');
  if (isConnectionError(error)) {
    return new StartupError(
      `No MySQL server answers at ${host}. Start it, or set DATABASE_URL in server/.env.`,
    );
  }
  return error;
}
