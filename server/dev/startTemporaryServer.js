import getPort from 'get-port';
import { createTemporaryDatabase } from './devDatabase.js';
import { startDevServer } from './startDevServer.js';

const HOST = '127.0.0.1';

/** The dev server on a free loopback port and a database that `stop` drops. It fetches only its own sample shop. */
export async function startTemporaryServer() {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const port = await getPort({ host: HOST });
  const url = `http://${HOST}:${port}`;
  const environment = {
    DATABASE_URL: databaseUrl,
    HOST,
    PORT: String(port),
    PUBLIC_URL: url,
    // Lets each test choose its own client address with X-Forwarded-For, and so its own rate limits.
    TRUST_PROXY: '1',
  };
  const addressPolicy = (target) => target.address === HOST && target.port === port;
  const { context, stop } = await startDevServer(environment, { addressPolicy });
  return { url, context, stop: () => stop().then(drop) };
}
