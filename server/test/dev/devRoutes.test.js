import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTemporaryServer } from '../../dev/startTemporaryServer.js';
import { loadEnvironmentFile } from '../../src/config.js';
import { createGuest, createOwner, getRegistry } from '../support/clients.js';

const DEMO_SEED_TIMEOUT_MS = 120_000;
const MARKUP = '<img src=x>';

let server;

beforeAll(async () => {
  loadEnvironmentFile();
  server = await startTemporaryServer();
});

afterAll(() => server?.stop());

const getPath = (path, accept) => createGuest(server).get(path).accept(accept);

describe('sample shop', () => {
  async function fetchProduct(slug) {
    const owner = await createOwner(server);
    const response = await owner
      .post('/products/fetch')
      .send({ url: `${server.url}/dev/shop/${slug}` })
      .expect(200);
    return response.body;
  }

  it('gives the name, photo and price of a product', async () => {
    expect(await fetchProduct('compact-stroller')).toMatchObject({
      name: 'Compact stroller',
      imageUrl: `${server.url}/dev/shop/photos/compact-stroller.png`,
      price: 44_900,
      currency: 'EUR',
    });
  });

  it('gives only a price candidate for the page without price metadata', async () => {
    expect(await fetchProduct('visible-price-only')).toMatchObject({
      price: null,
      priceCandidate: { price: 2990, currency: 'EUR' },
    });
  });

  it('gives null fields for the blocked page', async () => {
    expect(await fetchProduct('blocked')).toMatchObject({ name: null, imageUrl: null, price: null });
  });

  it.each(['/dev/shop/unknown', '/dev/shop/photos/unknown.png'])('returns 404 for %s', async (path) => {
    expect((await getPath(path, 'html')).status).toBe(404);
  });
});

describe.each([
  [
    '/dev/mailbox',
    ({ mailer }) => mailer.send({ to: 'parent@example.com', locale: 'en', subject: MARKUP, heading: MARKUP }),
    { messages: [{ to: 'parent@example.com', subject: MARKUP }] },
  ],
  [
    '/dev/pushes',
    ({ pushSender }) =>
      pushSender.send({ token: 'token', platform: 'ios', title: MARKUP, body: MARKUP, data: {} }),
    { pushes: [{ token: 'token', title: MARKUP }] },
  ],
])('%s', (path, sendMessage, expectedBody) => {
  beforeAll(() => sendMessage(server.context));

  it('returns JSON unless the client prefers HTML', async () => {
    expect((await getPath(path, '*/*')).body).toMatchObject(expectedBody);
  });

  it('escapes text in its page', async () => {
    const { text } = await getPath(path, 'html');

    expect(text).toContain('&lt;img src=x&gt;');
    expect(text).not.toContain(MARKUP);
  });
});

describe('POST /dev/demo-sessions', () => {
  let owner;
  let registries;

  beforeAll(async () => {
    const { body } = await createGuest(server).post('/dev/demo-sessions').send({ locale: 'fr' }).expect(200);
    owner = createGuest(server).auth(body.token, { type: 'bearer' });
    const summaries = (await owner.get('/registries')).body.registries;
    registries = await Promise.all(summaries.map((registry) => getRegistry(owner, registry)));
  }, DEMO_SEED_TIMEOUT_MS);

  it('creates an expected, a born and an archived registry in the requested language', () => {
    expect(registries).toMatchObject([
      { title: 'Bébé Martin', dueDate: expect.any(String) },
      { birthDate: expect.any(String), birthPhotoId: expect.any(String) },
      { status: 'archived' },
    ]);
  });

  it('creates 24 items, of which 9 are given', () => {
    expect(registries[0].items).toHaveLength(24);
    expect(registries[0].items.filter((item) => item.status === 'given')).toHaveLength(9);
  });

  it('has stored every photo when it answers', () => {
    expect(registries.flatMap(({ items }) => items).filter((item) => !item.photo)).toEqual([]);
  });

  it('creates views for the statistics', async () => {
    const response = await owner.get(`/stats/${registries[0].id}`);

    expect(response.body).toMatchObject({ totalViews: 172, uniqueVisitors: 47 });
  });

  it('ticks part of the checklist', async () => {
    const { entries } = (await owner.get('/checklist')).body;

    expect(entries.filter((entry) => entry.done)).toHaveLength(13);
  });
});
