import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createSolidImage, uploadPhoto } from '../support/photos.js';
import { useTestServer } from '../support/testServer.js';
import { createSharedRegistry, getPage, getPagePath } from './pageClient.js';

const server = useTestServer();

describe('the link preview', () => {
  it("is a JPEG with the first item's photo in the centre", async () => {
    const { owner, guest, registry, items } = await createSharedRegistry(server, [{}, {}]);
    const { photoId } = await uploadPhoto(owner, registry, createSolidImage({ background: 'blue' }).png());
    await owner.patch(`/items/${items[1].id}`).send({ photoId }).expect(200);
    const { $ } = await getPage(guest, registry);

    const { body } = await guest.get(new URL($('[property="og:image"]').attr('content')).pathname);

    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
    const [red, , blue] = await sharp(body)
      .extract({ left: 600, top: 365, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(blue - red).toBeGreaterThan(200);
  });

  it('exists for an empty registry', async () => {
    const { guest, registry } = await createSharedRegistry(server, []);

    expect((await guest.get(getPagePath(registry, '/preview.jpg'))).type).toBe('image/jpeg');
  });
});
