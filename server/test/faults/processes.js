import { onTestFinished, vi } from 'vitest';
import { startServerProcess } from '../../dev/serverProcess.js';
import { useTestServer } from '../support/testServer.js';

/** For tests that start processes or send hundreds of requests. */
export const SLOW_TEST = { timeout: 180_000 };

export const waitUntil = (condition) => vi.waitUntil(condition, { timeout: 60_000 });

/** A test server whose rows are valid for a production process, which reads the system clock. */
export const useSystemClockServer = () => useTestServer({ clock: { now: () => new Date() } });

/** Starts the production entry point on `server`'s database and mail sink. Clients accept it in place of `server`. */
export async function startProcess({ context, smtpSink }, environment) {
  const serverProcess = await startServerProcess({
    DATABASE_URL: context.config.databaseUrl,
    SMTP_URL: smtpSink.url,
    // Requests can queue for longer than the default on a loaded machine.
    DATABASE_TIMEOUT_MS: '120000',
    ...environment,
  });
  return { ...serverProcess, context };
}

/** Like `startProcess`, and kills the process when the test ends. */
export async function startTestProcess(server, environment) {
  const serverProcess = await startProcess(server, environment);
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}
