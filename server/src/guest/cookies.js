const COOKIE_LIFETIME_MS = 400 * 24 * 60 * 60 * 1000;

export function writeCookie(config, response, name, value) {
  response.cookie(name, value, {
    httpOnly: true,
    sameSite: 'lax',
    secure: config.publicUrl.startsWith('https:'),
    maxAge: COOKIE_LIFETIME_MS,
  });
}
