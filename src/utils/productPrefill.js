import { omit, pickBy } from 'es-toolkit';
import { formatAmountInput } from './money';

// The server counts an amount without a currency in hundredths.
const FALLBACK_CURRENCY = 'EUR';

/**
 * The form values of a fetched price, or null if there is none or it is not in `lockedCurrency`.
 *
 * @param {{ price?: number | null, currency?: string | null } | null} offer
 */
export function toPriceValues(offer, { locale, lockedCurrency }) {
  const { price = null, currency } = offer ?? {};
  if (price === null || (lockedCurrency && currency && currency !== lockedCurrency)) return null;
  return {
    price: formatAmountInput(price, currency ?? FALLBACK_CURRENCY, locale),
    ...(currency && { currency }),
  };
}

/**
 * Keeps the `productValues` that overwrite nothing of the user's: those of fields that are empty or still hold
 * their `prefilledValues`, and are not among the `editedFieldNames` (a Set) of the time of the fetch.
 */
export function selectPrefillValues(productValues, { values, prefilledValues, editedFieldNames }) {
  const isReplaceable = (name) =>
    !editedFieldNames.has(name) && (values[name] === '' || values[name] === prefilledValues[name]);
  const selectedValues = pickBy(omit(productValues, ['currency']), (_value, name) => isReplaceable(name));

  const { currency = values.currency } = productValues;
  if (!('price' in selectedValues) || currency === values.currency) return selectedValues;
  // Another currency would change the meaning of the user's budget.
  const isCurrencyChosen = values.suggestedBudget !== '' || editedFieldNames.has('currency');
  return isCurrencyChosen ? { ...selectedValues, price: '' } : { ...selectedValues, currency };
}
