import { Duration } from 'luxon';
import { runTransaction } from '../database/runTransaction.js';
import { lockRegistry } from '../registries/registryRepository.js';
import {
  deleteImage,
  findImageToCheck,
  findItemWithImage,
  listImagesToCheck,
  updateImage,
} from './imageRepository.js';

// A phone can upload a photo, go offline, and send the edit that references it days later.
const CHECK_INTERVAL_MS = Duration.fromObject({ days: 7 }).toMillis();

async function checkImageReferences(transaction, { id, registryId }, now) {
  // Every write of a reference holds this lock.
  const registry = await lockRegistry(transaction, registryId);
  const image = await findImageToCheck(transaction, { id, now });
  if (!image) return;

  const isUnreferenced =
    registry.birthPhotoId !== id && !(await findItemWithImage(transaction, { registryId, imageId: id }));
  if (isUnreferenced && image.wasUnreferenced) {
    await deleteImage(transaction, id);
  } else {
    await updateImage(transaction, id, {
      wasUnreferenced: isUnreferenced,
      referenceCheckAt: new Date(now.getTime() + CHECK_INTERVAL_MS),
    });
  }
}

/** Deletes an image that is unreferenced at two checks 7 days apart. Returns the number of images checked. */
export async function deleteUnreferencedImages({ database, clock }, limit) {
  const now = clock.now();
  const images = await listImagesToCheck(database, { now, limit });
  for (const image of images) {
    await runTransaction(database, (transaction) => checkImageReferences(transaction, image, now));
  }
  return images.length;
}
