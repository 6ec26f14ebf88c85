import { describe, expect, it } from 'vitest';
import { parseAmount } from '../../src/guest/parseAmount.js';

describe('parseAmount', () => {
  it.each([
    ['12,34', 'EUR', 1234],
    ['19.99', 'EUR', 1999],
    ['1 299,00', 'EUR', 129_900],
    ['1\u00a0299,00', 'EUR', 129_900],
    ['1\u202f299,00', 'EUR', 129_900],
    ['1,299.00', 'EUR', 129_900],
    ['1.299,00', 'EUR', 129_900],
    ['1,299', 'EUR', 129_900],
    [' 24 € ', 'EUR', 2400],
    ['€24', 'EUR', 2400],
    ['12€50', 'EUR', 1250],
    ['20 Euros', 'EUR', 2000],
    ['20,', 'EUR', 2000],
    ['.5', 'EUR', 50],
    ["CHF 1'000.5", 'CHF', 100_050],
    ['¥2,500', 'JPY', 2500],
    ['1.500', 'TND', 1500],
  ])('reads "%s" in %s as %i', (text, currency, expected) => {
    expect(parseAmount(text, currency)).toBe(expected);
  });

  it.each(['', '€', ',', 'twenty', '-5', '2k', '1e3', '12 50', '10-20', '0.125', '1,2,3'])(
    'refuses "%s"',
    (text) => {
      expect(parseAmount(text, 'EUR')).toBeNull();
    },
  );

  it('refuses a fraction in a currency without decimals', () => {
    expect(parseAmount('25.5', 'JPY')).toBeNull();
  });
});
