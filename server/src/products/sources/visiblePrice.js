import { minBy } from 'es-toolkit';
import { getClassWords } from '../classWords.js';
import { getPriceLines, isOtherPriceElement } from '../prices/priceElements.js';
import { readLinePrice } from '../prices/readLinePrice.js';
import { getTextLines } from '../textLines.js';

const MAX_LINES_BEFORE = 8;
const MAX_LINES_AFTER = 80;
// A line above the heading counts as this many lines below it.
const LINE_BEFORE_WEIGHT = 4;
// A price that no class names as one counts as this many lines further away.
const UNMARKED_PRICE_PENALTY = 15;
const MAX_UNMARKED_DISTANCE = 30;

const MIN_CARD_COUNT = 3;
const MAX_SIBLING_COUNT = 20;
const MAX_CARD_LINE_COUNT = 12;

const OTHER_SECTION_TAGS = new Set(['nav', 'footer', 'dialog']);
const OTHER_SECTION_CLASS =
  /\b(related|recommend\w*|similar|(up|cross) ?sells?|recently viewed|mini ?cart|announcement|newsletter|modal|popup)\b/;
const PRICE_ATTRIBUTE = /price|prix|preis|prec[io]|prezzo|prijs/i;
const DELIVERY_CLASS = /\b(shipping|delivery|livraison)\b/;

function listAncestors(element) {
  const ancestors = [];
  for (let node = element; node?.attribs; node = node.parent) ancestors.push(node);
  return ancestors;
}

function isExcluded(element) {
  const classWords = getClassWords(element);
  return (
    OTHER_SECTION_TAGS.has(element.name) ||
    OTHER_SECTION_CLASS.test(classWords) ||
    isOtherPriceElement(element, classWords)
  );
}

/** A card of another product is a short block with a picture and a link, among several like it. */
function isProductCard(element, $) {
  const getFirstClass = ({ attribs }) => attribs.class?.split(' ')[0];
  const isCard = (sibling) =>
    sibling.name === element.name &&
    getFirstClass(sibling) === getFirstClass(element) &&
    $(sibling).find('img').length > 0 &&
    (sibling.name === 'a' || $(sibling).find('a[href]').length > 0) &&
    getTextLines(sibling).length <= MAX_CARD_LINE_COUNT;
  return (
    isCard(element) &&
    element.parent.children.slice(0, MAX_SIBLING_COUNT).filter(isCard).length >= MIN_CARD_COUNT
  );
}

const isDeliveryText = (ancestors) =>
  ancestors.slice(0, 2).some((element) => DELIVERY_CLASS.test(getClassWords(element)));

const isMarkedAsPrice = (ancestors) =>
  ancestors.slice(0, 4).some(({ attribs }) => PRICE_ATTRIBUTE.test(Object.values(attribs).join(' ')));

/**
 * Returns the current price that is displayed nearest to the product heading.
 *
 * @param {import('../parsePage.js').Page} page
 */
export function findVisiblePrice(page) {
  const heading = page.getHeading();
  if (!heading) return null;

  const headingAncestors = new Set(listAncestors(heading.element));
  const lines = getPriceLines(
    page.$.root()[0],
    (element) => !headingAncestors.has(element) && isExcluded(element),
  );
  const headingIndex = lines.findIndex(({ element }) => listAncestors(element).includes(heading.element));
  if (headingIndex === -1) return null;

  const candidates = lines.flatMap((line, index) => {
    const offset = index - headingIndex;
    if (offset < -MAX_LINES_BEFORE || offset > MAX_LINES_AFTER) return [];
    const price = readLinePrice({ text: line.text, previousText: lines[index - 1]?.text }, page);
    if (!price) return [];

    const ancestors = listAncestors(line.element).filter((element) => !headingAncestors.has(element));
    if (isDeliveryText(ancestors) || ancestors.some((element) => isProductCard(element, page.$))) return [];
    const lineDistance = offset < 0 ? -offset * LINE_BEFORE_WEIGHT : offset;
    if (isMarkedAsPrice(ancestors)) return { price, distance: lineDistance };
    return lineDistance <= MAX_UNMARKED_DISTANCE
      ? { price, distance: lineDistance + UNMARKED_PRICE_PENALTY }
      : [];
  });
  return minBy(candidates, ({ distance }) => distance)?.price ?? null;
}
