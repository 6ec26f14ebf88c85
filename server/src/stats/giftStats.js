import { groupBy, orderBy, partition, sumBy } from 'es-toolkit';
import { isOpenFund } from '../items/itemProgress.js';

const isGift = (claim) => claim.source !== 'owned';

const getUnitAmount = (item) => (isOpenFund(item) ? null : (item.price ?? item.suggestedBudget));

/** What the parents already own is neither given nor still wanted, so it leaves both amounts. */
function computeItemValue(item, claims) {
  const unitAmount = getUnitAmount(item);
  const getClaimValue = (claim) => claim.amount ?? claim.quantity * unitAmount;
  const [gifts, ownedClaims] = partition(claims, isGift);
  const totalAmount = Math.max(unitAmount * item.quantityWanted - sumBy(ownedClaims, getClaimValue), 0);
  return {
    currency: item.currency,
    givenAmount: Math.min(sumBy(gifts, getClaimValue), totalAmount),
    totalAmount,
  };
}

function sumValuesPerCurrency(itemValues) {
  const valuesByCurrency = groupBy(itemValues, (value) => value.currency);
  const shares = Object.entries(valuesByCurrency).map(([currency, values]) => ({
    currency,
    givenAmount: sumBy(values, (value) => value.givenAmount),
    totalAmount: sumBy(values, (value) => value.totalAmount),
  }));
  const definedShares = shares.filter((share) => share.totalAmount > 0);
  return orderBy(definedShares, ['totalAmount', 'currency'], ['desc', 'asc']);
}

/** `claims` are the registry's active claims. Those of deleted items, which are not in `items`, do not count. */
export function computeGiftStats(items, claims) {
  const claimsByItemId = groupBy(claims, (claim) => claim.itemId);
  const getClaims = (item) => claimsByItemId[item.id] ?? [];
  const [pricedItems, unpricedItems] = partition(items, (item) => getUnitAmount(item) !== null);
  return {
    claimCount: items.flatMap(getClaims).filter(isGift).length,
    valueShares: sumValuesPerCurrency(pricedItems.map((item) => computeItemValue(item, getClaims(item)))),
    unpricedItemCount: unpricedItems.length,
  };
}
