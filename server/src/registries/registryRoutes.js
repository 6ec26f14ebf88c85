import { Router } from 'express';
import { loadItemResources } from '../items/itemSerializer.js';
import { getOwnedRegistry } from './registryAccess.js';
import { listOwnedRegistries } from './registryRepository.js';
import { loadRegistryResource, loadRegistryResources } from './registrySerializer.js';
import { createRegistry, deleteRegistry, editRegistry, regenerateLink } from './registryService.js';

/** For routes whose `:id` is a registry id. */
export const getOwnership = (request) => ({ userId: request.user.id, registryId: request.params.id });

export function createRegistryRoutes(context) {
  const router = Router();

  router.get('/registries', async (request, response) => {
    const registries = await listOwnedRegistries(context.database, request.user.id);
    response.json({ registries: await loadRegistryResources(context, registries) });
  });

  router.post('/registries', async (request, response) => {
    const registry = await createRegistry(context, { userId: request.user.id, fields: request.body });
    response.status(201).json(await loadRegistryResource(context, registry));
  });

  router.get('/registries/:id', async (request, response) => {
    const registry = await getOwnedRegistry(context.database, getOwnership(request));
    const [resource, items] = await Promise.all([
      loadRegistryResource(context, registry),
      loadItemResources(context, registry),
    ]);
    response.json({ ...resource, items });
  });

  router.patch('/registries/:id', async (request, response) => {
    const registry = await editRegistry(context, { ...getOwnership(request), edit: request.body });
    response.json(await loadRegistryResource(context, registry));
  });

  router.delete('/registries/:id', async (request, response) => {
    await deleteRegistry(context, getOwnership(request));
    response.status(204).end();
  });

  router.post('/registries/:id/regenerate-link', async (request, response) => {
    const registry = await regenerateLink(context, getOwnership(request));
    response.json(await loadRegistryResource(context, registry));
  });

  return router;
}
