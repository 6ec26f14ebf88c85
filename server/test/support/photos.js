import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createGuest } from './clients.js';

/** Returns a sharp pipeline, on which the caller chooses the format. */
export const createSolidImage = ({ width = 64, height = 48, background = 'tomato' } = {}) =>
  sharp({ create: { width, height, channels: 4, background } });

export const putPhoto = (owner, registry, { photoId = randomUUID(), bytes }) =>
  owner.put(`/registries/${registry.id}/photos/${photoId}`).type('application/octet-stream').send(bytes);

export async function uploadPhoto(owner, registry, image = createSolidImage().jpeg()) {
  const photoId = randomUUID();
  const { body } = await putPhoto(owner, registry, { photoId, bytes: await image.toBuffer() }).expect(200);
  return { photoId, ...body };
}

export const downloadImage = (server, url) => createGuest(server).get(new URL(url).pathname);

export async function readImageMetadata(server, url) {
  const { body } = await downloadImage(server, url).expect(200);
  return sharp(body).metadata();
}
