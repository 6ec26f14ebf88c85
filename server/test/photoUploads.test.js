import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../src/common/apiSpec.js';
import { createGuest, createOwner, createRegistryWithItem } from './support/clients.js';
import {
  createSolidImage,
  downloadImage,
  putPhoto,
  readImageMetadata,
  uploadPhoto,
} from './support/photos.js';
import { useTestServer } from './support/testServer.js';

const server = useTestServer();

async function createPhoto(image) {
  const { owner, registry, item } = await createRegistryWithItem(server);
  return { owner, registry, item, photo: await uploadPhoto(owner, registry, image) };
}

describe('uploading a photo', () => {
  it.each(['jpeg', 'png', 'webp'])('stores a %s file as WebP, without enlarging it', async (format) => {
    const { photo } = await createPhoto(createSolidImage().toFormat(format));

    expect(await readImageMetadata(server, photo.detailUrl)).toMatchObject({ format: 'webp', width: 64 });
  });

  it.each([
    ['thumbnail', 240],
    ['card', 480],
    ['detail', 1200],
  ])('fits the %s size in %i pixels', async (size, width) => {
    const { photo } = await createPhoto(createSolidImage({ width: 2000, height: 1000 }).jpeg());

    const metadata = await readImageMetadata(server, photo.cardUrl.replace('card', size));

    expect(metadata).toMatchObject({ width, height: width / 2 });
  });

  it('turns a portrait camera photo upright and removes its EXIF data', async () => {
    const cameraPhoto = createSolidImage({ width: 400, height: 300 })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitude: '48/1 51/1 0/1' } })
      .jpeg();
    const { photo } = await createPhoto(cameraPhoto);

    const { width, height, exif } = await readImageMetadata(server, photo.detailUrl);

    expect({ width, height, exif }).toEqual({ width: 300, height: 400, exif: undefined });
  });

  it.each([
    ['CMYK', createSolidImage({ background: 'white' }).flatten().toColourspace('cmyk').jpeg()],
    ['16-bit greyscale', createSolidImage({ background: 'white' }).toColourspace('grey16').png()],
    ['transparent', createSolidImage({ background: '#0000' }).png()],
  ])('shows the background of a %s image as white', async (_description, image) => {
    const { photo } = await createPhoto(image);

    const { body } = await downloadImage(server, photo.cardUrl);

    expect(Math.min(...(await sharp(body).raw().toBuffer()))).toBeGreaterThan(245);
  });

  it('makes the photo usable by an item', async () => {
    const { owner, item, photo } = await createPhoto();

    const { body } = await owner.patch(`/items/${item.id}`).send({ photoId: photo.photoId });

    expect({ photoId: body.photoId, ...body.photo }).toEqual(photo);
  });

  it('keeps the first photo on a replay', async () => {
    const { owner, registry, photo } = await createPhoto();
    const bytes = await createSolidImage({ width: 10 }).png().toBuffer();

    await putPhoto(owner, registry, { photoId: photo.photoId, bytes }).expect(200);

    expect((await readImageMetadata(server, photo.cardUrl)).width).toBe(64);
  });

  it('returns 404 for the photo id of another registry', async () => {
    const { photo } = await createPhoto();
    const { owner, registry } = await createRegistryWithItem(server);
    const bytes = await createSolidImage().png().toBuffer();

    expect((await putPhoto(owner, registry, { photoId: photo.photoId, bytes })).status).toBe(404);
  });

  it.each([
    ['HTML', async () => Buffer.from('<!doctype html><title>Cot</title>')],
    ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['GIF', () => createSolidImage().gif().toBuffer()],
    [
      'a truncated PNG',
      async () => (await createSolidImage({ width: 900 }).png().toBuffer()).subarray(0, -100),
    ],
    [
      'more than 50 megapixels',
      () => createSolidImage({ width: 7100, height: 7100 }).jpeg({ optimiseCoding: false }).toBuffer(),
    ],
  ])('refuses %s', async (_description, createBytes) => {
    const { owner, registry } = await createRegistryWithItem(server);

    const { body } = await putPhoto(owner, registry, { bytes: await createBytes() });

    expect(body).toMatchObject({ status: 400, code: 'invalid_image' });
  });

  it('refuses an empty body', async () => {
    const { owner, registry } = await createRegistryWithItem(server);

    expect((await putPhoto(owner, registry, { bytes: Buffer.alloc(0) })).status).toBe(400);
  });

  it('refuses more than 10 MB', async () => {
    const { owner, registry } = await createRegistryWithItem(server);

    const { body } = await putPhoto(owner, registry, { bytes: Buffer.alloc(LIMITS.maxPhotoBytes + 1) });

    expect(body).toMatchObject({ status: 413, code: 'payload_too_large' });
  });

  it('checks membership before it decodes the body', async () => {
    const { registry } = await createRegistryWithItem(server);

    const response = await putPhoto(await createOwner(server), registry, { bytes: Buffer.from('text') });

    expect(response.status).toBe(404);
  });

  it('returns 410 for a deleted registry', async () => {
    const { owner, registry } = await createRegistryWithItem(server);
    await owner.delete(`/registries/${registry.id}`).expect(204);

    expect((await putPhoto(owner, registry, { bytes: Buffer.from('text') })).status).toBe(410);
  });

  it('returns 429 once the hourly limit is used', async () => {
    const { owner, registry } = await createPhoto();
    await server.context.database('rateLimits').update({ points: 300 });

    expect((await putPhoto(owner, registry, { bytes: Buffer.from('text') })).status).toBe(429);
  });
});

describe('downloading an image', () => {
  it('needs no session, and is immutable and embeddable', async () => {
    const { photo } = await createPhoto();

    expect((await downloadImage(server, photo.cardUrl)).headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': expect.stringContaining('immutable'),
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it.each([
    ['an unknown id', () => `/images/${randomUUID()}/card.webp`],
    ['a malformed id', () => '/images/%F0%9F%91%B6/card.webp'],
    ['an unknown size', (photoId) => `/images/${photoId}/original.webp`],
  ])('returns 404 for %s', async (_description, getPath) => {
    const { photo } = await createPhoto();

    expect((await createGuest(server).get(getPath(photo.photoId))).status).toBe(404);
  });

  it('returns 404 once the registry is deleted', async () => {
    const { owner, registry, photo } = await createPhoto();

    await owner.delete(`/registries/${registry.id}`).expect(204);

    expect((await downloadImage(server, photo.cardUrl)).status).toBe(404);
  });
});
