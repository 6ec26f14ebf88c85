import { createHash } from 'node:crypto';
import { memoize } from 'es-toolkit';
import { Eta } from 'eta';
import { getTranslator, LOCALES } from '../common/translations.js';
import { ART_SYMBOLS, ASSET_PATH, STYLESHEET } from './assets.js';
import { encodeBody, negotiateEncoding, sendEncodedBody } from './encodedBody.js';
import { createFormatters } from './formatters.js';
import { negotiateLocale } from './locale.js';
import { splitLinks } from './textLinks.js';

export const NO_STORE = 'private, no-store';

const PAGE_HEADERS = {
  'Content-Security-Policy': [
    "default-src 'none'",
    `style-src 'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`,
    ...['script-src', 'img-src', 'font-src', 'connect-src', 'form-action'].map((name) => `${name} 'self'`),
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  Vary: 'Accept, Accept-Encoding, Accept-Language, Cookie',
  'X-Robots-Tag': 'noindex, nofollow',
};

const eta = new Eta({
  views: `${import.meta.dirname}/templates`,
  cache: true,
  rmWhitespace: true,
  functionHeader: 'const { t, renderIcon, renderArt } = it;',
});

const renderSymbol = (kind, name) =>
  `<svg class="${kind}" aria-hidden="true"><use href="#${kind}-${name}"/></svg>`;

function createTemplateGlobals(locale) {
  const translate = getTranslator(locale, 'guest');
  // A long list repeats the same few labels thousands of times.
  const translateLabel = memoize((key) => translate(key));
  return {
    ...createFormatters(locale),
    t: (key, values) => (values ? translate(key, values) : translateLabel(key)),
    renderIcon: (name) => renderSymbol('icon', name),
    renderArt: (name) => renderSymbol('art', name),
    splitLinks,
    locale,
    otherLocale: LOCALES.find((candidate) => candidate !== locale),
    assetPath: ASSET_PATH,
    stylesheet: STYLESHEET,
    artSymbols: ART_SYMBOLS,
  };
}

const TEMPLATE_GLOBALS = Object.fromEntries(LOCALES.map((locale) => [locale, createTemplateGlobals(locale)]));

export const getRegistryPath = (registry) => `/public/${registry.shareSlug}`;

export const renderPage = (template, locale, view) =>
  eta.render(template, { ...TEMPLATE_GLOBALS[locale], ...view });

export function sendPageBody(response, body, { type = 'html', cacheControl }) {
  response.type(type).set(PAGE_HEADERS).set('Cache-Control', cacheControl);
  sendEncodedBody(response, body);
}

/** Renders `template` for this request alone. */
export async function sendPage({ config }, response, template, view) {
  const request = response.req;
  const html = renderPage(template, negotiateLocale(config, request, response), {
    registryPath: request.registry && getRegistryPath(request.registry),
    ...view,
  });
  sendPageBody(response, await encodeBody(html, negotiateEncoding(request)), { cacheControl: NO_STORE });
}
