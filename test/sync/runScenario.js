import { delay, intersection, pick, uniq, without } from 'es-toolkit';
import { createOwner } from '../support/serverApi';
import { addCoOwner } from '../support/sharedRegistry';
import { createDevice } from './createDevice';
import { HANDLERS } from './startProxy';

const getIds = (items) => items.map((item) => item.id);

/** Signs in after one timed request. Its duration bounds the error of the device's clock offset. */
async function signInMeasured(device, owner) {
  const startTime = Date.now();
  await expect(device.session.actions.requestCode({ email: '' })).rejects.toMatchObject({ status: 400 });
  const maxClockErrorMs = Date.now() - startTime;
  await device.signIn(owner);
  return maxClockErrorMs;
}

/** The expected result: edits applied in the real order in which they were made, whichever device made them. */
function createModel(registry, items, minEditIntervalMs) {
  const lastEditByKey = new Map();
  return {
    registry: pick(registry, ['id', 'title', 'welcome']),
    items: Object.fromEntries(items.map((item) => [item.id, pick(item, ['id', 'name', 'note', 'price'])])),
    deletedIds: new Set(),
    orderedIds: [],
    editCount: 0,

    /** Two devices can order their edits only if these are further apart than the errors of their clocks. */
    async runEdit(key, device, edit) {
      const lastEdit = lastEditByKey.get(key);
      if (lastEdit && lastEdit.device !== device) await delay(lastEdit.time + minEditIntervalMs - Date.now());
      this.editCount += 1;
      edit();
      lastEditByKey.set(key, { device, time: Date.now() });
    },
  };
}

const getItemId = (device, itemIndex) => device.items[itemIndex % device.items.length]?.id;

const STEPS = {
  async updateItem(device, model, { itemIndex, field }) {
    const itemId = getItemId(device, itemIndex);
    if (!itemId) return;
    await model.runEdit(`${itemId}.${field}`, device, () => {
      const value = field === 'price' ? model.editCount : `Note ${model.editCount}`;
      device.actions.updateItem(model.registry.id, itemId, { [field]: value });
      model.items[itemId][field] = value;
    });
  },

  updateRegistry: (device, model, { field }) =>
    model.runEdit(field, device, () => {
      model.registry[field] = `Text ${model.editCount}`;
      device.actions.updateRegistry(model.registry.id, { [field]: model.registry[field] });
    }),

  createItem(device, model) {
    const fields = { name: `Item ${Object.keys(model.items).length}`, note: null, price: null };
    const id = device.actions.createItem(model.registry.id, fields);
    model.items[id] = { id, ...fields };
  },

  deleteItem(device, model, { itemIndex }) {
    const itemId = getItemId(device, itemIndex);
    if (!itemId) return;
    device.actions.deleteItem(model.registry.id, itemId);
    model.deletedIds.add(itemId);
  },

  moveItemToEnd: (device, model, { itemIndex }) =>
    model.runEdit('order', device, () => {
      if (device.items.length < 2) return;
      const itemIds = getIds(device.items);
      const movedId = itemIds[itemIndex % (itemIds.length - 1)];
      model.orderedIds = [...without(itemIds, movedId), movedId];
      device.actions.reorderItems(model.registry.id, model.orderedIds);
    }),

  setConnection(device, _model, { connection }) {
    device.proxy.setHandler(HANDLERS[connection]);
    device.services.network.setConnected(connection !== 'offline');
  },

  restart: (device) => device.restart(),

  startRefresh(device, model) {
    device.actions.refreshRegistry(model.registry.id);
  },

  refresh: (device) => device.actions.refresh(),
};

/** Records each state of `device` that shows an item twice, or shows one that the device had stopped showing. */
function createItemMonitor(device, violations) {
  const seenIds = new Set();
  let shownIds = [];
  function checkState({ registries: [{ items }] }) {
    const ids = getIds(items);
    if (uniq(ids).length !== ids.length) violations.push({ duplicatedAmong: ids });
    for (const id of without(ids, ...shownIds)) {
      if (seenIds.has(id)) violations.push({ restoredId: id });
      seenIds.add(id);
    }
    shownIds = ids;
  }
  // A restart replaces the store, and subscribing twice to one store has no effect.
  return () => {
    checkState(device.state);
    device.store.subscribe(checkState);
  };
}

async function synchronizeAll(devices) {
  for (const device of devices) {
    do await device.reconnect();
    while (device.state.pendingCount > 0);
  }
  for (const device of devices) await device.actions.refresh();
}

function expectModelState(storedRegistry, model) {
  const expectedItems = Object.values(model.items).filter((item) => !model.deletedIds.has(item.id));
  const storedIds = getIds(storedRegistry.items);
  expect(storedRegistry).toMatchObject(model.registry);
  expect(storedRegistry.items).toHaveLength(expectedItems.length);
  expect(storedRegistry.items).toEqual(expect.arrayContaining(expectedItems.map(expect.objectContaining)));
  expect(intersection(storedIds, model.orderedIds)).toEqual(intersection(model.orderedIds, storedIds));
}

/** Plays `steps` on two co-owners' devices, reconnects both, and compares them with the server and the model. */
export async function runScenario(clockSkewsMs, steps) {
  const owner = await createOwner();
  const registry = await owner.createRegistry();
  const items = [await owner.createItem(registry), await owner.createItem(registry)];
  const owners = [owner, await addCoOwner(owner, registry)];
  const devices = await Promise.all(clockSkewsMs.map((clockSkewMs) => createDevice({ clockSkewMs })));

  try {
    // Each step can also move a device's edit time 1 ms ahead, since those times strictly increase.
    let minEditIntervalMs = steps.length;
    for (const [index, device] of devices.entries())
      minEditIntervalMs += await signInMeasured(device, owners[index]);
    const model = createModel(registry, items, minEditIntervalMs);
    const violations = [];
    const monitors = devices.map((device) => createItemMonitor(device, violations));

    for (const step of steps) {
      monitors.forEach((monitor) => monitor());
      await STEPS[step.type](devices[step.deviceIndex], model, step);
      // Lets requests make progress between steps.
      await delay(0);
    }
    monitors.forEach((monitor) => monitor());
    await synchronizeAll(devices);

    const storedRegistry = await owner.getRegistry(registry);
    expectModelState(storedRegistry, model);
    expect(violations).toEqual([]);
    for (const device of devices) {
      expect(device.state).toMatchObject({
        registries: [storedRegistry],
        pendingCount: 0,
        failedMutations: [],
      });
    }
  } finally {
    await Promise.all(devices.map((device) => device.stop()));
  }
}
