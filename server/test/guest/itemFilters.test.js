import { beforeAll, describe, expect, it } from 'vitest';
import { postClaim } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import { createSharedRegistry, getPage, listTexts } from './pageClient.js';

const server = useTestServer();

describe('filters and sorting', () => {
  let shared;

  beforeAll(async () => {
    shared = await createSharedRegistry(server, [
      { name: 'given', price: 1000 },
      { name: 'cot', price: 10_000, category: 'nursery', acceptsSecondHand: true },
      { name: 'unpriced' },
      { name: 'bath', price: 2500, isMustHave: true },
      { name: 'book', suggestedBudget: 2499 },
      { name: 'pram', price: 44_900, isGroupGift: true },
    ]);
    await postClaim(shared.guest, { registry: shared.registry, item: shared.item });
  });

  it.each([
    ['', 'cot unpriced bath book pram given'],
    ['?available=1', 'cot unpriced bath book pram'],
    ['?budget=under-25', 'book pram given'],
    ['?budget=25-50', 'bath pram'],
    ['?budget=over-100', 'cot pram'],
    ['?category=nursery', 'cot'],
    ['?mustHave=1', 'bath'],
    ['?secondHand=1', 'cot'],
    ['?sort=price-asc', 'book bath cot pram unpriced given'],
    ['?sort=price-desc', 'pram cot bath book unpriced given'],
    ['?budget=under-25&available=1&sort=price-desc', 'pram book'],
  ])('"%s" lists %s', async (search, expected) => {
    const { $ } = await getPage(shared.guest, shared.registry, search);

    expect(listTexts($, '.card:not([hidden]) h2').join(' ')).toBe(expected);
  });

  it('says when nothing matches', async () => {
    const { $ } = await getPage(shared.guest, shared.registry, '?category=toys');

    expect($('#no-match:not([hidden]) h2').text()).toBe('No gifts match');
  });

  it('names the budgets in the most used currency', async () => {
    const yen = { price: 2000, currency: 'JPY' };
    const { guest, registry } = await createSharedRegistry(server, [{ price: 100 }, yen, yen]);

    expect(listTexts((await getPage(guest, registry)).$, '.budget-chips a')).toContain('Under JP¥2,500');
  });
});
