import { once } from 'node:events';
import { StartupError } from './common/errors.js';
import { explainDatabaseError } from './database/databaseErrors.js';
import { createApp } from './http/createApp.js';
import { closeHttpServer, createHttpServer } from './http/httpServer.js';
import { startJobRunner } from './jobs/jobRunner.js';

// Every open page of a registry refetches at once after a change. Node's default of 511 would drop some.
const LISTEN_BACKLOG = 4096;

async function assertDatabaseMigrated({ database, config }) {
  const [, pendingMigrations] = await database.migrate.list().catch((error) => {
    throw explainDatabaseError(error, config.databaseUrl);
  });
  if (pendingMigrations.length > 0) {
    throw new StartupError(`${pendingMigrations.length} migration(s) are pending. Run "npm run migrate".`);
  }
}

export async function listen(httpServer, { host, port }) {
  try {
    await once(httpServer.listen({ host, port, backlog: LISTEN_BACKLOG }), 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') {
      throw new StartupError(`Cannot listen on ${host}:${port} (${error.code}). Correct HOST or PORT.`);
    }
    throw new StartupError(
      `Port ${port} is in use. Stop the program that holds it, or set PORT in server/.env.`,
    );
  }
}

/** Serves `app` and runs jobs until `stop` is called, which also closes `context`. Port 0 picks a free port. */
export async function startServer(context, app = createApp(context)) {
  await assertDatabaseMigrated(context);
  const httpServer = createHttpServer(app, context.config);
  await listen(httpServer, context.config);
  const jobRunner = startJobRunner(context);

  return {
    port: httpServer.address().port,
    async stop() {
      const closed = closeHttpServer(httpServer, context.config.shutdownTimeoutMs);
      context.events.emit('shutdown');
      await Promise.all([closed, jobRunner.stop()]);
      await context.close();
    },
  };
}
