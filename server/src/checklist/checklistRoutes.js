import { Router } from 'express';
import { serializeChecklistEntry } from './checklistSerializer.js';
import { createEntry, deleteEntry, editEntry, loadChecklist } from './checklistService.js';

export function createChecklistRoutes(context) {
  const router = Router();

  router.get('/checklist', async ({ user }, response) => {
    const entries = await loadChecklist(context, user.id);
    response.json({ entries: entries.map((entry) => serializeChecklistEntry(entry, user.locale)) });
  });

  router.post('/checklist', async ({ user, body }, response) => {
    const entry = await createEntry(context, { userId: user.id, fields: body });
    response.status(201).json(serializeChecklistEntry(entry, user.locale));
  });

  router.patch('/checklist/:id', async ({ user, params, body }, response) => {
    const entry = await editEntry(context, { userId: user.id, entryId: params.id, edit: body });
    response.json(serializeChecklistEntry(entry, user.locale));
  });

  router.delete('/checklist/:id', async ({ user, params }, response) => {
    await deleteEntry(context, { userId: user.id, entryId: params.id });
    response.status(204).end();
  });

  return router;
}
