import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createItem, createRegistryWithItem, getItem, getRegistry } from './support/clients.js';
import { MINUTE_MS, useTestServer } from './support/testServer.js';

const server = useTestServer();

describe('creating an item', () => {
  it('applies the defaults to an item with only a name', async () => {
    const { item } = await createRegistryWithItem(server);

    expect(item).toMatchObject({ price: null, currency: 'EUR', quantityWanted: 1, category: 'other' });
  });

  it('keeps a price of 0 distinct from no price', async () => {
    const { item } = await createRegistryWithItem(server, { price: 0 });

    expect(item.price).toBe(0);
  });

  it('defaults to the currency last used in the registry', async () => {
    const { owner, registry } = await createRegistryWithItem(server, { currency: 'CHF' });

    expect((await createItem(owner, registry)).currency).toBe('CHF');
  });

  it.each([
    ['sourceUrl', { sourceUrl: 'javascript:alert(1)' }],
    ['imageUrl', { imageUrl: 'ftp://shop.example/a.jpg' }],
    ['currency', { currency: 'EURO' }],
    ['price', { price: 10_000_001 }],
    ['price', { price: 100_001, currency: 'JPY' }],
    ['quantityWanted', { quantityWanted: 21 }],
    ['photoId', { photoId: randomUUID() }],
  ])('refuses an invalid %s', async (field, fields) => {
    const { owner, registry } = await createRegistryWithItem(server);

    const response = await owner.post(`/registries/${registry.id}/items`).send({ name: 'Cot', ...fields });

    expect(response.body).toMatchObject({ status: 400, field });
  });

  it('does not duplicate an item on a replay', async () => {
    const { owner, registry, item } = await createRegistryWithItem(server);

    await createItem(owner, registry, { id: item.id });

    expect((await getRegistry(owner, registry)).items).toHaveLength(1);
  });

  it('refuses item 1,001', async () => {
    const { owner, registry } = await createRegistryWithItem(server);
    const row = { registryId: registry.id, name: 'Bib', currency: 'EUR', position: 2, createdAt: new Date() };
    await server.context
      .database('items')
      .insert(Array.from({ length: 999 }, () => ({ ...row, id: randomUUID() })));

    const response = await owner.post(`/registries/${registry.id}/items`).send({ name: 'Cot' });

    expect(response.body.code).toBe('item_limit_reached');
  });
});

describe('editing an item', () => {
  it('changes only the fields that it sends', async () => {
    const { owner, item } = await createRegistryWithItem(server, { price: 3400 });

    await owner.patch(`/items/${item.id}`).send({ note: 'Any colour' });

    expect(await getItem(owner, item)).toEqual({ ...item, note: 'Any colour' });
  });

  it('returns 410 once the item is deleted', async () => {
    const { owner, item } = await createRegistryWithItem(server);
    await owner.delete(`/items/${item.id}`).expect(204);

    expect((await owner.patch(`/items/${item.id}`).send({ note: 'Any colour' })).status).toBe(410);
  });
});

describe('reordering items', () => {
  async function createThreeItems() {
    const { owner, registry, item } = await createRegistryWithItem(server);
    const ids = [item.id, (await createItem(owner, registry)).id, (await createItem(owner, registry)).id];
    return {
      ids,
      putOrder: (order) => owner.put(`/registries/${registry.id}/item-order`).send(order).expect(200),
      getOrder: async () => (await getRegistry(owner, registry)).items.map(({ id }) => id),
    };
  }

  it('ignores unknown ids and appends unlisted items', async () => {
    const { ids, putOrder, getOrder } = await createThreeItems();

    await putOrder({ itemIds: [ids[2], randomUUID(), ids[0]] });

    expect(await getOrder()).toEqual([ids[2], ids[0], ids[1]]);
  });

  it('keeps the later order when an earlier one arrives after it', async () => {
    const { ids, putOrder, getOrder } = await createThreeItems();
    await putOrder({ itemIds: ids.toReversed() });

    await putOrder({ itemIds: ids, editedAt: new Date(server.clock.now() - MINUTE_MS).toISOString() });

    expect(await getOrder()).toEqual(ids.toReversed());
  });
});
