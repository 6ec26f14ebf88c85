// Runs the dev server on a free loopback port and a temporary database, for the app's and the end-to-end tests.
// It prints its URL as the first line of output, and drops the database on SIGINT or SIGTERM.
import getPort from 'get-port';
import { runCommand, stopOnSignal } from '../src/commands/runCommand.js';
import { createTemporaryDatabase } from './devDatabase.js';
import { startDevServer } from './startDevServer.js';

await runCommand(async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: url,
    // Lets each test choose its own client address with X-Forwarded-For, and so its own rate limits.
    TRUST_PROXY: '1',
  };
  const addressPolicy = (target) => target.address === '127.0.0.1' && target.port === port;
  const server = await startDevServer(environment, { addressPolicy });
  stopOnSignal(() => server.stop().then(drop));
  console.log(url);
});
