import { describe, expect, it } from 'vitest';
import { createGuest } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import { parsePage } from './pageClient.js';

const server = useTestServer();

const getPath = (path, userAgent = 'Mozilla/5.0 (X11; Linux x86_64)') =>
  parsePage(createGuest(server).get(path).set('User-Agent', userAgent));

describe('the page of the magic link', () => {
  it('opens the app on a phone', async () => {
    const { $ } = await getPath('/sign-in/abc', 'Mozilla/5.0 (iPhone)');

    expect($('.button').attr('href')).toBe('nidelle://sign-in?token=abc');
    expect($('script').attr('src')).toContain('signInMain.js');
  });

  it('tells a computer, in the language of the link, to type the code on the phone', async () => {
    const { $ } = await getPath('/sign-in/abc?lang=fr');

    expect([$('h1').text(), $('script').length]).toEqual(['Continuez sur votre téléphone', 0]);
  });

  it('is never stored', async () => {
    expect((await getPath('/sign-in/abc')).headers['cache-control']).toBe('private, no-store');
  });

  it('passes nothing but a token to the app', async () => {
    expect((await getPath('/sign-in/abc%26next%3Dx')).status).toBe(404);
  });

  it('leaves the token valid after HEAD and GET', async () => {
    const client = createGuest(server);
    await client.post('/auth/request').send({ email: 'parent@example.com' });
    const [path, token] = server.smtpSink.messages.at(-1).text.match(/\/sign-in\/([\w-]+)/);

    await client.head(path).expect(200);
    await client.get(path).expect(200);

    expect((await client.post('/auth/verify').send({ token })).status).toBe(200);
  });
});

describe('the home page', () => {
  it('says what Nidelle is', async () => {
    expect((await getPath('/')).$('h1').text()).toBe('Your baby registry, in one link');
  });
});

describe('an error outside the page routes', () => {
  it.each(['/unknown', '/exports/expired'])('is a page for a browser at %s', async (path) => {
    const { status, $ } = await parsePage(createGuest(server).get(path).accept('text/html,*/*;q=0.8'));

    expect([status, $('h1').text()]).toEqual([404, 'We can’t find this page']);
  });

  it('is a problem document for a client that accepts any type', async () => {
    expect((await createGuest(server).get('/unknown').accept('*/*')).body.code).toBe('not_found');
  });
});

describe('assets', () => {
  it('are immutable under the path that pages use, and not stored under any other', async () => {
    const path = (await getPath('/')).$('[rel=icon]').attr('href');

    expect((await createGuest(server).get(path)).get('Cache-Control')).toContain('immutable');
    expect((await createGuest(server).get('/assets/old/logo.svg')).get('Cache-Control')).toBe('no-store');
  });

  it('do not include other files', async () => {
    expect((await getPath('/assets/old/..%2Fassets.js')).status).toBe(404);
  });
});
