import { listActiveClaims } from '../claims/claimRepository.js';
import { LIMITS } from '../common/apiSpec.js';
import { toMinorUnits } from '../common/currency.js';
import { BadRequestError, ConflictError } from '../common/errors.js';

/** The limit is in major units, so the OpenAPI schema alone cannot express it. */
export function assertAmountsInRange(amounts, currency) {
  const maxAmount = toMinorUnits(LIMITS.maxAmountMajorUnits, currency);
  for (const [field, amount] of Object.entries(amounts)) {
    if (amount > maxAmount) {
      throw new BadRequestError(`${field} ${amount} exceeds the maximum ${maxAmount} for ${currency}`, {
        field,
      });
    }
  }
}

/** An owner who hides claims gets the same refusal with or without them, so the answer reveals nothing. */
export async function assertGroupGiftEditable(transaction, { registry, item, editedItem }) {
  const changesMode = Boolean(editedItem.isGroupGift) !== Boolean(item.isGroupGift);
  const changesPledgeCurrency = item.isGroupGift && editedItem.currency !== item.currency;
  if (!changesMode && !changesPledgeCurrency) return;

  if (registry.hideClaims || (await listActiveClaims(transaction, { itemId: item.id })).length > 0) {
    throw new ConflictError(
      'isGroupGift and the currency of a group gift are fixed while the item has claims or claims are hidden',
      { code: 'group_gift_locked' },
    );
  }
}
