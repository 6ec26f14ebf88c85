import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readConfig } from '../../src/config.js';
import {
  createGuest,
  createItem,
  createOwner,
  createRegistry,
  generateEmail,
  postClaim,
} from '../support/clients.js';
import { putInvitation } from '../support/coOwners.js';
import { SLOW_TEST, startProcess, useSystemClockServer, waitUntil } from './processes.js';

const server = useSystemClockServer();

let serverProcess;

beforeAll(async () => {
  serverProcess = await startProcess(server, { LOG_LEVEL: 'debug' });
}, SLOW_TEST.timeout);

afterAll(() => serverProcess.stop('SIGKILL'));

/** Resolves with the log entries of the request, once its last one is written. */
async function readLogEntries(response) {
  const findLines = () =>
    serverProcess.outputLines.filter((line) => line.includes(response.get('Request-Id')));
  await waitUntil(() => findLines().join().includes('request completed'));
  return findLines().map((line) => JSON.parse(line));
}

describe('development stand-ins', () => {
  it.each([
    'POST /dev/sessions',
    'POST /dev/demo-sessions',
    'GET /dev/mailbox',
    'GET /dev/pushes',
    'GET /dev/shop',
    'GET /dev/styles.css',
  ])('%s is 404', async (route) => {
    const [method, path] = route.split(' ');

    expect((await createGuest(serverProcess)[method.toLowerCase()](path)).status).toBe(404);
  });

  it('have no account or fixed code', async () => {
    const email = 'paid@nidelle.example';

    const response = await createGuest(serverProcess).post('/auth/verify').send({ email, code: '000000' });

    expect(response.status).toBe(401);
    expect(await server.context.database('users').where({ email })).toEqual([]);
  });

  it('do not verify the receipt of the fake store', async () => {
    const owner = await createOwner(serverProcess);
    const receipt = JSON.stringify({ purchaseId: 'purchase', offerId: 'yearly', purchasedAt: new Date() });

    expect((await owner.post('/billing/receipts').send({ receipt })).body.code).toBe('invalid_receipt');
  });
});

describe('the log', () => {
  it('has one JSON line per request, with the id that the response carries', async () => {
    const response = await createGuest(serverProcess).get('/health').expect(200, { status: 'ok' });

    expect(await readLogEntries(response)).toMatchObject([{ method: 'GET', route: '/health', status: 200 }]);
  });

  it('holds no personal data or secret, even after a failed statement', async () => {
    const [email, invitedEmail] = [generateEmail(), generateEmail()];
    const client = createGuest(serverProcess).set('X-Forwarded-For', '192.0.2.77');
    await client.post('/auth/request').send({ email }).expect(204);
    const mailText = server.smtpSink.findLatestMessage(email).text;
    const [, linkToken] = mailText.match(/\/sign-in\/([\w-]+)/);
    await client.get(`/sign-in/${linkToken}`).expect(200);
    const { body: session } = await client.post('/auth/verify').send({ token: linkToken }).expect(200);
    client.auth(session.token, { type: 'bearer' });
    const registry = await createRegistry(client, { babyName: 'Philomena' });
    const item = await createItem(client, registry);
    await putInvitation(client, registry, invitedEmail).expect(200);
    await client
      .post('/products/fetch')
      .send({ url: `${server.url}/private-product` })
      .expect(200);
    await client.get(`/public/${registry.shareSlug}?from=Bartholomew`).expect(200);
    await client.get(`/unknown/${registry.shareSlug}`).expect(404);
    const { body: exportLink } = await client.post('/account/export-link').expect(201);
    await client.get(new URL(exportLink.url).pathname).expect(200);
    // MySQL's message for this failure quotes the giver's name.
    await server.context.database.raw('ALTER TABLE claims MODIFY giver_name INT');

    const response = await postClaim(client, { registry, item, giverName: 'Bartholomew' }).expect(500);

    expect((await readLogEntries(response))[0].error.code).toBe('ER_TRUNCATED_WRONG_VALUE_FOR_FIELD');
    const { secretKey, databaseUrl } = server.context.config;
    const personalData = [email, invitedEmail, '192.0.2.77', 'Philomena', 'Bartholomew', 'private-product'];
    const secrets = [
      linkToken,
      session.token,
      registry.shareSlug,
      exportLink.url.split('.').at(-1),
      secretKey,
      databaseUrl,
    ];
    const output = serverProcess.outputLines.join('\n');
    expect([...personalData, ...secrets].filter((value) => output.includes(value))).toEqual([]);
  });
});

describe('the configuration', SLOW_TEST, () => {
  it('stops the process with one line that names the variable', async () => {
    await expect(startProcess(server, { SECRET_KEY: 'short' })).rejects.toThrow(
      /^exit code 1: Invalid configuration: SECRET_KEY: must have at least 32 characters\.$/,
    );
  });

  it.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL', 'SECRET_KEY'])(
    'has no default for %s',
    (name) => {
      expect(() => readConfig({})).toThrow(`${name} is not set`);
    },
  );

  it.each([
    ['DATABASE_URL', 'postgres://127.0.0.1/nidelle'],
    ['MAIL_FROM', ''],
    ['PUBLIC_URL', 'nidelle.example'],
    ['PORT', '70000'],
    ['TRUST_PROXY', 'true'],
    ['DATABASE_TIMEOUT_MS', '10'],
    ['LOG_LEVEL', 'verbose'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => readConfig({ [name]: value })).toThrow(`${name}: `);
  });
});
