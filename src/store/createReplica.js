import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createSerialTask } from './createSerialTask';
import { projectSnapshot, removeHiddenClaims } from './projection';
import { isUserChange } from './queue';
import { reuseUnchanged } from './snapshot';

/** @typedef {ReturnType<typeof createReplica>} Replica */

/**
 * The device's copy of one account: the server's snapshot and the mutation queue. Each change is published to
 * `store` at once, and saved in the background. After `close`, changes are ignored.
 */
export function createReplica({ initialData, accountStorage, services: { fileStore, crashReporter } }) {
  let { snapshot, queue } = initialData;
  let revision = 0;
  let isClosed = false;

  const getQueueState = () => ({
    pendingCount: queue.pending.filter(isUserChange).length,
    failedMutations: queue.failed,
  });

  const store = createStore(() => ({
    ...projectSnapshot(snapshot, queue, fileStore),
    ...getQueueState(),
    loadError: null,
    isOnline: true,
    hasStorageError: false,
    hasLostChanges: initialData.hasLostChanges,
  }));

  function setState(changes) {
    const state = { ...store.getState(), ...changes };
    if (!isClosed && !shallow(store.getState(), state)) store.setState(state);
  }

  const saveTask = createSerialTask(async () => {
    try {
      await accountStorage.save({ snapshot, queue });
      setState({ hasStorageError: false });
    } catch (error) {
      if (!store.getState().hasStorageError) crashReporter.reportError(error);
      setState({ hasStorageError: true });
    }
  });

  const save = () => (isClosed ? saveTask.waitUntilIdle() : saveTask.run());

  /** @param {{ updateSnapshot?: Function, updateQueue?: Function }} updates Applied as one change. */
  function commit({ updateSnapshot, updateQueue }) {
    if (isClosed) return;
    const previousSnapshot = snapshot;
    const nextQueue = updateQueue?.(queue) ?? queue;
    snapshot = reuseUnchanged(
      snapshot,
      removeHiddenClaims(updateSnapshot?.(snapshot) ?? snapshot, nextQueue),
    );
    queue = nextQueue;
    if (!shallow(previousSnapshot, snapshot)) revision += 1;

    const projection = reuseUnchanged(store.getState(), projectSnapshot(snapshot, queue, fileStore));
    save();
    setState({ ...projection, ...getQueueState() });
  }

  return {
    store,
    setState,
    commit,
    save,

    /** Commits the response to a write, which makes the reads in progress stale even if it changes nothing. */
    commitResponse(updates) {
      revision += 1;
      commit(updates);
    },

    /** A read is stale if the revision has changed since it started. */
    getRevision: () => revision,
    getSnapshot: () => snapshot,
    getQueue: () => queue,
    isClosed: () => isClosed,

    /** Resolves when the changes made so far are saved. */
    close() {
      isClosed = true;
      return saveTask.waitUntilIdle();
    },
  };
}
