import { getClassWords } from '../classWords.js';
import { getTextLines } from '../textLines.js';
import { normalizePriceText } from './parsePrice.js';

const CROSSED_OUT_TAGS = new Set(['del', 's', 'strike']);
const OTHER_PRICE_CLASS = new RegExp(
  [
    String.raw`\b(strike\w*|line through|crossed|barre|msrp|rrp|uvp|instal+ments?|klarna|afterpay|ecotaxe?)\b`,
    String.raw`\b(old|was|original|previous|former|before|compare( at)?|list|retail|unit|ancien) ?(price|prix)\b`,
    String.raw`\b(price|prix) ?(old|was|original|previous|before|compare|per unit|unit)\b`,
  ].join('|'),
);

const REGULAR_PRICE_CLASS = /\b(regular|standard) price\b|\bprice (regular|standard)\b/;
const SALE_PRICE_CLASS =
  /\b(sales?|special|current|now) price\b|\bprice (item )?(sales?|special|current|now)\b/;

const hasSalePrice = (node) =>
  Boolean(node?.attribs && SALE_PRICE_CLASS.test(getClassWords(node))) ||
  Boolean(node?.children?.some(hasSalePrice));

/** True for the markup of a crossed-out price, a unit price or an instalment. */
export function isOtherPriceElement(element, classWords = getClassWords(element)) {
  if (CROSSED_OUT_TAGS.has(element.name) || element.attribs.style?.includes('line-through')) return true;
  // A "regular" price is the current one, unless a sale price stands beside it.
  if (REGULAR_PRICE_CLASS.test(classWords))
    return !hasSalePrice(element) && hasSalePrice(element.parent?.parent);
  return OTHER_PRICE_CLASS.test(classWords);
}

// `19<sup>99</sup>`: two digits in an element of their own, directly after a whole number, are the decimals.
const joinDecimals = (text) => text.replace(/(?<![.,]\d\d)(?<=\d)\t(?=\d\d(?![\d.,]|\s?%))/g, ',');

// A number, a symbol, or the decimals with the euro sign.
const PRICE_FRAGMENT = /^([\d.,]{1,9}|\p{Sc}|[.,]?\d\d\s?€)$/u;

/** Joins a price whose parts are sibling blocks: `<div>24</div><div>,90</div><div>€</div>`. */
function joinFragments(lines) {
  const joinedLines = [];
  lines.forEach((line, index) => {
    const previousLine = lines[index - 1];
    const isContinuation =
      index > 0 &&
      previousLine.element.parent === line.element.parent &&
      PRICE_FRAGMENT.test(line.text) &&
      PRICE_FRAGMENT.test(previousLine.text);
    if (isContinuation) joinedLines.at(-1).text += `\t${line.text}`;
    else joinedLines.push({ ...line });
  });
  return joinedLines;
}

/** The text lines below `root`, normalised for `findPrices` and without the text of other prices. */
export const getPriceLines = (root, isExcluded = isOtherPriceElement) =>
  joinFragments(getTextLines(root, isExcluded)).map(({ text, element }) => ({
    text: normalizePriceText(joinDecimals(text)),
    element,
  }));
