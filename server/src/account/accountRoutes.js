import { Router } from 'express';
import { editAccount } from './accountService.js';
import { serializeUser } from './userSerializer.js';

export function createAccountRoutes(context) {
  const router = Router();

  router.get('/account', (request, response) => {
    response.json(serializeUser(context, request.user));
  });

  router.patch('/account', async (request, response) => {
    const user = await editAccount(context, { userId: request.user.id, edit: request.body });
    response.json(serializeUser(context, user));
  });

  return router;
}
