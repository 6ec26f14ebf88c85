import { AppState } from 'react-native';
import { hasClaimData } from './claimData';
import { createQueueRunner } from './createQueueRunner';
import { createRetryTimer } from './createRetryTimer';
import { createSerialTask } from './createSerialTask';
import { fetchAccountData, fetchRegistryData } from './snapshotFetchers';

/** Decides when to send the queue and when to refresh the snapshot, and keeps `isOnline` current. */
export function createSyncEngine({ api, replica, services }) {
  const queueRunner = createQueueRunner({ api, replica, services });
  const retryTimer = createRetryTimer(synchronize);
  const isOnline = () => replica.store.getState().isOnline;

  function scheduleRetry(error) {
    if (!replica.isClosed()) retryTimer.schedule((error?.details?.retryAfterSeconds ?? 0) * 1000);
  }

  const isMissingClaims = (registry) => !registry.hideClaims && !hasClaimData(registry);

  const flushTask = createSerialTask(async () => {
    const { error, hasConflict } = await queueRunner.sendPendingMutations();
    if (error) scheduleRetry(error);
    else if (hasConflict || replica.getSnapshot().registries.some(isMissingClaims)) {
      // Not awaited, because a refresh waits for this task.
      refreshTask.run();
    }
  });

  /** Repeats `fetchData` if a write was answered meanwhile, since its result may predate that write. */
  async function pullData(fetchData) {
    while (!replica.isClosed()) {
      const revision = replica.getRevision();
      const { updateSnapshot, error } = await fetchData();
      if (revision === replica.getRevision()) {
        replica.commit({ updateSnapshot });
        return error;
      }
      await flushTask.waitUntilIdle();
    }
    return undefined;
  }

  const refreshTask = createSerialTask(async () => {
    const error = await pullData(() => fetchAccountData(api));
    replica.setState({ loadError: error ?? null });
    if (error) scheduleRetry(error);
    else if (replica.getQueue().pending.length === 0 && isOnline()) retryTimer.reset();
    await replica.save();
  });

  async function synchronize() {
    await flushTask.run();
    await refreshTask.run();
  }

  function synchronizeNow() {
    retryTimer.reset();
    replica.setState({ loadError: null });
    synchronize();
  }

  /** The outcome of a request overrides the network service, which can be wrong in both directions. */
  function handleReachability(isReachable) {
    const wasOnline = isOnline();
    replica.setState({ isOnline: isReachable });
    // Going offline starts the probes. Coming back sends what was queued in the meantime.
    if (!isReachable) scheduleRetry();
    else if (!wasOnline) flushTask.run();
  }

  function handleNetworkChange(isConnected) {
    const hasReconnected = isConnected && !isOnline();
    handleReachability(isConnected);
    if (hasReconnected) synchronizeNow();
  }

  /** Returns a function that stops the subscriptions and the retry timer. */
  function start() {
    synchronize();
    const unsubscribeFromNetwork = services.network.subscribe(handleNetworkChange);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') synchronizeNow();
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      retryTimer.reset();
    };
  }

  return {
    start,
    handleReachability,
    flushQueue: flushTask.run,
    refresh: synchronize,

    async refreshRegistry(registryId) {
      await pullData(() => fetchRegistryData(api, registryId));
    },

    /** While offline, the retry timer sends the queue. */
    changeQueue(updateQueue) {
      replica.commit({ updateQueue });
      if (isOnline()) flushTask.run();
    },
  };
}
