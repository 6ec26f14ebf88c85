import { MAX_LENGTHS } from '../api/generated/limits';
import { formatMoney, getMaxAmount, parseAmount } from './money';

// Each factory returns a `validate` function for react-hook-form: true, or the translated error.

const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/i;

/** Counts code points after trimming, as the server does. */
export const getTextLength = (text) => [...text.trim()].length;

/** The field is optional unless `requiredMessage` is given. */
export const createTextValidator =
  (t, { maxLength, requiredMessage }) =>
  (text) => {
    const length = getTextLength(text);
    if (length === 0) return requiredMessage ?? true;
    return length <= maxLength || t('common:validation.tooLong', { max: maxLength, length });
  };

export const createEmailValidator = (t) => (text) =>
  (EMAIL_PATTERN.test(text.trim()) && getTextLength(text) <= MAX_LENGTHS.Email) ||
  t('common:validation.email');

/** Accepts an empty field. */
export const createAmountValidator =
  (t, { currency, locale }) =>
  (text) => {
    const amount = parseAmount(text, currency);
    if (Number.isNaN(amount)) return t('common:validation.amount');
    const maxAmount = getMaxAmount(currency);
    if (amount <= maxAmount) return true;
    return t('common:validation.amountTooHigh', {
      max: formatMoney(maxAmount, currency, locale, { isCompact: true }),
    });
  };
