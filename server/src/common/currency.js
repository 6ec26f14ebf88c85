import currencyCodes from 'currency-codes';

export const DEFAULT_CURRENCY = 'EUR';

// ISO 4217 exponents, not those of Intl, which differ between JavaScript engines.
const DIGITS_BY_CURRENCY = new Map(currencyCodes.data.map(({ code, digits }) => [code, digits]));

export const isCurrency = (code) => DIGITS_BY_CURRENCY.has(code);

export const getCurrencyDigits = (currency) => DIGITS_BY_CURRENCY.get(currency);

export const toMinorUnits = (majorUnits, currency) =>
  Math.round(majorUnits * 10 ** getCurrencyDigits(currency));

export const toMajorUnits = (minorUnits, currency) => minorUnits / 10 ** getCurrencyDigits(currency);
