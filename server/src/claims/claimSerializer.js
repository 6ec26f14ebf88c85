import { hashToken } from '../common/tokens.js';

export function serializeGuestClaim(claim) {
  return {
    id: claim.id,
    itemId: claim.itemId,
    giverName: claim.giverName,
    message: claim.message,
    quantity: claim.quantity,
    amount: claim.amount,
    createdAt: claim.createdAt.toISOString(),
  };
}

export function serializeOwnerClaim(claim) {
  return Object.assign(serializeGuestClaim(claim), {
    registryId: claim.registryId,
    source: claim.source,
    // Differs per registry, so that owners cannot match guests across registries.
    guestId: claim.guestTokenHash && hashToken(claim.registryId + claim.guestTokenHash).slice(0, 16),
    contact: claim.contact,
    isReceived: Boolean(claim.isReceived),
    isThanked: Boolean(claim.isThanked),
  });
}
