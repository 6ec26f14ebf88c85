import { ApiError, NETWORK_ERROR } from '../api/ApiError';
import { getDefinition } from './mutations/mutationDefinitions';
import { failMutation, removeMutation, removeWithDependants } from './queue';

// A 401 also closes the account, so its mutation waits for the next sign-in.
const RETRYABLE_STATUSES = [401, 408, 429, 502, 503, 504];
export const MAX_SERVER_ERROR_COUNT = 5;

/** Sends the pending mutations one at a time, oldest first. */
export function createQueueRunner({ api, replica, services: { fileStore, crashReporter } }) {
  let serverErrorCount = 0;

  function shouldRetry(error) {
    if (error.code === NETWORK_ERROR || RETRYABLE_STATUSES.includes(error.status)) return true;
    if (error.status >= 500) serverErrorCount += 1;
    return error.status >= 500 && serverErrorCount < MAX_SERVER_ERROR_COUNT;
  }

  function acceptMutation(mutation, body) {
    const { operation, merge, remove } = getDefinition(mutation);
    replica.commitResponse({
      updateSnapshot: (snapshot) =>
        operation === 'delete' ? remove(snapshot, mutation) : merge(snapshot, body, mutation),
      updateQueue: (queue) => removeMutation(queue, mutation),
    });
  }

  function dropMutation(mutation) {
    replica.commitResponse({
      updateSnapshot: (snapshot) => getDefinition(mutation).remove(snapshot, mutation),
      updateQueue: (queue) => removeWithDependants(queue, mutation),
    });
  }

  function rejectMutation(mutation, error) {
    const isApiError = error instanceof ApiError;
    if (!isApiError) crashReporter.reportError(error);
    const { code, status, details } = isApiError
      ? error
      : { code: 'internal_error', status: null, details: {} };
    crashReporter.reportFailedSync({ type: mutation.type, code, status });
    replica.commitResponse({
      updateQueue: (queue) => failMutation(queue, mutation, { code, status, field: details.field }),
    });
  }

  const isTargetDeleted = (mutation, { status }) =>
    status === 410 || (status === 404 && getDefinition(mutation).operation === 'delete');

  /**
   * Resolves when the queue is empty, or with the `error` after which its first mutation must be sent again.
   * `hasConflict` tells that the server refused a mutation, so the snapshot is probably stale.
   *
   * @returns {Promise<{ error?: ApiError, hasConflict: boolean }>}
   */
  async function sendPendingMutations() {
    let hasConflict = false;
    for (;;) {
      await replica.save();
      const [mutation] = replica.getQueue().pending;
      if (!mutation || replica.isClosed()) return { hasConflict };

      try {
        acceptMutation(mutation, await getDefinition(mutation).send(api, mutation, fileStore));
      } catch (error) {
        if (replica.isClosed() || shouldRetry(error)) return { error, hasConflict };
        hasConflict = true;
        if (isTargetDeleted(mutation, error)) dropMutation(mutation);
        else rejectMutation(mutation, error);
      }
      serverErrorCount = 0;
    }
  }

  return { sendPendingMutations };
}
