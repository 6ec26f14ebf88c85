import { isEqual } from 'es-toolkit';
import { getDefinition } from '../mutations/mutationDefinitions';
import { EMPTY_QUEUE } from '../queue';
import { getAccountKeys, readRecord, writeRecord } from './records';

// Latency moves the estimated clock offset by a few milliseconds, which is not worth a write.
const MIN_OFFSET_CHANGE_MS = 1000;

const isOverview = ({ user, registryIds, invitations }) =>
  Boolean(user.id) && Array.isArray(registryIds) && Array.isArray(invitations);

const isRegistry = (registry) => registry.items.every((item) => item.id);

const isChecklist = (entries) => entries.every((entry) => entry.id);

const isQueueRecord = ({ queue, clock }) =>
  [...queue.pending, ...queue.failed].every(getDefinition) && Number.isFinite(clock.offset);

const toOverview = ({ user, registries, invitations, hasLoaded }) => ({
  user,
  registryIds: registries.map((registry) => registry.id),
  invitations,
  hasLoaded,
});

/** Reads and writes one account's records. docs/offline-sync.md describes their format. */
export function createAccountStorage({ storage, user, clock, crashReporter }) {
  const keys = getAccountKeys(user.id);
  // What each key holds in storage. A failed write leaves its entry unchanged, so the next save repeats it.
  const storedRecords = new Map();

  async function loadRecord(key, isValid) {
    const record = await readRecord(storage, key, isValid);
    if (record !== null) storedRecords.set(key, record);
    return record;
  }

  async function loadSnapshot() {
    const overview = await loadRecord(keys.overview, isOverview);
    const checklist = await loadRecord(keys.checklist, isChecklist);
    const registryIds = overview?.registryIds ?? [];
    const records = await Promise.all(
      registryIds.map((id) => loadRecord(keys.getRegistryKey(id), isRegistry)),
    );
    const registries = records.filter(Boolean);
    const isEveryRegistryUnreadable = registryIds.length > 0 && registries.length === 0;
    return {
      user: overview?.user ?? user,
      registries,
      checklist: checklist ?? null,
      invitations: overview?.invitations ?? [],
      hasLoaded: Boolean(overview?.hasLoaded) && !isEveryRegistryUnreadable,
    };
  }

  async function loadQueue() {
    const record = await loadRecord(keys.queue, isQueueRecord);
    const hasLostChanges = record === undefined;
    if (hasLostChanges) crashReporter.reportError(new Error('the stored mutation queue is unreadable'));
    if (record) clock.restoreState(record.clock);
    return { queue: record?.queue ?? EMPTY_QUEUE, hasLostChanges };
  }

  async function saveRecord(key, record) {
    if (isEqual(storedRecords.get(key), record)) return;
    await writeRecord(storage, key, record);
    storedRecords.set(key, record);
  }

  async function removeObsoleteRegistries(registries) {
    const currentKeys = registries.map((registry) => keys.getRegistryKey(registry.id));
    for (const key of [...storedRecords.keys()]) {
      if (key.startsWith(keys.getRegistryKey('')) && !currentKeys.includes(key)) {
        await storage.removeItem(key);
        storedRecords.delete(key);
      }
    }
  }

  async function saveSnapshot(snapshot) {
    for (const registry of snapshot.registries) await saveRecord(keys.getRegistryKey(registry.id), registry);
    if (snapshot.checklist) await saveRecord(keys.checklist, snapshot.checklist);
    await saveRecord(keys.overview, toOverview(snapshot));
    await removeObsoleteRegistries(snapshot.registries);
  }

  async function saveQueue(queue) {
    const stored = storedRecords.get(keys.queue);
    const clockState = clock.getState();
    if (stored?.queue === queue && Math.abs(stored.clock.offset - clockState.offset) < MIN_OFFSET_CHANGE_MS)
      return;
    await saveRecord(keys.queue, { queue, clock: clockState });
  }

  return {
    /** An unreadable part of the cache is left out, for the next refresh to fetch. */
    load: async () => ({ snapshot: await loadSnapshot(), ...(await loadQueue()) }),

    /**
     * Writes the changed records. The queue is last, so a response is stored before its mutation is dequeued.
     * It is written even if the cache is not, since it alone cannot be fetched again.
     */
    async save({ snapshot, queue }) {
      try {
        await saveSnapshot(snapshot);
      } finally {
        await saveQueue(queue);
      }
    },
  };
}
