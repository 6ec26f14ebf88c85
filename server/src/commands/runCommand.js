import { StartupError } from '../common/errors.js';
import { loadEnvironmentFile } from '../config.js';

/** Runs an entry point, and reports a set-up fault in one line. */
export async function runCommand(main) {
  try {
    loadEnvironmentFile();
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

export function stopOnSignal(stop) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop();
    });
  }
}
