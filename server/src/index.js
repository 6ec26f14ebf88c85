import { runCommand, stopOnSignal } from './commands/runCommand.js';
import { readConfig } from './config.js';
import { createContext } from './createContext.js';
import { startServer } from './startServer.js';

await runCommand(async () => {
  const context = createContext(readConfig(process.env));
  const server = await startServer(context);
  stopOnSignal(async () => {
    context.logger.info('server stopping');
    await server.stop();
    context.logger.info('server stopped');
  });
  context.logger.info({ port: server.port }, 'server listening');
});
