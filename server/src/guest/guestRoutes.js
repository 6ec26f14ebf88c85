import { Router } from 'express';
import { GoneError } from '../common/errors.js';
import { createInvalidLinkError } from '../registries/registryAccess.js';
import { addAssetRoutes } from './assets.js';
import { addClaimFormRoutes } from './claimFormRoutes.js';
import { acceptsHtml, createErrorPageHandler } from './errorPage.js';
import { addLinkPreviewRoutes } from './linkPreviewRoutes.js';
import { addMyGiftsRoutes } from './myGiftsRoutes.js';
import { getRegistryPath } from './pageRenderer.js';
import { createPublicRegistryLoader } from './publicRegistry.js';
import { createRegistryLookup } from './registryLookup.js';
import { addRegistryPageRoutes } from './registryPageRoutes.js';
import { addSitePageRoutes } from './sitePageRoutes.js';
import { createStreamHub } from './streamHub.js';

// A link copied from a sentence often keeps the full stop, bracket or space that followed it.
const SLUG_BEFORE_PUNCTUATION = /^[\w-]{22}(?=[\s.,;:!?)\]»"])/;

/** Everything that a browser loads. The routes share one router for its `slug` check and its error page. */
export function createGuestRoutes(baseContext) {
  const context = { ...baseContext, loadPublicRegistry: createPublicRegistryLoader(baseContext.database) };
  const findRegistry = createRegistryLookup(context.database);
  const streamHub = createStreamHub(context);
  const router = Router();

  router.param('slug', async (request, response, next, slug) => {
    const [trimmedSlug] = slug.match(SLUG_BEFORE_PUNCTUATION) ?? [];
    if (trimmedSlug) return response.redirect(303, getRegistryPath({ shareSlug: trimmedSlug }));

    request.registry = await findRegistry(slug);
    if (!request.registry) throw createInvalidLinkError();
    if (request.registry.status !== 'active')
      throw new GoneError('registry is archived', { code: 'registry_closed' });
    next();
  });

  addRegistryPageRoutes(router, context);
  router
    .route('/public/:slug/events')
    .head((_request, response) => response.type('text/event-stream').end())
    .get((request, response) => streamHub.openStream(request.registry, response));
  addClaimFormRoutes(router, context);
  addMyGiftsRoutes(router, context);
  addLinkPreviewRoutes(router, context);
  addSitePageRoutes(router, context);
  addAssetRoutes(router);

  // A link that was cut or extended when it was pasted.
  router.get('/public{/*segments}', () => {
    throw createInvalidLinkError();
  });
  router.use(createErrorPageHandler(context, acceptsHtml));
  return router;
}
