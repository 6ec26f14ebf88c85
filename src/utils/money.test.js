import * as fc from 'fast-check';
import { formatAmountInput, formatMoney, parseAmount } from './money';

describe('parseAmount', () => {
  it.each([
    ['12,34', 1234],
    ['19.99', 1999],
    ['1 299,00', 129900],
    ['1\u00a0299,00', 129900],
    ['1\u202f299,00', 129900],
    ['1,299.00', 129900],
    ['1.299,00', 129900],
    ['1,299', 129900],
    ["CHF 1'299.50", 129950],
    ['24 €', 2400],
    ['24 euros', 2400],
    ['24€90', 2490],
    ['$5.5', 550],
    [',5', 50],
    ['0', 0],
    [' ', null],
  ])('reads %j as %j', (text, expectedAmount) => {
    expect(parseAmount(text, 'EUR')).toBe(expectedAmount);
  });

  it.each(['abc', '€', '-5', '1,2,3', '12.3456', '0.125', '20-30', '2k'])('refuses %j', (text) => {
    expect(parseAmount(text, 'EUR')).toBeNaN();
  });

  it.each([
    ['1,299', 'JPY', 1299],
    ['1,000', 'JPY', 1000],
    ['1299.00', 'JPY', 1299],
    ['12.50', 'JPY', NaN],
    ['1,299', 'TND', 1299],
  ])('reads %j in %s as %d', (text, currency, expectedAmount) => {
    expect(parseAmount(text, currency)).toBe(expectedAmount);
  });

  it('reads back every amount that a field shows', () => {
    const amounts = fc.integer({ min: 0, max: 100_000_000 });
    const property = fc.property(
      amounts,
      fc.constantFrom('EUR', 'JPY', 'TND'),
      fc.constantFrom('en', 'fr'),
      (amount, currency, locale) => {
        expect(parseAmount(formatAmountInput(amount, currency, locale), currency)).toBe(amount);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('formatMoney', () => {
  it.each([
    ['en', '€1,299.00'],
    ['fr', '1\u202f299,00\u00a0€'],
  ])('follows the conventions of %s', (locale, expectedText) => {
    expect(formatMoney(129900, 'EUR', locale)).toBe(expectedText);
  });

  it('omits the decimals of a whole amount when compact', () => {
    expect(formatMoney(2000, 'EUR', 'en', { isCompact: true })).toBe('€20');
  });
});
