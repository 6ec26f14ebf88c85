import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const PRODUCTION_ENTRY_POINT = `${import.meta.dirname}/../src/index.js`;

// The memory settings of `npm start`.
const START_ENVIRONMENT = { MALLOC_ARENA_MAX: '2' };
const START_ARGUMENTS = ['--max-old-space-size=512'];

export const PROCESS_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://nidelle.example',
  MAIL_FROM: 'Nidelle <hello@nidelle.example>',
  SECRET_KEY: 'test-only-secret-key-not-for-production',
  // Lets each client choose its own address with X-Forwarded-For, and so its own rate limits.
  TRUST_PROXY: '1',
  LOG_LEVEL: 'info',
};

/**
 * Runs the production entry point as a child process on a free loopback port, for fault tests and benchmarks.
 * Rejects with the process's output if it exits before it listens.
 *
 * @param {Record<string, string>} environment At least `DATABASE_URL` and `SMTP_URL`.
 * @param {{ entryPoint?: string, execArgv?: string[] }} [options]
 */
export async function startServerProcess(
  environment,
  { entryPoint = PRODUCTION_ENTRY_POINT, execArgv = [] } = {},
) {
  const child = fork(entryPoint, {
    env: { ...START_ENVIRONMENT, ...PROCESS_ENVIRONMENT, ...environment },
    execArgv: [...START_ARGUMENTS, ...execArgv],
    silent: true,
  });
  const closed = once(child, 'close');
  const outputLines = [];

  const port = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        outputLines.push(line);
        if (line.includes('"server listening"')) resolve(JSON.parse(line).port);
      });
    }
    closed.then(([exitCode]) => reject(new Error(`exit code ${exitCode}: ${outputLines.join('\n')}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    port,
    child,
    outputLines,
    /** Resolves with the exit code, which is null if the signal killed the process. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await closed;
      return exitCode;
    },
  };
}
