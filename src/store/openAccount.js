import { difference } from 'es-toolkit';
import { createApi } from '../api/createApi';
import { createEditActions } from './createEditActions';
import { createOnlineActions } from './createOnlineActions';
import { createReplica } from './createReplica';
import { createSyncEngine } from './createSyncEngine';
import { getPhotoFileName } from './mutations/photoMutations';
import { discardFailure, getUnusedPhotoIds, retryFailure } from './queue';
import { findById } from './snapshot';
import { createAccountStorage } from './storage/createAccountStorage';

function deletePhotoFiles({ fileStore }, photoIds) {
  // A file that is already gone needs no handling.
  return Promise.allSettled(photoIds.map((photoId) => fileStore.deleteFile(getPhotoFileName(photoId))));
}

/** Runs only at start-up, because until then an open form may hold the id of a photo that no mutation uses. */
function deleteUnusedPhotos(replica, services) {
  const photoIds = getUnusedPhotoIds(replica.getQueue());
  if (photoIds.length === 0) return;
  deletePhotoFiles(services, photoIds);
  replica.commit({
    updateQueue: (queue) => ({ ...queue, localPhotoIds: difference(queue.localPhotoIds, photoIds) }),
  });
}

/** Loads an account from storage, without the network, and then starts to synchronize it in the background. */
export async function openAccount({ apiUrl, token, user, services, storage, clock, onSessionExpired }) {
  const accountStorage = createAccountStorage({
    storage,
    user,
    clock,
    crashReporter: services.crashReporter,
  });
  const replica = createReplica({ initialData: await accountStorage.load(), accountStorage, services });
  const api = createApi({
    apiUrl,
    token,
    clock,
    onReachability: (isReachable) => syncEngine.handleReachability(isReachable),
    onUnauthorized: () => replica.isClosed() || onSessionExpired(),
  });
  const syncEngine = createSyncEngine({ api, replica, services });

  /** @returns {Promise<'saved' | 'failed' | 'pending'>} */
  async function retryMutation(id) {
    replica.commit({ updateQueue: (queue) => retryFailure(queue, id) });
    await syncEngine.flushQueue();
    const { pending, failed } = replica.getQueue();
    if (findById(failed, id)) return 'failed';
    return findById(pending, id) ? 'pending' : 'saved';
  }

  deleteUnusedPhotos(replica, services);
  const stopSyncEngine = syncEngine.start();

  return {
    store: replica.store,
    api,
    token,
    actions: {
      ...createEditActions({ replica, syncEngine, clock, fileStore: services.fileStore }),
      ...createOnlineActions({ api, replica, syncEngine }),
      refresh: syncEngine.refresh,
      refreshRegistry: syncEngine.refreshRegistry,
      flushQueue: syncEngine.flushQueue,
      retryMutation,
      discardMutation: (id) => syncEngine.changeQueue((queue) => discardFailure(queue, id)),
      dismissLostChanges: () => replica.setState({ hasLostChanges: false }),
    },

    /** Resolves once storage is up to date. A response that arrives later is ignored. */
    close() {
      if (!replica.isClosed()) stopSyncEngine();
      return replica.close();
    },

    deleteLocalPhotos: () => deletePhotoFiles(services, replica.getQueue().localPhotoIds),
  };
}
