import { formatMoney, parseAmount } from './money';
import { createAmountValidator } from './validation';

/** @typedef {{ source: 'recorded' | 'owned', giverName: string, quantity: number, amount: string }} GiftFormValues */

export const getRemainingQuantity = (item) => Math.max(item.quantityWanted - item.quantityGiven, 0);

/** Null unless the item is a group gift with a price. */
export const getRemainingAmount = (item) =>
  item.isGroupGift && item.price ? Math.max(item.price - item.amountPledged, 0) : null;

/** A group gift without a price is an open fund, which cannot be "already owned". */
export const isOpenFund = (item) => item.isGroupGift && !item.price;

export const createPledgeValidator =
  (t, { item, locale }) =>
  (text) => {
    const { currency } = item;
    const amount = parseAmount(text, currency);
    if (amount === null || amount === 0) return t('gifts:record.amountRequired');
    const remainingAmount = getRemainingAmount(item);
    if (remainingAmount !== null && amount > remainingAmount) {
      return t('gifts:record.amountTooHigh', {
        amount: formatMoney(remainingAmount, currency, locale, { isCompact: true }),
      });
    }
    return createAmountValidator(t, { currency, locale })(text);
  };

/**
 * Returns the fields of `recordGift`. An "already owned" group gift takes the whole remaining amount.
 *
 * @param {GiftFormValues} values
 */
export function createGiftRecord(item, { source, giverName, quantity, amount }) {
  const giver = source === 'owned' ? {} : { giverName: giverName.trim() };
  // A guest may have claimed part of the item since `quantity` was chosen.
  if (!item.isGroupGift) return { ...giver, quantity: Math.min(quantity, getRemainingQuantity(item)) };
  return {
    ...giver,
    amount: source === 'owned' ? getRemainingAmount(item) : parseAmount(amount, item.currency),
  };
}
