import { compact } from 'es-toolkit';
import { isHttpUrl } from '../common/httpUrl.js';
import { parsePage } from './parsePage.js';
import { createEmptyProductInfo } from './productInfo.js';
import { isShopName, truncateName } from './productName.js';
import { readAmazon } from './sources/amazon.js';
import { readJsonLd } from './sources/jsonLd.js';
import { readMicrodata } from './sources/microdata.js';
import { readOpenGraph } from './sources/openGraph.js';
import { readVisibleText } from './sources/visibleText.js';
import { isUnreadablePage } from './unreadablePage.js';

/**
 * @typedef {object} SourceResult
 * @property {string} [name]
 * @property {(string | undefined)[]} imageUrls As written in the page, best first.
 * @property {import('./productInfo.js').Price | null} [price]
 */

// In order of precedence. Only these may give `price`.
const METADATA_SOURCES = [readJsonLd, readOpenGraph, readMicrodata];
const MAX_URL_LENGTH = 2048;
const NON_PHOTO_PATH = /\.(svg|ico)$|(logo|favicon|placeholder)[^/]*$/i;

const selectName = (results, { shopNames }) =>
  results.map(({ name }) => name).find((name) => name && !isShopName(name, shopNames));

function selectImageUrl(results, { baseUrl }) {
  return compact(results.flatMap(({ imageUrls }) => imageUrls))
    .map((imageUrl) => URL.parse(imageUrl, baseUrl))
    .find(
      (url) =>
        url && isHttpUrl(url.href) && url.href.length <= MAX_URL_LENGTH && !NON_PHOTO_PATH.test(url.pathname),
    )?.href;
}

/** A price without a currency gives way to a later source that states the same amount with one. */
function selectPrice(results) {
  const prices = compact(results.map(({ price }) => price));
  return prices.find(({ price, currency }) => currency && price === prices[0].price) ?? prices[0];
}

/**
 * Reads a shop page's product. Each field comes from the first source that has it.
 *
 * @param {{ html: string, url: string }} document `url` is the final URL, after redirects.
 * @returns {import('./productInfo.js').ProductInfo}
 */
export function extractProductInfo({ html, url }) {
  const page = parsePage({ html, url });
  const metadataResults = METADATA_SOURCES.map((readSource) => readSource(page));
  const hasMetadataPrice = metadataResults.some(({ price }) => price);
  if (!hasMetadataPrice && isUnreadablePage(page)) return createEmptyProductInfo(url);

  // An Amazon page without a buy box displays only the prices of other products.
  const results = [...metadataResults, readAmazon(page) ?? readVisibleText(page)];
  const name = selectName(results, page);
  const price = selectPrice(results) ?? null;
  return {
    ...createEmptyProductInfo(url),
    name: name ? truncateName(name) : null,
    imageUrl: selectImageUrl(results, page) ?? null,
    ...(hasMetadataPrice ? price : { priceCandidate: price }),
  };
}
