import { randomBytes } from 'node:crypto';
import { createDatabase, getDatabaseName } from '../src/database/createDatabase.js';
import { explainDatabaseError } from '../src/database/databaseErrors.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';

export const getDevDatabaseUrl = () => process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306/nidelle_dev';

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function runDatabaseStatement(databaseUrl, statement) {
  const connection = createDatabase(replaceDatabaseName(databaseUrl, ''));
  try {
    await connection.raw(`${statement} \`${getDatabaseName(databaseUrl)}\``);
  } catch (error) {
    throw explainDatabaseError(error, databaseUrl);
  } finally {
    await connection.destroy();
  }
}

export async function createAndMigrateDatabase(databaseUrl) {
  await runDatabaseStatement(databaseUrl, 'CREATE DATABASE IF NOT EXISTS');
  await migrateDatabase(databaseUrl);
}

/** Creates a migrated `nidelle_test_*` database on the `DATABASE_URL` server. */
export async function createTemporaryDatabase() {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `nidelle_test_${randomBytes(6).toString('hex')}`,
  );
  await createAndMigrateDatabase(databaseUrl);
  return { databaseUrl, drop: () => runDatabaseStatement(databaseUrl, 'DROP DATABASE') };
}
