import { uniq } from 'es-toolkit';
import { LOCALES } from '../common/translations.js';
import { writeCookie } from './cookies.js';

const COOKIE_NAME = 'lang';
const DEFAULT_LOCALE = 'en';

/** The guest's own choice, else `Accept-Language`, else the owner's. A choice in `?lang=` is remembered. */
export function negotiateLocale(config, request, response) {
  const { lang } = request.query;
  if (LOCALES.includes(lang)) {
    writeCookie(config, response, COOKIE_NAME, lang);
    return lang;
  }
  if (LOCALES.includes(request.cookies[COOKIE_NAME])) return request.cookies[COOKIE_NAME];

  const fallbackLocale = request.registry?.ownerLocale ?? DEFAULT_LOCALE;
  return request.acceptsLanguages(uniq([fallbackLocale, ...LOCALES])) || fallbackLocale;
}
