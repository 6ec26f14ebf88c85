import { Agent, fetch } from 'undici';
import { isHttpUrl } from '../common/httpUrl.js';
import { createConnector } from './createConnector.js';
import { OutboundError } from './OutboundError.js';

const USER_AGENT = 'Mozilla/5.0 (compatible; Nidelle/1.0; gift registry link preview)';
const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
// Shops send more cookies and security policies than Node's default of 16 KB allows.
const MAX_HEADER_BYTES = 128 * 1024;

/** @typedef {{ url: string, status: number, contentType: string | null, body: Buffer }} Download */

function resolveHttpUrl(url, baseUrl) {
  const resolvedUrl = URL.parse(url, baseUrl);
  if (!resolvedUrl || !isHttpUrl(resolvedUrl.href)) {
    throw new OutboundError('invalid_url', 'url is not an http or https URL');
  }
  return resolvedUrl.href;
}

async function fetchWithRedirects(url, options) {
  let currentUrl = resolveHttpUrl(url);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const response = await fetch(currentUrl, { ...options, redirect: 'manual' });
    const location = response.headers.get('location');
    if (!REDIRECT_STATUSES.has(response.status) || !location) return { finalUrl: currentUrl, response };
    await response.body?.cancel();
    // Header values arrive as Latin-1, but servers write a Location with accents in UTF-8.
    currentUrl = resolveHttpUrl(Buffer.from(location, 'latin1').toString(), currentUrl);
  }
  throw new OutboundError('too_many_redirects', `redirect count exceeds ${MAX_REDIRECT_COUNT}`);
}

async function readBody(response, maxBytes) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new OutboundError('too_large', `body exceeds maxBytes ${maxBytes}`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function toOutboundError(error, timeoutMs) {
  if (error instanceof OutboundError) return error;
  if (error.cause instanceof OutboundError) return error.cause;
  if (error.name === 'TimeoutError') {
    return new OutboundError('timeout', `download exceeds timeoutMs ${timeoutMs}`);
  }
  return new OutboundError('network_error', `request failed with ${error.cause?.code ?? error.name}`);
}

/**
 * The one client for URLs that users supply.
 *
 * @param {{ addressPolicy: import('./addressPolicy.js').AddressPolicy }} options
 */
export function createOutboundClient({ addressPolicy }) {
  const dispatcher = new Agent({ connect: createConnector(addressPolicy), maxHeaderSize: MAX_HEADER_BYTES });

  return {
    /**
     * Resolves for any HTTP status, and otherwise throws OutboundError. `maxBytes` applies after decompression,
     * and `timeoutMs` to the whole download, redirects included.
     *
     * @param {string} url
     * @param {{ accept?: string, acceptLanguage?: string, maxBytes: number, timeoutMs: number }} options
     * @returns {Promise<Download>}
     */
    async download(url, { accept = '*/*', acceptLanguage = '*', maxBytes, timeoutMs }) {
      const headers = { accept, 'accept-language': acceptLanguage, 'user-agent': USER_AGENT };
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        const { finalUrl, response } = await fetchWithRedirects(url, { dispatcher, headers, signal });
        return {
          url: finalUrl,
          status: response.status,
          contentType: response.headers.get('content-type'),
          body: await readBody(response, maxBytes),
        };
      } catch (error) {
        throw toOutboundError(error, timeoutMs);
      }
    },

    close: () => dispatcher.destroy(),
  };
}
