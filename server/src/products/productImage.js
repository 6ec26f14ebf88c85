import { compact } from 'es-toolkit';
import { SCHEMAS } from '../common/apiSpec.js';
import { isHttpUrl } from '../common/httpUrl.js';

const MAX_URL_LENGTH = SCHEMAS.Url.maxLength;
const MIN_WIDTH_PIXELS = 300;
const ICON_PATH = /\.(svg|ico)$/i;
const GENERIC_IMAGE_WORD = /logo|favicon|placeholder/i;
// `?width=80`, `?imwidth=103`, `photo_100x100.jpg`
const WIDTH_IN_URL = /[?&](?:w|sw|wid|(?:im)?width)=(\d+)|[_-](\d{2,3})x\d*\.\w+(?:\?|$)/i;

/** A file called `logo.png` is the shop's, unless the product is a "Logo bodysuit". */
function isPhotoUrl({ href, pathname }, name) {
  const isGenericImage =
    GENERIC_IMAGE_WORD.test(pathname.split('/').at(-1)) && !GENERIC_IMAGE_WORD.test(name);
  return isHttpUrl(href) && href.length <= MAX_URL_LENGTH && !ICON_PATH.test(pathname) && !isGenericImage;
}

function isThumbnailUrl({ href }) {
  const [, parameterWidth, fileNameWidth] = href.match(WIDTH_IN_URL) ?? [];
  return Number(parameterWidth ?? fileNameWidth) < MIN_WIDTH_PIXELS;
}

/**
 * Returns the first photo of `results` as an absolute URL. A thumbnail is used only if there is no larger photo.
 *
 * @param {import('./extractProductInfo.js').SourceResult[]} results
 */
export function selectImageUrl(results, { baseUrl }, name = '') {
  const urls = compact(results.flatMap(({ imageUrls }) => imageUrls))
    .map((imageUrl) => URL.parse(imageUrl.replaceAll('&amp;', '&'), baseUrl))
    .filter((url) => url && isPhotoUrl(url, name));
  return (urls.find((url) => !isThumbnailUrl(url)) ?? urls[0])?.href;
}
