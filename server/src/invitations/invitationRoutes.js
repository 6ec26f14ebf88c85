import { Router } from 'express';
import { normalizeEmail } from '../account/userService.js';
import { getOwnership } from '../registries/registryRoutes.js';
import { loadRegistryResource } from '../registries/registrySerializer.js';
import { listInvitationsTo } from './invitationRepository.js';
import {
  acceptInvitation,
  declineInvitation,
  inviteCoOwner,
  removeCoOwner,
  revokeInvitation,
} from './invitationService.js';

const getInvitationReference = (request) => ({ userId: request.user.id, invitationId: request.params.id });

export function createInvitationRoutes(context) {
  const router = Router();

  router.put('/registries/:id/invitation', async ({ user, params, body }, response) => {
    const registry = await inviteCoOwner(context, {
      inviter: user,
      registryId: params.id,
      email: normalizeEmail(body.email),
    });
    response.json(await loadRegistryResource(context, registry));
  });

  router.delete('/registries/:id/invitation', async (request, response) => {
    const registry = await revokeInvitation(context, getOwnership(request));
    response.json(await loadRegistryResource(context, registry));
  });

  router.delete('/registries/:id/co-owner', async (request, response) => {
    await removeCoOwner(context, getOwnership(request));
    response.status(204).end();
  });

  router.get('/invitations', async (request, response) => {
    response.json({ invitations: await listInvitationsTo(context.database, request.user.email) });
  });

  router.post('/invitations/:id/accept', async (request, response) => {
    const registry = await acceptInvitation(context, getInvitationReference(request));
    response.json(await loadRegistryResource(context, registry));
  });

  router.post('/invitations/:id/decline', async (request, response) => {
    await declineInvitation(context, getInvitationReference(request));
    response.status(204).end();
  });

  return router;
}
