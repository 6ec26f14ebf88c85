import { compact } from 'es-toolkit';
import { parsePriceText } from '../prices/parsePrice.js';
import { readDisplayedPrice } from '../prices/readPrice.js';
import { normalizeWhitespace } from '../text.js';

const TITLE_SELECTOR = '#productTitle, #ebooksProductTitle';
const IMAGE_SELECTOR = '#landingImage, #imgBlkFront, #ebooksImgBlkFront, #main-image';
// The buy box, newest layout first. `.a-text-price` is a list price or a unit price.
const PRICE_SELECTORS = [
  '#corePrice_feature_div .a-price:not(.a-text-price) .a-offscreen',
  '#corePriceDisplay_desktop_feature_div .priceToPay',
  '#corePrice_desktop .apexPriceToPay .a-offscreen',
  '#priceblock_dealprice, #priceblock_saleprice',
  '#priceblock_ourprice',
  '#price_inside_buybox, #newBuyBoxPrice, #kindle-price',
  '#buybox .offer-price, #buybox #price',
  '#tmmSwatches .selected .a-color-price',
];

function findPrice(page) {
  for (const selector of PRICE_SELECTORS) {
    const parsedPrice = parsePriceText(page.$(selector).first().text());
    if (parsedPrice?.symbol) return readDisplayedPrice(parsedPrice, page);
  }
  return null;
}

/**
 * Amazon publishes no product metadata. Returns null for other shops' pages.
 *
 * @param {import('../parsePage.js').Page} page
 */
export function readAmazon(page) {
  const title = page.$(TITLE_SELECTOR).first();
  const isAmazonPage =
    page.shopNames.includes('amazon') || page.$('#dp, #dp-container, #landingImage').length > 0;
  if (!isAmazonPage || title.length === 0) return null;

  const image = page.$(IMAGE_SELECTOR).first();
  return {
    name: normalizeWhitespace(title.text()),
    imageUrls: [
      image.attr('data-old-hires'),
      image.attr('data-a-dynamic-image')?.match(/"(http[^"]+)"/)?.[1],
      image.attr('src'),
    ],
    prices: compact([findPrice(page)]),
  };
}
