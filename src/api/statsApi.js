/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/** @param {import('./createApiClient').ApiClient} client */
export const createStatsApi = (client) => ({
  /** @type {(registryId: string) => Promise<Schemas['Stats']>} */
  getStats: (registryId) => client.get(`/stats/${registryId}`),
});
