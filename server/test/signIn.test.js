import { describe, expect, it } from 'vitest';
import { createGuest, createOwner, generateEmail } from './support/clients.js';
import { DAY_MS, MINUTE_MS, useTestServer } from './support/testServer.js';

const server = useTestServer();

async function requestSignIn(email = generateEmail(), locale = 'en') {
  await createGuest(server).post('/auth/request').send({ email, locale }).expect(204);
  const message = server.smtpSink.findLatestMessage(email.trim().toLowerCase());
  return {
    email,
    message,
    code: message.subject.match(/\d{6}/)[0],
    token: message.text.match(/sign-in\/([\w-]+)/)[1],
  };
}

const postProof = (proof) => createGuest(server).post('/auth/verify').send(proof);
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

describe('sign-in by code', () => {
  it('opens a session with the mailed code', async () => {
    const { email, code } = await requestSignIn();

    const { body } = await postProof({ email, code });

    const account = await createGuest(server).get('/account').auth(body.token, { type: 'bearer' });
    expect(account.body.email).toBe(email);
  });

  it('treats addresses that differ by case and spaces as one account', async () => {
    const first = await requestSignIn(' Parent@Example.com ');
    const firstSession = await postProof({ email: first.email, code: first.code });
    const second = await requestSignIn('parent@example.com');

    const secondSession = await postProof({ email: second.email, code: second.code });

    expect(secondSession.body.user.id).toBe(firstSession.body.user.id);
  });

  it('accepts a code pasted with a space', async () => {
    const { email, code } = await requestSignIn();

    const response = await postProof({ email, code: `${code.slice(0, 3)} ${code.slice(3)}` });

    expect(response.status).toBe(200);
  });

  it('returns 401 invalid_code for a wrong code', async () => {
    const { email, code } = await requestSignIn();

    const response = await postProof({ email, code: getWrongCode(code) });

    expect(response.body).toMatchObject({ status: 401, code: 'invalid_code' });
  });

  it('refuses a code after 10 minutes', async () => {
    const { email, code } = await requestSignIn();
    server.clock.advance(10 * MINUTE_MS);

    expect((await postProof({ email, code })).status).toBe(401);
  });

  it('refuses a code that was already used', async () => {
    const { email, code } = await requestSignIn();
    await postProof({ email, code });

    expect((await postProof({ email, code })).status).toBe(401);
  });

  it('refuses the right code after 5 wrong attempts', async () => {
    const { email, code } = await requestSignIn();
    await Promise.all(Array.from({ length: 5 }, () => postProof({ email, code: getWrongCode(code) })));

    expect((await postProof({ email, code })).status).toBe(401);
  });

  it('limits requests per address across clients', async () => {
    const email = generateEmail();
    for (let count = 0; count < 5; count += 1) await requestSignIn(email);

    const response = await createGuest(server).post('/auth/request').send({ email });

    expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
  });

  it('limits attempts per address across resends', async () => {
    const email = generateEmail();
    await Promise.all(Array.from({ length: 30 }, () => postProof({ email, code: '000000' })));
    const { code } = await requestSignIn(email);

    expect((await postProof({ email, code })).status).toBe(429);
  });
});

describe('sign-in mail', () => {
  it('has HTML and text parts in the requested language', async () => {
    const { message } = await requestSignIn(generateEmail(), 'fr');

    expect(message.html).toContain('Votre code de connexion');
    expect(message.text).toContain('Votre code de connexion');
  });

  it('opens a session with the token of the magic link', async () => {
    const { email, token } = await requestSignIn();

    expect((await postProof({ token })).body.user.email).toBe(email);
  });

  it.each(['token', 'code'])('keeps the %s valid after a HEAD and a GET of the link', async (proofType) => {
    const { email, code, token } = await requestSignIn();
    await createGuest(server).head(`/sign-in/${token}`);
    await createGuest(server).get(`/sign-in/${token}`);

    const response = await postProof(proofType === 'token' ? { token } : { email, code });

    expect(response.status).toBe(200);
  });
});

describe('sessions', () => {
  it('revokes the session at sign-out', async () => {
    const owner = await createOwner(server);
    await owner.post('/auth/sign-out').expect(204);

    expect((await owner.get('/account')).body).toMatchObject({ status: 401, code: 'session_expired' });
  });

  it('expires a session after 180 days without use', async () => {
    const owner = await createOwner(server);
    server.clock.advance(180 * DAY_MS);

    expect((await owner.get('/account')).status).toBe(401);
  });

  it('extends a session on use', async () => {
    const owner = await createOwner(server);
    server.clock.advance(100 * DAY_MS);
    await owner.get('/account');
    server.clock.advance(100 * DAY_MS);

    expect((await owner.get('/account')).status).toBe(200);
  });
});
