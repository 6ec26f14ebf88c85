import { compact } from 'es-toolkit';
import { readMetadataPrice } from '../prices/readPrice.js';
import { cleanTitle } from '../productName.js';

const PRICE_PREFIXES = ['product:sale_price', 'product:price', 'og:price', 'og:product:price'];
const IMAGE_KEYS = ['og:image:secure_url', 'og:image', 'og:image:url', 'twitter:image', 'twitter:image:src'];

/** @param {import('../parsePage.js').Page} page */
export function readOpenGraph(page) {
  const { meta } = page;
  const title = meta.get('og:title') ?? meta.get('twitter:title');
  const sharedCurrency = PRICE_PREFIXES.map((prefix) => meta.get(`${prefix}:currency`)).find(Boolean);
  const prices = PRICE_PREFIXES.map((prefix) => {
    const currencyText = meta.get(`${prefix}:currency`) ?? sharedCurrency;
    return readMetadataPrice({ value: meta.get(`${prefix}:amount`) ?? meta.get(prefix), currencyText }, page);
  });
  return {
    name: title && cleanTitle(title, page),
    imageUrls: IMAGE_KEYS.map((key) => meta.get(key)),
    prices: compact(prices),
  };
}
