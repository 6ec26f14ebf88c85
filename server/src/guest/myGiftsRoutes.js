import { uniq } from 'es-toolkit';
import { submitCancellation } from '../claims/guestClaimRequests.js';
import {
  formatGuestTokens,
  parseGuestTokens,
  readGuestTokens,
  writeGuestTokens,
} from '../claims/guestToken.js';
import { hashToken } from '../common/tokens.js';
import { getShareUrl } from '../registries/registrySerializer.js';
import { parseFormBody } from './formBody.js';
import { findPublicItem, getGiverDetails, isActiveClaim, loadOwnClaims } from './guestGifts.js';
import { listGuestClaims } from './guestRepository.js';
import { getRegistryPath, sendPage } from './pageRenderer.js';

const filterTokensWithClaims = (tokens, claims) =>
  tokens.filter((token) => claims.some((claim) => claim.guestTokenHash === hashToken(token)));

/** The tokens are in the fragment, which browsers send to no server: neither in a request nor in a referrer. */
const formatPrivateLink = (config, registry, tokens) =>
  `${getShareUrl(config, registry.shareSlug)}/restore#${formatGuestTokens(tokens)}`;

const parsePrivateLink = (link = '') => parseGuestTokens(link.trim().split('#').at(-1));

export function addMyGiftsRoutes(router, context) {
  const { config, database } = context;
  const sendNotice = (response, notice) => sendPage(context, response, 'sheets/notice', notice);

  router.get('/public/:slug/gifts', async (request, response) => {
    const { registry } = request;
    const claims = (await loadOwnClaims(context, request)).filter(isActiveClaim);
    if (claims.length === 0) return sendNotice(response, { name: 'noGifts', art: 'other' });

    const gifts = await Promise.all(
      claims.map(async (claim) => ({ claim, item: await findPublicItem(context, registry, claim.itemId) })),
    );
    await sendPage(context, response, 'sheets/myGifts', {
      gifts,
      privateLink: formatPrivateLink(
        config,
        registry,
        filterTokensWithClaims(readGuestTokens(request), claims),
      ),
      ...getGiverDetails(registry, claims),
    });
  });

  router.param('claimId', async (request, response, next, claimId) => {
    request.claim = (await loadOwnClaims(context, request)).find((claim) => claim.id === claimId);
    if (!request.claim) return sendNotice(response.status(404), { name: 'giftNotFound', art: 'search' });
    if (isActiveClaim(request.claim)) return next();
    await sendNotice(response, { name: 'cancelled', art: 'logo', isTransient: true });
  });

  router.get('/public/:slug/gifts/:claimId', async (request, response) => {
    const { registry, claim } = request;
    const item = await findPublicItem(context, registry, claim.itemId);
    if (!item) return response.redirect(303, `${getRegistryPath(registry)}/gifts`);
    await sendPage(context, response, 'sheets/confirmation', {
      claim,
      item,
      ...getGiverDetails(registry, [claim]),
    });
  });

  router
    .route('/public/:slug/gifts/:claimId/cancel')
    .all((request, response, next) =>
      request.claim.isCancellable
        ? next()
        : sendNotice(response.status(403), { name: 'cancellationExpired', art: 'hourglass' }),
    )
    .get((request, response) => sendPage(context, response, 'sheets/cancel', { claim: request.claim }))
    .post(parseFormBody, async (request, response) => {
      await submitCancellation(context, request, request.claim.id);
      response.redirect(303, `${getRegistryPath(request.registry)}/gifts/${request.claim.id}`);
    });

  router
    .route('/public/:slug/restore')
    .get((_request, response) => sendPage(context, response, 'sheets/restore', {}))
    .post(parseFormBody, async (request, response) => {
      const { registry, body } = request;
      const linkTokens = parsePrivateLink(body.link);
      const claims = await listGuestClaims(database, {
        registryId: registry.id,
        guestTokenHashes: linkTokens.map(hashToken),
      });
      if (claims.length === 0) {
        return sendPage(context, response.status(400), 'sheets/restore', {
          link: body.link,
          isInvalid: true,
        });
      }

      // The browser keeps its own tokens, and so the claims that it already has.
      const tokens = uniq([...filterTokensWithClaims(linkTokens, claims), ...readGuestTokens(request)]);
      writeGuestTokens(config, response, tokens);
      response.redirect(303, `${getRegistryPath(registry)}/gifts`);
    });
}
