// Starts the dev server, then Expo. When either exits, or on a signal, both stop. Arguments go to `expo start`.
import './checkServerPackages.mjs';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import getPort from 'get-port';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);
const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const controller = new AbortController();

function startNodeProcess(scriptArguments, options) {
  const child = spawn(process.execPath, scriptArguments, { cwd: ROOT_DIRECTORY, ...options });
  controller.signal.addEventListener('abort', () => child.kill());
  child.once('exit', (exitCode) => {
    if (!controller.signal.aborted) process.exitCode = exitCode ?? 1;
    controller.abort();
  });
  return child;
}

if ((await getPort({ port: PREVIEW_PORT })) !== PREVIEW_PORT) {
  console.error(`Port ${PREVIEW_PORT} is in use. Stop the program that holds it, or set PREVIEW_PORT.`);
  process.exit(1);
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => controller.abort());

// The server sends its port over IPC once it is seeded and listening.
const server = startNodeProcess(['server/dev/index.js'], { stdio: ['ignore', 'inherit', 'inherit', 'ipc'] });
const [ready] = await Promise.race([once(server, 'message'), once(server, 'exit')]);

if (!controller.signal.aborted) {
  console.log(`App preview     http://localhost:${PREVIEW_PORT}\n`);
  const expoArguments = [
    'start',
    'dev',
    '--dev-client',
    '--scheme',
    'nidelle',
    '--port',
    String(PREVIEW_PORT),
  ];
  startNodeProcess([EXPO_CLI_PATH, ...expoArguments, ...process.argv.slice(2)], {
    stdio: 'inherit',
    // Lazy bundling cannot serve modules from outside dev/.
    env: { ...process.env, API_PORT: String(ready.port), EXPO_NO_METRO_LAZY: '1' },
  });
}
