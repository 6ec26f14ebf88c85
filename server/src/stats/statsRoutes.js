import { Router } from 'express';
import { generateToken } from '../common/tokens.js';
import { writeCookie } from '../guest/cookies.js';
import { getClientNetwork } from '../http/rateLimiter.js';
import { loadStats } from './statsService.js';
import { recordView } from './viewService.js';

// Leaves room for 50 guests on one Wi-Fi network who each load the page a dozen times.
const VIEWS_PER_NETWORK = { name: 'viewsPerNetwork', maxCount: 600, windowSeconds: 3600 };

export function createStatsRoutes(context) {
  const router = Router();

  router.get('/stats/:id', async (request, response) => {
    response.json(await loadStats(context, { user: request.user, registryId: request.params.id }));
  });

  return router;
}

export function createViewRoutes(context) {
  const router = Router();

  router.post('/public/:slug/views', async (request, response) => {
    const { counting, visitor } = request.cookies;
    if (counting === 'off') return response.status(204).end();

    await context.rateLimiter.consume(VIEWS_PER_NETWORK, getClientNetwork(request));
    const visitorId = visitor || generateToken();
    await recordView(context, { slug: request.params.slug, visitorId });
    // Set only once, so that later visits do not extend its lifetime.
    if (!visitor) writeCookie(context.config, response, 'visitor', visitorId);
    response.status(204).end();
  });

  return router;
}
