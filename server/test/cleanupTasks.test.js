import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { CLEANUP_TASKS } from '../src/jobs/cleanupTasks.js';
import { createOwner, createRegistryWithItem, generateEmail, getRegistry } from './support/clients.js';
import { downloadImage, uploadPhoto } from './support/photos.js';
import { createPopulatedAccount, requestSignIn } from './support/populatedAccount.js';
import { DAY_MS, MINUTE_MS, useTestServer } from './support/testServer.js';

const server = useTestServer();

const listRows = (tableName, criteria) => server.context.database(tableName).where(criteria);

async function runCleanupAfter(delayMs) {
  server.clock.advance(delayMs);
  await Promise.all(CLEANUP_TASKS.map((task) => task.run(server.context)));
}

describe('expired rows', () => {
  it.each([
    [179, 1],
    [180, 0],
  ])('after %i idle days, a user has %i sessions', async (dayCount, expectedCount) => {
    const { user } = await createOwner(server);

    await runCleanupAfter(dayCount * DAY_MS);

    expect(await listRows('sessions', { userId: user.id })).toHaveLength(expectedCount);
  });

  it.each([
    [9, 1],
    [10, 0],
  ])('after %i minutes, an address has %i sign-in requests', async (minuteCount, expectedCount) => {
    const email = generateEmail();
    await requestSignIn(server, email);

    await runCleanupAfter(minuteCount * MINUTE_MS);

    expect(await listRows('signInRequests', { email })).toHaveLength(expectedCount);
  });

  it('deletes expired rate limits, beyond one batch, and keeps a current one', async () => {
    const expiredRows = Array.from({ length: 450 }, () => ({ key: randomUUID(), points: 77, expire: 1 }));
    const currentRow = { key: randomUUID(), points: 77, expire: Date.now() + DAY_MS };
    await server.context.database('rateLimits').insert([...expiredRows, currentRow]);

    await runCleanupAfter(0);

    expect(await listRows('rateLimits', { points: 77 })).toEqual([currentRow]);
  });

  it.each([
    { isFinished: false, hasKey: false, dayCount: 30, expectedCount: 1 },
    { isFinished: true, hasKey: false, dayCount: 0, expectedCount: 0 },
    { isFinished: true, hasKey: true, dayCount: 6, expectedCount: 1 },
    { isFinished: true, hasKey: true, dayCount: 8, expectedCount: 0 },
  ])(
    'keeps $expectedCount jobs with isFinished $isFinished and hasKey $hasKey after $dayCount days',
    async ({ isFinished, hasKey, dayCount, expectedCount }) => {
      const now = server.clock.now();
      const [id] = await server.context.database('jobs').insert({
        type: 'copyItemImage',
        payload: '{}',
        runAt: now,
        finishedAt: isFinished ? now : null,
        deduplicationKey: hasKey ? randomUUID() : null,
      });

      await runCleanupAfter(dayCount * DAY_MS);

      expect(await listRows('jobs', { id })).toHaveLength(expectedCount);
    },
  );
});

describe('images', () => {
  async function createCheckedPhoto() {
    const { owner, registry, item } = await createRegistryWithItem(server);
    const { photoId, cardUrl } = await uploadPhoto(owner, registry);
    await runCleanupAfter(0);
    return {
      owner,
      registry,
      item,
      photoId,
      getStatus: async () => (await downloadImage(server, cardUrl)).status,
    };
  }

  it.each([
    [6, 200],
    [7, 404],
  ])('after %i days without a reference, an image answers %i', async (dayCount, expectedStatus) => {
    const { getStatus } = await createCheckedPhoto();

    await runCleanupAfter(dayCount * DAY_MS);

    expect(await getStatus()).toBe(expectedStatus);
  });

  it.each([
    ['photoId', ({ owner, item, photoId }) => owner.patch(`/items/${item.id}`).send({ photoId })],
    [
      'birthPhotoId',
      ({ owner, registry, photoId }) =>
        owner.patch(`/registries/${registry.id}`).send({ birthPhotoId: photoId }),
    ],
    [
      'copiedImageId',
      ({ item, photoId }) =>
        server.context.database('items').where({ id: item.id }).update({ copiedImageId: photoId }),
    ],
  ])('keeps an image that %s references', async (_field, addReference) => {
    const photo = await createCheckedPhoto();
    await addReference(photo);

    await runCleanupAfter(8 * DAY_MS);
    await runCleanupAfter(8 * DAY_MS);

    expect(await photo.getStatus()).toBe(200);
  });

  it('keeps an old photo for 7 days after its item is deleted', async () => {
    const { owner, item, photoId, getStatus } = await createCheckedPhoto();
    await owner.patch(`/items/${item.id}`).send({ photoId }).expect(200);
    await runCleanupAfter(30 * DAY_MS);
    await owner.delete(`/items/${item.id}`).expect(204);

    await runCleanupAfter(7 * DAY_MS);
    const firstStatus = await getStatus();
    await runCleanupAfter(7 * DAY_MS);

    expect([firstStatus, await getStatus()]).toEqual([200, 404]);
  });
});

describe('a deleted registry', () => {
  async function createDeletedRegistry() {
    const account = await createPopulatedAccount(server);
    await account.owner.delete(`/registries/${account.registry.id}`).expect(204);
    return account;
  }

  it('keeps its content for 24 hours', async () => {
    const { registry } = await createDeletedRegistry();

    await runCleanupAfter(DAY_MS);

    expect(await listRows('claims', { registryId: registry.id })).toHaveLength(1);
  });

  it('then loses its content', async () => {
    const { registry } = await createDeletedRegistry();
    const registryId = registry.id;

    await runCleanupAfter(DAY_MS + 1);

    for (const tableName of ['claims', 'images', 'invitations', 'viewCounts', 'viewEvents']) {
      expect(await listRows(tableName, { registryId }), tableName).toEqual([]);
    }
    const tombstones = [
      await listRows('registries', { id: registryId }),
      await listRows('items', { registryId }),
    ];
    expect(JSON.stringify(tombstones)).not.toMatch(/Martin|"Lou"|Lilas|transfer|at last|Folding|colour/);
  });

  it('still answers a late edit or replayed create with 410', async () => {
    const { owner, registry, item } = await createDeletedRegistry();

    await runCleanupAfter(DAY_MS + 1);

    expect((await owner.post('/registries').send({ id: registry.id, title: 'Baby' })).status).toBe(410);
    expect((await owner.patch(`/items/${item.id}`).send({ note: 'Blue' })).status).toBe(410);
  });
});

it('leaves a registry in use unchanged', async () => {
  const { owner, registry } = await createPopulatedAccount(server);
  const expectedRegistry = await getRegistry(owner, registry);

  await runCleanupAfter(30 * DAY_MS);

  expect(await getRegistry(owner, registry)).toEqual(expectedRegistry);
});
