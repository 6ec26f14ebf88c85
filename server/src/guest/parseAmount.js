import { getCurrencyDigits } from '../common/currency.js';

const CURRENCY_NAMES = String.raw`[a-z]{0,2}\p{Sc}|euros?|dollars?|pounds?|livres?|francs?|e`;
// "12€50" is how French speakers write 12.50.
const INFIX_CURRENCY_SYMBOL = /(?<=\d) ?\p{Sc} ?(?=\d\d$)/u;
const GROUPED_INTEGER = String.raw`[1-9]\d{0,2}(?<separator>[., '’])\d{3}(?:\k<separator>\d{3})*`;

/**
 * Reads an amount as people type it in either language: `19.99`, `1 299,00`, `1,299.00`, `24 €`.
 * Returns minor units of `currency`, or null if `text` is not exactly one amount.
 */
export function parseAmount(text, currency) {
  const digitCount = getCurrencyDigits(currency);
  const affix = `(?:${currency}|${CURRENCY_NAMES})?`;
  // The ungrouped integer comes first, so that "1.500" has a fraction in a currency with three decimals.
  const number = String.raw`(?<integer>\d*|${GROUPED_INTEGER})(?:[.,] ?(?<fraction>\d{0,${digitCount}}))?`;
  const normalizedText = text
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(INFIX_CURRENCY_SYMBOL, '.');

  const match = new RegExp(`^${affix} ?${number} ?${affix}$`, 'iu').exec(normalizedText);
  const { integer, fraction = '' } = match?.groups ?? {};
  if (!integer && !fraction) return null;
  return Number(integer.replace(/\D/g, '') + fraction.padEnd(digitCount, '0'));
}
