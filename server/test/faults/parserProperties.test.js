import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getCurrencyDigits } from '../../src/common/currency.js';
import { isHttpUrl } from '../../src/common/httpUrl.js';
import { parseAmount } from '../../src/guest/parseAmount.js';

const PROPERTY_OPTIONS = { seed: 20_270_111, numRuns: 500 };

const currencies = fc.constantFrom('EUR', 'JPY', 'TND');

describe('parseAmount', () => {
  it('reads back any amount that Intl formats in English or French', () => {
    const amounts = fc.integer({ min: 0, max: 100_000_000 });
    const property = fc.property(
      amounts,
      currencies,
      fc.constantFrom('en', 'fr'),
      (amount, currency, locale) => {
        const minimumFractionDigits = getCurrencyDigits(currency);
        const text = (amount / 10 ** minimumFractionDigits).toLocaleString(locale, { minimumFractionDigits });
        expect(parseAmount(text, currency)).toBe(amount);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns null or a non-negative integer for any text', () => {
    const amountLikeTexts = fc.string({ unit: fc.constantFrom(...'0123456789.,- €e’') });
    const texts = fc.oneof(amountLikeTexts, fc.string({ unit: 'binary' }));
    const property = fc.property(texts, currencies, (text, currency) => {
      const amount = parseAmount(text, currency);
      expect(amount === null || (Number.isInteger(amount) && amount >= 0)).toBe(true);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('isHttpUrl', () => {
  it('accepts any web URL', () => {
    const urls = fc.webUrl({ withQueryParameters: true, withFragments: true });

    fc.assert(
      fc.property(urls, (url) => void expect(isHttpUrl(url)).toBe(true)),
      PROPERTY_OPTIONS,
    );
  });

  it('accepts only text that a browser resolves to an http or https host', () => {
    const tokens = fc.constantFrom(
      'http://',
      'HTTPS://',
      'javascript:',
      'a',
      '.',
      '/',
      '\\',
      '@',
      ':',
      '[',
      '%',
      '\n',
    );
    const property = fc.property(fc.string({ unit: tokens, maxLength: 6 }), (text) => {
      if (isHttpUrl(text)) expect(new URL(text).origin).toMatch(/^https?:\/\/./);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
