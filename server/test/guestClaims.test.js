import { randomUUID } from 'node:crypto';
import { countBy, sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createGuest, createRegistryWithItem, getItem, postClaim } from './support/clients.js';
import { DAY_MS, MINUTE_MS, useTestServer } from './support/testServer.js';

const server = useTestServer();

const postNewGuestClaim = (fields) => postClaim(createGuest(server), fields);
const postConcurrentClaims = (count, fields) =>
  Promise.all(Array.from({ length: count }, () => postNewGuestClaim(fields)));

describe('claiming', () => {
  it('marks the item as given for its owner', async () => {
    const { owner, registry, item } = await createRegistryWithItem(server);

    await postNewGuestClaim({ registry, item, message: 'With love' });

    expect(await getItem(owner, item)).toMatchObject({
      status: 'given',
      claims: [{ giverName: 'Mamie', message: 'With love' }],
    });
  });

  it('gives one 201 and 49 409s to 50 concurrent claims', async () => {
    const { registry, item } = await createRegistryWithItem(server);

    const responses = await postConcurrentClaims(50, { registry, item });

    expect(countBy(responses, ({ status }) => status)).toEqual({ 201: 1, 409: 49 });
  });

  it('reports remainingQuantity when the quantity is too high', async () => {
    const { registry, item } = await createRegistryWithItem(server, { quantityWanted: 3 });
    await postNewGuestClaim({ registry, item, quantity: 2 });

    const response = await postNewGuestClaim({ registry, item, quantity: 2 });

    expect(response.body).toMatchObject({ status: 409, code: 'item_unavailable', remainingQuantity: 1 });
  });

  it('answers a double tap with the same claim twice', async () => {
    const { registry, item } = await createRegistryWithItem(server);

    const [first, second] = await postConcurrentClaims(2, { registry, item, id: randomUUID() });

    expect([second.status, second.body]).toEqual([201, first.body]);
  });

  it('refuses a giver name of three spaces', async () => {
    const { registry, item } = await createRegistryWithItem(server);

    const response = await postNewGuestClaim({ registry, item, giverName: '   ' });

    expect(response.body).toMatchObject({ status: 400, field: 'giverName' });
  });

  it('refuses a slug that was regenerated', async () => {
    const { owner, registry, item } = await createRegistryWithItem(server);
    await owner.post(`/registries/${registry.id}/regenerate-link`).expect(200);

    expect((await postNewGuestClaim({ registry, item })).body).toMatchObject({
      status: 404,
      code: 'invalid_link',
    });
  });

  it('refuses an archived registry', async () => {
    const { owner, registry, item } = await createRegistryWithItem(server);
    await owner.patch(`/registries/${registry.id}`).send({ status: 'archived' });

    expect((await postNewGuestClaim({ registry, item })).body.code).toBe('registry_closed');
  });

  it('refuses an item of another registry', async () => {
    const { registry } = await createRegistryWithItem(server);
    const { item } = await createRegistryWithItem(server);

    expect((await postNewGuestClaim({ registry, item })).status).toBe(404);
  });
});

describe('cancelling', () => {
  async function createClaimedItem() {
    const { owner, registry, item } = await createRegistryWithItem(server);
    const guest = createGuest(server);
    const { body } = await postClaim(guest, { registry, item });
    return { owner, item, guest, claimPath: `/claims/${body.id}` };
  }

  it('acceptance check 7: returns the item to available 10 minutes later', async () => {
    const { owner, item, guest, claimPath } = await createClaimedItem();
    server.clock.advance(10 * MINUTE_MS);

    await guest.delete(claimPath).expect(204);

    expect((await getItem(owner, item)).status).toBe('available');
  });

  it('is refused after 24 hours', async () => {
    const { guest, claimPath } = await createClaimedItem();
    server.clock.advance(DAY_MS + 1);

    expect((await guest.delete(claimPath)).body.code).toBe('cancellation_expired');
  });

  it('is refused to another guest', async () => {
    const { claimPath } = await createClaimedItem();

    expect((await createGuest(server).delete(claimPath)).status).toBe(404);
  });
});

describe('pledging to a group gift', () => {
  it('never exceeds the price in a race', async () => {
    const { owner, registry, item } = await createRegistryWithItem(server, {
      isGroupGift: true,
      price: 10_000,
    });

    await postConcurrentClaims(30, { registry, item, amount: 3000 });

    expect(sumBy((await getItem(owner, item)).claims, ({ amount }) => amount)).toBe(9000);
  });

  it('reports remainingAmount when the pledge is too high', async () => {
    const { registry, item } = await createRegistryWithItem(server, { isGroupGift: true, price: 10_000 });
    await postNewGuestClaim({ registry, item, amount: 7000 });

    expect((await postNewGuestClaim({ registry, item, amount: 3001 })).body.remainingAmount).toBe(3000);
  });

  it('is given once the pledges reach the price', async () => {
    const { owner, registry, item } = await createRegistryWithItem(server, {
      isGroupGift: true,
      price: 10_000,
    });

    await postConcurrentClaims(2, { registry, item, amount: 5000 });

    expect((await getItem(owner, item)).status).toBe('given');
  });

  it('leaves an open fund available', async () => {
    const { owner, registry, item } = await createRegistryWithItem(server, { isGroupGift: true });

    await postNewGuestClaim({ registry, item, amount: 5000 });

    expect(await getItem(owner, item)).toMatchObject({ status: 'available', amountPledged: 5000 });
  });

  it('requires an amount', async () => {
    const { registry, item } = await createRegistryWithItem(server, { isGroupGift: true });

    expect((await postNewGuestClaim({ registry, item })).body).toMatchObject({
      status: 400,
      field: 'amount',
    });
  });
});
