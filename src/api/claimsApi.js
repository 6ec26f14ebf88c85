/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/** @param {import('./createApiClient').ApiClient} client */
export const createClaimsApi = (client) => ({
  /** @type {(itemId: string, body: Schemas['GiftRecord']) => Promise<Schemas['Item']>} */
  recordGift: (itemId, body) => client.post(`/items/${itemId}/claims`, body),
  /** @type {(id: string, body: Schemas['ClaimUpdate']) => Promise<Schemas['Item']>} */
  updateClaim: (id, body) => client.patch(`/claims/${id}`, body),
  /** @type {(id: string) => Promise<void>} */
  resetClaim: (id) => client.post(`/claims/${id}/reset`),
  /** @type {(id: string) => Promise<void>} */
  resetGuestClaims: (id) => client.post(`/claims/${id}/reset-guest`),
});
