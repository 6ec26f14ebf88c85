import { camelCase, mapKeys, memoize, snakeCase } from 'es-toolkit';
import knex from 'knex';

const toCamelCase = memoize(camelCase);
const toSnakeCase = memoize((identifier) => (identifier === '*' ? identifier : snakeCase(identifier)));

const isRow = (value) => value?.constructor === Object;
const convertRow = (row) => (isRow(row) ? mapKeys(row, (_value, column) => toCamelCase(column)) : row);

// Under the default REPEATABLE READ, a read that follows a lock can return rows from before the lock.
function setReadCommitted(connection, done) {
  connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED', (error) =>
    done(error, connection),
  );
}

/** Queries name tables and columns in camelCase, and knex maps them to snake_case. Raw SQL is not mapped. */
export function createKnexConfig(databaseUrl) {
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
    },
    pool: { min: 0, max: 10, afterCreate: setReadCommitted },
    acquireConnectionTimeout: 15_000,
    compileSqlOnError: false,
    migrations: { directory: `${import.meta.dirname}/../../migrations` },
    wrapIdentifier: (identifier, quoteIdentifier) => quoteIdentifier(toSnakeCase(identifier)),
    postProcessResponse: (result) => (Array.isArray(result) ? result.map(convertRow) : convertRow(result)),
    // Every failure reaches the caller as an error, and knex's own warnings are unstructured.
    log: { warn() {} },
  };
}

export const createDatabase = (databaseUrl) => knex(createKnexConfig(databaseUrl));

export const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
