import { minBy } from 'es-toolkit';
import { findPrices } from '../prices/parsePrice.js';
import { getClassWords, getPriceLines, isOtherPriceElement } from '../prices/priceElements.js';
import { isOtherAmount } from '../prices/priceWording.js';
import { readDisplayedPrice } from '../prices/readPrice.js';

const MAX_LINES_BEFORE = 8;
const MAX_LINES_AFTER = 50;
// A line above the heading counts as this many lines below it.
const LINE_BEFORE_WEIGHT = 4;
// A price that no class names as one counts as this many lines further away.
const UNMARKED_PRICE_PENALTY = 15;
// An amount inside a sentence is seldom the price.
const MAX_LINE_LENGTH = 100;

const OTHER_SECTION_TAGS = new Set(['nav', 'footer', 'dialog']);
const OTHER_SECTION_CLASS =
  /\b(related|recommend\w*|similar|up ?sells?|cross ?sells?|recently viewed|mini ?cart|announcement|newsletter)\b/;

function listAncestors(element) {
  const ancestors = [];
  for (let node = element; node?.attribs; node = node.parent) ancestors.push(node);
  return ancestors;
}

const isOtherSection = (element) =>
  OTHER_SECTION_TAGS.has(element.name) || OTHER_SECTION_CLASS.test(getClassWords(element));

const isMarkedAsPrice = (element) =>
  [...listAncestors(element).slice(0, 4)].some(({ attribs }) =>
    /price|prix|preis|prec[io]|prezzo|prijs/i.test(Object.values(attribs).join(' ')),
  );

/** The first amount of `line` that its neighbouring words do not describe as something else. */
function findLinePrice({ text }, previousLine) {
  if (text.length > MAX_LINE_LENGTH) return undefined;
  const prices = findPrices(text);
  return prices.find(({ startIndex, endIndex }, index) => {
    const textBefore = text.slice(prices[index - 1]?.endIndex ?? 0, startIndex);
    const textAfter = text.slice(endIndex, prices[index + 1]?.startIndex);
    const label = startIndex === 0 && previousLine?.text.endsWith(':') ? previousLine.text : textBefore;
    return !isOtherAmount({ textBefore: label, textAfter });
  });
}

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
    (element) => !headingAncestors.has(element) && (isOtherSection(element) || isOtherPriceElement(element)),
  );
  const headingIndex = lines.findIndex(({ element }) => listAncestors(element).includes(heading.element));
  if (headingIndex === -1) return null;

  const candidates = lines.flatMap((line, index) => {
    const offset = index - headingIndex;
    if (offset < -MAX_LINES_BEFORE || offset > MAX_LINES_AFTER) return [];
    const parsedPrice = findLinePrice(line, lines[index - 1]);
    const price = parsedPrice && readDisplayedPrice(parsedPrice, page);
    if (!price) return [];
    const distance = offset < 0 ? -offset * LINE_BEFORE_WEIGHT : offset;
    return { price, distance: distance + (isMarkedAsPrice(line.element) ? 0 : UNMARKED_PRICE_PENALTY) };
  });
  return minBy(candidates, ({ distance }) => distance)?.price ?? null;
}
