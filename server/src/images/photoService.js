import { GoneError, NotFoundError } from '../common/errors.js';
import { runTransaction } from '../database/runTransaction.js';
import { lockOwnedRegistry } from '../registries/registryAccess.js';
import { findOwnedRegistry } from '../registries/registryRepository.js';
import { findImageOwner, insertImage } from './imageRepository.js';
import { createImageVariants } from './imageVariants.js';

const UPLOADS_PER_USER = { name: 'photoUploadsPerUser', maxCount: 300, windowSeconds: 3600 };

/** Call it before reading the body, so that a refused upload costs neither memory nor a decode. */
export async function authorizeUpload({ database, rateLimiter }, ownership) {
  const registry = await findOwnedRegistry(database, ownership);
  if (!registry) throw new NotFoundError('resource not found');
  if (registry.deletedAt) throw new GoneError(`registry ${registry.id} is deleted`);
  await rateLimiter.consume(UPLOADS_PER_USER, ownership.userId);
}

/** A replay keeps the stored photo, because clients cache an image URL for ever. */
export async function storePhoto({ database, clock }, { userId, registryId, photoId, bytes }) {
  const variants = await createImageVariants(bytes);
  await runTransaction(database, async (transaction) => {
    await lockOwnedRegistry(transaction, { userId, registryId });
    const storedImage = await findImageOwner(transaction, photoId);
    if (!storedImage) {
      await insertImage(transaction, { id: photoId, registryId, variants, createdAt: clock.now() });
    } else if (storedImage.registryId !== registryId) {
      throw new NotFoundError('resource not found');
    }
  });
}
