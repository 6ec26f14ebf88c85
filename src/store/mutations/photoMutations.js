import { identity } from 'es-toolkit';
import { ApiError } from '../../api/ApiError';
import { removeRegistry } from '../snapshot';

export const PHOTO_ID_FIELDS = ['photoId', 'birthPhotoId'];

export const getPhotoFileName = (photoId) => `${photoId}.jpg`;

async function readPhoto(fileStore, photoId) {
  try {
    return await fileStore.readBytes(getPhotoFileName(photoId));
  } catch {
    throw new ApiError(`the file of photo ${photoId} is unreadable`, { code: 'invalid_image' });
  }
}

export const PHOTO_MUTATIONS = {
  // A photo enters the snapshot with the later mutation that sets one of PHOTO_ID_FIELDS.
  uploadPhoto: {
    operation: 'create',
    apply: identity,
    send: async (api, { registryId, targetId }, fileStore) =>
      api.photos.uploadPhoto(registryId, targetId, await readPhoto(fileStore, targetId)),
    merge: identity,
    remove: (snapshot, { registryId }) => removeRegistry(snapshot, registryId),
  },
};
