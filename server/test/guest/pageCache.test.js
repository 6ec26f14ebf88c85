import { describe, expect, it } from 'vitest';
import { createGuest, postClaim } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import { createSharedRegistry, getPage } from './pageClient.js';

const server = useTestServer();

describe('the page cache', () => {
  it('shows a claim in the very next response', async () => {
    const { guest, registry, item } = await createSharedRegistry(server);
    const { headers } = await getPage(guest, registry);
    await postClaim(createGuest(server), { registry, item });

    const { $ } = await getPage(guest.set('If-None-Match', headers.etag), registry);

    expect($('.given-label').text()).toBe('Already given');
  });

  it('answers 304 while nothing has changed', async () => {
    const { guest, registry } = await createSharedRegistry(server);
    const { headers } = await getPage(guest, registry);

    expect((await getPage(guest.set('If-None-Match', headers.etag), registry)).status).toBe(304);
  });

  it("keeps a giver's page from other guests and from shared caches", async () => {
    const { guest, registry, item } = await createSharedRegistry(server);
    const { body: claim } = await postClaim(guest, { registry, item });

    const ownPage = await getPage(guest, registry);
    const otherPage = await getPage(createGuest(server), registry);

    expect(ownPage.text).toContain(claim.id);
    expect(ownPage.headers['cache-control']).toBe('private, no-store');
    expect(otherPage.text).not.toContain(claim.id);
  });

  it.each([
    ['gzip, deflate, br', 'br'],
    ['gzip, br;q=0', 'gzip'],
    ['identity', undefined],
  ])('answers Accept-Encoding %s with %s', async (header, expected) => {
    const { guest, registry } = await createSharedRegistry(server);
    await getPage(createGuest(server), registry);

    const { headers, $ } = await getPage(guest.set('Accept-Encoding', header), registry);

    expect([headers['content-encoding'], $('h1').text()]).toEqual([expected, 'Baby Martin']);
  });
});
