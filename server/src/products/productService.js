import { OutboundError } from '../outbound/OutboundError.js';
import { isHomePageRedirect } from './homePageRedirect.js';
import { createEmptyProductInfo } from './productInfo.js';

const FETCH_RATE_LIMIT = { name: 'productFetch', maxCount: 300, windowSeconds: 60 * 60 };
// Covers the download and the extraction, and leaves a margin for the response to arrive within 8 s.
const FETCH_TIMEOUT_MS = 7500;
const MAX_PAGE_BYTES = 10 * 1024 * 1024;
const ACCEPT_LANGUAGE_BY_LOCALE = { en: 'en,*;q=0.5', fr: 'fr,en;q=0.7,*;q=0.5' };

const isHtmlPage = ({ status, contentType }) => status === 200 && (!contentType || /html/i.test(contentType));

async function readProductPage({ outboundClient, extractionPool }, { url, locale }) {
  const signal = AbortSignal.timeout(FETCH_TIMEOUT_MS);
  const download = await outboundClient.download(url, {
    accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
    acceptLanguage: ACCEPT_LANGUAGE_BY_LOCALE[locale],
    maxBytes: MAX_PAGE_BYTES,
    timeoutMs: FETCH_TIMEOUT_MS,
  });
  if (!isHtmlPage(download) || isHomePageRedirect(url, download.url)) return createEmptyProductInfo(url);
  return extractionPool.extract(download, { signal });
}

/**
 * Returns null fields for a page that cannot be read. `url` stays as the user gave it, since a shop's redirects
 * depend on where the server is.
 *
 * @returns {Promise<import('./productInfo.js').ProductInfo>}
 */
export async function fetchProductInfo(context, { user, url }) {
  await context.rateLimiter.consume(FETCH_RATE_LIMIT, user.id);
  try {
    return { ...(await readProductPage(context, { url, locale: user.locale })), url };
  } catch (error) {
    const level = error instanceof OutboundError ? 'debug' : 'warn';
    context.logger[level]({ error }, 'product page is unreadable');
    return createEmptyProductInfo(url);
  }
}
