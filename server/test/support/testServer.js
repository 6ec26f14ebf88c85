import { createServer } from 'node:http';
import { afterAll, beforeAll } from 'vitest';
import { createTemporaryDatabase } from '../../dev/devDatabase.js';
import { startSmtpSink } from '../../dev/smtpSink.js';
import { loadEnvironmentFile, readConfig } from '../../src/config.js';
import { createContext } from '../../src/createContext.js';
import { createApp } from '../../src/http/createApp.js';
import { runDueJobs } from '../../src/jobs/jobRunner.js';
import { listen } from '../../src/startServer.js';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Stands still until a test moves it. */
export function createTestClock(startTime = '2027-01-11T10:00:00Z') {
  let time = Date.parse(startTime);
  return {
    now: () => new Date(time),
    advance(milliseconds) {
      time += milliseconds;
    },
    set(isoTime) {
      time = Date.parse(isoTime);
    },
  };
}

/** Serves the API on a free loopback port, validating responses too. Jobs run only through `runJobs`. */
export async function startTestServer({ databaseUrl, environment, clock = createTestClock(), ...standIns }) {
  const smtpSink = await startSmtpSink();
  const httpServer = createServer();
  await listen(httpServer, { host: '127.0.0.1', port: 0 });
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const config = readConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpSink.url,
    MAIL_FROM: 'Nidelle <hello@nidelle.example>',
    PUBLIC_URL: url,
    SECRET_KEY: 'test-only-secret-key-not-for-production',
    TRUST_PROXY: '1',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const context = createContext(config, { clock, addressPolicy: () => false, ...standIns });
  httpServer.on('request', createApp(context, { validateResponses: true }));

  return {
    url,
    context,
    clock,
    smtpSink,
    runJobs: () => runDueJobs(context),
    async stop() {
      context.events.emit('shutdown');
      httpServer.close().closeAllConnections();
      await Promise.all([context.close(), smtpSink.stop()]);
    },
  };
}

/**
 * Gives the test file its own server and database. The returned object is filled before the first test.
 *
 * @param {object} [options] `environment` variables, and stand-ins for `createContext`.
 */
export function useTestServer(options) {
  const server = {};
  let temporaryDatabase;

  beforeAll(async () => {
    loadEnvironmentFile();
    temporaryDatabase = await createTemporaryDatabase();
    Object.assign(server, await startTestServer({ ...options, databaseUrl: temporaryDatabase.databaseUrl }));
  });

  afterAll(async () => {
    await server.stop?.();
    await temporaryDatabase?.drop();
  });

  return server;
}
