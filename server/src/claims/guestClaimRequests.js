import { hashToken } from '../common/tokens.js';
import { getClientNetwork } from '../http/rateLimiter.js';
import { cancelClaim, createClaim } from './guestClaimService.js';
import {
  readGuestTokenHashes,
  readGuestTokens,
  readOrGenerateGuestTokens,
  writeGuestTokens,
} from './guestToken.js';

const HOUR_SECONDS = 60 * 60;

// The network limit leaves 5 requests each to 50 guests on one Wi-Fi, and bounds a client that drops its cookie.
const defineLimits = (name) => ({
  perGuest: { name: `${name}PerGuest`, maxCount: 20, windowSeconds: HOUR_SECONDS },
  perNetwork: { name: `${name}PerNetwork`, maxCount: 250, windowSeconds: HOUR_SECONDS },
});

export const CLAIM_LIMITS = defineLimits('claim');
export const CANCELLATION_LIMITS = defineLimits('cancellation');

// The guest limit comes first, so that one limited guest does not use up the limit of their network.
async function consumeLimits({ rateLimiter }, limits, request, guestToken) {
  if (guestToken) await rateLimiter.consume(limits.perGuest, guestToken);
  await rateLimiter.consume(limits.perNetwork, getClientNetwork(request));
}

/** What the JSON route and the form route share: rate limits, the guest cookie and the claim itself. */
export async function submitClaim(context, request, response, fields) {
  const guestTokens = readOrGenerateGuestTokens(request);
  await consumeLimits(context, CLAIM_LIMITS, request, guestTokens[0]);

  const guestTokenHash = hashToken(guestTokens[0]);
  const claim = await createClaim(context, { ...fields, guestTokenHash });
  // A retry without the cookie must not overwrite the cookie that the first attempt set.
  if (claim.guestTokenHash === guestTokenHash) writeGuestTokens(context.config, response, guestTokens);
  return claim;
}

export async function submitCancellation(context, request, claimId) {
  await consumeLimits(context, CANCELLATION_LIMITS, request, readGuestTokens(request)[0]);
  await cancelClaim(context, { claimId, guestTokenHashes: readGuestTokenHashes(request) });
}
