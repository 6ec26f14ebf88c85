import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../api/createApi';
import { createServerClock } from './createServerClock';
import { createSessionRevoker } from './createSessionRevoker';
import { openAccount } from './openAccount';
import {
  SESSION_KEY,
  getAccountKeys,
  isAccountKey,
  isQueueKey,
  readRecord,
  removeRecords,
  writeRecord,
} from './storage/records';

/**
 * Holds who is signed in, and that user's account. `expiredEmail` is set after the server refused the session.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {{ tokenStore: object, network: object, fileStore: object, crashReporter: object }} options.services
 * @param {typeof AsyncStorage} [options.storage]
 * @param {() => number} [options.now] The device's clock.
 */
export function createSessionStore({ apiUrl, services, storage = AsyncStorage, now = Date.now }) {
  const { tokenStore, fileStore } = services;
  const store = createStore(() => ({ status: 'restoring', expiredEmail: null, account: null }));
  const clock = createServerClock(now);
  const { auth } = createApi({ apiUrl, clock });
  const sessionRevoker = createSessionRevoker({ apiUrl, clock, services });
  const transitionMutex = new Mutex();

  const getAccount = () => store.getState().account;
  const getUser = (account) => account.store.getState().user;
  const setSignedOut = (expiredEmail = null) =>
    store.setState({ status: 'signedOut', expiredEmail, account: null });
  // A failure of the device's storage must not leave the session between two states.
  const reportError = (error) => services.crashReporter.reportError(error);

  /** Runs one transition at a time, so that a sign-in never overlaps the previous sign-out. */
  async function runTransition(transition) {
    await transitionMutex.acquire();
    try {
      return await transition();
    } finally {
      transitionMutex.release();
    }
  }

  function expireSession(account) {
    return runTransition(async () => {
      if (getAccount() !== account) return;
      await account.close();
      await tokenStore.deleteToken().catch(reportError);
      setSignedOut(getUser(account).email);
    });
  }

  async function startAccount({ token, user }) {
    const onSessionExpired = () => expireSession(account);
    const account = await openAccount({ apiUrl, token, user, services, storage, clock, onSessionExpired });
    store.setState({ status: 'signedIn', expiredEmail: null, account });
  }

  async function saveSession({ token, user }) {
    // In this order, an interruption never leaves one user's token beside another user's record.
    await tokenStore.deleteToken();
    await writeRecord(storage, SESSION_KEY, { user });
    await tokenStore.setToken(token);
    // Of an expired account only the queue is kept, until that user signs in again.
    const { prefix } = getAccountKeys(user.id);
    await removeRecords(storage, (key) => isAccountKey(key) && !key.startsWith(prefix) && !isQueueKey(key));
  }

  function openSession(session) {
    // The server has just answered, so an earlier offline sign-out can be completed.
    sessionRevoker.resume();
    return runTransition(async () => {
      await getAccount()?.close();
      await saveSession(session).catch(reportError);
      await startAccount(session);
    });
  }

  async function fetchSessionRecord(token) {
    const user = await createApi({ apiUrl, token, clock }).account.getAccount();
    await writeRecord(storage, SESSION_KEY, { user });
    return { user };
  }

  async function restoreSession() {
    await getAccount()?.close();
    const token = await tokenStore.getToken().catch(reportError);
    let record = await readRecord(storage, SESSION_KEY, ({ user }) => Boolean(user.id));
    // An absent record is not fetched: the iOS keychain keeps a token after the app is uninstalled.
    if (token && record === undefined) record = await fetchSessionRecord(token).catch(noop);

    if (token && record) await startAccount({ token, user: record.user });
    else setSignedOut(record?.user.email);
  }

  async function clearAccountData(account) {
    const { prefix } = getAccountKeys(getUser(account).id);
    await removeRecords(storage, (key) => key === SESSION_KEY || key.startsWith(prefix));
    const hasOtherQueue = (await storage.getAllKeys()).some(isQueueKey);
    await (hasOtherQueue ? account.deleteLocalPhotos() : fileStore.clear());
  }

  function endSession(account) {
    return runTransition(async () => {
      await account.close();
      await clearAccountData(account).catch(reportError);
      await tokenStore.deleteToken().catch(reportError);
      setSignedOut();
    });
  }

  const actions = {
    restoreSession() {
      sessionRevoker.resume();
      return runTransition(restoreSession);
    },

    openSession,
    requestCode: ({ email, locale }) => auth.requestSignIn({ email, locale }),
    verifyCode: async ({ email, code }) => openSession(await auth.verifySignIn({ email, code })),
    verifyToken: async (token) => openSession(await auth.verifySignIn({ token })),

    /** Discards whatever is still pending. Offline, the server's session is revoked once it is reachable. */
    async signOut() {
      const account = getAccount();
      if (!account) return;
      await endSession(account);
      await sessionRevoker.revokeSession(account.token);
    },

    async deleteAccount() {
      const account = getAccount();
      await account.api.account.deleteAccount();
      await endSession(account);
    },
  };

  /** Stops all timers and subscriptions. Resolves once storage is up to date. */
  function dispose() {
    sessionRevoker.stop();
    getAccount()?.close();
    return runTransition(() => getAccount()?.close());
  }

  return { store, actions, dispose };
}
