import currencyCodes from 'currency-codes';
import { deburr, difference, union, upperFirst } from 'es-toolkit';

const COMMON_CODES = ['EUR', 'GBP', 'USD', 'CHF', 'CAD'];
// ISO 4217 also lists funds, metals and test codes, in which no shop sells.
const NON_RETAIL_CODES =
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(' ');

const normalizeSearchText = (text) => deburr(text).toLowerCase().trim();

// Hermes has no Intl.DisplayNames, so the name is read from a formatted amount such as "1 euro".
function getCurrencyName(currency, locale) {
  const amountText = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(1);
  return upperFirst(amountText.replace('1', '').trim());
}

/** @returns {{ code: string, name: string, searchText: string }[]} The common currencies first. */
export function listCurrencies(locale) {
  return union(COMMON_CODES, difference(currencyCodes.codes(), NON_RETAIL_CODES)).map((code) => {
    const name = getCurrencyName(code, locale);
    const { currency: isoName, countries } = currencyCodes.code(code);
    return { code, name, searchText: normalizeSearchText([code, name, isoName, ...countries].join(' ')) };
  });
}

export const searchCurrencies = (currencies, query) =>
  currencies.filter(({ searchText }) => searchText.includes(normalizeSearchText(query)));
