import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { listen } from '../src/startServer.js';
import { createRegistryWithItem, getItem } from './support/clients.js';
import { createSolidImage, readImageMetadata } from './support/photos.js';
import { DAY_MS, HOUR_MS, useTestServer } from './support/testServer.js';

const handlersByPath = new Map();
const shopServer = createServer((request, response) => handlersByPath.get(request.url)(response));
const server = useTestServer({ addressPolicy: ({ port }) => port === shopServer.address().port });

beforeAll(() => listen(shopServer, { host: '127.0.0.1', port: 0 }));
afterAll(() => shopServer.close().closeAllConnections());

const jpegBytes = await createSolidImage().jpeg().toBuffer();

const respondWith = (status, body) => (response) => response.writeHead(status).end(body);

async function createItemWithShopImage(respond = respondWith(200, jpegBytes)) {
  const path = `/${randomUUID()}.jpg`;
  const handler = vi.fn(respond);
  handlersByPath.set(path, handler);
  const imageUrl = `http://127.0.0.1:${shopServer.address().port}${path}`;
  return { handler, ...(await createRegistryWithItem(server, { imageUrl })) };
}

async function runJobsAndRetries() {
  await server.runJobs();
  server.clock.advance(HOUR_MS);
  await server.runJobs();
}

describe('copying a shop’s image', () => {
  it.each(['jpeg', 'avif', 'gif'])('gives the item a photo from a %s file', async (format) => {
    const bytes = await createSolidImage().toFormat(format).toBuffer();
    const { owner, item } = await createItemWithShopImage(respondWith(200, bytes));

    await server.runJobs();

    const { photo } = await getItem(owner, item);
    expect(await readImageMetadata(server, photo.cardUrl)).toMatchObject({ format: 'webp', width: 64 });
  });

  it('publishes the change to guest pages', async () => {
    const { registry } = await createItemWithShopImage();
    const change = once(server.context.events, 'registryChange');

    await server.runJobs();

    expect(await change).toEqual([registry.id]);
  });

  it('shows the stored copy when the image is gone a week later', async () => {
    const { owner, item, handler } = await createItemWithShopImage();
    await server.runJobs();
    handler.mockImplementation(respondWith(404));
    server.clock.advance(7 * DAY_MS);

    const { body } = await owner.patch(`/items/${item.id}`).send({ imageUrl: item.imageUrl });

    expect((await readImageMetadata(server, body.photo.cardUrl)).width).toBe(64);
  });

  it.each([
    ['status 403', respondWith(403, jpegBytes)],
    ['an HTML body', respondWith(200, '<!doctype html><title>Robot check</title>')],
    ['an SVG body', respondWith(200, '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a body above 10 MB', respondWith(200, Buffer.alloc(11 * 1024 * 1024))],
  ])('leaves the item without a photo, and does not retry, after %s', async (_description, respond) => {
    const { owner, item, handler } = await createItemWithShopImage(respond);

    await runJobsAndRetries();

    expect(await getItem(owner, item)).toEqual({ ...item, photo: null });
    expect(handler).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['status 503', respondWith(503)],
    ['a dropped connection', (response) => response.destroy()],
  ])('retries after %s', async (_description, fail) => {
    const { owner, item, handler } = await createItemWithShopImage();
    handler.mockImplementationOnce(fail);

    await runJobsAndRetries();

    expect((await getItem(owner, item)).photo).not.toBeNull();
  });

  it('stores the new image when imageUrl changes during the download', async () => {
    const { owner, item, handler } = await createItemWithShopImage();
    const newBytes = await createSolidImage({ width: 10 }).png().toBuffer();
    handlersByPath.set('/new.png', respondWith(200, newBytes));
    handler.mockImplementation(async (response) => {
      await owner.patch(`/items/${item.id}`).send({ imageUrl: new URL('/new.png', item.imageUrl).href });
      response.end(jpegBytes);
    });

    await server.runJobs();

    const { photo } = await getItem(owner, item);
    expect((await readImageMetadata(server, photo.cardUrl)).width).toBe(10);
  });

  it('downloads nothing for a deleted item', async () => {
    const { owner, item, handler } = await createItemWithShopImage();
    await owner.delete(`/items/${item.id}`).expect(204);

    await server.runJobs();

    expect(handler).not.toHaveBeenCalled();
  });
});
