import { createApi } from '../api/createApi';
import { createRetryTimer } from './createRetryTimer';
import { createSerialTask } from './createSerialTask';

/**
 * Revokes a signed-out session on the server, which also stops its pushes. The token stays in
 * `signedOutTokenStore` until the server has answered, so that a sign-out made offline is completed later.
 */
export function createSessionRevoker({ apiUrl, clock, services: { signedOutTokenStore, crashReporter } }) {
  let isStopped = false;
  const retryTimer = createRetryTimer(() => revokeTask.run());

  async function sendSignOut(token) {
    try {
      await createApi({ apiUrl, token, clock }).auth.signOut();
    } catch (error) {
      // A 401 means that the session is already gone.
      if (error.status !== 401) throw error;
    }
  }

  const revokeTask = createSerialTask(async () => {
    try {
      const token = await signedOutTokenStore.getToken();
      if (!token) return;
      await sendSignOut(token);
      // A later sign-out may have replaced the token meanwhile.
      if ((await signedOutTokenStore.getToken()) === token) await signedOutTokenStore.deleteToken();
      retryTimer.reset();
    } catch {
      if (!isStopped) retryTimer.schedule();
    }
  });

  return {
    /** Resolves after the first attempt. */
    async revokeSession(token) {
      await signedOutTokenStore.setToken(token).catch((error) => crashReporter.reportError(error));
      await revokeTask.run();
    },

    /** Attempts, in the background, a revocation that an earlier sign-out left pending. */
    resume() {
      isStopped = false;
      revokeTask.run();
    },

    stop() {
      isStopped = true;
      retryTimer.reset();
    },
  };
}
