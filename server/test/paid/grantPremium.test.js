import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { createOwner } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import { editAccount } from './paidSupport.js';

const COMMAND_PATH = `${import.meta.dirname}/../../src/commands/grantPremium.js`;

const server = useTestServer();

const runGrant = (...commandArguments) =>
  promisify(execFile)(process.execPath, [COMMAND_PATH, ...commandArguments], {
    env: { DATABASE_URL: server.context.config.databaseUrl },
  });

it('grants the tier until the end of the day in the time zone of the user', async () => {
  const owner = await createOwner(server);
  await editAccount(owner, { timeZone: 'Europe/Paris' });

  await runGrant(owner.user.email.toUpperCase(), '2027-06-30');

  expect((await owner.get('/account')).body.premiumUntil).toBe('2027-06-30T21:59:59.999Z');
});

it('revokes the tier with a past date', async () => {
  const owner = await createOwner(server, { isPremium: true });

  await runGrant(owner.user.email, '2020-01-01');

  expect((await owner.get('/account')).body.isPremium).toBe(false);
});

it.each([
  [[], /^Usage: .*\n$/],
  [['nobody@example.com', '2027-02-31'], /^"2027-02-31" is not a calendar date.*\n$/],
  [['nobody@example.com', '2027-06-30'], /^No account has the address nobody@example.com.*\n$/],
])('fails with one line for the arguments %j', async (commandArguments, expectedOutput) => {
  await expect(runGrant(...commandArguments)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(expectedOutput),
  });
});
