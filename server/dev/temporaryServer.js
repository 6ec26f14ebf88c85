// Runs the dev server on a free loopback port and a temporary database, for the app's and the end-to-end tests.
// It prints its URL as the first line of output, and drops the database on SIGINT or SIGTERM.
import { runCommand, stopOnSignal } from '../src/commands/runCommand.js';
import { startTemporaryServer } from './startTemporaryServer.js';

await runCommand(async () => {
  const { url, stop } = await startTemporaryServer();
  stopOnSignal(stop);
  console.log(url);
});
