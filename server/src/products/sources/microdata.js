import { getPriceLines, isOtherPriceElement } from '../prices/priceElements.js';
import { getRenderedText } from '../textLines.js';
import { readSchemaProduct } from './schemaProduct.js';
import { hasType } from './schemaValues.js';

const TEXT_PROPERTIES = new Set(['name', 'sku', 'priceCurrency', 'availability']);
const PRICE_PROPERTIES = new Set(['price', 'lowPrice']);

const isItem = ({ attribs }) => 'itemscope' in attribs || 'itemtype' in attribs;

function readValue(element, property) {
  const { content, href, src, value, 'data-src': lazySource } = element.attribs;
  if (content) return content;
  if (PRICE_PROPERTIES.has(property)) return value ?? getPriceLines(element)[0]?.text;
  if (property === 'name') return getRenderedText(element);
  return href ?? lazySource ?? src ?? (TEXT_PROPERTIES.has(property) ? getRenderedText(element) : undefined);
}

/** Converts the page's items to the shape of JSON-LD, and returns those that are no property of another. */
function readItems($) {
  const rootItems = [];
  // Holds the properties that have no enclosing item.
  const documentItem = {};
  const itemByElement = new Map();
  const findOwner = (element) =>
    element ? (itemByElement.get(element) ?? findOwner(element.parent)) : documentItem;

  for (const element of $('[itemprop], [itemscope], [itemtype]')) {
    const owner = findOwner(element.parent);
    const properties = element.attribs.itemprop?.match(/[a-z]+/gi) ?? [];
    const item = isItem(element) ? { '@type': element.attribs.itemtype?.trim().split(/\s+/) } : undefined;
    if (item) itemByElement.set(element, item);
    if (item && (properties.length === 0 || owner === documentItem)) rootItems.push(item);

    for (const property of properties) {
      if (PRICE_PROPERTIES.has(property) && isOtherPriceElement(element)) continue;
      if (!Object.hasOwn(owner, property)) owner[property] = [];
      owner[property].push(item ?? readValue(element, property));
    }
  }
  return [...rootItems, documentItem];
}

/** Many themes close the product's element before its offer. One such offer is the product's; several are not. */
function adoptOrphanOffer(items) {
  const offers = items.filter(
    (item) => item.price?.length === 1 && (!item['@type'] || hasType(item, /Offer$/)),
  );
  return offers.length === 1 ? [...items, { '@type': 'Product', offers }] : items;
}

/** @param {import('../parsePage.js').Page} page */
export const readMicrodata = (page) => readSchemaProduct(adoptOrphanOffer(readItems(page.$)), page);
