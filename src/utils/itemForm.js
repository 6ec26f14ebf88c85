import { pick, pickBy } from 'es-toolkit';
import { formatAmountInput, parseAmount } from './money';
import { parseLink } from './productLinks';

const EMPTY_ITEM = {
  sourceUrl: null,
  imageUrl: null,
  name: '',
  price: null,
  suggestedBudget: null,
  quantityWanted: 1,
  category: 'other',
  note: null,
  isMustHave: false,
  acceptsSecondHand: false,
  isGroupGift: false,
};
const VERBATIM_FIELDS = [
  'name',
  'currency',
  'quantityWanted',
  'category',
  'isMustHave',
  'acceptsSecondHand',
  'isGroupGift',
];
const AMOUNT_FIELDS = ['price', 'suggestedBudget'];

// In minor units. The app knows no exchange rates, so other currencies get no suggestion.
const COSTLY_PRICE_BY_CURRENCY = {
  EUR: 15_000,
  GBP: 15_000,
  USD: 15_000,
  CHF: 15_000,
  CAD: 20_000,
  AUD: 25_000,
};

/** The form's values for a stored item, or for the known fields of a new one. `currency` is required. */
export function toFormValues(itemFields, locale) {
  const item = { ...EMPTY_ITEM, ...itemFields };
  return {
    ...pick(item, VERBATIM_FIELDS),
    sourceUrl: item.sourceUrl ?? '',
    photoUri: (item.photoId ? item.photo?.cardUrl : item.imageUrl) ?? '',
    price: formatAmountInput(item.price, item.currency, locale),
    suggestedBudget: formatAmountInput(item.suggestedBudget, item.currency, locale),
    note: item.note ?? '',
  };
}

/** The item fields of valid form values, without the photo. */
export const toItemFields = (values) => ({
  ...pick(values, VERBATIM_FIELDS),
  ...(values.isGroupGift && { quantityWanted: 1 }),
  // A paste can put line breaks in the field.
  name: values.name.replace(/\s*\n\s*/g, ' '),
  sourceUrl: parseLink(values.sourceUrl)?.url ?? null,
  price: parseAmount(values.price, values.currency),
  suggestedBudget: parseAmount(values.suggestedBudget, values.currency),
  note: values.note,
});

/** Only what the user changed, so that a co-owner's edit of another field survives. */
export function getItemChanges(initialValues, values) {
  const initialFields = toItemFields(initialValues);
  const fields = toItemFields(values);
  const changes = pickBy(fields, (value, name) => value !== initialFields[name]);
  // An amount keeps the currency in which it was typed.
  if ('currency' in changes) return { ...changes, ...pick(fields, AMOUNT_FIELDS) };
  return AMOUNT_FIELDS.some((name) => name in changes) ? { ...changes, currency: fields.currency } : changes;
}

/**
 * Why the group gift option of `item`, and its currency if it is a group gift, cannot change.
 *
 * @returns {'hidden' | 'claimed' | null}
 */
export function getGroupGiftLock(registry, item) {
  if (!item) return null;
  if (!registry.hasClaimData) return 'hidden';
  return item.claims.length > 0 ? 'claimed' : null;
}

/** Whether the changes in the second argument touch what `getGroupGiftLock` protects. */
export const hasGroupGiftChange = (item, { isGroupGift = item.isGroupGift, currency = item.currency }) =>
  isGroupGift !== item.isGroupGift || (isGroupGift && currency !== item.currency);

export const shouldSuggestGroupGift = ({ price, currency, quantityWanted, isGroupGift }) =>
  !isGroupGift && quantityWanted === 1 && parseAmount(price, currency) >= COSTLY_PRICE_BY_CURRENCY[currency];
