import { moveItemId, searchItems } from './itemList';

describe('searchItems', () => {
  const items = [
    { id: 'mat', name: 'Tapis d’Éveil', note: null, category: 'toys' },
    { id: 'lamp', name: 'Veilleuse cœur', note: 'En bois', category: 'nursery' },
  ];

  it.each([
    ['  ', 'all', ['mat', 'lamp']],
    ['EVEIL', 'all', ['mat']],
    ["d'éveil", 'all', ['mat']],
    ['coeur', 'all', ['lamp']],
    ['bois veilleuse', 'all', ['lamp']],
    ['null', 'all', []],
    ['.*', 'all', []],
    ['veil', 'nursery', ['lamp']],
  ])('matches %j in category %s', (query, category, expectedIds) => {
    expect(searchItems(items, { query, category }).map((item) => item.id)).toEqual(expectedIds);
  });
});

describe('moveItemId', () => {
  it.each([
    ['d', 'a', 'dabc'],
    ['a', 'c', 'bcad'],
    ['c', 'b', 'acbd'],
    ['b', 'd', 'acdb'],
  ])('moves %s to the index of %s', (itemId, targetId, expectedOrder) => {
    expect(moveItemId([...'abcd'], itemId, targetId)).toEqual([...expectedOrder]);
  });
});
