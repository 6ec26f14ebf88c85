import { loadEnvironmentFile, readDatabaseUrl } from './src/config.js';
import { createKnexConfig } from './src/database/createDatabase.js';

loadEnvironmentFile();

export default createKnexConfig(readDatabaseUrl(process.env));
