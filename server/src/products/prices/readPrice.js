import { DEFAULT_CURRENCY, getCurrencyDigits, toMinorUnits } from '../../common/currency.js';
import { resolveCurrency } from './currencySymbols.js';
import { isBareNumber, normalizePriceText, parseNumber, parsePriceText } from './parsePrice.js';

// In metadata, `1.299` is either the standard's decimal point or the shop's group separator.
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}\.\d{3}$/;

// An amount without a currency counts in cents.
const getDigits = (currency) => getCurrencyDigits(currency ?? DEFAULT_CURRENCY);

/** Shops publish 0 for a product that has no price, so 0 gives null. */
function createPrice(amount, currency) {
  const price = toMinorUnits(amount, currency ?? DEFAULT_CURRENCY);
  return Number.isSafeInteger(price) && price > 0 ? { price, currency } : null;
}

/**
 * Converts a result of `parsePriceText` or `findPrices`.
 *
 * @returns {import('../productInfo.js').Price | null}
 */
export function readDisplayedPrice({ numberText, symbol }, { countryCurrency }) {
  const currency = resolveCurrency(symbol, countryCurrency);
  return createPrice(parseNumber(numberText, getDigits(currency)), currency);
}

/**
 * Converts a price field and its currency field. `value` is a number, or text that has one beside a currency.
 *
 * @returns {import('../productInfo.js').Price | null}
 */
export function readMetadataPrice({ value, currencyText }, { countryCurrency }) {
  const declaredCurrency = resolveCurrency(currencyText, countryCurrency);
  if (typeof value === 'number') return createPrice(value, declaredCurrency);
  if (typeof value !== 'string') return null;

  const text = normalizePriceText(value.trim());
  const { numberText, symbol } = parsePriceText(text) ?? {};
  if (text.startsWith('-') || !(symbol || isBareNumber(text))) return null;

  const currency = declaredCurrency ?? resolveCurrency(symbol, countryCurrency);
  if (AMBIGUOUS_NUMBER.test(text) && getDigits(currency) === 2) return null;
  return createPrice(parseNumber(numberText, getDigits(currency)), currency);
}
