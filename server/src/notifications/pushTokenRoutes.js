import { Router } from 'express';
import { replacePushToken } from './pushTokenRepository.js';

export function createPushTokenRoutes({ database }) {
  const router = Router();

  router.post('/push-tokens', async (request, response) => {
    await replacePushToken(database, { ...request.body, sessionTokenHash: request.sessionTokenHash });
    response.status(204).end();
  });

  return router;
}
