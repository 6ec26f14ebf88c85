import { Router } from 'express';
import { loadItemResource } from '../items/itemSerializer.js';
import { editClaim, recordGift, resetClaim } from './ownerClaimService.js';

const getClaimReference = (request) => ({ userId: request.user.id, claimId: request.params.id });

export function createOwnerClaimRoutes(context) {
  const router = Router();

  router.post('/items/:id/claims', async (request, response) => {
    const { user, params, body } = request;
    const result = await recordGift(context, { userId: user.id, itemId: params.id, fields: body });
    response.status(201).json(await loadItemResource(context, result));
  });

  router.patch('/claims/:id', async (request, response) => {
    const result = await editClaim(context, { ...getClaimReference(request), edit: request.body });
    response.json(await loadItemResource(context, result));
  });

  router.post('/claims/:id/reset', async (request, response) => {
    await resetClaim(context, { ...getClaimReference(request), includeSameGuest: false });
    response.status(204).end();
  });

  router.post('/claims/:id/reset-guest', async (request, response) => {
    await resetClaim(context, { ...getClaimReference(request), includeSameGuest: true });
    response.status(204).end();
  });

  return router;
}
