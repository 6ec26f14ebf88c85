import { createDatabase } from './createDatabase.js';
import { explainDatabaseError } from './databaseErrors.js';

/** Returns the number of migrations applied. */
export async function migrateDatabase(databaseUrl) {
  const database = createDatabase(databaseUrl);
  try {
    const [, appliedMigrations] = await database.migrate.latest();
    return appliedMigrations.length;
  } catch (error) {
    throw explainDatabaseError(error, databaseUrl);
  } finally {
    await database.destroy();
  }
}
