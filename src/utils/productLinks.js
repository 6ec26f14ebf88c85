import { LinkifyIt } from 'linkify-it';

const BARE_URL_PATTERN = /^https?:\/\/\S+$/i;
// linkify-it needs a space or punctuation before a link, and keeps an emoji that follows it.
const EMOJI_PATTERN = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\uFE0F|\u200D/gu;
// "www." or a path marks a link whatever its top-level domain, of which linkify-it knows only the common ones.
const SCHEMELESS_URL_PATTERN = /(^|\s)(?=www\.|(?:[a-z\d-]+\.)+[a-z]{2,}\/)/gi;
// The URL keyboard has a key that types ".com", or a local suffix such as ".co.uk".
const DOMAIN_KEY_PATTERN = /^(\.[a-z]{2,3}){1,2}$/;
const TRACKING_PARAMETER_PATTERN =
  /^(utm_.*|mc_.*|pd_rd_.*|pf_rd_.*|gad_.*|.*clid|[gw]braid|srsltid|igsh(id)?|ref_?|tag|awc|_ga|_gl|qid|sr|psc|th)$/i;

const linkify = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: false })
  .add('ftp:', null)
  .add('mailto:', null)
  .add('//', null);

export const isHttpUrl = (text) => BARE_URL_PATTERN.test(text) && URL.canParse(text);

/**
 * Finds the product link in pasted or shared text.
 *
 * @returns {{ url: string, surroundingText: string } | null} `url` is http(s).
 */
export function parseLink(text) {
  // A URL on its own is exact, even if it ends with punctuation.
  if (isHttpUrl(text.trim())) return { url: text.trim(), surroundingText: '' };

  const plainText = text.replace(EMOJI_PATTERN, ' ').replace(SCHEMELESS_URL_PATTERN, '$1https://');
  const matches = linkify.match(plainText) ?? [];
  // In "Seen on Shop.fr: https://…", the bare domain is only the shop's name.
  const match = matches.find(({ schema }) => schema) ?? matches[0];
  if (!match) return null;

  const url = match.schema ? match.raw : `https://${match.raw}`;
  const surroundingText = `${plainText.slice(0, match.index)} ${plainText.slice(match.lastIndex)}`.trim();
  return isHttpUrl(url) ? { url, surroundingText } : null;
}

/** The text that a paste put in a field, or null if the change from `previousText` is a keystroke or a deletion. */
export function getPastedText(previousText, text) {
  if (Math.abs(text.length - previousText.length) <= 1 || previousText.includes(text)) return null;
  // A paste over a selected link can extend that link, as "/p" and "/p2.html" do, so only a new scheme splits it.
  const appendedText = text.startsWith(previousText) ? text.slice(previousText.length) : '';
  if (DOMAIN_KEY_PATTERN.test(appendedText)) return null;
  return /https?:\/\//i.test(appendedText) ? appendedText : text;
}

export const getShopHost = (url) => new URL(url).hostname.replace(/^www\./, '');

/** Equal for two links to one product that differ only by scheme, "www.", fragment or tracking parameters. */
export function getLinkKey(url) {
  const { pathname, searchParams } = new URL(url);
  const path = pathname.replace(/\/(ref=[^/]*)?$/, '');
  const parameters = [...searchParams].filter(([name]) => !TRACKING_PARAMETER_PATTERN.test(name));
  return JSON.stringify([getShopHost(url), path, parameters.sort()]);
}
