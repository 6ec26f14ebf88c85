import { expect, it, onTestFinished } from 'vitest';
import { createGuest, generateEmail } from '../support/clients.js';
import { startTestServer, useTestServer } from '../support/testServer.js';
import { startFaultProxy } from './faultProxy.js';

const server = useTestServer();

const MAIL_UNAVAILABLE = { status: 503, code: 'mail_unavailable' };

async function createSignInSetup() {
  const proxy = await startFaultProxy(server.smtpSink.url);
  const proxiedServer = await startTestServer({
    databaseUrl: server.context.config.databaseUrl,
    environment: { SMTP_URL: proxy.url, LOG_LEVEL: 'silent' },
  });
  onTestFinished(() => proxiedServer.stop());
  const client = createGuest(proxiedServer);
  const email = generateEmail();
  const readCode = () => server.smtpSink.findLatestMessage(email).text.match(/\b\d{6}\b/)[0];
  return {
    proxy,
    requestCode: () => client.post('/auth/request').send({ email }),
    verifyMailedCode: () => client.post('/auth/verify').send({ email, code: readCode() }),
  };
}

it('returns 503 mail_unavailable when the connection is lost during a message', async () => {
  const { proxy, requestCode } = await createSignInSetup();
  proxy.interceptRequest = (chunk) => (chunk.includes('RCPT TO') ? 'close' : undefined);

  expect((await requestCode()).body).toMatchObject(MAIL_UNAVAILABLE);
});

it('returns 400 for an address that the SMTP server refuses', async () => {
  const email = `${'a'.repeat(242)}@example.com`;

  const { body } = await createGuest(server).post('/auth/request').send({ email });

  expect(body).toMatchObject({ status: 400, field: 'email' });
});

it('keeps the mailed code valid when a resend fails', async () => {
  const { proxy, requestCode, verifyMailedCode } = await createSignInSetup();
  await requestCode().expect(204);
  proxy.stop();

  expect((await requestCode()).body).toMatchObject(MAIL_UNAVAILABLE);
  expect((await verifyMailedCode()).status).toBe(200);
});

it('does not count failed requests towards the limit of the address', async () => {
  const { proxy, requestCode, verifyMailedCode } = await createSignInSetup();
  proxy.stop();
  for (let attempt = 0; attempt < 6; attempt += 1) await requestCode().expect(503);
  await proxy.restart();

  await requestCode().expect(204);

  expect((await verifyMailedCode()).status).toBe(200);
});
