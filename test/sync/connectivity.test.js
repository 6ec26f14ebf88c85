import { AppState } from 'react-native';
import { setUpDevices } from './createDevice';
import { HANDLERS, createProblemResponse } from './startProxy';

const { startWithRegistry } = setUpDevices();

it('is offline as soon as the network service says so', async () => {
  const { device } = await startWithRegistry();

  device.goOffline();

  expect(device.state.isOnline).toBe(false);
});

it('sends the queue and refreshes on reconnection', async () => {
  const { device, owner, registry, bath, cot, fetchItems } = await startWithRegistry();
  device.goOffline();
  device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
  await owner.send('PATCH', `/items/${cot.id}`, { note: 'Oak' });

  device.goOnline();
  await device.waitUntil(() => device.items[1].note === 'Oak');

  expect(device.state).toMatchObject({ isOnline: true, pendingCount: 0 });
  expect((await fetchItems())[0].note).toBe('Blue');
});

it('refreshes when the app returns to the foreground', async () => {
  const { device, owner, registry } = await startWithRegistry();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  await owner.createItem(registry, { name: 'Pram' });

  handleAppStateChange('active');
  await device.waitUntil(() => device.items.length === 3);

  expect(device.items[2].name).toBe('Pram');
});

it('comes back online if the server answers although the network service says offline', async () => {
  const { device, registry, bath } = await startWithRegistry();
  device.services.network.setConnected(false);
  device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });

  await device.waitUntil((state) => state.pendingCount === 0);

  expect(device.state).toMatchObject({ isOnline: true, failedMutations: [] });
});

it.each([
  ['a closed connection', HANDLERS.offline],
  ['a captive portal', HANDLERS.captivePortal],
  ['a proxy’s 502', () => ({ status: 502, headers: {}, body: 'Bad gateway' })],
  ['a proxy’s 401', () => ({ status: 401, headers: {}, body: '{"error":"log in"}' })],
  ['a proxy’s 204', () => ({ status: 204, headers: {}, body: '' })],
  ['a body that is not JSON', () => ({ ...createProblemResponse(200, 'ok'), body: '{"id":' })],
])('goes offline on %s, keeps the edit and recovers by itself', async (_description, handler) => {
  const { device, registry, bath, fetchItems } = await startWithRegistry();
  device.proxy.setHandler(handler);

  device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
  await device.actions.flushQueue();
  expect(device.state).toMatchObject({ isOnline: false, pendingCount: 1, failedMutations: [] });

  device.proxy.setHandler(HANDLERS.online);
  await device.waitUntil((state) => state.isOnline && state.pendingCount === 0);
  expect((await fetchItems())[0].note).toBe('Blue');
});

it.each([408, 429, 503])('retries the API’s %d without limit', async (status) => {
  const { device, registry, bath } = await startWithRegistry();
  device.proxy.setHandler(() => createProblemResponse(status, 'unavailable'));

  device.actions.updateItem(registry.id, bath.id, { note: 'Blue' });
  for (let attempt = 0; attempt < 10; attempt += 1) await device.actions.flushQueue();

  expect(device.state).toMatchObject({ isOnline: true, pendingCount: 1, failedMutations: [] });
});

it('stays online when the caller aborts a request', async () => {
  const { device } = await startWithRegistry();
  const { api } = device.session.store.getState().account;
  const controller = new AbortController();
  device.proxy.setHandler(() => new Promise(() => controller.abort()));

  const request = api.products.fetchProduct('https://shop.example/cot', { signal: controller.signal });

  await expect(request).rejects.toMatchObject({ code: 'request_aborted' });
  expect(device.state.isOnline).toBe(true);
});
