import { compact } from 'es-toolkit';
import { cleanName, cleanTitle, isShopName, splitSegments } from '../productName.js';
import { findVisibleImageUrls } from './visibleImage.js';
import { findVisiblePrice } from './visiblePrice.js';

function readName(page) {
  const heading = page.getHeading();
  if (heading) return cleanName(heading.text, page);
  // Without a heading, "Shop - All for your baby" is the title of a page that only a browser fills.
  const startsWithShopName = isShopName(splitSegments(page.documentTitle)[0], page.shopNames);
  return startsWithShopName ? undefined : cleanTitle(page.documentTitle, page);
}

/** @param {import('../parsePage.js').Page} page */
export const readVisibleText = (page) => ({
  name: readName(page),
  imageUrls: findVisibleImageUrls(page),
  prices: compact([findVisiblePrice(page)]),
});
