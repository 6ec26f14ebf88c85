import { readDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const appliedCount = await migrateDatabase(readDatabaseUrl(process.env));
  console.log(`Applied ${appliedCount} migration(s).`);
});
