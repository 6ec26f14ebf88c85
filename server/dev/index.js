// The development entry point. Its mailbox and test logins are open to whoever reaches the port.
import { runCommand, stopOnSignal } from '../src/commands/runCommand.js';
import { readDatabaseUrl } from '../src/config.js';
import { TEST_EMAILS, findDemoGuestUrl, seedTestLogins } from './demo/testLogins.js';
import { createAndMigrateDatabase, getDevDatabaseUrl } from './devDatabase.js';
import { createDevAddressPolicy, findReachableHost } from './devNetwork.js';
import { startDevServer } from './startDevServer.js';

const DEFAULT_PORT = '3000';

async function printAddresses(context) {
  const { publicUrl } = context.config;
  console.log(`Nidelle server  ${publicUrl}
Mailbox         ${publicUrl}/dev/mailbox
Pushes          ${publicUrl}/dev/pushes
Sample shop     ${publicUrl}/dev/shop
Demo guest page ${(await findDemoGuestUrl(context)) ?? '(the paid login has no active registry)'}
Test logins     ${TEST_EMAILS.join(', ')}`);
}

await runCommand(async () => {
  const databaseUrl = readDatabaseUrl({ DATABASE_URL: getDevDatabaseUrl() });
  await createAndMigrateDatabase(databaseUrl);

  const port = process.env.PORT ?? DEFAULT_PORT;
  const environment = {
    PUBLIC_URL: `http://${findReachableHost(process.env.HOST)}:${port}`,
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: port,
  };
  const { context, stop } = await startDevServer(environment, {
    addressPolicy: createDevAddressPolicy(Number(port)),
  });

  const ready = seedTestLogins(context).then(() => printAddresses(context));
  // Waiting for `ready` keeps an early signal from leaving an account half seeded.
  stopOnSignal(() => ready.then(stop));
  await ready;
  // Tells `npm run dev` that Expo can start. An open channel would keep this process alive.
  process.send?.({ port }, () => process.disconnect());
});
