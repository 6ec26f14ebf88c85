import { createBoundedCache } from './boundedCache.js';
import { writeCookie } from './cookies.js';
import { encodeBody, negotiateEncoding } from './encodedBody.js';
import { acceptsHtml } from './errorPage.js';
import { parseFormBody } from './formBody.js';
import { isActiveClaim, loadOwnClaims } from './guestGifts.js';
import { formatPageUrl, parsePageQuery } from './itemFilters.js';
import { negotiateLocale } from './locale.js';
import { getRegistryPath, NO_STORE, renderPage, sendPageBody } from './pageRenderer.js';
import { serializePublicRegistry } from './publicRegistry.js';
import { createRegistryView } from './registryView.js';

const MAX_CACHED_BYTES = 32 * 1024 * 1024;
const REVALIDATE = 'private, no-cache';

export function addRegistryPageRoutes(router, context) {
  const { config, clock } = context;
  const getOrCompute = createBoundedCache({
    maxSize: MAX_CACHED_BYTES,
    getSize: (body) => body.buffer.length,
  });

  /** `variant` must hold everything, other than the registry, that the output of `render` depends on. */
  function getCachedBody(request, variant, render) {
    const { shareSlug, version } = request.registry;
    const encoding = negotiateEncoding(request);
    const key = JSON.stringify([shareSlug, version, encoding, variant]);
    return getOrCompute(key, async () => encodeBody(await render(), encoding));
  }

  async function sendJson(request, response) {
    const body = await getCachedBody(request, 'json', async () =>
      JSON.stringify(serializePublicRegistry(config, await context.loadPublicRegistry(request.registry))),
    );
    sendPageBody(response, body, { type: 'json', cacheControl: REVALIDATE });
  }

  async function sendHtml(request, response) {
    const { registry } = request;
    const variant = {
      locale: negotiateLocale(config, request, response),
      query: parsePageQuery(request.query),
      isCounting: request.cookies.counting !== 'off',
      isPastDue: registry.dueDate !== null && registry.dueDate < clock.now().toISOString().slice(0, 10),
    };
    const render = async (ownClaims) =>
      renderPage(
        'registry',
        variant.locale,
        await createRegistryView(context, registry, { ...variant, ownClaims }),
      );

    const ownClaims = (await loadOwnClaims(context, request)).filter(isActiveClaim);
    if (ownClaims.length > 0) {
      const body = await encodeBody(await render(ownClaims), negotiateEncoding(request));
      return sendPageBody(response, body, { cacheControl: NO_STORE });
    }
    sendPageBody(response, await getCachedBody(request, variant, () => render([])), {
      cacheControl: REVALIDATE,
    });
  }

  router.get('/public/:slug', (request, response) =>
    acceptsHtml(request) ? sendHtml(request, response) : sendJson(request, response),
  );

  router.post('/public/:slug/counting', parseFormBody, (request, response) => {
    if (request.body.counting === 'off') {
      writeCookie(config, response, 'counting', 'off');
      response.clearCookie('visitor');
    } else {
      response.clearCookie('counting');
    }
    const pageUrl = formatPageUrl(getRegistryPath(request.registry), parsePageQuery(request.query));
    response.redirect(303, `${pageUrl}#cookies`);
  });
}
