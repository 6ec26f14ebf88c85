import { Router } from 'express';
import { editAccount } from './accountService.js';
import { deleteAccount } from './deletionService.js';
import { createExportUrl, getExportTokenUser } from './exportLinks.js';
import { exportAccount } from './exportService.js';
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

  router.post('/account/delete', async (request, response) => {
    await deleteAccount(context, request.user.id);
    response.status(204).end();
  });

  router.get('/account/export', async (request, response) => {
    response.json(await exportAccount(context, request.user));
  });

  router.post('/account/export-link', (request, response) => {
    response.status(201).json({ url: createExportUrl(context, request.user.id) });
  });

  router.get('/exports/:token', async (request, response) => {
    const accountExport = await exportAccount(
      context,
      await getExportTokenUser(context, request.params.token),
    );
    response.attachment('nidelle-export.json').json(accountExport);
  });

  return router;
}
