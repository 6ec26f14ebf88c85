/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/** @param {import('./createApiClient').ApiClient} client */
export const createChecklistApi = (client) => ({
  /** @type {() => Promise<Schemas['ChecklistEntry'][]>} */
  listEntries: async () => (await client.get('/checklist')).entries,
  /** @type {(body: Schemas['ChecklistEntryCreate']) => Promise<Schemas['ChecklistEntry']>} */
  createEntry: (body) => client.post('/checklist', body),
  /** @type {(id: string, body: Schemas['ChecklistEntryUpdate']) => Promise<Schemas['ChecklistEntry']>} */
  updateEntry: (id, body) => client.patch(`/checklist/${id}`, body),
  /** @type {(id: string) => Promise<void>} */
  deleteEntry: (id) => client.delete(`/checklist/${id}`),
});
