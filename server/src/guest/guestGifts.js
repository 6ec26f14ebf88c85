import { isCancellable } from '../claims/guestClaimService.js';
import { readGuestTokenHashes } from '../claims/guestToken.js';
import { listGuestClaims } from './guestRepository.js';

/** The requesting guest's claims in `request.registry`, cancelled ones included, each with `isCancellable`. */
export async function loadOwnClaims({ database, clock }, request) {
  const claims = await listGuestClaims(database, {
    registryId: request.registry.id,
    guestTokenHashes: readGuestTokenHashes(request),
  });
  return claims.map((claim) => ({ ...claim, isCancellable: isCancellable(claim, clock.now()) }));
}

export const isActiveClaim = (claim) => !claim.cancelledAt;

/** Returns undefined for an unknown or deleted item. */
export async function findPublicItem({ loadPublicRegistry }, registry, itemId) {
  const { items } = await loadPublicRegistry(registry);
  return items.find((item) => item.id === itemId);
}

/** The only place that releases the parents' address and payment instructions to a guest. */
export function getGiverDetails(registry, ownClaims) {
  const activeClaims = ownClaims.filter(isActiveClaim);
  return {
    deliveryDetails: activeClaims.length > 0 ? registry.deliveryDetails : null,
    paymentInstructions: activeClaims.some((claim) => claim.amount) ? registry.paymentInstructions : null,
  };
}
