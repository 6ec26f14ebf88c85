import { generateToken, hashToken } from '../common/tokens.js';

const COOKIE_NAME = 'guest';
const COOKIE_LIFETIME_MS = 400 * 24 * 60 * 60 * 1000;
const TOKEN_PATTERN = /^[\w-]{22}$/;

export function readGuestToken(request) {
  const token = request.cookies[COOKIE_NAME];
  return typeof token === 'string' && TOKEN_PATTERN.test(token) ? token : undefined;
}

export function readGuestTokenHash(request) {
  const token = readGuestToken(request);
  return token && hashToken(token);
}

export const readOrGenerateGuestToken = (request) => readGuestToken(request) ?? generateToken();

export function writeGuestToken(config, response, token) {
  response.cookie(COOKIE_NAME, token, {
    httpOnly: true,
    sameSite: 'lax',
    secure: config.publicUrl.startsWith('https:'),
    maxAge: COOKIE_LIFETIME_MS,
  });
}
