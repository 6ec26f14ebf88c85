import { describe, expect, it } from 'vitest';
import { createGuest, getItem, postClaim } from '../support/clients.js';
import { DAY_MS, MINUTE_MS, useTestServer } from '../support/testServer.js';
import { createSharedRegistry, getPage, getPagePath, listTexts, postForm } from './pageClient.js';

const server = useTestServer();

const ADDRESS = '12 rue Exemple';

async function createClaimedGift() {
  const shared = await createSharedRegistry(
    server,
    [{ name: 'Bath', sourceUrl: 'https://shop.example/p' }, { name: 'Cot' }],
    {
      deliveryDetails: ADDRESS,
      paymentInstructions: 'By bank transfer',
    },
  );
  const { guest, registry, item } = shared;
  const { body: claim } = await postClaim(guest, { registry, item });
  const cancelAs = (client) => postForm(client, getPagePath(registry, `/gifts/${claim.id}/cancel`));
  return { ...shared, claim, cancelAs };
}

const getMyGifts = (guest, registry) => getPage(guest, registry, '/gifts');

describe('"My gifts"', () => {
  it("lists only the guest's own claims, with their shop links", async () => {
    const { guest, registry, items } = await createClaimedGift();
    await postClaim(createGuest(server), { registry, item: items[1] });

    const { $ } = await getMyGifts(guest, registry);

    expect([listTexts($, '.gifts h2'), $('.gifts [target]').attr('href')]).toEqual([
      ['Bath'],
      'https://shop.example/p',
    ]);
  });

  it('says that the parents removed an item', async () => {
    const { owner, guest, registry, item } = await createClaimedGift();
    await owner.delete(`/items/${item.id}`);

    expect((await getMyGifts(guest, registry)).$('.gifts li').text()).toMatch(
      /Bath.*have removed this gift/s,
    );
  });

  it('says what to do in place of cancelling after 24 hours', async () => {
    const { guest, registry } = await createClaimedGift();
    server.clock.advance(DAY_MS + 1);

    const { $ } = await getMyGifts(guest, registry);

    expect($('.gifts').text()).toContain('ask the parents');
    expect($('[href$="/cancel"]')).toHaveLength(0);
  });
});

describe('the cancellation form', () => {
  it('acceptance check 7: returns the item to available 10 minutes later', async () => {
    const { owner, guest, item, cancelAs } = await createClaimedGift();
    server.clock.advance(10 * MINUTE_MS);

    expect((await cancelAs(guest)).$('h1').text()).toBe('Your gift is cancelled');
    expect((await getItem(owner, item)).status).toBe('available');
  });

  it('refuses after 24 hours', async () => {
    const { guest, cancelAs } = await createClaimedGift();
    server.clock.advance(DAY_MS + 1);

    const { status, $ } = await cancelAs(guest);

    expect([status, $('h1').text()]).toEqual([403, 'It’s too late to cancel here']);
  });

  it('refuses another guest', async () => {
    const { cancelAs } = await createClaimedGift();

    expect((await cancelAs(createGuest(server))).status).toBe(404);
  });
});

describe('delivery details', () => {
  async function canSeeAddress(guest, { registry, claim }) {
    const pages = await Promise.all(
      ['', '/gifts', `/gifts/${claim.id}`].map((suffix) => getPage(guest, registry, suffix)),
    );
    return pages.some((page) => page.text.includes(ADDRESS));
  }

  it('reach a guest with an active claim', async () => {
    const gift = await createClaimedGift();

    expect(await canSeeAddress(gift.guest, gift)).toBe(true);
  });

  it('come without payment instructions unless the guest pledged', async () => {
    const { guest, registry } = await createClaimedGift();

    expect((await getMyGifts(guest, registry)).text).not.toContain('By bank transfer');
  });

  it('do not reach a guest whose claim is in another registry', async () => {
    const { guest } = await createClaimedGift();

    expect(await canSeeAddress(guest, await createClaimedGift())).toBe(false);
  });

  it.each([
    ['the guest cancels', ({ guest, cancelAs }) => cancelAs(guest)],
    ['the owner resets the claim', ({ owner, claim }) => owner.post(`/claims/${claim.id}/reset`)],
    [
      'the link is regenerated',
      ({ owner, registry }) => owner.post(`/registries/${registry.id}/regenerate-link`),
    ],
    ['the registry is archived', ({ editRegistry }) => editRegistry({ status: 'archived' })],
  ])('are withdrawn when %s', async (_description, withdraw) => {
    const gift = await createClaimedGift();

    await withdraw(gift);

    expect(await canSeeAddress(gift.guest, gift)).toBe(false);
  });
});

describe('the private link', () => {
  const getPrivateLink = async (guest, registry) =>
    (await getMyGifts(guest, registry)).$('#privateLink').text();
  const openPrivateLink = (guest, registry, link) =>
    postForm(guest, getPagePath(registry, '/restore'), { link });

  it('has the token only in its fragment', async () => {
    const { guest, registry } = await createClaimedGift();

    expect((await getPrivateLink(guest, registry)).split('#')).toEqual([
      `${registry.shareUrl}/restore`,
      expect.stringMatching(/^[\w-]{22}$/),
    ]);
  });

  it('lets another browser cancel the claim', async () => {
    const { guest, registry, cancelAs } = await createClaimedGift();
    const otherBrowser = createGuest(server);

    await openPrivateLink(otherBrowser, registry, await getPrivateLink(guest, registry));

    expect((await cancelAs(otherBrowser)).$('h1').text()).toBe('Your gift is cancelled');
  });

  it("keeps the other browser's claims, and does not show them to the first", async () => {
    const { guest, registry, items } = await createClaimedGift();
    const otherBrowser = createGuest(server);
    await postClaim(otherBrowser, { registry, item: items[1] });

    const { $ } = await openPrivateLink(otherBrowser, registry, await getPrivateLink(guest, registry));

    expect(listTexts($, '.gifts h2').sort()).toEqual(['Bath', 'Cot']);
    expect(listTexts((await getMyGifts(guest, registry)).$, '.gifts h2')).toEqual(['Bath']);
  });

  it.each(['', 'nonsense', `#${'a'.repeat(22)}`])(
    'refuses "%s" and leaves the cookie alone',
    async (link) => {
      const { guest, registry } = await createClaimedGift();

      const { status, headers } = await openPrivateLink(guest, registry, link);

      expect([status, headers['set-cookie']]).toEqual([400, undefined]);
    },
  );
});
