import { getCountdown, hasReachedRegistryLimit } from './registries';

describe('getCountdown', () => {
  const now = new Date(2027, 0, 11, 23, 30);
  const registry = { status: 'active', dueDate: '2027-03-15', birthDate: null };

  it.each([
    ['2027-03-15', { type: 'weeks', count: 9 }],
    ['2027-01-25', { type: 'weeks', count: 2 }],
    ['2027-01-24', { type: 'days', count: 13 }],
    ['2027-01-12', { type: 'days', count: 1 }],
    ['2027-01-11', { type: 'today' }],
    ['2027-01-10', { type: 'overdue' }],
    ['2026-12-27', null],
    [null, null],
  ])('counts calendar days to %s', (dueDate, expectedCountdown) => {
    expect(getCountdown({ ...registry, dueDate }, now)).toEqual(expectedCountdown);
  });

  it.each([{ status: 'archived' }, { birthDate: '2027-01-10' }])('is null with %j', (fields) => {
    expect(getCountdown({ ...registry, ...fields }, now)).toBeNull();
  });
});

describe('hasReachedRegistryLimit', () => {
  it.each([
    [true, { isPremium: false, status: 'active', creatorId: 'user' }],
    [false, { isPremium: true, status: 'active', creatorId: 'user' }],
    [false, { isPremium: false, status: 'archived', creatorId: 'user' }],
    [false, { isPremium: false, status: 'active', creatorId: 'partner' }],
  ])('is %s with %j', (expectedResult, { isPremium, ...registry }) => {
    const state = { user: { id: 'user', isPremium }, registries: [registry] };

    expect(hasReachedRegistryLimit(state)).toBe(expectedResult);
  });
});
