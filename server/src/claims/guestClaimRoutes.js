import { Router } from 'express';
import { hashToken } from '../common/tokens.js';
import { serializeGuestClaim } from './claimSerializer.js';
import { cancelClaim, createClaim } from './guestClaimService.js';
import { readGuestTokenHash, readOrGenerateGuestToken, writeGuestToken } from './guestToken.js';

export function createGuestClaimRoutes(context) {
  const router = Router();

  router.post('/claims', async (request, response) => {
    const guestToken = readOrGenerateGuestToken(request);
    const guestTokenHash = hashToken(guestToken);
    const claim = await createClaim(context, { ...request.body, guestTokenHash });
    // A retry without the cookie must not overwrite the cookie that the first attempt set.
    if (claim.guestTokenHash === guestTokenHash) writeGuestToken(context.config, response, guestToken);
    response.status(201).json(serializeGuestClaim(claim));
  });

  router.delete('/claims/:id', async (request, response) => {
    await cancelClaim(context, { claimId: request.params.id, guestTokenHash: readGuestTokenHash(request) });
    response.status(204).end();
  });

  return router;
}
