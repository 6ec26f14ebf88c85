import { randomUUID } from 'node:crypto';
import { omit } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createGuest, createRegistryWithItem, getItem, getRegistry, postClaim } from './support/clients.js';
import { createCoOwner } from './support/coOwners.js';
import { MINUTE_MS, useTestServer } from './support/testServer.js';

const server = useTestServer();

const PER_REQUEST_HEADERS = ['date', 'request-id'];

// Each request can be repeated without changing its own answer.
const OWNER_REQUESTS = {
  'GET /registries': ({ owner }) => owner.get('/registries'),
  'GET /registries/{id}': ({ owner, registry }) => owner.get(`/registries/${registry.id}`),
  'GET /stats/{id}': ({ owner, registry }) => owner.get(`/stats/${registry.id}`),
  'GET /checklist': ({ owner }) => owner.get('/checklist'),
  'PATCH /registries/{id}': ({ owner, registry }) =>
    owner.patch(`/registries/${registry.id}`).send({ welcome: 'Hello' }),
  'POST /registries, replayed': ({ owner, registry }) =>
    owner.post('/registries').send({ id: registry.id, title: 'Baby' }),
  'POST /registries/{id}/items, replayed': ({ owner, registry, item }) =>
    owner.post(`/registries/${registry.id}/items`).send({ id: item.id, name: 'Cot' }),
  'PUT /registries/{id}/item-order': ({ owner, registry, item }) =>
    owner.put(`/registries/${registry.id}/item-order`).send({ itemIds: [item.id] }),
  'PATCH /items/{id}, note': ({ owner, item }) => owner.patch(`/items/${item.id}`).send({ note: 'Blue' }),
  'PATCH /items/{id}, quantityWanted': ({ owner, item }) =>
    owner.patch(`/items/${item.id}`).send({ quantityWanted: 1 }),
  'PATCH /items/{id}, isGroupGift': ({ owner, item }) =>
    owner.patch(`/items/${item.id}`).send({ isGroupGift: true }),
  'POST /items/{id}/claims': ({ owner, item }) =>
    owner.post(`/items/${item.id}/claims`).send({ quantity: 2 }),
  'PATCH /claims/{id}': ({ owner, claimId }) => owner.patch(`/claims/${claimId}`).send({ isThanked: true }),
  'POST /claims/{id}/reset': ({ owner, claimId }) => owner.post(`/claims/${claimId}/reset`),
  'POST /claims/{id}/reset-guest': ({ owner, claimId }) => owner.post(`/claims/${claimId}/reset-guest`),
};

const setHideClaims = (owner, registry, hideClaims) =>
  owner.patch(`/registries/${registry.id}`).send({ hideClaims }).expect(200);

async function createHiddenRegistry() {
  const { owner, registry, item } = await createRegistryWithItem(
    server,
    { quantityWanted: 2, price: 1000 },
    { isPremium: true },
  );
  await setHideClaims(owner, registry, true);
  const claimId = randomUUID();
  const claimItem = () => postClaim(createGuest(server), { id: claimId, registry, item }).expect(201);
  return { owner, registry, item, claimId, claimItem };
}

async function captureResponse(request) {
  const { status, headers, text } = await request;
  return { status, headers: omit(headers, PER_REQUEST_HEADERS), text };
}

describe('keeping the surprise', () => {
  it.each(Object.entries(OWNER_REQUESTS))(
    'answers %s identically before and after a claim of 1 of 2',
    async (_name, sendRequest) => {
      const fixture = await createHiddenRegistry();
      const expectedResponse = await captureResponse(sendRequest(fixture));

      await fixture.claimItem();

      expect(await captureResponse(sendRequest(fixture))).toEqual(expectedResponse);
      expect(expectedResponse.status).toBeOneOf([200, 201, 404, 409]);
    },
  );

  it('does not change the registry’s updatedAt on a later claim', async () => {
    const { owner, registry, claimItem } = await createHiddenRegistry();
    const { updatedAt } = await getRegistry(owner, registry);
    server.clock.advance(MINUTE_MS);

    await claimItem();

    expect((await getRegistry(owner, registry)).updatedAt).toBe(updatedAt);
  });

  it('still shows the claim to a co-owner who does not hide claims', async () => {
    const { owner, registry, item, claimItem } = await createHiddenRegistry();
    const coOwner = await createCoOwner(server, { owner, registry });
    await setHideClaims(coOwner, registry, false);

    await claimItem();

    expect((await getItem(coOwner, item)).quantityGiven).toBe(1);
    expect(await getItem(owner, item)).not.toHaveProperty('quantityGiven');
  });

  it('reveals the claim once it is turned off', async () => {
    const { owner, registry, item, claimItem } = await createHiddenRegistry();
    await claimItem();

    await setHideClaims(owner, registry, false);

    expect((await getItem(owner, item)).claims).toMatchObject([{ giverName: 'Mamie' }]);
  });
});
