import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import getPort from 'get-port';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/devDatabase.js';
import { loadEnvironmentFile } from '../../src/config.js';
import { createDatabase } from '../../src/database/createDatabase.js';
import { listen } from '../../src/startServer.js';

const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 120_000;

let temporaryDatabase;

beforeAll(async () => {
  loadEnvironmentFile();
  temporaryDatabase = await createTemporaryDatabase();
});

afterAll(() => temporaryDatabase?.drop());

function spawnDevServer({ port, databaseUrl = temporaryDatabase.databaseUrl }) {
  const child = spawn(process.execPath, [`${import.meta.dirname}/../../dev/index.js`], {
    env: { HOST, PORT: String(port), PUBLIC_URL: `http://${HOST}:${port}`, DATABASE_URL: databaseUrl },
  });
  onTestFinished(() => child.kill());
  const run = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      run.output += text;
    });
  }
  return run;
}

async function startAndInterrupt(port) {
  const run = spawnDevServer({ port });
  await expect.poll(() => run.output, { timeout: START_TIMEOUT_MS }).toContain('paid@nidelle.example');
  run.child.kill('SIGINT');
  return { exitCode: await run.exitCode, guestUrl: run.output.match(/http:\S+\/public\/\S+/)[0] };
}

it(
  'seeds on the first start only, and exits with 0 on SIGINT',
  async () => {
    const port = await getPort({ host: HOST });
    const firstRun = await startAndInterrupt(port);
    const secondRun = await startAndInterrupt(port);

    const database = createDatabase(temporaryDatabase.databaseUrl);
    onTestFinished(() => database.destroy());
    expect([firstRun.exitCode, secondRun.exitCode]).toEqual([0, 0]);
    expect(secondRun.guestUrl).toBe(firstRun.guestUrl);
    expect(await database('registries')).toHaveLength(4);
  },
  2 * START_TIMEOUT_MS,
);

it('reports a busy port in one line', async () => {
  const socketServer = createServer();
  await listen(socketServer, { host: HOST, port: 0 });
  onTestFinished(() => socketServer.close());

  const run = spawnDevServer({ port: socketServer.address().port });

  expect(await run.exitCode).toBe(1);
  expect(run.output).toMatch(/^Port \d+ is in use\..*\n$/);
});

it('reports an unreachable database in one line', async () => {
  const unusedPort = await getPort({ host: HOST });

  const run = spawnDevServer({
    port: await getPort({ host: HOST }),
    databaseUrl: `mysql://root@${HOST}:${unusedPort}/nidelle_dev`,
  });

  expect(await run.exitCode).toBe(1);
  expect(run.output).toMatch(/^No MySQL server answers at .*\n$/);
});
