import { domainToUnicode } from 'node:url';
import { memoize } from 'es-toolkit';
import { getCurrencyDigits, toMajorUnits } from '../common/currency.js';

const INTL_LOCALES = { en: 'en-GB', fr: 'fr-FR' };

export function createFormatters(locale) {
  const intlLocale = INTL_LOCALES[locale];
  const listFormat = new Intl.ListFormat(intlLocale);

  function createMoneyFormatter(trailingZeroDisplay) {
    const getNumberFormat = memoize(
      (currency) =>
        new Intl.NumberFormat(intlLocale, {
          style: 'currency',
          currency,
          minimumFractionDigits: getCurrencyDigits(currency),
          maximumFractionDigits: getCurrencyDigits(currency),
          trailingZeroDisplay,
        }),
    );
    return (amount, currency) => getNumberFormat(currency).format(toMajorUnits(amount, currency));
  }

  function createDateFormatter(options) {
    const dateFormat = new Intl.DateTimeFormat(intlLocale, { ...options, timeZone: 'UTC' });
    return (calendarDate) => {
      const text = dateFormat.format(new Date(calendarDate));
      return locale === 'fr' ? text.replace(/^1 /, '1er ') : text;
    };
  }

  return {
    /** €449.00 */
    formatPrice: createMoneyFormatter('auto'),
    /** €280, or €280.50 */
    formatAmount: createMoneyFormatter('stripIfInteger'),
    formatCurrencySymbol: (currency) =>
      new Intl.NumberFormat(intlLocale, { style: 'currency', currency })
        .formatToParts(0)
        .find((part) => part.type === 'currency').value,
    formatDate: createDateFormatter({ dateStyle: 'long' }),
    formatDayAndMonth: createDateFormatter({ day: 'numeric', month: 'long' }),
    formatList: (texts) => listFormat.format(texts),
    formatShopName: (url) => domainToUnicode(new URL(url).hostname).replace(/^www\./, ''),
  };
}
