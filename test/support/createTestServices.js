import { createDevSettings } from '../../dev/devSettings';
import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { createFakePush } from '../../dev/fakes/createFakePush';
import { createFakeShareIntent } from '../../dev/fakes/createFakeShareIntent';
import { withForcedOffline } from '../../dev/fakes/withForcedOffline';
import { datePicker } from '../../src/services/datePicker';

const { readFile } = require('node:fs/promises');

function createMemoryTokenStore() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

/** `sourceUri` is the path of a file on this computer. */
function createMemoryFileStore() {
  const files = new Map();
  return {
    saveFile: async (sourceUri, name) => files.set(name, new Uint8Array(await readFile(sourceUri))),
    readBytes: async (name) => files.get(name),
    deleteFile: async (name) => files.delete(name),
    clear: async () => files.clear(),
    getUri: (name) => `file:///pendingPhotos/${name}`,
  };
}

const connectedNetwork = {
  subscribe(listener) {
    listener(true);
    return () => {};
  },
};

/** In-memory stand-ins for the phone, which `settings` controls as in the dev menu. */
export function createTestServices(settingOverrides) {
  const settings = createDevSettings(settingOverrides);
  const services = {
    billing: createFakeBilling(settings),
    crashReporter: { reportError: jest.fn(), reportFailedSync: jest.fn() },
    datePicker,
    fileStore: createMemoryFileStore(),
    network: withForcedOffline(connectedNetwork, settings),
    push: createFakePush(settings),
    shareIntent: createFakeShareIntent(),
    shareSheet: { shareText: jest.fn(async () => true) },
    signedOutTokenStore: createMemoryTokenStore(),
    tokenStore: createMemoryTokenStore(),
  };
  return { services, settings };
}
