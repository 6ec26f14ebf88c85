import { createClaim, createOwner } from '../support/serverApi';
import { PHOTO_PATH, setUpDevices } from './createDevice';

const { startDevice, startWithRegistry } = setUpDevices();

const getNames = (items) => items.map((item) => item.name);
const getWrites = (device) => device.proxy.requests.filter((request) => request.method !== 'GET');

describe('a cold start without a network', () => {
  it('is signed in and shows the cached registries, items and checklist', async () => {
    const { device } = await startWithRegistry();
    const { user, registries, checklist } = device.state;
    device.goOffline();

    await device.restart();

    expect(checklist.length).toBeGreaterThan(0);
    expect(device.state).toMatchObject({ hasLoaded: true, isOnline: false, user, registries, checklist });
  });

  it('does not wait for a server that never answers', async () => {
    const { device } = await startWithRegistry();
    device.proxy.setHandler(() => new Promise(() => {}));

    await device.restart();

    expect(getNames(device.items)).toEqual(['Bath', 'Cot']);
  });

  it('reports a load error if nothing is cached', async () => {
    const device = await startDevice();
    device.goOffline();

    await device.signIn(await createOwner());

    expect(device.state).toMatchObject({ hasLoaded: false, loadError: { code: 'network_error' } });
  });
});

describe('edits made offline', () => {
  it('survive a restart and reach the server', async () => {
    const { device, registry, bath, cot, fetchItems } = await startWithRegistry();
    device.goOffline();
    const pramId = device.actions.createItem(registry.id, { name: 'Pram' });
    device.actions.updateItem(registry.id, bath.id, { name: 'Folding bath' });
    device.actions.deleteItem(registry.id, cot.id);
    device.actions.reorderItems(registry.id, [pramId, bath.id]);

    await device.restart();
    expect(device.state.pendingCount).toBe(4);
    expect(getNames(device.items)).toEqual(['Pram', 'Folding bath']);

    await device.reconnect();
    expect(device.state.pendingCount).toBe(0);
    expect(getNames(await fetchItems())).toEqual(['Pram', 'Folding bath']);
  });

  it('include a new registry with its items', async () => {
    const owner = await createOwner();
    const device = await startDevice();
    await device.signIn(owner);
    device.goOffline();
    const id = device.actions.createRegistry({ title: ' Our baby ', babyName: '' });
    device.actions.createItem(id, { name: 'Cot', isGroupGift: true, quantityWanted: 3 });
    await device.restart();
    const [{ items, shareSlug, shareUrl, createdAt, updatedAt, ...projectedRegistry }] =
      device.state.registries;
    const { createdAt: _createdAt, ...projectedItem } = items[0];
    expect(shareUrl).toBeNull();

    await device.reconnect();

    expect(device.state.registries).toMatchObject([{ ...projectedRegistry, items: [projectedItem] }]);
    expect(await owner.getRegistry({ id })).toMatchObject({ title: 'Our baby', items: [{ name: 'Cot' }] });
  });

  it('include a photo, shown from its file until it is uploaded', async () => {
    const { device, registry, bath, fetchItems } = await startWithRegistry();
    device.goOffline();
    const photoId = await device.actions.addPhoto(registry.id, PHOTO_PATH);
    device.actions.updateItem(registry.id, bath.id, { photoId });
    await device.restart();
    expect(device.items[0].photo.cardUrl).toBe(device.services.fileStore.getUri(`${photoId}.jpg`));

    await device.reconnect();

    const [storedBath] = await fetchItems();
    expect(storedBath.photoId).toBe(photoId);
    expect(device.items[0].photo).toEqual(storedBath.photo);
  });

  it('include the checklist', async () => {
    const { device, owner } = await startWithRegistry();
    const [first, second] = device.state.checklist;
    device.goOffline();
    device.actions.updateChecklistEntry(first.id, { done: true, label: 'Our cot' });
    device.actions.deleteChecklistEntry(second.id);
    device.actions.createChecklistEntry({ category: 'care', label: 'Nail file' });
    await device.restart();
    const projectedChecklist = device.state.checklist;

    await device.reconnect();

    expect(projectedChecklist[0]).toMatchObject({ done: true, label: 'Our cot' });
    expect((await owner.send('GET', '/checklist')).entries).toEqual(projectedChecklist);
  });

  it('include a change of language, which the default checklist entries follow', async () => {
    const { device, owner } = await startWithRegistry();
    device.goOffline();

    device.actions.updateAccount({ locale: 'fr' });

    expect(device.state.checklist[0].label).toBe(device.state.checklist[0].labels.fr);
    await device.reconnect();
    expect((await owner.send('GET', '/account')).locale).toBe('fr');
  });

  it('include a recorded gift and its thank-you', async () => {
    const { device, registry, bath, fetchItems } = await startWithRegistry();
    device.goOffline();

    const claimId = device.actions.recordGift(registry.id, bath.id, { giverName: 'Léa' });
    device.actions.updateClaim(registry.id, claimId, { isThanked: true });

    const expectedBath = {
      status: 'given',
      quantityGiven: 1,
      claims: [{ giverName: 'Léa', isThanked: true }],
    };
    expect(device.items[0]).toMatchObject(expectedBath);
    await device.reconnect();
    expect((await fetchItems())[0]).toMatchObject(expectedBath);
  });
});

describe('the queue', () => {
  it('sends only the changed fields', async () => {
    const { device, registry, bath } = await startWithRegistry();

    device.actions.updateItem(registry.id, bath.id, { ...bath, name: ' Bath ', sourceUrl: '', note: 'Blue' });
    await device.actions.flushQueue();

    expect(JSON.parse(getWrites(device)[0].body)).toEqual({ note: 'Blue', editedAt: expect.any(String) });
  });

  it('ignores an edit that changes nothing', async () => {
    const { device, registry, bath, cot } = await startWithRegistry();

    device.actions.updateItem(registry.id, bath.id, bath);
    device.actions.reorderItems(registry.id, [bath.id, cot.id]);

    expect(device.state.pendingCount).toBe(0);
  });

  it.each([
    [{ price: 3000 }, { price: 3000, currency: 'EUR' }],
    [{ currency: 'CHF' }, { price: 2500, suggestedBudget: null, currency: 'CHF' }],
  ])('sends %j with its coupled fields', async (changes, expectedFields) => {
    const { device, registry, bath } = await startWithRegistry();

    device.actions.updateItem(registry.id, bath.id, changes);
    await device.actions.flushQueue();

    expect(JSON.parse(getWrites(device)[0].body)).toEqual({
      ...expectedFields,
      editedAt: expect.any(String),
    });
  });

  it('sends the device’s time zone without counting it as a change', async () => {
    const { device, owner } = await startWithRegistry();

    device.actions.updateAccount({ timeZone: 'Europe/Paris' });

    expect(device.state.pendingCount).toBe(0);
    await device.actions.flushQueue();
    expect((await owner.send('GET', '/account')).timeZone).toBe('Europe/Paris');
  });

  it('collapses consecutive reorders into the last', async () => {
    const { device, registry, bath, cot, fetchItems } = await startWithRegistry();
    device.goOffline();

    device.actions.reorderItems(registry.id, [cot.id, bath.id]);
    device.actions.reorderItems(registry.id, [bath.id, cot.id]);
    device.actions.reorderItems(registry.id, [cot.id, bath.id]);

    expect(device.state.pendingCount).toBe(1);
    await device.reconnect();
    expect(getNames(await fetchItems())).toEqual(['Cot', 'Bath']);
  });

  it('keeps a reorder made while the previous one is being sent', async () => {
    const { device, registry, bath, cot, fetchItems } = await startWithRegistry();
    const heldResponse = device.proxy.holdResponse('PUT', `/registries/${registry.id}/item-order`);
    device.actions.reorderItems(registry.id, [cot.id, bath.id]);
    const deliverResponse = await heldResponse;

    device.actions.reorderItems(registry.id, [bath.id, cot.id]);
    deliverResponse();
    await device.actions.flushQueue();

    expect(getNames(await fetchItems())).toEqual(['Bath', 'Cot']);
  });
});

describe('keeping the surprise', () => {
  async function startWithClaim() {
    const context = await startWithRegistry();
    await createClaim(context.registry, context.bath, { giverName: 'Mamie' });
    await context.device.actions.refresh();
    expect([...context.device.records.values()].join()).toContain('Mamie');
    return context;
  }

  it('removes the claims from memory and storage, even offline', async () => {
    const { device, registry } = await startWithClaim();
    device.goOffline();

    device.actions.updateRegistry(registry.id, { hideClaims: true });

    expect(Object.keys(device.items[0])).not.toContain('status');
    expect(JSON.stringify(device.state)).not.toContain('Mamie');
    await device.actions.flushQueue();
    expect([...device.records.values()].join()).not.toContain('Mamie');
  });

  it('does not store the claims of a refresh that precedes the change on the server', async () => {
    const { device, registry } = await startWithClaim();
    device.proxy.setHandler(({ method }, forward) => (method === 'GET' ? forward() : null));

    device.actions.updateRegistry(registry.id, { hideClaims: true });
    await device.actions.refresh();

    expect([...device.records.values()].join()).not.toContain('Mamie');
  });

  it('fetches the claims again when it is turned off', async () => {
    const { device, registry } = await startWithClaim();
    device.actions.updateRegistry(registry.id, { hideClaims: true });
    await device.actions.flushQueue();

    device.actions.updateRegistry(registry.id, { hideClaims: false });

    expect(device.state.registries[0].hasClaimData).toBe(false);
    await device.waitUntil((state) => state.registries[0].hasClaimData);
    expect(device.items[0].claims).toMatchObject([{ giverName: 'Mamie' }]);
  });
});
