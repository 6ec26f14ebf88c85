import { MAX_SERVER_ERROR_COUNT } from '../../src/store/createQueueRunner';
import { createOwner } from '../support/serverApi';
import { addCoOwner } from '../support/sharedRegistry';
import { PHOTO_PATH, setUpDevices } from './createDevice';
import { createProblemResponse } from './startProxy';

const { startDevice, startWithRegistry } = setUpDevices();

describe('a registry beyond the free limit', () => {
  async function startWithRejectedRegistry() {
    const context = await startWithRegistry();
    const { device, registry, bath } = context;
    device.goOffline();
    const secondId = device.actions.createRegistry({ title: 'Twins' });
    const itemId = device.actions.createItem(secondId, { name: 'Double pram' });
    device.actions.updateItem(secondId, itemId, { note: 'Narrow' });
    device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
    await device.reconnect();
    return { ...context, secondId };
  }

  it('fails with its dependants, and the queue continues', async () => {
    const { device, fetchItems } = await startWithRejectedRegistry();

    expect(device.state.failedMutations).toMatchObject([
      {
        type: 'createRegistry',
        subjectName: 'Twins',
        error: { code: 'registry_limit_reached' },
        dependants: [{ type: 'createItem' }, { type: 'updateItem' }],
      },
    ]);
    expect(device.state.registries).toHaveLength(1);
    expect((await fetchItems())[0].note).toBe('Blue');
  });

  it('is reported once to the crash reporter, without user data', async () => {
    const { device } = await startWithRejectedRegistry();

    expect(device.services.crashReporter.reportFailedSync.mock.calls).toEqual([
      [{ type: 'createRegistry', code: 'registry_limit_reached', status: 403 }],
    ]);
  });

  it('is saved whole by a retry after a restart and an upgrade', async () => {
    const { device, owner, secondId } = await startWithRejectedRegistry();
    await device.restart();
    await createOwner({ email: owner.user.email, isPremium: true });

    device.actions.retryMutation(device.state.failedMutations[0].id);
    await device.actions.flushQueue();

    expect(device.state.failedMutations).toEqual([]);
    expect((await owner.getRegistry({ id: secondId })).items).toMatchObject([
      { name: 'Double pram', note: 'Narrow' },
    ]);
  });

  it('can be discarded', async () => {
    const { device } = await startWithRejectedRegistry();

    device.actions.discardMutation(device.state.failedMutations[0].id);
    await device.restart();

    expect(device.state).toMatchObject({ pendingCount: 0, failedMutations: [] });
  });

  it('is not listed as failed if the user has already deleted it', async () => {
    const { device } = await startWithRegistry();
    device.goOffline();
    device.actions.deleteRegistry(device.actions.createRegistry({ title: 'Twins' }));

    await device.reconnect();

    expect(device.state).toMatchObject({ pendingCount: 0, failedMutations: [] });
  });
});

it('fails a removed co-owner’s edit, and removes the registry from that device', async () => {
  const { owner, registry, bath } = await startWithRegistry();
  const device = await startDevice();
  await device.signIn(await addCoOwner(owner, registry));
  await owner.send('DELETE', `/registries/${registry.id}/co-owner`);

  device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
  await device.waitUntil((state) => state.registries.length === 0);

  expect(device.state.failedMutations).toMatchObject([{ subjectName: 'Bath', error: { code: 'not_found' } }]);
});

it('fails an edit after repeated 500s', async () => {
  const { device, registry, bath } = await startWithRegistry();
  let attemptCount = 0;
  device.proxy.setHandler(({ method }, forward) => {
    if (method === 'GET') return forward();
    attemptCount += 1;
    return createProblemResponse(500, 'internal_error');
  });

  device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
  while (device.state.pendingCount > 0) await device.actions.flushQueue();

  expect(attemptCount).toBe(MAX_SERVER_ERROR_COUNT);
  expect(device.state.failedMutations).toMatchObject([{ error: { status: 500 } }]);
});

it('does not overwrite a later edit with a retried one', async () => {
  const { device, registry, bath, fetchItems } = await startWithRegistry();
  device.proxy.setHandler(() => createProblemResponse(400, 'invalid_request'));
  device.actions.updateItem(registry.id, bath.id, { note: 'First' });
  await device.actions.flushQueue();
  device.goOnline();
  device.actions.updateItem(registry.id, bath.id, { note: 'Second' });

  device.actions.retryMutation(device.state.failedMutations[0].id);
  await device.actions.flushQueue();

  expect((await fetchItems())[0].note).toBe('Second');
});

describe('a photo that cannot be uploaded', () => {
  async function startWithQueuedPhoto() {
    const context = await startWithRegistry();
    const { device, registry } = context;
    device.goOffline();
    const photoId = await device.actions.addPhoto(registry.id, PHOTO_PATH);
    device.actions.createItem(registry.id, { name: 'Pram', photoId });
    return context;
  }

  it('is discarded without the item that uses it', async () => {
    const { device, fetchItems } = await startWithQueuedPhoto();
    jest.spyOn(device.services.fileStore, 'readBytes').mockRejectedValue(new Error('no such file'));
    await device.reconnect();

    device.actions.discardMutation(device.state.failedMutations[0].id);
    await device.actions.flushQueue();

    expect((await fetchItems())[2]).toMatchObject({ name: 'Pram', photoId: null });
  });

  it('fails if a proxy refuses its size', async () => {
    const { device } = await startWithQueuedPhoto();
    device.proxy.setHandler(() => ({ status: 413, headers: {}, body: '<h1>Too large</h1>' }));

    await device.actions.flushQueue();

    expect(device.state).toMatchObject({
      pendingCount: 0,
      failedMutations: [{ error: { code: 'payload_too_large' } }],
    });
  });
});
