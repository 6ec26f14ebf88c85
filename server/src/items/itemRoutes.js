import { Router } from 'express';
import { getOwnership } from '../registries/registryRoutes.js';
import { loadItemResource } from './itemSerializer.js';
import { createItem, deleteItem, editItem, reorderItems } from './itemService.js';

export function createItemRoutes(context) {
  const router = Router();

  router.post('/registries/:id/items', async (request, response) => {
    const result = await createItem(context, { ...getOwnership(request), fields: request.body });
    response.status(201).json(await loadItemResource(context, result));
  });

  router.put('/registries/:id/item-order', async (request, response) => {
    const itemIds = await reorderItems(context, { ...getOwnership(request), edit: request.body });
    response.json({ itemIds });
  });

  router.patch('/items/:id', async (request, response) => {
    const result = await editItem(context, {
      userId: request.user.id,
      itemId: request.params.id,
      edit: request.body,
    });
    response.json(await loadItemResource(context, result));
  });

  router.delete('/items/:id', async (request, response) => {
    await deleteItem(context, { userId: request.user.id, itemId: request.params.id });
    response.status(204).end();
  });

  return router;
}
