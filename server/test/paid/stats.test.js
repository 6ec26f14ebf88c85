import { beforeEach, describe, expect, it } from 'vitest';
import { createGuest, createItem, createOwner, createRegistry, postClaim } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import { editAccount, editRegistry, getStats, postNewVisitorView, setPremiumUntil } from './paidSupport.js';

const server = useTestServer();
let owner;
let registry;

beforeEach(async () => {
  server.clock.set('2027-01-11T10:00:00Z');
  owner = await createOwner(server, { isPremium: true });
  registry = await createRegistry(owner);
});

async function postViewsAt(...isoTimes) {
  for (const isoTime of isoTimes) {
    server.clock.set(isoTime);
    await postNewVisitorView(server, registry);
  }
}

async function listViewedDays() {
  const { days } = await getStats(owner, registry);
  return days.filter(({ viewCount }) => viewCount > 0);
}

async function createClaimedItem(itemFields, claimFields) {
  const item = await createItem(owner, registry, itemFields);
  await postClaim(createGuest(server), { registry, item, ...claimFields }).expect(201);
  return item;
}

describe('access', () => {
  it('returns 403 to a free user', async () => {
    const freeOwner = await createOwner(server);

    const response = await freeOwner.get(`/stats/${(await createRegistry(freeOwner)).id}`);

    expect(response.body).toMatchObject({ status: 403, code: 'premium_required' });
  });

  it('returns 403 after a lapse', async () => {
    await setPremiumUntil(server, owner, '2027-01-11T10:00:00Z');

    expect((await owner.get(`/stats/${registry.id}`)).status).toBe(403);
  });

  it('returns 404 for the registry of another user', async () => {
    const otherOwner = await createOwner(server, { isPremium: true });

    expect((await otherOwner.get(`/stats/${registry.id}`)).status).toBe(404);
  });
});

describe('views per day', () => {
  it('returns 30 days ending today, and zeros, for a new registry', async () => {
    const { days, ...totals } = await getStats(owner, registry);

    expect(days).toHaveLength(30);
    expect([days[0], days[29]]).toEqual([
      { date: '2026-12-13', viewCount: 0 },
      { date: '2027-01-11', viewCount: 0 },
    ]);
    expect(totals).toEqual({
      totalViews: 0,
      uniqueVisitors: 0,
      claimCount: 0,
      valueShares: [],
      unpricedItemCount: 0,
    });
  });

  it('puts a view at 00:30 Paris time on that Paris date', async () => {
    await editAccount(owner, { timeZone: 'Europe/Paris' });

    await postViewsAt('2027-01-12T00:30:00+01:00');

    expect(await listViewedDays()).toEqual([{ date: '2027-01-12', viewCount: 1 }]);
  });

  it.each([
    [
      'a day of 23 hours',
      'Europe/Paris',
      '2027-03-28',
      ['2027-03-28T00:00:00+01:00', '2027-03-28T23:59:59+02:00'],
      '2027-03-29T00:00:00+02:00',
    ],
    [
      'a day without midnight',
      'America/Havana',
      '2027-03-14',
      ['2027-03-14T01:00:00-04:00', '2027-03-14T23:59:59-04:00'],
      '2027-03-15T00:00:00-04:00',
    ],
    [
      'a 45-minute offset',
      'Asia/Kathmandu',
      '2027-01-12',
      ['2027-01-12T00:00:00+05:45', '2027-01-12T23:59:59+05:45'],
      '2027-01-13T00:00:00+05:45',
    ],
  ])('finds the bounds of %s', async (_description, timeZone, date, timesInDay, nextDayStart) => {
    await editAccount(owner, { timeZone });

    await postViewsAt(...timesInDay, nextDayStart);

    expect(await listViewedDays()).toEqual([
      { date, viewCount: 2 },
      { date: nextDayStart.slice(0, 10), viewCount: 1 },
    ]);
  });

  it('keeps older views in the totals only', async () => {
    await postViewsAt('2027-01-11T23:59:59Z', '2027-02-10T00:00:00Z');

    expect(await listViewedDays()).toEqual([{ date: '2027-02-10', viewCount: 1 }]);
    expect((await getStats(owner, registry)).totalViews).toBe(2);
  });
});

describe('gifts', () => {
  const getValueShares = async () => (await getStats(owner, registry)).valueShares;

  it('gives 33% for one claimed of three at 10.00', async () => {
    await createClaimedItem({ price: 1000, quantityWanted: 3 });

    expect(await getValueShares()).toEqual([{ currency: 'EUR', givenAmount: 1000, totalAmount: 3000 }]);
  });

  it('caps the given value when quantityWanted drops below quantityGiven', async () => {
    const item = await createClaimedItem({ price: 1000, quantityWanted: 3 }, { quantity: 3 });
    await owner.patch(`/items/${item.id}`).send({ quantityWanted: 2 }).expect(200);

    expect(await getValueShares()).toEqual([{ currency: 'EUR', givenAmount: 2000, totalAmount: 2000 }]);
  });

  it('keeps currencies apart, largest total first', async () => {
    await createClaimedItem({ price: 1000, currency: 'EUR' });
    await createItem(owner, registry, { price: 5000, currency: 'GBP' });

    expect(await getValueShares()).toEqual([
      { currency: 'GBP', givenAmount: 0, totalAmount: 5000 },
      { currency: 'EUR', givenAmount: 1000, totalAmount: 1000 },
    ]);
  });

  it('uses suggestedBudget only when price is null', async () => {
    await createClaimedItem({ suggestedBudget: 1500 });
    await createItem(owner, registry, { price: 0, suggestedBudget: 700 });

    expect(await getValueShares()).toEqual([{ currency: 'EUR', givenAmount: 1500, totalAmount: 1500 }]);
  });

  it.each([
    [40_000, 15_000],
    [10_000, 10_000],
  ])('counts a pledge of 15000 at a price of %i as %i', async (price, givenAmount) => {
    const item = await createClaimedItem({ price: 20_000, isGroupGift: true }, { amount: 15_000 });
    await owner.patch(`/items/${item.id}`).send({ price }).expect(200);

    expect(await getValueShares()).toEqual([{ currency: 'EUR', givenAmount, totalAmount: price }]);
  });

  it('reports open funds and items without an amount as unpriced', async () => {
    await createClaimedItem({ isGroupGift: true, suggestedBudget: 2000 }, { amount: 5000 });
    await createClaimedItem();

    expect(await getStats(owner, registry)).toMatchObject({
      claimCount: 2,
      valueShares: [],
      unpricedItemCount: 2,
    });
  });

  it('counts a recorded gift, and leaves out what is already owned', async () => {
    const item = await createItem(owner, registry, { price: 1000, quantityWanted: 3 });
    await owner.post(`/items/${item.id}/claims`).send({ giverName: 'Papi' }).expect(201);
    await owner.post(`/items/${item.id}/claims`).send({}).expect(201);

    expect(await getStats(owner, registry)).toMatchObject({
      claimCount: 1,
      valueShares: [{ givenAmount: 1000, totalAmount: 2000 }],
    });
  });

  it('ignores cancelled claims and deleted items', async () => {
    const deletedItem = await createClaimedItem({ price: 1000 });
    await owner.delete(`/items/${deletedItem.id}`).expect(204);
    const item = await createItem(owner, registry, { price: 500 });
    const { body: claim } = await postClaim(createGuest(server), { registry, item });
    await owner.post(`/claims/${claim.id}/reset`).expect(204);

    expect(await getStats(owner, registry)).toMatchObject({
      claimCount: 0,
      valueShares: [{ givenAmount: 0, totalAmount: 500 }],
    });
  });

  it('answers the same before and after a claim with "keep the surprise"', async () => {
    const item = await createItem(owner, registry, { price: 1000, quantityWanted: 2 });
    await editRegistry(owner, registry, { hideClaims: true });
    const statsBeforeClaim = await getStats(owner, registry);

    await postClaim(createGuest(server), { registry, item }).expect(201);

    expect(await getStats(owner, registry)).toEqual(statsBeforeClaim);
    expect(Object.keys(statsBeforeClaim)).toEqual(['days', 'totalViews', 'uniqueVisitors']);
  });
});
