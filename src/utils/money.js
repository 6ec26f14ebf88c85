import currencyCodes from 'currency-codes';
import { memoize } from 'es-toolkit';
import { LIMITS } from '../api/generated/limits';

const LANGUAGE_TAGS = { en: 'en-GB', fr: 'fr-FR' };

// ISO 4217 exponents, as on the server. Those of Intl differ between JavaScript engines.
const getCurrencyDigits = memoize((currency) => currencyCodes.code(currency).digits);

// Creating a formatter is slow on Hermes, and long lists format many amounts.
const getNumberFormat = memoize(
  ({ locale, currency, digits }) =>
    new Intl.NumberFormat(LANGUAGE_TAGS[locale], {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    }),
  { getCacheKey: JSON.stringify },
);

export const getMaxAmount = (currency) => LIMITS.maxAmountMajorUnits * 10 ** getCurrencyDigits(currency);

/** `amount` is in minor units. With `isCompact`, a whole amount has no decimals: "€20". */
export function formatMoney(amount, currency, locale, { isCompact = false } = {}) {
  const majorUnits = amount / 10 ** getCurrencyDigits(currency);
  const digits = isCompact && Number.isInteger(majorUnits) ? 0 : getCurrencyDigits(currency);
  return getNumberFormat({ locale, currency, digits }).format(majorUnits);
}

/** The text of an amount field, which `parseAmount` reads back as the same amount. */
export function formatAmountInput(amount, currency, locale) {
  if (amount === null) return '';
  const digits = getCurrencyDigits(currency);
  return (amount / 10 ** digits).toFixed(digits).replace('.', locale === 'fr' ? ',' : '.');
}

// Digits, optionally grouped by thousands with the separator that the decimals do not use.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

function removeDecoration(text) {
  return text
    .replace(/[\s'’]/g, '')
    .replace(/^(\d+)€(\d\d)$/, '$1,$2')
    .replace(/^[a-z]{0,3}[€$£¥]?|[€$£¥]?(?:euros?|[a-z]{2,3})?$/gi, '');
}

/**
 * Reads an amount as people type it, in either language: "12,34", "1 299,00", "1,299.00", "24 €", "24€90".
 *
 * @returns {number | null} Minor units; null for empty text; NaN for text that is not an amount.
 */
export function parseAmount(text, currency) {
  if (text.trim() === '') return null;
  const digits = getCurrencyDigits(currency);
  const number = removeDecoration(text);
  if (!/\d/.test(number)) return NaN;

  for (const pattern of AMOUNT_PATTERNS) {
    const [isMatch, integerPart, decimals = ''] = number.match(pattern) ?? [];
    // Three digits after a separator are thousands, unless the currency has three decimals.
    const fitsCurrency = decimals.length <= Math.max(digits, 2) && /^0*$/.test(decimals.slice(digits));
    if (isMatch && fitsCurrency) {
      return Number(integerPart.replace(/\D/g, '') + decimals.slice(0, digits).padEnd(digits, '0'));
    }
  }
  return NaN;
}
