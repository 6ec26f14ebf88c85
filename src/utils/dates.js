import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

const DATE_FORMATS = {
  // In French, `do` writes "1er mars" but "2 mars".
  fr: { locale: fr, long: 'do MMMM yyyy', dayMonth: 'do MMMM', short: 'd MMM' },
  en: { locale: enGB, long: 'd MMMM yyyy', dayMonth: 'd MMMM', short: 'd MMM' },
};

/**
 * @param {string} isoText A calendar date, which is read as local time, or a timestamp.
 * @param {'long' | 'dayMonth' | 'short'} style
 */
export function formatDate(isoText, locale, style = 'long') {
  return format(parseISO(isoText), DATE_FORMATS[locale][style], { locale: DATE_FORMATS[locale].locale });
}

/** The local calendar date of `date`, as the API stores it. */
export const toCalendarDate = (date) => format(date, 'yyyy-MM-dd');
