import { getClassWords } from '../classWords.js';
import { computeSimilarity } from '../text.js';

const MIN_SIZE_PIXELS = 100;
const MIN_ALT_SIMILARITY = 0.6;
const GALLERY_CLASS =
  /\b(product|main|primary|hero) (image|img|photo|media|cover)|gallery|zoom|wp post image/;
// Lazy-loading scripts keep the real URL in a data attribute, and a placeholder in `src`.
const URL_ATTRIBUTES = [
  'data-zoom-image',
  'data-large_image',
  'data-src',
  'data-lazy-src',
  'data-original',
  'src',
];

function getImageUrl({ attribs }) {
  const firstSourceSetUrl = attribs.srcset?.trim().split(/,?\s/)[0];
  return [...URL_ATTRIBUTES.map((name) => attribs[name]), firstSourceSetUrl].find(
    (url) => url && !url.startsWith('data:'),
  );
}

const isIcon = ({ attribs }) =>
  [attribs.width, attribs.height].some((size) => size && Number(size) < MIN_SIZE_PIXELS);

/**
 * Returns the images that are described by the product's name or lie in a gallery, best first.
 *
 * @param {import('../parsePage.js').Page} page
 */
export function findVisibleImageUrls({ $, getHeading, documentTitle }) {
  const name = getHeading()?.text ?? documentTitle;
  const computeScore = (image) => {
    const elements = [image, image.parent, image.parent?.parent, image.parent?.parent?.parent];
    const isInGallery = elements.some(
      (element) => element?.attribs && GALLERY_CLASS.test(getClassWords(element)),
    );
    return (
      Number(computeSimilarity(image.attribs.alt ?? '', name) >= MIN_ALT_SIMILARITY) * 2 + Number(isInGallery)
    );
  };
  const imageUrls = $('img')
    .toArray()
    .filter((image) => !isIcon(image))
    .map((image) => ({ url: getImageUrl(image), score: computeScore(image) }))
    .filter(({ score }) => score > 0)
    .toSorted((first, second) => second.score - first.score)
    .map(({ url }) => url);
  return [$('link[rel=image_src]').attr('href'), ...imageUrls];
}
