import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { listOperations } from '../dev/apiOperations.js';
import { createGuest, createOwner, createRegistryWithItem, postClaim } from './support/clients.js';
import { createCoOwner, createInvitee } from './support/coOwners.js';
import { createSolidImage } from './support/photos.js';
import { useTestServer } from './support/testServer.js';

const server = useTestServer();

const photoBytes = await createSolidImage().jpeg().toBuffer();

// `resource` names the fixture whose id fills `{id}`. The other routes act only on the caller's own data.
const SESSION_ROUTES = [
  { route: 'POST /auth/sign-out' },
  { route: 'GET /account' },
  { route: 'PATCH /account', body: { locale: 'fr' } },
  { route: 'POST /account/delete' },
  { route: 'GET /account/export' },
  { route: 'POST /account/export-link' },
  { route: 'GET /registries' },
  { route: 'POST /registries', body: { title: 'Baby' } },
  { route: 'GET /registries/{id}', resource: 'registry' },
  { route: 'PATCH /registries/{id}', resource: 'registry', body: { title: 'Baby', status: 'active' } },
  { route: 'DELETE /registries/{id}', resource: 'registry' },
  { route: 'POST /registries/{id}/regenerate-link', resource: 'registry' },
  { route: 'POST /registries/{id}/items', resource: 'registry', body: { name: 'Cot' } },
  { route: 'PUT /registries/{id}/item-order', resource: 'registry', body: { itemIds: [] } },
  { route: 'PUT /registries/{id}/photos/{photoId}', resource: 'registry', body: photoBytes },
  { route: 'PUT /registries/{id}/invitation', resource: 'registry', body: { email: 'partner@example.com' } },
  { route: 'DELETE /registries/{id}/invitation', resource: 'registry' },
  { route: 'DELETE /registries/{id}/co-owner', resource: 'registry' },
  { route: 'GET /invitations' },
  { route: 'POST /invitations/{id}/accept', resource: 'invitation' },
  { route: 'POST /invitations/{id}/decline', resource: 'invitation' },
  { route: 'PATCH /items/{id}', resource: 'item', body: { note: 'Blue' } },
  { route: 'DELETE /items/{id}', resource: 'item' },
  { route: 'POST /items/{id}/claims', resource: 'item', body: { giverName: 'Papi' } },
  { route: 'PATCH /claims/{id}', resource: 'claim', body: { isThanked: true } },
  { route: 'POST /claims/{id}/reset', resource: 'claim' },
  { route: 'POST /claims/{id}/reset-guest', resource: 'claim' },
  { route: 'GET /checklist' },
  { route: 'POST /checklist', body: { category: 'care', label: 'Bib' } },
  { route: 'PATCH /checklist/{id}', resource: 'entry', body: { done: true } },
  { route: 'DELETE /checklist/{id}', resource: 'entry' },
  { route: 'POST /products/fetch', body: { url: 'http://127.0.0.1/cot' } },
  { route: 'GET /stats/{id}', resource: 'registry' },
  { route: 'POST /billing/receipts', body: { receipt: 'receipt' } },
  { route: 'POST /push-tokens', body: { token: 'token', platform: 'ios' } },
];

const RESOURCE_ROUTES = SESSION_ROUTES.filter(({ route }) => route.includes('{id}'));

// An operation without `security` inherits the session requirement.
const listSpecSessionRoutes = () =>
  listOperations()
    .filter(({ security }) => security?.length !== 0)
    .map(({ route }) => route);

async function createResources() {
  const { owner, registry, item } = await createRegistryWithItem(
    server,
    { quantityWanted: 2 },
    { isPremium: true },
  );
  const formerCoOwner = await createCoOwner(server, { owner, registry, isPremium: true });
  await owner.delete(`/registries/${registry.id}/co-owner`).expect(204);
  const { invitee, invitation } = await createInvitee(server, { owner, registry });
  const { body: claim } = await postClaim(createGuest(server), { registry, item }).expect(201);
  const { body: entry } = await owner.post('/checklist').send({ category: 'care', label: 'Bib' }).expect(201);
  return { owner, formerCoOwner, invitee, registry, item, invitation, claim, entry };
}

function sendRequest(client, { route, resource, body }, resources) {
  const [method, template] = route.split(' ');
  const path = template.replace('{id}', resources[resource]?.id).replace('{photoId}', randomUUID());
  const request = client[method.toLowerCase()](path);
  return Buffer.isBuffer(body) ? request.type('application/octet-stream').send(body) : request.send(body);
}

describe('routes that require a session', () => {
  let resources;

  beforeAll(async () => {
    resources = await createResources();
  });

  it('are all in the table', () => {
    expect(SESSION_ROUTES.map(({ route }) => route).sort()).toEqual(listSpecSessionRoutes().sort());
  });

  it.each(SESSION_ROUTES)('$route returns 401 to an anonymous caller', async (row) => {
    expect((await sendRequest(createGuest(server), row, resources)).status).toBe(401);
  });

  it.each(RESOURCE_ROUTES)('$route returns 404 to another user', async (row) => {
    const otherUser = await createOwner(server, { isPremium: true });

    expect((await sendRequest(otherUser, row, resources)).status).toBe(404);
  });

  it.each(RESOURCE_ROUTES)('$route returns 404 to a removed co-owner', async (row) => {
    expect((await sendRequest(resources.formerCoOwner, row, resources)).status).toBe(404);
  });

  // Shows that each 404 above comes from the caller's identity, not from a mistake in the table.
  it.each(RESOURCE_ROUTES)('$route accepts the authorised user', async (row) => {
    const ownResources = await createResources();
    const client = row.resource === 'invitation' ? ownResources.invitee : ownResources.owner;

    expect((await sendRequest(client, row, ownResources)).status).toBeOneOf([200, 201, 204]);
  });
});
