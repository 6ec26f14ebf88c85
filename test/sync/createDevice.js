import { createStore } from 'zustand/vanilla';
import { createSessionStore } from '../../src/store/createSessionStore';
import { createTestServices } from '../support/createTestServices';
import { createOwner } from '../support/serverApi';
import { HANDLERS, startProxy } from './startProxy';

export const PHOTO_PATH = 'assets/notification-icon.png';

/** Only reports a state, which a test can set against what the proxy does. */
function createNetwork() {
  const store = createStore(() => ({ isConnected: true }));
  return {
    setConnected: (isConnected) => store.setState({ isConnected }),
    subscribe(listener) {
      listener(store.getState().isConnected);
      return store.subscribe((state) => listener(state.isConnected));
    },
  };
}

/** The part of AsyncStorage that the stores use, so that each device has its own. */
function createMemoryStorage(records) {
  return {
    getItem: async (key) => records.get(key) ?? null,
    setItem: async (key, value) => records.set(key, value),
    removeItem: async (key) => records.delete(key),
    getAllKeys: async () => [...records.keys()],
    multiRemove: async (keys) => keys.forEach((key) => records.delete(key)),
  };
}

/** Resolves when `predicate` holds for the state of a zustand store. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const checkState = () => {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/** A phone: the real stores, with their own storage, clock and connection to the test server. */
export async function createDevice({ clockSkewMs = 0, records = new Map() } = {}) {
  const proxy = await startProxy();
  const services = { ...createTestServices().services, network: createNetwork() };
  const storage = createMemoryStorage(records);
  const now = () => Date.now() + device.clockSkewMs;
  const createSession = () => createSessionStore({ apiUrl: proxy.url, services, storage, now });
  const getAccount = () => device.session.store.getState().account;

  const device = {
    clockSkewMs,
    proxy,
    records,
    services,
    storage,
    session: createSession(),

    get store() {
      return getAccount().store;
    },
    get state() {
      return getAccount().store.getState();
    },
    get actions() {
      return getAccount().actions;
    },
    get items() {
      return device.state.registries[0].items;
    },

    waitUntil: (predicate) => waitForState(device.store, predicate),

    async signIn(owner) {
      await device.session.actions.openSession(owner.session);
      await device.actions.refresh();
    },

    goOffline() {
      proxy.setHandler(HANDLERS.offline);
      services.network.setConnected(false);
    },

    goOnline() {
      proxy.setHandler(HANDLERS.online);
      services.network.setConnected(true);
    },

    async reconnect() {
      device.goOnline();
      await device.actions.refresh();
    },

    /** `whileStopped` can change the stored records. */
    async restart(whileStopped) {
      await device.session.dispose();
      await whileStopped?.();
      device.session = createSession();
      await device.session.actions.restoreSession();
    },

    async stop() {
      await device.session.dispose();
      await proxy.stop();
    },
  };
  return device;
}

/** Call it once in a test file. The devices that it starts are stopped after each test. */
export function setUpDevices() {
  const devices = [];
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.stop())));

  async function startDevice(options) {
    const device = await createDevice(options);
    devices.push(device);
    return device;
  }

  /** A signed-in device whose user has one registry, with a bath and a cot. */
  async function startWithRegistry(options) {
    const owner = await createOwner();
    const registry = await owner.createRegistry();
    const bath = await owner.createItem(registry, { name: 'Bath', price: 2500 });
    const cot = await owner.createItem(registry, { name: 'Cot' });
    const device = await startDevice(options);
    await device.signIn(owner);
    const fetchItems = async () => (await owner.getRegistry(registry)).items;
    return { owner, registry, bath, cot, device, fetchItems };
  }

  return { startDevice, startWithRegistry };
}
