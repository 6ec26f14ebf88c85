/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/** @param {import('./createApiClient').ApiClient} client */
export const createProductsApi = (client) => ({
  /** @type {(url: string, options?: { signal?: AbortSignal }) => Promise<Schemas['ProductInfo']>} */
  fetchProduct: (url, { signal } = {}) => client.post('/products/fetch', { url }, { signal }),
});
