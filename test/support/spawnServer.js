const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { createInterface } = require('node:readline');

const SERVER_SCRIPT_PATH = path.join(__dirname, '../../server/dev/temporaryServer.js');

/** Starts the real server, with its dev stand-ins, on a temporary database. */
async function spawnServer() {
  const child = spawn(process.execPath, [SERVER_SCRIPT_PATH], { stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const outputLines = createInterface({ input: child.stdout });
  const [url] = await Promise.race([once(outputLines, 'line'), exited.then(() => [])]);
  if (!url) throw new Error(`test server exited with code ${child.exitCode} before it listened`);
  outputLines.on('line', (line) => console.error(`server: ${line}`));

  return {
    url,
    async stop() {
      child.kill('SIGTERM');
      await exited;
    },
  };
}

module.exports = { spawnServer };
