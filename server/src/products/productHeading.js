import { maxBy, uniq } from 'es-toolkit';
import { isShopName, splitSegments } from './productName.js';
import { computeSimilarity } from './text.js';
import { getRenderedText } from './textLines.js';

const MAX_CANDIDATE_COUNT = 300;
const MAX_HEADING_LENGTH = 500;
// Without a matching `h1`, another element must resemble the title more closely.
const CANDIDATE_TIERS = [
  { selector: 'h1', minSimilarity: 0.35 },
  { selector: 'h2, h3, [itemprop=name], [class*=title i], [class*=name i]', minSimilarity: 0.6 },
];

/**
 * Finds the element that displays the product's name: the one closest to a title, else the first `h1`.
 *
 * @returns {{ element: object, text: string } | undefined}
 */
export function findProductHeading($, { titles, shopNames }) {
  const listCandidates = (selector) =>
    $(selector)
      .toArray()
      .slice(0, MAX_CANDIDATE_COUNT)
      .map((element) => ({ element, text: getRenderedText(element) }))
      .filter(({ text }) => text && text.length <= MAX_HEADING_LENGTH && !isShopName(text, shopNames));
  const names = uniq(titles.flatMap((title) => [title, splitSegments(title)[0]]));
  const getSimilarity = ({ text }) => Math.max(0, ...names.map((name) => computeSimilarity(text, name)));

  for (const { selector, minSimilarity } of CANDIDATE_TIERS) {
    const heading = maxBy(listCandidates(selector), getSimilarity);
    if (heading && getSimilarity(heading) >= minSimilarity) return heading;
  }
  return listCandidates('h1')[0];
}
