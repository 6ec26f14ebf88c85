import { beforeEach, expect, it } from 'vitest';
import { createGuest, createOwner, createRegistry } from '../support/clients.js';
import { MINUTE_MS, useTestServer } from '../support/testServer.js';
import { editRegistry, getStats, postNewVisitorView, postView } from './paidSupport.js';

const server = useTestServer();
let owner;
let registry;
let guest;

beforeEach(async () => {
  server.clock.set('2027-01-11T10:30:00Z');
  owner = await createOwner(server, { isPremium: true });
  registry = await createRegistry(owner);
  guest = createGuest(server);
});

it('sets an HttpOnly visitor cookie on the first view only', async () => {
  const firstResponse = await postView(guest, registry).expect(204);
  const secondResponse = await postView(guest, registry).expect(204);

  expect(firstResponse.get('Set-Cookie')).toEqual([
    expect.stringMatching(/^visitor=[\w-]{22};.*HttpOnly; SameSite=Lax/),
  ]);
  expect(secondResponse.get('Set-Cookie')).toBeUndefined();
});

it.each([
  [59, 1],
  [60, 2],
])('counts two visits %i minutes apart as totalViews %i for one visitor', async (minuteCount, totalViews) => {
  await postView(guest, registry);
  server.clock.advance(minuteCount * MINUTE_MS);

  await postView(guest, registry);

  expect(await getStats(owner, registry)).toMatchObject({ totalViews, uniqueVisitors: 1 });
});

it('counts each browser as a visitor', async () => {
  await postNewVisitorView(server, registry);
  await postNewVisitorView(server, registry);

  expect(await getStats(owner, registry)).toMatchObject({ totalViews: 2, uniqueVisitors: 2 });
});

it('counts simultaneous beacons of one visitor once', async () => {
  await Promise.all(
    Array.from({ length: 10 }, () => postView(guest, registry).set('Cookie', 'visitor=one').expect(204)),
  );

  expect((await getStats(owner, registry)).totalViews).toBe(1);
});

it('stores a different hash of one visitor for each registry', async () => {
  const otherRegistry = await createRegistry(owner);
  await postView(guest, registry);
  await postView(guest, otherRegistry);

  const views = await server.context
    .database('viewEvents')
    .whereIn('registryId', [registry.id, otherRegistry.id])
    .distinct('visitorHash');

  expect(views).toHaveLength(2);
});

it('sets and counts nothing for a guest who declined counting', async () => {
  const response = await postView(guest, registry).set('Cookie', 'counting=off').expect(204);

  expect(response.get('Set-Cookie')).toBeUndefined();
  expect((await getStats(owner, registry)).totalViews).toBe(0);
});

it('does not count a page request without its beacon', async () => {
  await guest.get(`/public/${registry.shareSlug}`).expect(200);

  expect((await getStats(owner, registry)).totalViews).toBe(0);
});

it('refuses a replaced link without setting a cookie', async () => {
  await owner.post(`/registries/${registry.id}/regenerate-link`).expect(200);

  const response = await postView(guest, registry);

  expect(response.body).toMatchObject({ status: 404, code: 'invalid_link' });
  expect(response.get('Set-Cookie')).toBeUndefined();
});

it('does not count a view of an archived registry', async () => {
  await editRegistry(owner, registry, { status: 'archived' });

  await postView(guest, registry);

  expect((await getStats(owner, registry)).totalViews).toBe(0);
});

it('returns 429 once a network has used its limit', async () => {
  await server.context.database('rateLimits').delete();
  await postView(guest, registry).expect(204);
  await server.context.database('rateLimits').update({ points: 600 });

  expect((await postView(guest, registry)).status).toBe(429);
  expect((await postView(createGuest(server), registry)).status).toBe(204);
});
