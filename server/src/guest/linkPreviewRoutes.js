import { readFile } from 'node:fs/promises';
import { sortBy } from 'es-toolkit';
import sharp from 'sharp';
import { findImageVariant } from '../images/imageRepository.js';
import { createBoundedCache } from './boundedCache.js';

const MAX_CACHED_BYTES = 8 * 1024 * 1024;
const BACKGROUND_PATH = `${import.meta.dirname}/linkPreviewBackground.svg`;

// Where the pictures go on the background's three cards. The first is central, since some apps crop to a square.
const SLOTS = [
  { left: 430, top: 195, size: 340 },
  { left: 80, top: 225, size: 280 },
  { left: 840, top: 225, size: 280 },
];
const FALLBACK_PICTURES = ['equipment', 'clothing', 'toys'].map((category) => ({ category }));

/** The first items with a photo, then the first without. Claims play no part, so a preview reveals none. */
function selectPictures(items) {
  const pictures = items.map(({ imageId, category }) => ({ imageId, category }));
  return [...sortBy(pictures, [({ imageId }) => Number(!imageId)]), ...FALLBACK_PICTURES].slice(
    0,
    SLOTS.length,
  );
}

async function renderLayer(database, { imageId, category }, { size, ...position }) {
  const photo = imageId && (await findImageVariant(database, { id: imageId, size: 'card' }));
  const source = photo ?? (await readFile(`${import.meta.dirname}/art/${category}.svg`));
  const roundedMask = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="24"/></svg>`;
  const input = await sharp(source)
    .resize(size, size, { fit: 'contain', background: 'white' })
    .composite([{ input: Buffer.from(roundedMask), blend: 'dest-in' }])
    .png()
    .toBuffer();
  return { input, ...position };
}

async function renderPreview(database, pictures) {
  const layers = await Promise.all(
    pictures.map((picture, index) => renderLayer(database, picture, SLOTS[index])),
  );
  const logo = await sharp(`${import.meta.dirname}/art/logo.svg`)
    .resize(150)
    .png()
    .toBuffer();
  return sharp(BACKGROUND_PATH)
    .composite([...layers, { input: logo, left: 525, top: 16 }])
    .jpeg()
    .toBuffer();
}

/** The picture that messaging apps show with the link. Several of them do not read WebP. */
export function addLinkPreviewRoutes(router, { database, loadPublicRegistry }) {
  const getOrCompute = createBoundedCache({ maxSize: MAX_CACHED_BYTES, getSize: (jpeg) => jpeg.length });

  router.get('/public/:slug/preview.jpg', async (request, response) => {
    const pictures = selectPictures((await loadPublicRegistry(request.registry)).items);
    const jpeg = await getOrCompute(JSON.stringify(pictures), () => renderPreview(database, pictures));
    response.set({
      'Cache-Control': 'private, no-cache',
      'Cross-Origin-Resource-Policy': 'cross-origin',
      'X-Robots-Tag': 'noindex',
    });
    response.type('jpeg').send(jpeg);
  });
}
