import { createAccountApi } from './accountApi';
import { createAuthApi } from './authApi';
import { createChecklistApi } from './checklistApi';
import { createClaimsApi } from './claimsApi';
import { createApiClient } from './createApiClient';
import { createInvitationsApi } from './invitationsApi';
import { createItemsApi } from './itemsApi';
import { createPhotosApi } from './photosApi';
import { createProductsApi } from './productsApi';
import { createPushTokensApi } from './pushTokensApi';
import { createRegistriesApi } from './registriesApi';
import { createStatsApi } from './statsApi';

/** @typedef {ReturnType<typeof createApi>} Api */

/** @param {Parameters<typeof createApiClient>[0]} options */
export function createApi(options) {
  const client = createApiClient(options);
  return {
    account: createAccountApi(client),
    auth: createAuthApi(client),
    checklist: createChecklistApi(client),
    claims: createClaimsApi(client),
    invitations: createInvitationsApi(client),
    items: createItemsApi(client),
    photos: createPhotosApi(client),
    products: createProductsApi(client),
    pushTokens: createPushTokensApi(client),
    registries: createRegistriesApi(client),
    stats: createStatsApi(client),
  };
}
