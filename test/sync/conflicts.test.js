import { setUpDevices } from './createDevice';
import { HANDLERS } from './startProxy';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const { startWithRegistry } = setUpDevices();

const getEditTimes = (device) =>
  device.proxy.requests
    .filter((request) => request.method === 'PATCH')
    .map((request) => Date.parse(JSON.parse(request.body).editedAt));

describe('concurrent edits', () => {
  it('keeps both devices’ edits of different fields', async () => {
    const { device, owner, registry, bath } = await startWithRegistry();
    device.goOffline();
    device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
    await owner.send('PATCH', `/items/${bath.id}`, { name: 'Folding bath' });

    await device.reconnect();

    expect(device.items[0]).toMatchObject({ name: 'Folding bath', note: 'Blue' });
  });

  it('silently drops an edit of an item that was deleted elsewhere', async () => {
    const { device, owner, registry, bath, cot } = await startWithRegistry();
    device.goOffline();
    device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
    await owner.send('DELETE', `/items/${bath.id}`);

    device.goOnline();
    await device.actions.flushQueue();

    expect(device.state).toMatchObject({ pendingCount: 0, failedMutations: [] });
    expect(device.items).toEqual([cot]);
    expect(device.services.crashReporter.reportFailedSync).not.toHaveBeenCalled();
  });

  it('silently drops a new item and its edits if the registry was deleted elsewhere', async () => {
    const { device, owner, registry } = await startWithRegistry();
    device.goOffline();
    const itemId = device.actions.createItem(registry.id, { name: 'Pram' });
    device.actions.updateItem(registry.id, itemId, { note: 'Light' });
    await owner.send('DELETE', `/registries/${registry.id}`);

    await device.reconnect();

    expect(device.state).toMatchObject({ registries: [], pendingCount: 0, failedMutations: [] });
  });

  it('does not duplicate an item whose response was lost', async () => {
    const { device, registry, fetchItems } = await startWithRegistry();
    device.proxy.setHandler(HANDLERS.lostWriteResponses);
    device.actions.createItem(registry.id, { name: 'Pram' });
    await device.actions.refresh();
    expect(device.state.pendingCount).toBe(1);
    expect(device.items).toHaveLength(3);

    await device.reconnect();

    expect(await fetchItems()).toHaveLength(3);
  });

  it('does not restore a deleted item from the late response to an edit', async () => {
    const { device, owner, registry, bath, cot } = await startWithRegistry();
    const heldResponse = device.proxy.holdResponse('PATCH', `/items/${bath.id}`);
    device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
    const deliverResponse = await heldResponse;
    await owner.send('DELETE', `/items/${bath.id}`);
    await device.actions.refreshRegistry(registry.id);

    deliverResponse();
    await device.actions.flushQueue();

    expect(device.items).toEqual([cot]);
  });

  it('discards a refresh that started before the response to an edit', async () => {
    const { device, registry, bath } = await startWithRegistry();
    const heldResponse = device.proxy.holdResponse('GET', `/registries/${registry.id}`);
    const refresh = device.actions.refreshRegistry(registry.id);
    const deliverStaleResponse = await heldResponse;
    device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
    await device.actions.flushQueue();
    const shownNotes = new Set([device.items[0].note]);
    device.store.subscribe(() => shownNotes.add(device.items[0].note));

    deliverStaleResponse();
    await refresh;

    expect([...shownNotes]).toEqual(['Blue']);
  });
});

describe('edit times', () => {
  it.each([DAY_MS, -DAY_MS])(
    'follow the server after an offline restart, with a skew of %d ms',
    async (clockSkewMs) => {
      const { device, registry, bath } = await startWithRegistry({ clockSkewMs });
      device.goOffline();
      await device.restart();

      device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
      await device.reconnect();

      expect(Math.abs(getEditTimes(device)[0] - Date.now())).toBeLessThan(HOUR_MS);
    },
  );

  it('increase across a restart, although the device clock goes back', async () => {
    const { device, registry, bath, fetchItems } = await startWithRegistry();
    device.actions.updateItem(registry.id, bath.id, { note: 'First' });
    await device.actions.flushQueue();
    device.goOffline();
    device.clockSkewMs = -DAY_MS;
    await device.restart();

    device.actions.updateItem(registry.id, bath.id, { note: 'Second' });
    await device.reconnect();

    const [firstTime, secondTime] = getEditTimes(device);
    expect(secondTime).toBeGreaterThan(firstTime);
    expect((await fetchItems())[0].note).toBe('Second');
  });

  it('return to the server’s clock after the device clock jumped forward while offline', async () => {
    const { device, registry, bath } = await startWithRegistry();
    device.goOffline();
    device.clockSkewMs = DAY_MS;
    device.actions.updateItem(registry.id, bath.id, { note: 'First' });
    await device.reconnect();

    device.actions.updateItem(registry.id, bath.id, { note: 'Second' });
    await device.actions.flushQueue();

    expect(Math.abs(getEditTimes(device)[1] - Date.now())).toBeLessThan(HOUR_MS);
  });
});
