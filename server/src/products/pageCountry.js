import countryToCurrency from 'country-to-currency';

// Country domains that are sold worldwide as generic ones.
const GENERIC_DOMAINS = new Set(['ai', 'cc', 'co', 'fm', 'io', 'ly', 'me', 'to', 'tv']);

function getDomainCountry(hostname) {
  const topLevelDomain = hostname.split('.').at(-1);
  if (topLevelDomain === 'uk') return 'gb';
  return GENERIC_DOMAINS.has(topLevelDomain) && !/\.com\.\w+$/.test(hostname) ? undefined : topLevelDomain;
}

const getLocaleCountry = (locale) => locale?.match(/^[a-z]{2}[-_]([a-z]{2})$/i)?.[1];

const getLanguageCountry = (language) =>
  /^[a-z]{2}$/i.test(language ?? '') ? new Intl.Locale(language).maximize().region : undefined;

/** Returns the currency of the country that the page is for, or undefined. It only resolves symbols like `$`. */
export function getCountryCurrency({ url, language, openGraphLocale }) {
  const [, firstSegment, secondSegment] = url.pathname.split('/');
  return [
    getLocaleCountry(firstSegment),
    getDomainCountry(url.hostname),
    secondSegment?.length === 2 ? firstSegment : undefined,
    getLocaleCountry(language),
    getLocaleCountry(openGraphLocale),
    firstSegment,
    getLanguageCountry(language),
  ]
    .filter((country) => country?.length === 2)
    .map((country) => countryToCurrency[country.toUpperCase()])
    .find(Boolean);
}
