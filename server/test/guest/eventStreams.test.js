import { EventEmitter, once } from 'node:events';
import { get } from 'node:http';
import { Writable } from 'node:stream';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createStreamHub } from '../../src/guest/streamHub.js';
import { findRegistry } from '../../src/registries/registryRepository.js';
import { postClaim } from '../support/clients.js';
import { HOUR_MS, startTestServer, useTestServer } from '../support/testServer.js';
import { createSharedRegistry, getPagePath } from './pageClient.js';

const server = useTestServer();

const waitUntil = (condition) => vi.waitUntil(condition, { timeout: 20_000 });

async function openStream(registry, { url } = server) {
  const request = get(url + getPagePath(registry, '/events'), {
    headers: { Accept: 'text/event-stream', 'Accept-Encoding': 'gzip' },
  });
  onTestFinished(() => request.destroy());
  const [response] = await once(request, 'response');
  let text = '';
  response.on('data', (chunk) => (text += chunk)).on('error', () => {});
  const listVersions = () =>
    [...text.matchAll(/event: change\ndata: (.*)\n\n/g)].map(([, data]) => JSON.parse(data).version);
  return {
    response,
    async waitForVersions(count) {
      await waitUntil(() => listVersions().length >= count);
      return listVersions();
    },
  };
}

describe('GET /public/:slug/events', () => {
  it('sends the current version on connect, then the version after a claim', async () => {
    const { guest, registry, item } = await createSharedRegistry(server);
    const { version } = (await guest.get(getPagePath(registry)).accept('json')).body;
    const stream = await openStream(registry);

    await postClaim(guest, { registry, item });

    expect(await stream.waitForVersions(2)).toEqual([version, version + 1]);
  });

  it('is not compressed, and tells proxies not to buffer it', async () => {
    const { registry } = await createSharedRegistry(server);

    const { headers } = (await openStream(registry)).response;

    expect([headers['content-encoding'], headers['x-accel-buffering']]).toEqual([undefined, 'no']);
    expect(headers['cache-control']).toContain('no-transform');
  });

  it('reports a claim that another process made', async () => {
    const { guest, registry, item } = await createSharedRegistry(server);
    const otherServer = await startTestServer({ databaseUrl: server.context.config.databaseUrl });
    onTestFinished(() => otherServer.stop());
    const stream = await openStream(registry, otherServer);

    await postClaim(guest, { registry, item });

    expect(await stream.waitForVersions(2)).toHaveLength(2);
  });

  it.each([
    ['regeneration', ({ owner, registry }) => owner.post(`/registries/${registry.id}/regenerate-link`)],
    ['archiving', ({ editRegistry }) => editRegistry({ status: 'archived' })],
    ['deletion', ({ owner, registry }) => owner.delete(`/registries/${registry.id}`)],
    ['account deletion', ({ owner }) => owner.post('/account/delete')],
  ])('sends a change and closes after %s', async (_description, invalidate) => {
    const shared = await createSharedRegistry(server);
    const stream = await openStream(shared.registry);

    expect((await invalidate(shared)).ok).toBe(true);

    await waitUntil(() => stream.response.complete);
    expect(await stream.waitForVersions(2)).toHaveLength(2);
  });

  it('is 404 for an unknown slug', async () => {
    expect((await openStream({ shareSlug: 'a'.repeat(22) })).response.statusCode).toBe(404);
  });
});

describe('the stream hub', () => {
  /** A response whose client reads everything or, with `isStalled`, nothing. */
  function createResponse({ isStalled = false } = {}) {
    const response = new Writable({
      write(chunk, _encoding, callback) {
        response.text += chunk;
        if (!isStalled) callback();
      },
    });
    return Object.assign(response, { text: '', writeHead: () => response });
  }

  async function createHub(options) {
    const { registry } = await createSharedRegistry(server, []);
    const row = await findRegistry(server.context.database, { id: registry.id });
    const events = new EventEmitter();
    const hub = createStreamHub({ ...server.context, events }, { heartbeatIntervalMs: 1, ...options });
    onTestFinished(() => events.emit('shutdown'));
    function open(response = createResponse()) {
      hub.openStream(row, response);
      return response;
    }
    return { events, open, version: row.version };
  }

  it('sends heartbeats with the version', async () => {
    const { open, version } = await createHub();
    const response = open();

    await waitUntil(() => response.text.includes('heartbeat'));

    expect(response.text).toContain(`event: heartbeat\ndata: {"version":${version}}\n\n`);
  });

  it('refuses a stream over the limit, until one closes', async () => {
    const { open } = await createHub({ maxStreamCount: 1 });
    const response = open();
    expect(open).toThrow(expect.objectContaining({ status: 503 }));

    await once(response.destroy(), 'close');

    expect(open).not.toThrow();
  });

  it('does not count a client that left before its stream opened', async () => {
    const { open } = await createHub({ maxStreamCount: 1 });

    open(createResponse().destroy());

    expect(open).not.toThrow();
  });

  it('drops a client that stopped reading, and keeps the others', async () => {
    const { open } = await createHub();
    const stalledResponse = open(createResponse({ isStalled: true }));
    const response = open();

    await waitUntil(() => stalledResponse.destroyed);

    expect(response.writable).toBe(true);
  });

  it('ends an old stream, whose client may have vanished', async () => {
    const response = (await createHub()).open();

    server.clock.advance(HOUR_MS);

    expect(await waitUntil(() => response.writableEnded)).toBe(true);
  });

  it('ends its streams when the database fails, so that pages poll', async () => {
    const response = (await createHub()).open();

    const query = vi
      .spyOn(server.context.database.client, 'query')
      .mockRejectedValue(new Error('injected fault'));
    onTestFinished(() => query.mockRestore());

    expect(await waitUntil(() => response.writableEnded)).toBe(true);
  });

  it('ends its streams on shutdown', async () => {
    const { events, open } = await createHub();
    const response = open();

    events.emit('shutdown');

    expect(response.writableEnded).toBe(true);
  });
});
