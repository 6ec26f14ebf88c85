import { Directory, File, Paths } from 'expo-file-system';

// Not the cache directory, which the system may empty before a photo is uploaded. Callers keep names, not URIs,
// because iOS moves the app's directory on each update.
const getDirectory = () => new Directory(Paths.document, 'pendingPhotos');
const getFile = (name) => new File(getDirectory(), name);

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export const fileStore = {
  async saveFile(sourceUri, name) {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getFile(name));
  },
  readBytes: (name) => getFile(name).bytes(),
  deleteFile: async (name) => deleteIfPresent(getFile(name)),
  clear: async () => deleteIfPresent(getDirectory()),
  getUri: (name) => getFile(name).uri,
};
