import { groupBy, sortBy } from 'es-toolkit';

/**
 * @typedef {import('../api/generated/schema').components['schemas']} Schemas
 * @typedef {{ item: Schemas['Item'], claim: Schemas['Claim'] }} Gift
 * @typedef {{ key: string, giverName: string, isThanked: boolean, gifts: Gift[] }} Guest
 */

/** The name is part of the key because several people may give from one browser. */
const getGuestKey = ({ claim }) =>
  `${claim.guestId ?? claim.source}:${claim.giverName.replace(/\s+/g, ' ').toLowerCase()}`;

/** @returns {Gift[]} Oldest first, without "already owned" records. Empty without claim data. */
function listGifts(registry) {
  if (!registry?.hasClaimData) return [];
  const gifts = registry.items
    .flatMap((item) => item.claims.map((claim) => ({ item, claim })))
    .filter(({ claim }) => claim.source !== 'owned');
  return sortBy(gifts, [({ claim }) => claim.createdAt]);
}

/** @returns {Guest[]} In the order of their first gift. `isThanked` is true when it is for every gift. */
export function groupGiftsByGuest(registry) {
  return Object.entries(groupBy(listGifts(registry), getGuestKey)).map(([key, gifts]) => ({
    key,
    giverName: gifts[0].claim.giverName,
    isThanked: gifts.every(({ claim }) => claim.isThanked),
    gifts,
  }));
}

/** The names of the other guests who gave from `guest`'s browser. The server resets their claims together. */
export function listSameBrowserNames(guests, guest) {
  const { guestId } = guest.gifts[0].claim;
  if (!guestId) return [];
  return guests
    .filter((other) => other !== guest && other.gifts[0].claim.guestId === guestId)
    .map((other) => other.giverName);
}
