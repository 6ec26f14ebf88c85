import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../utils/dates';
import { formatMoney } from '../utils/money';

/** `formatMoney` and `formatDate`, bound to the current language. */
export function useFormatters() {
  const locale = useTranslation().i18n.language;
  return useMemo(
    () => ({
      locale,
      formatMoney: (amount, currency, options) => formatMoney(amount, currency, locale, options),
      formatDate: (isoText, style) => formatDate(isoText, locale, style),
    }),
    [locale],
  );
}
