import { generateToken, hashToken } from '../common/tokens.js';
import { writeCookie } from '../guest/cookies.js';

const COOKIE_NAME = 'guest';
const TOKEN_PATTERN = /^[\w-]{22}$/;
const TOKEN_SEPARATOR = '.';
// Keeps the cookie far below the 4 KB that browsers accept.
const MAX_TOKEN_COUNT = 50;

export const formatGuestTokens = (tokens) => tokens.slice(0, MAX_TOKEN_COUNT).join(TOKEN_SEPARATOR);

export function parseGuestTokens(text) {
  if (typeof text !== 'string') return [];
  return text.split(TOKEN_SEPARATOR, MAX_TOKEN_COUNT).filter((token) => TOKEN_PATTERN.test(token));
}

/** A browser holds several tokens once it has opened a private link. New claims use the first. */
export const readGuestTokens = (request) => parseGuestTokens(request.cookies[COOKIE_NAME]);

export const readGuestTokenHashes = (request) => readGuestTokens(request).map(hashToken);

export function readOrGenerateGuestTokens(request) {
  const tokens = readGuestTokens(request);
  return tokens.length > 0 ? tokens : [generateToken()];
}

export const writeGuestTokens = (config, response, tokens) =>
  writeCookie(config, response, COOKIE_NAME, formatGuestTokens(tokens));
