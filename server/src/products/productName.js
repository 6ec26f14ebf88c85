import { SCHEMAS } from '../common/apiSpec.js';
import { computeWordCoverage, splitWords, toPlainText } from './text.js';

const MAX_NAME_LENGTH = SCHEMAS.ItemName.maxLength;
const MIN_HEADING_COVERAGE = 0.75;
// The capture group makes `split` keep the separators, at odd indexes.
const SEPARATOR = /( ?[|｜] ?| [-–—•·»›:]+ |: )/;

const toComparisonKey = (text) => splitWords(text).join('');

/** True for `Vertbaudet` and for `www.vertbaudet.fr`. */
export function isShopName(text, shopNames) {
  const key = toComparisonKey(text.replace(/^www\.|(\.[a-z]{2,3}){1,2}$/gi, ''));
  return shopNames.some((shopName) => [key, toComparisonKey(text)].includes(toComparisonKey(shopName)));
}

const mentionsShop = (text, shopNames) =>
  shopNames.map(toComparisonKey).some((key) => key.length > 2 && toComparisonKey(text).includes(key));

export const splitSegments = (text) => text.split(SEPARATOR).filter((_part, index) => index % 2 === 0);

/** Cuts `text` before the first later segment that satisfies `isSuffix`. */
function removeSuffix(text, isSuffix) {
  const parts = text.split(SEPARATOR);
  const suffixIndex = parts.findIndex((part, index) => index > 0 && index % 2 === 0 && isSuffix(part));
  return suffixIndex === -1 ? text : parts.slice(0, suffixIndex - 1).join('');
}

function removeShopPrefix(title, shopNames) {
  const [firstSegment, , ...otherParts] = title.split(SEPARATOR);
  return otherParts.length > 0 && isShopName(firstSegment, shopNames) ? otherParts.join('') : title;
}

/** Cleans a field that holds the product's name. */
export const cleanName = (name, { shopNames }) =>
  removeSuffix(toPlainText(name), (segment) => isShopName(segment, shopNames));

/**
 * Cleans a page title. Titles are written for search engines ("Buy … online | Shop"), so one that contains the
 * product heading is replaced by that heading.
 */
export function cleanTitle(title, { shopNames, titles, getHeading }) {
  const text = toPlainText(title);
  const heading = getHeading();
  // A shop may give every page the same Open Graph title, so another title can confirm the heading.
  const confirmingTitles = mentionsShop(text, shopNames) ? [text, ...titles] : [text];
  const containsHeading = (other) => computeWordCoverage(heading.text, other) >= MIN_HEADING_COVERAGE;
  if (heading && confirmingTitles.some(containsHeading)) return heading.text;

  const unprefixedText = removeShopPrefix(text, shopNames);
  const name = removeSuffix(unprefixedText, (segment) => mentionsShop(segment, shopNames));
  return name === text ? text.replace(/(?<=\S) ?\|[^|]*$/, '') : name;
}

/** Cuts `name` to the limit of an item's name, in code points, at a word boundary if it has one. */
export function truncateName(name) {
  const codePoints = [...name];
  if (codePoints.length <= MAX_NAME_LENGTH) return name;
  const spaceIndex = codePoints.lastIndexOf(' ', MAX_NAME_LENGTH);
  return codePoints
    .slice(0, spaceIndex > MAX_NAME_LENGTH / 2 ? spaceIndex : MAX_NAME_LENGTH)
    .join('')
    .replace(/[\s,;:|(–—-]+$/, '');
}
