import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { createTestSession } from '../../dev/devRoutes.js';
import { MAX_CONCURRENT_UPLOADS } from '../../src/images/imageRoutes.js';
import { createRegistryWithItem } from '../support/clients.js';
import { createSolidImage, putPhoto } from '../support/photos.js';
import { useTestServer } from '../support/testServer.js';
import { waitUntil } from './processes.js';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

const bytes = await createSolidImage({ width: 600, height: 400 }).jpeg().toBuffer();

function startStalledUpload(registry, token) {
  const upload = request(`${server.url}/registries/${registry.id}/photos/${randomUUID()}`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/octet-stream',
      'Content-Length': bytes.length,
    },
  });
  upload.on('error', () => {}).write(bytes.subarray(0, 100));
  return upload;
}

it('processes at most two images at a time', async () => {
  const { owner, registry } = await createRegistryWithItem(server);
  const taskCounts = [];
  const recordTaskCount = () => taskCounts.push(sharp.counters().process);
  sharp.queue.on('change', recordTaskCount);
  onTestFinished(() => sharp.queue.off('change', recordTaskCount));

  await Promise.all(range(10).map(() => putPhoto(owner, registry, { bytes }).expect(200)));

  expect(Math.max(...taskCounts)).toBeOneOf([0, 1, 2]);
});

it('refuses an upload while stalled ones fill the limit, and accepts it once their clients vanish', async () => {
  const { owner, registry } = await createRegistryWithItem(server);
  const { token } = await createTestSession(server.context, { email: owner.user.email });
  await server.context.database('rateLimits').delete();
  const uploads = range(MAX_CONCURRENT_UPLOADS).map(() => startStalledUpload(registry, token));
  // The rate limiter counts each upload that has passed the concurrency check.
  await waitUntil(() => server.context.database('rateLimits').where({ points: uploads.length }).first());

  const refusal = await putPhoto(owner, registry, { bytes });
  uploads.forEach((upload) => upload.destroy());

  expect([refusal.status, refusal.get('Retry-After')]).toEqual([503, '5']);
  await waitUntil(async () => (await putPhoto(owner, registry, { bytes })).ok);
});
