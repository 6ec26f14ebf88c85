import { load } from 'cheerio/slim';
import { compact, once } from 'es-toolkit';
import { getDomainWithoutSuffix } from 'tldts';
import { getCountryCurrency } from './pageCountry.js';
import { findProductHeading } from './productHeading.js';
import { toPlainText } from './text.js';

/** @typedef {ReturnType<typeof parsePage>} Page */

/** Maps each lowercase `property` or `name` to its first non-empty `content`. */
function readMetaTags($) {
  const contentByKey = new Map();
  for (const { attribs } of $('meta')) {
    const key = (attribs.property ?? attribs.name)?.trim().toLowerCase();
    const content = attribs.content?.trim();
    if (content && !contentByKey.has(key)) contentByKey.set(key, content);
  }
  return contentByKey;
}

/** Parses `html` once, and derives what several sources need. */
export function parsePage({ html, url }) {
  const $ = load(html);
  const pageUrl = new URL(url);
  const meta = readMetaTags($);
  const documentTitle = toPlainText($('title:not(svg title)').first().text());
  const titles = compact([meta.get('og:title'), meta.get('twitter:title'), documentTitle]).map(toPlainText);
  const shopNames = compact([meta.get('og:site_name'), getDomainWithoutSuffix(url)]).map(toPlainText);

  return {
    $,
    url: pageUrl,
    baseUrl: URL.parse($('base[href]').attr('href') ?? '', url) ?? pageUrl,
    meta,
    documentTitle,
    titles,
    shopNames,
    countryCurrency: getCountryCurrency({
      url: pageUrl,
      language: $('html').attr('lang'),
      openGraphLocale: meta.get('og:locale'),
    }),
    getHeading: once(() => findProductHeading($, { titles, shopNames })),
  };
}
