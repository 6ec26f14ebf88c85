import { promisify } from 'node:util';
import { raw, Router } from 'express';
import { ID_PATTERN, LIMITS } from '../common/apiSpec.js';
import { NotFoundError, ServiceUnavailableError } from '../common/errors.js';
import { getOwnership } from '../registries/registryRoutes.js';
import { findImageVariant } from './imageRepository.js';
import { IMAGE_SIZES } from './imageVariants.js';
import { serializePhoto } from './photoSerializer.js';
import { authorizeUpload, storePhoto } from './photoService.js';

// Each upload holds up to 10 MB from its first byte to the end of its decode.
export const MAX_CONCURRENT_UPLOADS = 16;

const readBody = promisify(raw({ limit: LIMITS.maxPhotoBytes }));

const IMAGE_HEADERS = {
  // A shared cache would keep serving a photo after its registry is deleted.
  'Cache-Control': 'private, max-age=31536000, immutable',
  'Cross-Origin-Resource-Policy': 'cross-origin',
  'X-Robots-Tag': 'noindex',
};

/** The random image id is the only credential. */
export function createImageDownloadRoutes({ database }) {
  return Router().get('/images/:id/:size.webp', async (request, response) => {
    const { id, size } = request.params;
    const isValidPath = ID_PATTERN.test(id) && IMAGE_SIZES.includes(size);
    const bytes = isValidPath && (await findImageVariant(database, { id, size }));
    if (!bytes) throw new NotFoundError('image not found');
    response.set(IMAGE_HEADERS).type('webp').send(bytes);
  });
}

export function createPhotoUploadRoutes(context) {
  let uploadCount = 0;

  return Router().put('/registries/:id/photos/:photoId', async (request, response) => {
    if (uploadCount >= MAX_CONCURRENT_UPLOADS) {
      throw new ServiceUnavailableError(`process is handling ${MAX_CONCURRENT_UPLOADS} uploads`, {
        retryAfterSeconds: 5,
      });
    }
    const { photoId } = request.params;
    uploadCount += 1;
    try {
      await authorizeUpload(context, getOwnership(request));
      await readBody(request, response);
      await storePhoto(context, { ...getOwnership(request), photoId, bytes: request.body });
    } finally {
      uploadCount -= 1;
    }
    response.json(serializePhoto(context.config.publicUrl, photoId));
  });
}
