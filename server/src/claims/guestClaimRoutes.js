import { Router } from 'express';
import { serializeGuestClaim } from './claimSerializer.js';
import { submitCancellation, submitClaim } from './guestClaimRequests.js';

export function createGuestClaimRoutes(context) {
  const router = Router();

  router.post('/claims', async (request, response) => {
    const claim = await submitClaim(context, request, response, request.body);
    response.status(201).json(serializeGuestClaim(claim));
  });

  router.delete('/claims/:id', async (request, response) => {
    await submitCancellation(context, request, request.params.id);
    response.status(204).end();
  });

  return router;
}
