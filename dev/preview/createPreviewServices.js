import { createFakeShareIntent } from '../fakes/createFakeShareIntent';
import PreviewDatePicker from './PreviewDatePicker';

const FILE_KEY_PREFIX = 'preview.file.';

const createTokenStore = (key) => ({
  getToken: async () => localStorage.getItem(key),
  setToken: async (token) => localStorage.setItem(key, token),
  deleteToken: async () => localStorage.removeItem(key),
});

async function readAsDataUrl(uri) {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
}

const fileStore = {
  getUri: (name) => localStorage.getItem(FILE_KEY_PREFIX + name),
  saveFile: async (sourceUri, name) =>
    localStorage.setItem(FILE_KEY_PREFIX + name, await readAsDataUrl(sourceUri)),
  readBytes: async (name) => new Uint8Array(await (await fetch(fileStore.getUri(name))).arrayBuffer()),
  deleteFile: async (name) => localStorage.removeItem(FILE_KEY_PREFIX + name),
  async clear() {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(FILE_KEY_PREFIX)) localStorage.removeItem(key);
    }
  },
};

const network = {
  subscribe(listener) {
    const controller = new AbortController();
    addEventListener('online', () => listener(true), { signal: controller.signal });
    addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(true);
    return () => controller.abort();
  },
};

const shareSheet = {
  async shareText(message) {
    alert(`Share sheet\n\n${message}`);
    return true;
  },
};

/** Stand-ins for the phone's capabilities that a browser lacks. */
export const createPreviewServices = () => ({
  datePicker: { Picker: PreviewDatePicker },
  fileStore,
  network,
  shareIntent: createFakeShareIntent(),
  shareSheet,
  signedOutTokenStore: createTokenStore('preview.signedOutToken'),
  tokenStore: createTokenStore('preview.token'),
});
