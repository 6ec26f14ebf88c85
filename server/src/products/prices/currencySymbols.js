import { escapeRegExp, partition } from 'es-toolkit';
import { isCurrency } from '../../common/currency.js';

// The first currency applies unless the page's country uses one of the others. `null` means no default.
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    $: ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'ARS', 'CLP', 'COP', 'UYU', 'SGD', 'HKD', 'TWD', 'BRL', 'DOP'],
    '¥': ['JPY', 'CNY'],
    '￥': ['JPY', 'CNY'],
    '£': ['GBP', 'EGP'],
    元: ['CNY', 'TWD', 'HKD'],
    kr: [null, 'SEK', 'NOK', 'DKK', 'ISK'],
    rs: ['INR', 'PKR', 'LKR', 'NPR', 'MUR'],
    dh: ['MAD', 'AED'],
    dhs: ['MAD', 'AED'],
    fcfa: ['XOF', 'XAF'],
    lei: ['RON', 'MDL'],
    руб: ['RUB', 'BYN'],
    '€': ['EUR'],
    euro: ['EUR'],
    euros: ['EUR'],
    us$: ['USD'],
    c$: ['CAD'],
    ca$: ['CAD'],
    cdn$: ['CAD'],
    a$: ['AUD'],
    au$: ['AUD'],
    nz$: ['NZD'],
    hk$: ['HKD'],
    s$: ['SGD'],
    nt$: ['TWD'],
    mx$: ['MXN'],
    r$: ['BRL'],
    '₹': ['INR'],
    '₩': ['KRW'],
    원: ['KRW'],
    円: ['JPY'],
    '₽': ['RUB'],
    '₴': ['UAH'],
    грн: ['UAH'],
    '₸': ['KZT'],
    тг: ['KZT'],
    лв: ['BGN'],
    '₪': ['ILS'],
    '₺': ['TRY'],
    tl: ['TRY'],
    '₫': ['VND'],
    '฿': ['THB'],
    '₱': ['PHP'],
    '₦': ['NGN'],
    zł: ['PLN'],
    kč: ['CZK'],
    rp: ['IDR'],
    rm: ['MYR'],
    dt: ['TND'],
  }),
);

// Not every ISO 4217 code: in running text, ALL, CUP, GEL, PEN and TOP are words.
const CODES_IN_TEXT = [
  ...new Set([...CURRENCIES_BY_SYMBOL.values()].flat().filter(Boolean)),
  ...['CHF', 'HUF', 'ZAR', 'SAR', 'QAR', 'KWD', 'DZD', 'XPF', 'RSD'],
];

const [LETTER_SYMBOLS, SIGNS] = partition([...CURRENCIES_BY_SYMBOL.keys()], (symbol) => symbol.length > 1);
const LETTER_PATTERN = [
  String.raw`(?:US|CA?|AU|NZ|HK|NT) \$`,
  ...[...LETTER_SYMBOLS, ...CODES_IN_TEXT].map(escapeRegExp),
].join('|');

/** Matches a symbol or a code that is not part of a word, `US $` and `$ CA` included. It needs the flags `iu`. */
export const CURRENCY_PATTERN = String.raw`(?:(?<!\p{L})(?:${LETTER_PATTERN})|\$ ?(?:US|CA|AU)D?)(?!\p{L})\.?|[${SIGNS.join('')}]`;

/**
 * @param {string | undefined} symbol A symbol or an ISO 4217 code, in any case.
 * @param {string | undefined} countryCurrency The currency of the page's country.
 * @returns {string | null} An ISO 4217 code.
 */
export function resolveCurrency(symbol = '', countryCurrency) {
  const key = symbol
    .toLowerCase()
    .replace(/[\s.]/g, '')
    .replace(/^\$(us|ca|au)d?$/, '$1$');
  if (isCurrency(key.toUpperCase())) return key.toUpperCase();
  const currencies = CURRENCIES_BY_SYMBOL.get(key) ?? [null];
  return currencies.includes(countryCurrency) ? countryCurrency : currencies[0];
}
