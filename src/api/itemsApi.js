/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/** @param {import('./createApiClient').ApiClient} client */
export const createItemsApi = (client) => ({
  /** @type {(registryId: string, body: Schemas['ItemCreate']) => Promise<Schemas['Item']>} */
  createItem: (registryId, body) => client.post(`/registries/${registryId}/items`, body),
  /** @type {(id: string, body: Schemas['ItemUpdate']) => Promise<Schemas['Item']>} */
  updateItem: (id, body) => client.patch(`/items/${id}`, body),
  /** @type {(id: string) => Promise<void>} */
  deleteItem: (id) => client.delete(`/items/${id}`),
  /** @type {(registryId: string, body: Schemas['ItemOrder']) => Promise<Schemas['ItemOrder']>} */
  reorderItems: (registryId, body) => client.put(`/registries/${registryId}/item-order`, body),
});
