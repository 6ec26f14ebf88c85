import { groupGiftsByGuest, listSameBrowserNames } from './gifts';

const CLAIM = {
  source: 'guest',
  guestId: 'a',
  giverName: 'Mamie',
  isThanked: false,
  createdAt: '2027-01-01',
};
const RECORDED = { source: 'recorded', guestId: null };

const groupClaims = (...claims) =>
  groupGiftsByGuest({
    hasClaimData: true,
    items: claims.map((claim) => ({ claims: [{ ...CLAIM, ...claim }] })),
  });

const countGifts = (guests) => guests.map((guest) => [guest.giverName, guest.gifts.length]);

describe('groupGiftsByGuest', () => {
  it('is empty without claim data', () => {
    expect(groupGiftsByGuest({ hasClaimData: false, items: [{}] })).toEqual([]);
  });

  it('leaves out items that are already owned', () => {
    expect(groupClaims({ source: 'owned', guestId: null, giverName: null })).toEqual([]);
  });

  it('groups one name on one browser, in any case', () => {
    expect(countGifts(groupClaims({}, { giverName: 'mamie' }))).toEqual([['Mamie', 2]]);
  });

  it('separates two names on one browser', () => {
    expect(groupClaims({}, { giverName: 'Papi' })).toHaveLength(2);
  });

  it('separates one name on two browsers', () => {
    expect(groupClaims({}, { guestId: 'b' })).toHaveLength(2);
  });

  it('groups recorded gifts by name', () => {
    expect(countGifts(groupClaims(RECORDED, RECORDED))).toEqual([['Mamie', 2]]);
  });

  it('orders guests by their first gift', () => {
    const guests = groupClaims({}, { giverName: 'Papi', createdAt: '2026-12-31' });

    expect(guests.map((guest) => guest.giverName)).toEqual(['Papi', 'Mamie']);
  });

  it.each([
    [true, true],
    [false, false],
  ])('sets isThanked to %s when that of the second gift is %s', (expected, isThanked) => {
    expect(groupClaims({ isThanked: true }, { isThanked })[0].isThanked).toBe(expected);
  });
});

describe('listSameBrowserNames', () => {
  it('lists the other names with the same guestId', () => {
    const guests = groupClaims({}, { giverName: 'Papi' }, { giverName: 'Marraine', guestId: 'b' });

    expect(listSameBrowserNames(guests, guests[0])).toEqual(['Papi']);
  });

  it('does not relate recorded gifts', () => {
    const guests = groupClaims(RECORDED, { ...RECORDED, giverName: 'Papi' });

    expect(listSameBrowserNames(guests, guests[0])).toEqual([]);
  });
});
