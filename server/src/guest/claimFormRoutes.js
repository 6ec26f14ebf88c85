import { randomUUID } from 'node:crypto';
import { submitClaim } from '../claims/guestClaimRequests.js';
import { readGuestTokenHashes, readOrGenerateGuestTokens, writeGuestTokens } from '../claims/guestToken.js';
import { prepareErrorResponse } from '../http/problemHandler.js';
import { parseClaimForm } from './claimForm.js';
import { parseFormBody } from './formBody.js';
import { findPublicItem, getGiverDetails, isActiveClaim, loadOwnClaims } from './guestGifts.js';
import { getRegistryPath, sendPage } from './pageRenderer.js';

const FORM_PATH = '/public/:slug/items/:itemId/claim';

/** The form's state after a refusal that the guest can act on. Undefined for any other error. */
function describeRefusal({ code, details }) {
  switch (code) {
    case 'item_unavailable':
      return { errors: { quantity: { code: 'quantityUnavailable', limit: details.remainingQuantity } } };
    case 'amount_exceeds_remaining':
      return { errors: { amount: { code: 'amountUnavailable', limit: details.remainingAmount } } };
    case 'rate_limited':
      return { retryAfterMinutes: Math.ceil(details.retryAfterSeconds / 60) };
    case 'claim_id_in_use':
    case 'deleted':
      return { id: randomUUID(), isResubmissionNeeded: true };
    default:
      return undefined;
  }
}

const findItemClaim = (claims, item) =>
  claims.findLast((claim) => claim.itemId === item.id && isActiveClaim(claim));

export function addClaimFormRoutes(router, context) {
  const redirectToConfirmation = (request, response, claim) =>
    response.redirect(303, `${getRegistryPath(request.registry)}/gifts/${claim.id}`);

  const sendForm = (request, response, form) =>
    sendPage(context, response, 'sheets/claim', {
      item: request.item,
      showGiverNames: request.registry.showGiverNames,
      errors: {},
      ...form,
    });

  router.param('itemId', async (request, response, next, itemId) => {
    request.item = await findPublicItem(context, request.registry, itemId);
    if (request.item) return next();
    await sendPage(context, response.status(404), 'sheets/notice', { name: 'itemRemoved', art: 'search' });
  });

  router.get('/public/:slug/items/:itemId/shop-return', (request, response) =>
    sendPage(context, response, 'sheets/shopReturn', { item: request.item }),
  );

  router.get(FORM_PATH, async (request, response) => {
    const { item } = request;
    const ownClaims = await loadOwnClaims(context, request);
    const itemClaim = findItemClaim(ownClaims, item);
    if (itemClaim && item.status === 'given') return redirectToConfirmation(request, response, itemClaim);

    // With the cookie and the id fixed here, both posts of a double tap make the same claim for the same guest.
    writeGuestTokens(context.config, response, readOrGenerateGuestTokens(request));
    const { giverName, contact } = ownClaims.at(-1) ?? {};
    await sendForm(request, response, { id: randomUUID(), values: { giverName, contact } });
  });

  router.post(FORM_PATH, parseFormBody, async (request, response) => {
    const { registry, item, body: values } = request;
    const { fields, errors } = parseClaimForm(values, item);
    const form = { id: fields.id, values, errors };
    if (Object.keys(errors).length > 0) return sendForm(request, response.status(400), form);

    let claim;
    try {
      claim = await submitClaim(context, request, response, {
        ...fields,
        slug: registry.shareSlug,
        itemId: item.id,
      });
    } catch (error) {
      const refusal = describeRefusal(error);
      if (!refusal) throw error;
      prepareErrorResponse(error, request, response);
      const hasOwnClaim = Boolean(findItemClaim(await loadOwnClaims(context, request), item));
      return sendForm(request, response, { ...form, ...refusal, hasOwnClaim });
    }

    if (readGuestTokenHashes(request).includes(claim.guestTokenHash)) {
      return redirectToConfirmation(request, response, claim);
    }
    // A browser that refuses cookies could not open the confirmation's own address.
    await sendPage(context, response, 'sheets/confirmation', {
      claim,
      item,
      ...getGiverDetails(registry, [claim]),
    });
  });
}
