import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createGuest, postClaim } from '../support/clients.js';
import { uploadPhoto } from '../support/photos.js';
import { useTestServer } from '../support/testServer.js';
import { createSharedRegistry, getPage, getPagePath, parsePage } from './pageClient.js';

const server = useTestServer();

describe('content', () => {
  it('acceptance check 5: shows the items without a sign-in', async () => {
    const { guest, registry } = await createSharedRegistry(server, [
      {
        price: 3400,
        suggestedBudget: 3000,
        quantityWanted: 2,
        note: 'Grey',
        sourceUrl: 'https://www.shop.example/p',
      },
    ]);

    const { $ } = await getPage(guest, registry);

    expect($('.card').text()).toMatch(/Folding bath.*€34\.00.*shop\.example.*€30.*2 still needed.*Grey/s);
  });

  it('shows the texts of users as text', async () => {
    const name = `L'écran 2.5" & <b> {{count}} $t(close)`;
    const { guest, registry } = await createSharedRegistry(server, [{ name }], {
      title: '👶',
      babyName: name,
      showBabyName: true,
    });

    const { $ } = await getPage(guest, registry);

    expect([$('h1').text(), $('.subtitle').text(), $('.card h2').text()]).toEqual([
      '👶',
      `For ${name}`,
      name,
    ]);
  });

  it.each([
    ['JPY', 2500, 'JP¥2,500'],
    ['TND', 2500, 'TND\u00a02.500'],
    ['EUR', 0, '€0.00'],
  ])('formats %s %i as %s', async (currency, price, expected) => {
    const { guest, registry } = await createSharedRegistry(server, [{ currency, price }]);

    expect((await getPage(guest, registry)).$('.price strong').text()).toBe(expected);
  });

  it('loads a photo lazily, from addresses that exist', async () => {
    const { owner, guest, registry, item } = await createSharedRegistry(server);
    const { photoId } = await uploadPhoto(owner, registry);
    await owner.patch(`/items/${item.id}`).send({ photoId }).expect(200);

    const { loading, srcset } = (await getPage(guest, registry)).$('.card img').attr();
    const responses = await Promise.all(srcset.match(/\/images\S+/g).map((path) => guest.get(path)));

    expect([loading, ...responses.map(({ type }) => type)]).toEqual(['lazy', 'image/webp', 'image/webp']);
  });

  it('never links to the image of a shop', async () => {
    const { guest, registry } = await createSharedRegistry(server, [
      { imageUrl: 'https://shop.example/a.jpg' },
    ]);

    expect((await getPage(guest, registry)).text).not.toContain('shop.example');
  });

  it('announces the birth with the photo and the message', async () => {
    const { owner, guest, registry, editRegistry } = await createSharedRegistry(server, [], {
      dueDate: '2027-03-15',
    });
    const { photoId } = await uploadPhoto(owner, registry);
    await editRegistry({ birthDate: '2027-01-02', birthMessage: 'All well', birthPhotoId: photoId });

    const { $ } = await getPage(guest, registry);

    expect($('#hero').text()).toMatch(/^\s*Born on 2 January 2027\s*Baby is here!.*All well/s);
    expect($('.birth-photo').attr('src')).toContain(photoId);
  });

  it('stops saying "Arriving" once the due date has passed, without announcing a birth', async () => {
    const { guest, registry } = await createSharedRegistry(server, [], { dueDate: '2027-01-11' });
    expect((await getPage(guest, registry)).$('.date').text()).toBe('Arriving around 11 January');

    server.clock.set('2027-01-12T10:00:00Z');

    expect((await getPage(guest, registry)).$('.date').text()).toBe('Due date: 11 January 2027');
  });

  it('names a shop whose domain has accents', async () => {
    const { guest, registry } = await createSharedRegistry(server, [
      { sourceUrl: 'https://www.bébé.example/p' },
    ]);

    expect((await getPage(guest, registry)).$('.price span').text()).toBe('bébé.example');
  });

  it.each(['.', ').', '%20!'])('redirects a link that ends with "%s" to the list', async (suffix) => {
    const { guest, registry } = await createSharedRegistry(server);

    expect((await getPage(guest, registry, suffix)).headers.location).toBe(getPagePath(registry));
  });

  it('opens with tracking parameters', async () => {
    const { guest, registry } = await createSharedRegistry(server);

    const { $ } = await getPage(guest, registry, '?utm_source=x&fbclid=y&budget=__proto__&sort=a&sort=b');

    expect($('.card:not([hidden])')).toHaveLength(1);
  });
});

describe('states', () => {
  it('says that an empty registry has no gifts yet', async () => {
    const { guest, registry } = await createSharedRegistry(server, []);

    expect((await getPage(guest, registry)).$('#empty h2').text()).toBe('No gifts here yet');
  });

  it('says when everything is given', async () => {
    const { guest, registry, item } = await createSharedRegistry(server);
    await postClaim(guest, { registry, item });

    expect((await getPage(guest, registry)).$('#all-given h2').text()).toBe('Everything has been given');
  });

  it('says that an archived registry is closed', async () => {
    const { guest, registry } = await createSharedRegistry(server, [], { status: 'archived' });

    const { status, $ } = await getPage(guest, registry);

    expect([status, $('h1').text()]).toEqual([410, 'This registry is closed']);
  });

  it('acceptance check 8: says that a regenerated link is no longer valid, although its page was cached', async () => {
    const { owner, guest, registry } = await createSharedRegistry(server);
    await getPage(guest, registry);
    await owner.post(`/registries/${registry.id}/regenerate-link`).expect(200);

    const { status, $ } = await getPage(guest, registry);

    expect([status, $('h1').text()]).toEqual([404, 'This registry link is no longer valid']);
  });

  it.each(['/public', '/public/0', '/public/%E0', '/public/a/b'])('answers %s with a page', async (path) => {
    const { clientError, $ } = await parsePage(createGuest(server).get(path));

    expect([clientError, $('.full-page h1').length]).toEqual([true, 1]);
  });

  it('shows a page without technical detail when the server fails', async () => {
    const { guest, registry } = await createSharedRegistry(server);
    const query = vi
      .spyOn(server.context.database.client, 'query')
      .mockRejectedValue(new Error('injected fault'));
    onTestFinished(() => query.mockRestore());

    const { status, text, $ } = await getPage(guest, registry);

    expect([status, $('h1').text()]).toEqual([500, 'Something went wrong']);
    expect(text).not.toContain('injected fault');
  });
});

describe('language', () => {
  it.each([
    ['fr-CA,fr;q=0.9', 'en', 'fr'],
    ['de,en;q=0.5', 'fr', 'en'],
    ['de', 'fr', 'fr'],
    ['*', 'fr', 'fr'],
  ])('with Accept-Language %s and an owner in %s is %s', async (header, locale, expected) => {
    const { guest, registry } = await createSharedRegistry(server, [], {}, { locale });

    expect((await getPage(guest.set('Accept-Language', header), registry)).$('html').attr('lang')).toBe(
      expected,
    );
  });

  it("follows the guest's earlier choice", async () => {
    const { guest, registry } = await createSharedRegistry(server);
    await getPage(guest, registry, '?lang=fr');

    expect((await getPage(guest.set('Accept-Language', 'en'), registry)).$('html').attr('lang')).toBe('fr');
  });
});

describe('privacy', () => {
  it('forbids indexing, referrers and inline scripts', async () => {
    const { guest, registry } = await createSharedRegistry(server);

    const { headers } = await getPage(guest, registry);

    expect(headers).toMatchObject({ 'x-robots-tag': 'noindex, nofollow', 'referrer-policy': 'no-referrer' });
    expect(headers['content-security-policy']).toMatch(/^default-src 'none'(?!.*unsafe)/);
  });

  it('lets a guest decline counting, then allow it', async () => {
    const { guest, registry } = await createSharedRegistry(server);
    async function setCounting(counting) {
      await guest.post(getPagePath(registry, '/counting')).type('form').send({ counting }).expect(303);
      return getPage(guest, registry);
    }

    expect((await setCounting('off')).$('main').attr('data-counting')).toBe('false');
    expect((await setCounting('on')).$('main').attr('data-counting')).toBe('true');
  });

  it('clears the visitor cookie when a guest declines counting', async () => {
    const { guest, registry } = await createSharedRegistry(server);

    const { headers } = await guest
      .post(getPagePath(registry, '/counting'))
      .type('form')
      .send({ counting: 'off' });

    expect(headers['set-cookie']).toEqual([
      expect.stringMatching(/^counting=off;/),
      expect.stringMatching(/^visitor=;.*1970/),
    ]);
  });
});
