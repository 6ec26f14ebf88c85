import { words } from 'es-toolkit';
import { getTextLines } from '../textLines.js';
import { normalizePriceText } from './parsePrice.js';

const CROSSED_OUT_TAGS = new Set(['del', 's', 'strike']);
const OTHER_PRICE_CLASS = new RegExp(
  [
    String.raw`\b(strike\w*|line through|crossed|barre|msrp|rrp|uvp|instal+ments?|klarna|afterpay|ecotaxe?)\b`,
    String.raw`\b(old|was|original|previous|former|before|compare( at)?|list|retail|unit|ancien) ?(price|prix)\b`,
    String.raw`\b(price|prix) ?(old|was|original|previous|before|compare|standard|per unit|unit)\b`,
  ].join('|'),
);

/** The words of an element's class and id, whatever their case convention: `oldPrice` gives `old price`. */
export const getClassWords = ({ attribs }) =>
  words(`${attribs.class ?? ''} ${attribs.id ?? ''}`)
    .join(' ')
    .toLowerCase();

/** True for the markup of a crossed-out price, a unit price or an instalment. */
export const isOtherPriceElement = (element) =>
  CROSSED_OUT_TAGS.has(element.name) ||
  /line-through/.test(element.attribs.style ?? '') ||
  OTHER_PRICE_CLASS.test(getClassWords(element));

// `19<sup>99</sup>`: two digits in an element of their own, directly after a whole number, are the decimals.
const joinDecimals = (text) => text.replace(/(?<![.,]\d\d)(?<=\d)\t(?=\d\d(?![\d.,]|\s?%))/g, ',');

/** The text lines below `root`, normalised for `findPrices` and without the text of other prices. */
export const getPriceLines = (root, isExcluded = isOtherPriceElement) =>
  getTextLines(root, isExcluded).map((line) => ({
    ...line,
    text: normalizePriceText(joinDecimals(line.text)),
  }));
