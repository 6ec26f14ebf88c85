import { BadRequestError } from '../common/errors.js';
import { findImageOwner } from './imageRepository.js';

export async function assertPhotoInRegistry(transaction, { registryId, photoId, field }) {
  const image = await findImageOwner(transaction, photoId);
  if (image?.registryId !== registryId) {
    throw new BadRequestError(`${field} ${photoId} was not uploaded to registry ${registryId}`, { field });
  }
}
