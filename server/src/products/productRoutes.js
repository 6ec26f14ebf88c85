import { Router } from 'express';
import { fetchProductInfo } from './productService.js';

export function createProductRoutes(context) {
  const router = Router();

  router.post('/products/fetch', async (request, response) => {
    response.json(await fetchProductInfo(context, { user: request.user, url: request.body.url }));
  });

  return router;
}
