import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createGuest, getItem, postClaim } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import {
  createSharedRegistry,
  getFormPath,
  listTexts,
  parsePage,
  postForm,
  submitClaimForm,
} from './pageClient.js';

const server = useTestServer();

const getForm = (guest, registry, item) => parsePage(guest.get(getFormPath(registry, item)));

describe('the claim form', () => {
  it('stores the trimmed fields and says that the gift has to be bought', async () => {
    const { owner, guest, registry, item } = await createSharedRegistry(server, [{ quantityWanted: 3 }]);

    const { $ } = await submitClaimForm(guest, {
      registry,
      item,
      giverName: ' Mamie ',
      message: 'With\r\nlove',
      contact: 'mamie@example.com',
      quantity: '2',
    });

    expect($('#sheet').text()).toContain(
      '2 × “Folding bath” are reserved in your name. You still need to buy them.',
    );
    expect((await getItem(owner, item)).claims).toMatchObject([
      { giverName: 'Mamie', message: 'With\nlove', contact: 'mamie@example.com', quantity: 2 },
    ]);
  });

  it.each([
    ['giverName', '   ', 'Enter your name'],
    ['giverName', 'a'.repeat(61), 'Use 60 characters or fewer'],
    ['giverName', 'a\0', 'a character that we can’t save'],
    ['contact', 'a'.repeat(201), 'Use 200 characters or fewer'],
    ['quantity', '1.5', 'Choose a number'],
  ])('refuses an invalid %s beside its field and keeps the message (%#)', async (name, value, expected) => {
    const { guest, registry, item } = await createSharedRegistry(server);

    const { status, $ } = await submitClaimForm(guest, { registry, item, message: '<b>"Hi"', [name]: value });

    expect([status, $('#message').val()]).toEqual([400, '<b>"Hi"']);
    expect($(`#${name}-error`).text()).toContain(expected);
  });

  it('counts code points', async () => {
    const { guest, registry, item } = await createSharedRegistry(server);

    expect((await submitClaimForm(guest, { registry, item, message: '👶'.repeat(500) })).status).toBe(200);
  });

  it.each([[undefined], ['giverName=a&giverName=b']])('refuses the body %s', async (body) => {
    const { guest, registry, item } = await createSharedRegistry(server);

    expect((await guest.post(getFormPath(registry, item)).send(body)).status).toBe(400);
  });

  it('makes one claim of a double tap', async () => {
    const { owner, guest, registry, item } = await createSharedRegistry(server, [{ quantityWanted: 2 }]);
    const { $ } = await getForm(guest, registry, item);
    const post = () =>
      postForm(guest, getFormPath(registry, item), { id: $('[name=id]').val(), giverName: 'Mamie' });

    const pages = await Promise.all([post(), post()]);

    expect(pages.map((page) => page.$('h1').text())).toEqual(['Thank you!', 'Thank you!']);
    expect((await getItem(owner, item)).claims).toHaveLength(1);
  });

  it.each([
    { giverName: 'Papi' },
    { message: 'With love' },
    { contact: 'mamie@example.com' },
    { quantity: '2' },
  ])('asks before it turns a resubmission with %j into a second claim', async (editedFields) => {
    const { guest, registry, item } = await createSharedRegistry(server, [{ quantityWanted: 3 }]);
    const id = randomUUID();
    await submitClaimForm(guest, { registry, item, id });

    const { $ } = await submitClaimForm(guest, { registry, item, id, ...editedFields });

    expect($('[data-form-error]').text()).toContain('already sent once');
    expect($('[name=id]').val()).not.toBe(id);
  });

  it.each([
    ['an edited resubmission', (id) => id],
    ['a form from a second tab', () => randomUUID()],
  ])('answers %s by saying that the gift is still the guest’s own', async (_kind, getSecondId) => {
    const { guest, registry, item } = await createSharedRegistry(server);
    const id = randomUUID();
    await submitClaimForm(guest, { registry, item, id });

    const { $ } = await submitClaimForm(guest, { registry, item, id: getSecondId(id), message: 'With love' });

    expect($('.alert:not([hidden]) strong').text()).toBe('Your earlier gift is still in your name');
    expect($('#unsentMessage').text()).toBe('With love');
  });

  it('acceptance check 6: refuses the second guest', async () => {
    const { guest, registry, item } = await createSharedRegistry(server);
    await postClaim(createGuest(server), { registry, item });

    const { status, $ } = await submitClaimForm(guest, { registry, item });

    expect([status, $('.alert:not([hidden]) strong').text()]).toEqual([409, 'Just given by someone else']);
  });

  it('offers what remains when the quantity is too high', async () => {
    const { guest, registry, item } = await createSharedRegistry(server, [{ quantityWanted: 3 }]);
    await postClaim(createGuest(server), { registry, item });

    const { $ } = await submitClaimForm(guest, { registry, item, quantity: '3' });

    expect($('#quantity-error').text()).toContain('only 2 are still needed');
    expect(listTexts($, 'option')).toEqual(['1', '2']);
  });

  it('remembers the name', async () => {
    const { guest, registry, items } = await createSharedRegistry(server, [{}, {}]);
    await submitClaimForm(guest, { registry, item: items[0], giverName: 'Tata Zoé' });

    expect((await getForm(guest, registry, items[1])).$('#giverName').val()).toBe('Tata Zoé');
  });

  it('warns when other guests will see the name', async () => {
    const { guest, registry, item } = await createSharedRegistry(server, [{}], { showGiverNames: true });

    expect((await getForm(guest, registry, item)).text).toContain(
      'Everyone with the link will see your name',
    );
  });

  it('says when the item was deleted', async () => {
    const { owner, guest, registry, item } = await createSharedRegistry(server);
    await owner.delete(`/items/${item.id}`);

    const { status, $ } = await submitClaimForm(guest, { registry, item });

    expect([status, $('h1').text()]).toEqual([404, 'This gift is no longer on the list']);
  });

  it('confirms to a browser that refuses cookies', async () => {
    const { registry, item } = await createSharedRegistry(server);

    expect((await submitClaimForm(supertest(server.url), { registry, item })).$('h1').text()).toBe(
      'Thank you!',
    );
  });

  it('refuses a post from another site, and leaves the cookie alone', async () => {
    const { guest, registry, item } = await createSharedRegistry(server);

    const { status, headers } = await submitClaimForm(guest.set('Sec-Fetch-Site', 'cross-site'), {
      registry,
      item,
    });

    expect([status, headers['set-cookie']]).toEqual([403, undefined]);
  });
});

describe('the pledge form', () => {
  const createGroupGift = (price, paymentInstructions = 'By bank transfer') =>
    createSharedRegistry(server, [{ isGroupGift: true, price }], { paymentInstructions });

  it('accepts an amount as typed, then shows how to pay', async () => {
    const { owner, guest, registry, item } = await createGroupGift(200_000);

    const { $ } = await submitClaimForm(guest, { registry, item, amount: '1 299,50 €' });

    expect((await getItem(owner, item)).amountPledged).toBe(129_950);
    expect($('#paymentInstructions').text()).toBe('By bank transfer');
  });

  it.each([
    ['See https://pay.example/p?a=1&b=2.\nThank you <b>', ['https://pay.example/p?a=1&b=2']],
    ['By pay.me/martin or (www.pay.fr/p)', ['https://pay.me/martin', 'https://www.pay.fr/p']],
    ['Merci.Je passe : parent@example.com, ftp://pay.fr/p, javascript:alert(1)', []],
  ])('shows the payment instructions %j unchanged, with the links %j', async (text, expectedUrls) => {
    const { guest, registry, item } = await createGroupGift(10_000, text);

    const { $ } = await submitClaimForm(guest, { registry, item, amount: '20' });

    expect($('#paymentInstructions').text()).toBe(text);
    expect(
      $('#paymentInstructions a')
        .toArray()
        .map((link) => link.attribs.href),
    ).toEqual(expectedUrls);
  });

  it('does not confirm a resubmission with another amount', async () => {
    const { guest, registry, item } = await createGroupGift(10_000);
    const id = randomUUID();
    await submitClaimForm(guest, { registry, item, id, amount: '20' });

    const { $ } = await submitClaimForm(guest, { registry, item, id, amount: '50' });

    expect($('[data-form-error]').text()).toContain('already sent once');
  });

  it.each([
    [10_000, '100.01', 'Only €100 is still needed.'],
    [10_000, '0', 'Enter an amount in figures, such as 20.'],
    [10_000, 'lots', 'Enter an amount in figures, such as 20.'],
    [null, '100000.01', 'Enter €100,000 or less.'],
  ])('with price %s refuses %s', async (price, amount, expected) => {
    const { guest, registry, item } = await createGroupGift(price);

    const { $ } = await submitClaimForm(guest, { registry, item, amount });

    expect([$('#amount-error').text(), $('#amount').val()]).toEqual([expected, amount]);
  });

  it('says "Just given by someone else" once the price is reached', async () => {
    const { guest, registry, item } = await createGroupGift(10_000);
    await postClaim(createGuest(server), { registry, item, amount: 10_000 });

    const { $ } = await submitClaimForm(guest, { registry, item, amount: '5' });

    expect($('.alert:not([hidden]) strong').text()).toBe('Just given by someone else');
  });
});
