import { omit, sumBy } from 'es-toolkit';

const CLAIM_DATA_FIELDS = ['status', 'quantityGiven', 'amountPledged', 'claims'];

/** Sets an item's claims and the fields that the server derives from them. */
export function setClaims(item, claims) {
  const amountPledged = sumBy(claims, (claim) => claim.amount ?? 0);
  const quantityGiven = item.isGroupGift
    ? Number(item.price > 0 && amountPledged >= item.price)
    : sumBy(claims, (claim) => claim.quantity);
  const status = quantityGiven >= item.quantityWanted ? 'given' : 'available';
  return { ...item, status, quantityGiven, amountPledged, claims };
}

/** Leaves an item without claim data as it is. */
export const updateClaims = (item, update) => (item.claims ? setClaims(item, update(item.claims)) : item);

export function removeClaimData(registry) {
  if (!registry.items.some((item) => item.claims)) return registry;
  return { ...registry, items: registry.items.map((item) => omit(item, CLAIM_DATA_FIELDS)) };
}

/** False while `hideClaims` is on, and afterwards until the claims have been fetched again. */
export const hasClaimData = (registry) => !registry.hideClaims && registry.items.every((item) => item.claims);
