import { compact } from 'es-toolkit';
import { cleanName, cleanTitle } from '../productName.js';
import { findVisibleImageUrls } from './visibleImage.js';
import { findVisiblePrice } from './visiblePrice.js';

function readName(page) {
  const heading = page.getHeading();
  return heading ? cleanName(heading.text, page) : cleanTitle(page.documentTitle, page);
}

/** @param {import('../parsePage.js').Page} page */
export const readVisibleText = (page) => ({
  name: readName(page),
  imageUrls: findVisibleImageUrls(page),
  prices: compact([findVisiblePrice(page)]),
});
