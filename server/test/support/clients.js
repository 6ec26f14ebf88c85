import { randomInt, randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { createTestSession } from '../../dev/devRoutes.js';

export const generateEmail = () => `parent-${randomUUID()}@example.com`;

// Only a header value, from the IPv6 documentation range: it gives each client its own rate limits.
const generateClientAddress = () =>
  `2001:db8:${randomInt(65_536).toString(16)}:${randomInt(65_536).toString(16)}::1`;

/** An anonymous client that keeps its cookies. */
export const createGuest = (server) =>
  supertest.agent(server.url).set('X-Forwarded-For', generateClientAddress());

/** A signed-in client for a new user, who is its `user` property. */
export async function createOwner(server, { email = generateEmail(), locale, isPremium = false } = {}) {
  const premiumUntil = isPremium ? '2100-01-01T00:00:00Z' : undefined;
  const { token, user } = await createTestSession(server.context, { email, locale, premiumUntil });
  return Object.assign(createGuest(server).auth(token, { type: 'bearer' }), { user });
}

export async function createRegistry(owner, fields) {
  const response = await owner
    .post('/registries')
    .send({ title: 'Baby Martin', ...fields })
    .expect(201);
  return response.body;
}

export async function createItem(owner, registry, fields) {
  const response = await owner
    .post(`/registries/${registry.id}/items`)
    .send({ name: 'Folding bath', ...fields })
    .expect(201);
  return response.body;
}

export async function createRegistryWithItem(server, itemFields, ownerOptions) {
  const owner = await createOwner(server, ownerOptions);
  const registry = await createRegistry(owner);
  return { owner, registry, item: await createItem(owner, registry, itemFields) };
}

export async function getRegistry(owner, registry) {
  const response = await owner.get(`/registries/${registry.id}`).expect(200);
  return response.body;
}

export async function getItem(owner, item) {
  const { items } = await getRegistry(owner, { id: item.registryId });
  return items.find(({ id }) => id === item.id);
}

export const postClaim = (guest, { registry, item, ...fields }) =>
  guest.post('/claims').send({ slug: registry.shareSlug, itemId: item.id, giverName: 'Mamie', ...fields });
