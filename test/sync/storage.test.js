import { SESSION_KEY, getAccountKeys } from '../../src/store/storage/records';
import { createOwner } from '../support/serverApi';
import { PHOTO_PATH, setUpDevices } from './createDevice';

const { startWithRegistry } = setUpDevices();

const getWrittenKeys = (setItemSpy) => setItemSpy.mock.calls.map(([key]) => key);

describe('an unreadable cache', () => {
  it.each(['{"truncated', '[1]', '"text"'])(
    'is fetched again, and the queue is kept, for %s',
    async (text) => {
      const { device, owner, registry, bath, fetchItems } = await startWithRegistry();
      const keys = getAccountKeys(owner.user.id);
      device.goOffline();
      device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });

      await device.restart(() => {
        device.records.set(keys.getRegistryKey(registry.id), text).set(keys.checklist, text);
      });
      expect(device.state).toMatchObject({ hasLoaded: false, checklist: null, pendingCount: 1 });

      await device.reconnect();
      expect(device.items).toEqual(await fetchItems());
      expect(device.items[0].note).toBe('Blue');
    },
  );

  it('is fetched again if the session record is unreadable too', async () => {
    const { device, owner, registry, bath } = await startWithRegistry();
    device.goOffline();
    device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });

    await device.restart(() => {
      device.records.set(SESSION_KEY, '{').set(getAccountKeys(owner.user.id).overview, '{');
      device.goOnline();
    });
    await device.actions.refresh();

    expect(device.items[0].note).toBe('Blue');
  });
});

it('reports an unreadable queue to the user and the crash reporter, and still opens the cache', async () => {
  const { device, owner } = await startWithRegistry();

  await device.restart(() => device.records.set(getAccountKeys(owner.user.id).queue, '{'));

  expect(device.items).toHaveLength(2);
  expect(device.state.hasLostChanges).toBe(true);
  expect(device.services.crashReporter.reportError).toHaveBeenCalledTimes(1);
});

describe('a failed write', () => {
  it('is shown until a later write succeeds, and loses nothing', async () => {
    const { device, registry, bath } = await startWithRegistry();
    device.goOffline();
    const setItemSpy = jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('disk is full'));
    device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
    await device.waitUntil((state) => state.hasStorageError);

    setItemSpy.mockRestore();
    await device.waitUntil((state) => !state.hasStorageError);
    await device.restart();

    expect(device.items[0].note).toBe('Blue');
  });

  it('does not keep an edit from the server', async () => {
    const { device, registry, bath, fetchItems } = await startWithRegistry();
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('disk is full'));

    device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
    await device.actions.flushQueue();

    expect((await fetchItems())[0].note).toBe('Blue');
  });

  it('of the cache does not keep the queue from being saved', async () => {
    const { device, owner, registry, bath } = await startWithRegistry();
    const { setItem } = device.storage;
    device.storage.setItem = (key, value) =>
      key === getAccountKeys(owner.user.id).queue
        ? setItem(key, value)
        : Promise.reject(new Error('row is too big'));
    await owner.createItem(registry, { name: 'Pram' });
    await device.actions.refresh();
    device.goOffline();

    device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
    await device.restart();

    expect(device.items[0].note).toBe('Blue');
  });
});

describe('writes', () => {
  it('store a response in its own registry’s key, and only then dequeue', async () => {
    const { device, owner, registry, bath } = await startWithRegistry();
    await createOwner({ email: owner.user.email, isPremium: true });
    await owner.createRegistry({ title: 'Twins' });
    await device.actions.refresh();
    const keys = getAccountKeys(owner.user.id);
    const setItemSpy = jest.spyOn(device.storage, 'setItem');

    device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
    await device.actions.flushQueue();

    expect(getWrittenKeys(setItemSpy)).toEqual([keys.queue, keys.getRegistryKey(registry.id), keys.queue]);
  });

  it('remove a deleted registry', async () => {
    const { device, registry } = await startWithRegistry();

    device.actions.deleteRegistry(registry.id);
    await device.actions.flushQueue();

    expect([...device.records].join()).not.toContain(registry.id);
  });

  it('delete an uploaded photo’s file at the next start', async () => {
    const { device, registry, bath } = await startWithRegistry();
    const photoId = await device.actions.addPhoto(registry.id, PHOTO_PATH);
    device.actions.updateItem(registry.id, bath.id, { photoId });
    await device.actions.flushQueue();

    await device.restart();

    expect(await device.services.fileStore.readBytes(`${photoId}.jpg`)).toBeUndefined();
  });
});

describe('object identity', () => {
  it('causes no notification and no cache write for an unchanged refresh', async () => {
    const { device, owner, registry } = await startWithRegistry();
    const listener = jest.fn();
    device.store.subscribe(listener);
    const setItemSpy = jest.spyOn(device.storage, 'setItem');

    await device.actions.refreshRegistry(registry.id);
    await device.actions.refresh();

    expect(listener).not.toHaveBeenCalled();
    // After a very slow response, the clock offset in the queue record can still be corrected.
    expect(getWrittenKeys(setItemSpy).filter((key) => key !== getAccountKeys(owner.user.id).queue)).toEqual(
      [],
    );
  });

  it('is kept by unchanged items and entries through an edit, its response and a refresh', async () => {
    const { device, owner, registry, bath } = await startWithRegistry();
    const [, cot] = device.items;
    const { checklist } = device.state;

    device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
    const [editedBath] = device.items;
    await owner.createItem(registry, { name: 'Pram' });
    await device.actions.refresh();

    expect(device.items[0]).toBe(editedBath);
    expect(device.items[1]).toBe(cot);
    expect(device.state.checklist).toBe(checklist);
  });
});
