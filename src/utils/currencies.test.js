import { listCurrencies, searchCurrencies } from './currencies';

describe('searchCurrencies', () => {
  const currencies = listCurrencies('fr');

  it.each([
    ['chf', ['CHF']],
    ['dinar algerien', ['DZD']],
    ['Japan', ['JPY']],
    ['XXX', []],
  ])('finds %j', (query, expectedCodes) => {
    expect(searchCurrencies(currencies, query).map(({ code }) => code)).toEqual(expectedCodes);
  });

  it('starts with the common currencies, named in the user’s language', () => {
    expect(searchCurrencies(currencies, '').slice(0, 2)).toMatchObject([
      { name: 'Euro' },
      { name: 'Livre sterling' },
    ]);
  });
});
