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

export const isConnectionError = (error) =>
  CONNECTION_ERROR_CODES.has(error.code) || error.name === 'KnexTimeoutError';

/** Returns a StartupError that tells the operator what to do, or `error` itself if its cause is unknown. */
export function explainDatabaseError(error, databaseUrl) {
  const { host, username, pathname } = new URL(databaseUrl);
  if (isConnectionError(error)) {
    return new StartupError(
      `No MySQL server answers at ${host}. Start it, or set DATABASE_URL in server/.env.`,
    );
  }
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
  return error;
}
