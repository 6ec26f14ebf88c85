import { once } from 'es-toolkit';
import { parsePage } from './parsePage.js';
import { selectPriceFields } from './prices/selectPriceFields.js';
import { selectImageUrl } from './productImage.js';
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
 * @property {(import('./productInfo.js').Price & { excludesTax?: boolean })[]} prices Best first.
 * @property {boolean} [isSelectedByUrl] Whether the URL names the variant that `prices` belong to.
 */

// In order of precedence. Only these may give `price`.
const METADATA_SOURCES = [readJsonLd, readOpenGraph, readMicrodata];

const selectName = (results, { shopNames }) =>
  results.map(({ name }) => name).find((name) => name && !isShopName(name, shopNames));

/**
 * Reads a shop page's product. Each field comes from the first source that has it.
 *
 * @param {{ html: string, url: string }} document `url` is the final URL, after redirects.
 * @returns {import('./productInfo.js').ProductInfo}
 */
export function extractProductInfo({ html, url }) {
  const page = parsePage({ html, url });
  const metadataResults = METADATA_SOURCES.map((readSource) => readSource(page));
  const hasMetadataPrice = metadataResults.some(({ prices }) => prices.length > 0);
  if (!hasMetadataPrice && isUnreadablePage(page)) return createEmptyProductInfo(url);

  // The visible text is no fallback on Amazon: a page without a buy box displays only other products' prices.
  const getDisplayedResult = once(() => readAmazon(page) ?? readVisibleText(page));
  const name = selectName(metadataResults, page) ?? selectName([getDisplayedResult()], page);
  const imageUrl =
    selectImageUrl(metadataResults, page, name) ?? selectImageUrl([getDisplayedResult()], page, name);
  return {
    ...createEmptyProductInfo(url),
    name: name ? truncateName(name) : null,
    imageUrl: imageUrl ?? null,
    ...selectPriceFields(metadataResults, () => getDisplayedResult().prices[0]),
  };
}
