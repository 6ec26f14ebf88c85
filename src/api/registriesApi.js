/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/** @param {import('./createApiClient').ApiClient} client */
export const createRegistriesApi = (client) => ({
  /** @type {() => Promise<Schemas['Registry'][]>} */
  listRegistries: async () => (await client.get('/registries')).registries,
  /** @type {(id: string) => Promise<Schemas['RegistryWithItems']>} */
  getRegistry: (id) => client.get(`/registries/${id}`),
  /** @type {(body: Schemas['RegistryCreate']) => Promise<Schemas['Registry']>} */
  createRegistry: (body) => client.post('/registries', body),
  /** @type {(id: string, body: Schemas['RegistryUpdate']) => Promise<Schemas['Registry']>} */
  updateRegistry: (id, body) => client.patch(`/registries/${id}`, body),
  /** @type {(id: string) => Promise<void>} */
  deleteRegistry: (id) => client.delete(`/registries/${id}`),
  /** @type {(id: string) => Promise<Schemas['Registry']>} */
  regenerateLink: (id) => client.post(`/registries/${id}/regenerate-link`),
});
