/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/** @param {import('./createApiClient').ApiClient} client */
export const createAccountApi = (client) => ({
  /** @type {() => Promise<Schemas['User']>} */
  getAccount: () => client.get('/account'),
  /** @type {(body: Schemas['AccountUpdate']) => Promise<Schemas['User']>} */
  updateAccount: (body) => client.patch('/account', body),
  /** @type {() => Promise<void>} */
  deleteAccount: () => client.post('/account/delete'),
  /** @type {() => Promise<{ url: string }>} */
  createExportLink: () => client.post('/account/export-link'),
  /** @type {(receipt: string) => Promise<Schemas['User']>} */
  submitReceipt: (receipt) => client.post('/billing/receipts', { receipt }),
});
