import { CURRENCY_PATTERN } from './currencySymbols.js';

// `1 299,00`, `1'299.00`, `1,29,900`, `1299`, `.75`. A space groups digits only in threes.
const NUMBER_PATTERN = String.raw`(?<![\d.,])\d{1,3}(?:[ '’]\d{3})+(?:[.,]\d+)?(?!\d)|(?<!\d)\d+(?:[.,]\d+)*|(?<![\p{L}\d])\.\d+`;
const NUMBER = new RegExp(String.raw`(?:${NUMBER_PATTERN})(?![\d.,]* ?%)`, 'u');
const BARE_NUMBER = new RegExp(`^(?:${NUMBER_PATTERN})$`, 'u');
const DOLLAR_CODES = 'USD|CAD|AUD|NZD|SGD|HKD|MXN';
const PRICE = new RegExp(
  String.raw`(?<prefix>${CURRENCY_PATTERN})\s?(?<prefixedNumber>${NUMBER_PATTERN})(?:\s?(?<code>${DOLLAR_CODES})\b)?` +
    String.raw`|(?<number>${NUMBER_PATTERN})(?:[.,][-–]{1,2})?\s?(?<suffix>${CURRENCY_PATTERN})(?!\d)`,
  'giu',
);

/** Uses plain spaces, and rewrites `19€99` and `130, 38` with an ordinary decimal separator. */
export const normalizePriceText = (text) =>
  text
    .replace(/[^\S\t]+/g, ' ')
    .replace(/(?<=\d)\s?€\s?(\d\d)(?![\d.,]|\s?[€%x])/g, ',$1 €')
    .replace(/(?<=\d)\s?([.,])\s?(?=\d\d(?![\d.,]))/g, '$1');

/**
 * The last separator is decimal, unless it occurs twice or precedes exactly three digits.
 *
 * @param {string} numberText
 * @param {number} [currencyDigits] With 3, as for TND, three digits after the separator are decimals.
 */
export function parseNumber(numberText, currencyDigits = 2) {
  const [, integerPart, separator, lastDigits] = numberText.match(/^(.*)([.,])(\d+)$/) ?? [];
  const toDigits = (text) => text.replace(/\D/g, '');
  if (!separator || integerPart.includes(separator)) return Number(toDigits(numberText));

  const isGroupSeparator =
    lastDigits.length === 3 && currencyDigits !== 3 && /^[1-9]\d{0,2}$/.test(integerPart);
  return Number(isGroupSeparator ? toDigits(numberText) : `${toDigits(integerPart)}.${lastDigits}`);
}

/** Returns each number that adjoins a currency in `normalizedText`, with the range that the pair covers. */
export const findPrices = (normalizedText) =>
  [...normalizedText.matchAll(PRICE)].map(({ groups, index, 0: matchedText }) => ({
    numberText: groups.prefixedNumber ?? groups.number,
    symbol: groups.code ?? groups.prefix ?? groups.suffix,
    startIndex: index,
    endIndex: index + matchedText.length,
  }));

export const isBareNumber = (normalizedText) => BARE_NUMBER.test(normalizedText);

/**
 * Reads the text of a price element: its first number with a currency, else its first that is no percentage.
 *
 * @returns {{ numberText: string, symbol?: string } | null}
 */
export function parsePriceText(text) {
  const normalizedText = normalizePriceText(text);
  const [price] = findPrices(normalizedText);
  if (price) return price;
  const numberText = normalizedText.match(NUMBER)?.[0];
  return numberText ? { numberText } : null;
}
