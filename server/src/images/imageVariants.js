import pLimit from 'p-limit';
import sharp from 'sharp';
import { LIMITS } from '../common/apiSpec.js';
import { BadRequestError } from '../common/errors.js';

const MAX_SIDE_PIXELS_BY_SIZE = { thumbnail: 240, card: 480, detail: 1200 };

export const IMAGE_SIZES = Object.keys(MAX_SIDE_PIXELS_BY_SIZE);
export const UPLOAD_FORMATS = ['jpeg', 'png', 'webp'];

// One limit for the process: a decode can take 200 MB, and holds one of libuv's four threads.
const limitConcurrency = pLimit(2);

// No image is read twice, so the cache of libvips would only keep memory.
sharp.cache(false);

export class InvalidImageError extends BadRequestError {
  constructor(message, cause) {
    super(message, { code: 'invalid_image', cause });
  }
}

const getResizeOptions = (size) => ({
  width: MAX_SIDE_PIXELS_BY_SIZE[size],
  height: MAX_SIDE_PIXELS_BY_SIZE[size],
  fit: 'inside',
  withoutEnlargement: true,
});

/** Returns upright sRGB pixels at the largest size. Raw pixels carry no EXIF data. */
async function decodeImage(bytes, formats) {
  // Some cameras write JPEG files that raise a warning, on which sharp fails by default.
  const image = sharp(bytes, { limitInputPixels: LIMITS.maxPhotoPixels, failOn: 'error' });
  const { format } = await image.metadata();
  if (!formats.includes(format)) throw new TypeError(`format ${format} is not allowed`);
  return image
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(getResizeOptions('detail'))
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/**
 * Throws InvalidImageError unless `bytes` holds a complete image in one of `formats`, within the pixel limit.
 *
 * @param {Buffer} bytes
 * @param {string[]} formats sharp's names for the accepted formats.
 * @returns {Promise<{ thumbnail: Buffer, card: Buffer, detail: Buffer }>} One WebP file per size.
 */
export function createImageVariants(bytes, formats = UPLOAD_FORMATS) {
  return limitConcurrency(async () => {
    const { data, info } = await decodeImage(bytes, formats).catch((error) => {
      throw new InvalidImageError(
        `body is not an image (${formats.join(', ')}) of at most ${LIMITS.maxPhotoPixels} pixels`,
        error,
      );
    });
    const raw = { width: info.width, height: info.height, channels: info.channels };
    const variants = {};
    for (const size of IMAGE_SIZES) {
      variants[size] = await sharp(data, { raw }).resize(getResizeOptions(size)).webp().toBuffer();
    }
    return variants;
  });
}
