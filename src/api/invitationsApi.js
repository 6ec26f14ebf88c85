/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/** @param {import('./createApiClient').ApiClient} client */
export const createInvitationsApi = (client) => ({
  /** @type {() => Promise<Schemas['Invitation'][]>} */
  listInvitations: async () => (await client.get('/invitations')).invitations,
  /** @type {(id: string) => Promise<Schemas['Registry']>} */
  acceptInvitation: (id) => client.post(`/invitations/${id}/accept`),
  /** @type {(id: string) => Promise<void>} */
  declineInvitation: (id) => client.post(`/invitations/${id}/decline`),
  /** @type {(registryId: string, email: string) => Promise<Schemas['Registry']>} */
  inviteCoOwner: (registryId, email) => client.put(`/registries/${registryId}/invitation`, { email }),
  /** @type {(registryId: string) => Promise<Schemas['Registry']>} */
  revokeInvitation: (registryId) => client.delete(`/registries/${registryId}/invitation`),
  /** @type {(registryId: string) => Promise<void>} */
  removeCoOwner: (registryId) => client.delete(`/registries/${registryId}/co-owner`),
});
