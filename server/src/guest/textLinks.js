import { LinkifyIt } from 'linkify-it';
import { isHttpUrl } from '../common/httpUrl.js';

const linkify = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: false });

const getUrl = ({ schema, raw }) => (schema ? raw : `https://${raw}`);

// A link without a scheme needs a path, since a missing space turns "Merci.Je" into a domain.
const isWebLink = (match) => match.raw.includes('/') && isHttpUrl(getUrl(match));

/**
 * Splits `text` into consecutive parts. A part that is an http(s) link has a `url`.
 *
 * @returns {{ text: string, url?: string }[]}
 */
export function splitLinks(text) {
  const parts = [];
  let startIndex = 0;
  for (const match of (linkify.match(text) ?? []).filter(isWebLink)) {
    parts.push({ text: text.slice(startIndex, match.index) }, { text: match.raw, url: getUrl(match) });
    startIndex = match.lastIndex;
  }
  return [...parts, { text: text.slice(startIndex) }];
}
