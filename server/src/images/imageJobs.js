import { randomUUID } from 'node:crypto';
import { LIMITS } from '../common/apiSpec.js';
import { runTransaction } from '../database/runTransaction.js';
import { findItem, updateItem } from '../items/itemRepository.js';
import { enqueueJob } from '../jobs/jobRepository.js';
import { OutboundError } from '../outbound/OutboundError.js';
import { publishRegistryChange } from '../registries/registryAccess.js';
import { lockRegistry } from '../registries/registryRepository.js';
import { insertImage } from './imageRepository.js';
import { createImageVariants, InvalidImageError, UPLOAD_FORMATS } from './imageVariants.js';

// Some shops serve GIF or AVIF (sharp's "heif") whatever the Accept header says.
const SHOP_FORMATS = [...UPLOAD_FORMATS, 'gif', 'heif'];

const DOWNLOAD_OPTIONS = {
  accept: 'image/webp,image/jpeg,image/png,*/*;q=0.1',
  maxBytes: LIMITS.maxPhotoBytes,
  // Well within a job's lease.
  timeoutMs: 10_000,
};

const TRANSIENT_OUTBOUND_CODES = new Set(['timeout', 'network_error']);

const isTransientStatus = (status) => status === 408 || status === 429 || status >= 500;

const isPermanentFailure = (error) =>
  error instanceof InvalidImageError ||
  (error instanceof OutboundError && !TRANSIENT_OUTBOUND_CODES.has(error.code));

const needsImageCopy = (item) => Boolean(item?.imageUrl) && !item.copiedImageId && !item.deletedAt;

/** Returns undefined if `url` gives no usable image, and throws if a retry could succeed. */
async function downloadImageVariants({ outboundClient }, url) {
  try {
    const { status, body } = await outboundClient.download(url, DOWNLOAD_OPTIONS);
    if (isTransientStatus(status)) throw new Error(`image download returned status ${status}`);
    return status === 200 ? await createImageVariants(body, SHOP_FORMATS) : undefined;
  } catch (error) {
    if (isPermanentFailure(error)) return undefined;
    throw error;
  }
}

async function copyItemImage(context, { itemId }) {
  const item = await findItem(context.database, itemId);
  if (!needsImageCopy(item)) return;
  const { registryId, imageUrl } = item;
  const variants = await downloadImageVariants(context, imageUrl);
  if (!variants) return;

  await runTransaction(context.database, async (transaction) => {
    await lockRegistry(transaction, registryId);
    // An edit of `imageUrl` during the download has enqueued its own job.
    const currentItem = await findItem(transaction, itemId);
    if (!needsImageCopy(currentItem) || currentItem.imageUrl !== imageUrl) return;

    const id = randomUUID();
    await insertImage(transaction, { id, registryId, variants, createdAt: context.clock.now() });
    await updateItem(transaction, itemId, { copiedImageId: id });
    await publishRegistryChange(context, transaction, registryId);
  });
}

export const enqueueImageCopy = (transaction, { itemId, now }) =>
  enqueueJob(transaction, { type: 'copyItemImage', payload: { itemId }, runAt: now });

export const IMAGE_JOB_TYPES = { copyItemImage: { run: copyItemImage, maxAttempts: 5 } };
