import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseNumber, parsePriceText } from '../../src/products/prices/parsePrice.js';
import { readDisplayedPrice, readMetadataPrice } from '../../src/products/prices/readPrice.js';

const PROPERTY_OPTIONS = { seed: 20_270_111, numRuns: 1000 };

const MARKETS = [
  ['fr-FR', 'EUR'],
  ['de-DE', 'EUR'],
  ['nl-NL', 'EUR'],
  ['en-GB', 'GBP'],
  ['en-US', 'USD'],
  ['fr-CA', 'CAD'],
  ['de-CH', 'CHF'],
  ['sv-SE', 'SEK'],
  ['pl-PL', 'PLN'],
  ['pt-BR', 'BRL'],
  ['en-IN', 'INR'],
  ['ja-JP', 'JPY'],
  ['es-CL', 'CLP'],
  ['fr-TN', 'TND'],
];

/** A price in minor units, with the text that `Intl` writes for it. */
const formattedPrices = fc
  .tuple(fc.constantFrom(...MARKETS), fc.integer({ min: 1, max: 999_999_999 }))
  .map(([[locale, currency], price]) => {
    const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency });
    const text = formatter.format(price / 10 ** formatter.resolvedOptions().maximumFractionDigits);
    return { text, price, currency };
  });

const readText = (text, countryCurrency) => readDisplayedPrice(parsePriceText(text), { countryCurrency });

describe('parsePriceText', () => {
  it.each([
    ['1.299 €', 1299],
    ['$1,299', 1299],
    ['0,125 €', 0.125],
    ['1.234.567', 1234567],
    ['19€99', 19.99],
    ['130, 38 zł', 130.38],
    ['49,- €', 49],
    ['$.75', 0.75],
    ['Rs. 500', 500],
    ['-20% 15,00', 15],
    ['Pack of 2: £8.50', 8.5],
  ])('reads %j as %d', (text, expectedAmount) => {
    expect(parseNumber(parsePriceText(text).numberText)).toBe(expectedAmount);
  });

  it.each(['', 'Sold out', '40% off', '12.5 %'])('finds no price in %j', (text) => {
    expect(parsePriceText(text)).toBeNull();
  });

  it("reads back any price in its country's format", () => {
    const property = fc.property(formattedPrices, ({ text, price, currency }) => {
      expect(readText(text, currency)).toEqual({ price, currency });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives the same result whatever words surround the price', () => {
    const prefixes = fc.constantFrom('Prix : ', 'From ', '\n ', '-30% ');
    const suffixes = fc.constantFrom(' TTC', ' each', '*', ' and more', '.');
    const property = fc.property(
      formattedPrices,
      prefixes,
      suffixes,
      ({ text, currency }, prefix, suffix) => {
        expect(readText(prefix + text + suffix, currency)).toEqual(readText(text, currency));
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('readMetadataPrice', () => {
  it('gives null or a positive integer for any value', () => {
    const priceLikeTexts = fc.string({ unit: fc.constantFrom(...'0123456789.,- €$%e') });
    const property = fc.property(fc.oneof(priceLikeTexts, fc.jsonValue(), fc.double()), (value) => {
      const result = readMetadataPrice({ value }, {});
      expect(result === null || (Number.isSafeInteger(result.price) && result.price > 0)).toBe(true);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
