import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createGuest,
  createItem,
  createRegistry,
  createRegistryWithItem,
  getItem,
  postClaim,
} from './support/clients.js';
import { MINUTE_MS, useTestServer } from './support/testServer.js';

const server = useTestServer();

const postGift = (owner, item, fields = {}) => owner.post(`/items/${item.id}/claims`).send(fields);
const patchItem = (owner, item, edit) => owner.patch(`/items/${item.id}`).send(edit);
const listGiverNames = async (owner, item) =>
  (await getItem(owner, item)).claims.map(({ giverName }) => giverName);

async function createClaimedItem(itemFields, claimFields) {
  const { owner, registry, item } = await createRegistryWithItem(server, itemFields, { isPremium: true });
  const guest = createGuest(server);
  const { body } = await postClaim(guest, { registry, item, ...claimFields }).expect(201);
  return { owner, registry, item, guest, claimPath: `/claims/${body.id}` };
}

describe('recording a gift', () => {
  it.each([
    ['recorded', { giverName: 'Papi' }],
    ['owned', {}],
  ])('gives the item with source %s', async (source, fields) => {
    const { owner, item } = await createRegistryWithItem(server);

    const { body } = await postGift(owner, item, fields).expect(201);

    expect(body).toMatchObject({
      status: 'given',
      claims: [{ source, giverName: null, guestId: null, ...fields }],
    });
  });

  it('does not duplicate the gift on a replay', async () => {
    const { owner, item } = await createRegistryWithItem(server, { quantityWanted: 3 });
    const id = randomUUID();
    await postGift(owner, item, { id });

    expect((await postGift(owner, item, { id })).body.quantityGiven).toBe(1);
  });

  it('refuses more than the remaining quantity', async () => {
    const { owner, item } = await createClaimedItem({ quantityWanted: 2 });

    const { body } = await postGift(owner, item, { quantity: 2 });

    expect(body).toMatchObject({ status: 409, code: 'item_unavailable', remainingQuantity: 1 });
  });

  it('adds a pledge to a group gift', async () => {
    const { owner, item } = await createClaimedItem({ isGroupGift: true, price: 9000 }, { amount: 2000 });

    const { body } = await postGift(owner, item, { giverName: 'Papi', amount: 7000 });

    expect(body).toMatchObject({ status: 'given', amountPledged: 9000 });
  });

  it('returns 410 for a deleted item', async () => {
    const { owner, item } = await createRegistryWithItem(server);
    await owner.delete(`/items/${item.id}`).expect(204);

    expect((await postGift(owner, item)).status).toBe(410);
  });
});

describe('ticking a claim', () => {
  it('applies only the ticks of an older edit that were not edited since', async () => {
    const { owner, claimPath } = await createClaimedItem();
    await owner.patch(claimPath).send({ isReceived: true }).expect(200);
    const editedAt = new Date(server.clock.now() - MINUTE_MS).toISOString();

    const { body } = await owner.patch(claimPath).send({ isReceived: false, isThanked: true, editedAt });

    expect(body.claims).toMatchObject([{ isReceived: true, isThanked: true }]);
  });

  it('returns 410 once the guest has cancelled', async () => {
    const { owner, guest, claimPath } = await createClaimedItem();
    await guest.delete(claimPath).expect(204);

    expect((await owner.patch(claimPath).send({ isThanked: true })).status).toBe(410);
  });
});

describe('resetting claims', () => {
  it('cancels one claim and keeps the same guest’s other claim', async () => {
    const { owner, registry, item, guest, claimPath } = await createClaimedItem({ quantityWanted: 2 });
    await postClaim(guest, { registry, item, giverName: 'Mamie again' }).expect(201);

    await owner.post(`${claimPath}/reset`).expect(204);

    expect(await listGiverNames(owner, item)).toEqual(['Mamie again']);
  });

  it('cancels every claim of one guest in one action, and no other guest’s', async () => {
    const { owner, registry, item, guest, claimPath } = await createClaimedItem();
    const otherItem = await createItem(owner, registry, { quantityWanted: 2 });
    await postClaim(guest, { registry, item: otherItem }).expect(201);
    await postClaim(createGuest(server), { registry, item: otherItem, giverName: 'Papi' }).expect(201);

    await owner.post(`${claimPath}/reset-guest`).expect(204);

    expect([await listGiverNames(owner, item), await listGiverNames(owner, otherItem)]).toEqual([
      [],
      ['Papi'],
    ]);
  });

  it('keeps that guest’s claims in another registry', async () => {
    const { owner, guest, claimPath } = await createClaimedItem();
    const registry = await createRegistry(owner);
    const item = await createItem(owner, registry);
    await postClaim(guest, { registry, item }).expect(201);

    await owner.post(`${claimPath}/reset-guest`).expect(204);

    expect(await listGiverNames(owner, item)).toEqual(['Mamie']);
  });

  it('does not treat recorded gifts as one guest', async () => {
    const { owner, item } = await createRegistryWithItem(server, { quantityWanted: 2 });
    const id = randomUUID();
    await postGift(owner, item, { id, giverName: 'Mamie' }).expect(201);
    await postGift(owner, item, { giverName: 'Papi' }).expect(201);

    await owner.post(`/claims/${id}/reset-guest`).expect(204);

    expect(await listGiverNames(owner, item)).toEqual(['Papi']);
  });
});

describe('editing a claimed item', () => {
  const createPledgedItem = () => createClaimedItem({ isGroupGift: true, price: 9000 }, { amount: 5000 });

  it('keeps the claims when quantityWanted drops below quantityGiven', async () => {
    const { owner, item } = await createClaimedItem({ quantityWanted: 4 }, { quantity: 3 });

    const { body } = await patchItem(owner, item, { quantityWanted: 2 });

    expect(body).toMatchObject({
      status: 'given',
      quantityWanted: 2,
      quantityGiven: 3,
      claims: [{ quantity: 3 }],
    });
  });

  it('keeps the pledges when the price drops below them', async () => {
    const { owner, item } = await createPledgedItem();

    const { body } = await patchItem(owner, item, { price: 4000, currency: 'EUR' });

    expect(body).toMatchObject({ status: 'given', amountPledged: 5000 });
  });

  it.each([
    ['turning group mode on', createClaimedItem, { isGroupGift: true }],
    ['turning group mode off', createPledgedItem, { isGroupGift: false }],
    ['changing the currency of pledges', createPledgedItem, { currency: 'CHF' }],
  ])('refuses %s', async (_description, createFixture, edit) => {
    const { owner, item } = await createFixture();

    expect((await patchItem(owner, item, edit)).body).toMatchObject({
      status: 409,
      code: 'group_gift_locked',
    });
  });

  it('allows a change of group mode once the claims are reset', async () => {
    const { owner, item, claimPath } = await createPledgedItem();
    await owner.post(`${claimPath}/reset`).expect(204);

    expect((await patchItem(owner, item, { isGroupGift: false })).body.isGroupGift).toBe(false);
  });
});
